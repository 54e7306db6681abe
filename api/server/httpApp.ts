import cors from 'cors';
import express, { type Express } from 'express';
import { xContentTypeOptions } from 'helmet';
import type { ServerContext } from './lib/context';
import { createEndpointRouter } from './middleware/endpointRouter';
import { createErrorHandler } from './middleware/errorHandler';
import { createWebAppRouter } from './middleware/webApp';
import { createAllRoutes } from './routes/allRoutes';

const PREFLIGHT_MAX_AGE_SEC = 7200;

export function createHttpApp(context: ServerContext, webBuildDirectory?: string): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.settings.TRUSTED_PROXY_COUNT);
  app.use(
    '/api',
    // Any origin may call the API: it uses bearer tokens and no cookies.
    cors({ maxAge: PREFLIGHT_MAX_AGE_SEC }),
    xContentTypeOptions(),
    createEndpointRouter(context, createAllRoutes(context)),
  );
  if (webBuildDirectory) app.use(createWebAppRouter(webBuildDirectory));
  app.use(createErrorHandler(context.logger));
  return app;
}
