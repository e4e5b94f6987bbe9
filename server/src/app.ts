import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { Registry } from 'prom-client';
import type { Dependencies } from './dependencies.ts';
import { createConsoleRouter } from './http/console.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { NotFoundError } from './http/errors.ts';
import { observeRequests, serveMetrics } from './http/observability.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const { settings, logger } = dependencies;
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', settings.proxyCount);

  const metricsRegistry = new Registry();
  app.use(observeRequests(dependencies, metricsRegistry));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(helmet());
  app.use(
    cors({
      origin: settings.allowedOrigins,
      exposedHeaders: ['Content-Disposition', 'Retry-After'],
      maxAge: 3600,
    }),
  );
  app.use(compression());
  app.use('/console', createConsoleRouter(settings.consoleDirectory));
  app.use(createRouter(dependencies, routes));
  if (settings.metricsToken) {
    app.get('/metrics', serveMetrics(dependencies, metricsRegistry, settings.metricsToken));
  }
  app.use(() => {
    throw new NotFoundError('route');
  });
  app.use(createErrorHandler(logger));
  return app;
}
