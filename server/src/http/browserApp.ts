import {join} from 'node:path';
import express, {Router} from 'express';

export function browserApp(folder: string): Router {
  const router = Router({strict: true});
  router.get(['/', '/app'], (_request, response) => response.redirect('/app/'));
  router.use(
    '/app/assets',
    express.static(join(folder, 'assets'), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    }),
  );
  router.use('/app', express.static(folder));
  // Every other address under /app/ is one of the app's own screens.
  router.get('/app/{*screen}', (_request, response) =>
    response.sendFile('index.html', {root: folder}),
  );
  return router;
}
