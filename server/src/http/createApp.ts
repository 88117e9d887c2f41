import compression from 'compression';
import express, {type Express} from 'express';
import {ApiError, notFound} from '@ninefold/core';
import {accountRoutes} from '../accounts/routes';
import {authRoutes} from '../auth/routes';
import {feedRoutes} from '../feed/routes';
import type {RunningWorker} from '../jobs/worker';
import {mediaRoutes} from '../media/routes';
import {notificationRoutes} from '../notifications/routes';
import {postRoutes} from '../posts/routes';
import {publishingRoutes} from '../publishing/routes';
import type {Services} from '../services';
import {workspaceRoutes} from '../workspaces/routes';
import {browserApp} from './browserApp';
import {answerErrors, MAX_BODY_MB} from './errorAnswers';
import type {Route} from './route';
import {securityHeaders} from './securityHeaders';

const routes: Route[] = [
  ...authRoutes,
  ...workspaceRoutes,
  ...accountRoutes,
  ...mediaRoutes,
  ...feedRoutes,
  ...postRoutes,
  ...publishingRoutes,
  ...notificationRoutes,
];

export function createApp(
  services: Services,
  worker: RunningWorker,
  browserAppDir: string,
): Express {
  const {settings, log} = services;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  // No answer of the API may be cached, so hashing each is wasted.
  app.set('etag', false);
  app.use(securityHeaders(settings.PUBLIC_URL));
  app.use(compression());
  app.use(express.json({limit: `${MAX_BODY_MB}mb`}));

  app.get('/healthz', async (_request, response) => {
    if (!(await worker.isHealthy())) {
      throw new ApiError(
        503,
        'unhealthy',
        'The database or the worker is not answering',
      );
    }
    response.json({status: 'ok'});
  });
  for (const addRoute of routes) {
    addRoute(app, services);
  }
  app.use(browserApp(browserAppDir));

  app.use((_request, _response, next) => next(notFound('address')));
  app.use(answerErrors(log));
  return app;
}
