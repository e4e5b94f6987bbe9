import path from 'node:path';
import express, { Router } from 'express';
import helmet from 'helmet';
import { NotFoundError } from './errors.ts';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    mediaSrc: ["'self'"],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves the built web console. Any path outside /assets is a client-side route. */
export function createConsoleRouter(directory: string): Router {
  const router = Router();
  router.use(helmet.contentSecurityPolicy(CONTENT_SECURITY_POLICY));
  router.use(
    '/assets',
    express.static(path.join(directory, 'assets'), {
      redirect: false,
      // The name of an asset contains the hash of its content.
      setHeaders: (response) =>
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
    }),
    () => {
      throw new NotFoundError('console asset');
    },
  );
  router.get(/.*/, (_request, response, next) => {
    response.sendFile('index.html', { root: directory }, (error) => {
      if (error && !response.headersSent) next(new NotFoundError('console build'));
    });
  });
  return router;
}
