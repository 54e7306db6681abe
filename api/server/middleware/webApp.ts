import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built web app. Any path without a file gets index.html, for client-side routing. */
export function createWebAppRouter(buildDirectory: string): Router {
  const router = express.Router();
  router.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // react-native-web inserts its style sheet at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:', 'blob:'],
          mediaSrc: ["'self'", 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
    }),
  );
  router.use(
    expressStaticGzip(buildDirectory, {
      index: false,
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (response, filePath) =>
          response.setHeader(
            'Cache-Control',
            HASHED_FILE_NAME.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      },
    }),
  );
  router.get(['/_expo/*path', '/assets/*path'], (_request, response) => response.sendStatus(404));
  router.get('/{*path}', (_request, response) =>
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: buildDirectory }),
  );
  return router;
}
