import { runUntilSignal } from '../src/process.ts';
import { readDevEnvironment } from './environment.ts';
import { createCoreFixtureRouter } from './fixtures/core.ts';
import { createFailedJobFixtureRouter } from './fixtures/failed-jobs.ts';
import { createPointsFixtureRouter } from './fixtures/points.ts';
import { createPaymentRouter } from './payment-router.ts';
import { createSmsRouter } from './sms-router.ts';
import { SAMPLE_FAMILY_PATHS, startTemporaryServer } from './temporary-server.ts';
import { createTranscriptRouter } from './transcript-router.ts';

await runUntilSignal(async () => {
  const server = await startTemporaryServer({
    port: readDevEnvironment().PORT,
    familyPaths: process.env.E2E_CATALOG === 'sample' ? SAMPLE_FAMILY_PATHS : undefined,
    settings: {
      retryDelaysMs: [100, 100, 100],
      jobPollIntervalMs: 200,
      webhookAllowedHosts: ['127.0.0.1'],
    },
    createDevRouters: (dependencies, fakes) => [
      createSmsRouter(fakes.smsSender),
      createTranscriptRouter(),
      createPaymentRouter(fakes.paymentGateway),
      createCoreFixtureRouter(dependencies, fakes),
      createPointsFixtureRouter(dependencies),
      createFailedJobFixtureRouter(dependencies),
    ],
  });
  console.log(`API: ${server.url}`);
  return server.stop;
});
