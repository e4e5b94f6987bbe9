import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { isEqualInConstantTime } from '../crypto.ts';
import { failedJobs } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { UnauthorizedError } from './errors.ts';

const FORWARDED_REQUEST_ID = /^[\w-]{8,64}$/;

/** Gives each request an id, one log line and a duration sample. URLs are never logged. */
export function observeRequests({ logger }: Dependencies, registry: Registry): RequestHandler {
  const durations = new Histogram({
    name: 'spotlit_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['operation', 'status'],
    registers: [registry],
  });
  return (request, response, next) => {
    const startTime = performance.now();
    const forwardedId = request.get('x-request-id') ?? '';
    const requestId = FORWARDED_REQUEST_ID.test(forwardedId) ? forwardedId : randomUUID();
    response.setHeader('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = performance.now() - startTime;
      const operation = (response.locals.operationId as string | undefined) ?? 'other';
      const status = response.statusCode;
      durations.observe({ operation, status }, durationMs / 1000);
      logger.info({ requestId, operation, status, durationMs: Math.round(durationMs) }, 'request');
    });
    next();
  };
}

function registerGauges({ db, pool, realtime }: Dependencies, registry: Registry): void {
  function registerGauge(name: string, help: string, read: () => Promise<number> | number): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [],
      collect: async () => gauge.set(await read()),
    });
    registry.registerMetric(gauge);
  }

  registerGauge('spotlit_jobs_due', 'Jobs that are due or running, on all processes', () =>
    db.$count(sql`graphile_worker.jobs`, sql`run_at <= now()`),
  );
  registerGauge('spotlit_jobs_failed', 'Jobs that failed on every retry', () =>
    db.$count(failedJobs),
  );
  registerGauge(
    'spotlit_database_waiting',
    'Queries waiting for a connection',
    () => pool.waitingCount,
  );
  registerGauge(
    'spotlit_sockets',
    'Open real-time connections',
    () => realtime.sockets.sockets.size,
  );
}

export function serveMetrics(
  dependencies: Dependencies,
  registry: Registry,
  token: string,
): RequestHandler {
  collectDefaultMetrics({ register: registry });
  registerGauges(dependencies, registry);
  return async (request, response) => {
    if (!isEqualInConstantTime(request.get('authorization') ?? '', `Bearer ${token}`)) {
      throw new UnauthorizedError('bearer token does not match METRICS_TOKEN');
    }
    response.type(registry.contentType).send(await registry.metrics());
  };
}
