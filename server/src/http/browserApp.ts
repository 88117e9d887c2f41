import {join} from 'node:path';
import express, {Router} from 'express';
import {BROWSER_APP_DIR} from '../paths';

export function browserApp(): Router {
  const router = Router({strict: true});
  router.get(['/', '/app'], (_request, response) => response.redirect('/app/'));
  router.use(
    '/app/assets',
    express.static(join(BROWSER_APP_DIR, 'assets'), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    }),
  );
  router.use('/app', express.static(BROWSER_APP_DIR));
  // Every other address under /app/ is one of the app's own screens.
  router.get('/app/{*screen}', (_request, response) =>
    response.sendFile('index.html', {root: BROWSER_APP_DIR}),
  );
  return router;
}
