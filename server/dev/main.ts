import { mkdir } from 'node:fs/promises';
import { createHttpTranscriber } from '../src/adapters/http-transcriber.ts';
import { getModelSettings } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';
import { users } from '../src/modules/accounts/tables.ts';
import { logUnhandledRejections, runUntilSignal } from '../src/process.ts';
import { prepareDatabase } from '../src/workflows/prepare-database.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { DEMO_PHONES } from './demo/accounts.ts';
import { seedDemoData } from './demo/seed.ts';
import { startDevServer } from './dev-server.ts';
import { readDevEnvironment } from './environment.ts';
import { waitForJobs } from './jobs.ts';
import { createPaymentRouter } from './payment-router.ts';
import { createSmsRouter } from './sms-router.ts';
import { createTranscriptRouter } from './transcript-router.ts';

await runUntilSignal(async () => {
  const environment = readDevEnvironment();
  const speechModel = getModelSettings(environment, 'TRANSCRIBER');
  await mkdir(environment.STORAGE_DIRECTORY, { recursive: true });
  await createDatabaseIfMissing(environment.DATABASE_URL);
  console.log('Preparing the database. The first start also loads the catalog.');
  await prepareDatabase(environment.DATABASE_URL);

  let isSeeded = false;
  const server = await startDevServer({
    databaseUrl: environment.DATABASE_URL,
    storageDirectory: environment.STORAGE_DIRECTORY,
    host: environment.HOST,
    port: environment.PORT,
    isCronEnabled: true,
    logger: createLogger('warn'),
    printSms: (line) => isSeeded && console.log(line),
    settings: {
      publicUrl: environment.PUBLIC_URL ?? '',
      languageModel: getModelSettings(environment, 'SCORER'),
    },
    adapters: { transcriber: speechModel && createHttpTranscriber(speechModel) },
    createDevRouters: (_dependencies, fakes) => [
      createSmsRouter(fakes.smsSender),
      createTranscriptRouter(),
      createPaymentRouter(fakes.paymentGateway),
    ],
  });
  if ((await server.dependencies.db.$count(users)) === 0) {
    await seedDemoData(server.dependencies);
    await waitForJobs(server.dependencies);
  }
  isSeeded = true;

  console.log(`API: ${server.url}`);
  console.log('Phone preview: http://localhost:8082');
  console.log('Console: http://localhost:5173/console/');
  console.log('Demo accounts (the sign-in code is printed here):');
  for (const [role, phone] of Object.entries(DEMO_PHONES)) {
    console.log(`  ${role.padEnd(10)} ${phone.replace('+86', '')}`);
  }
  logUnhandledRejections(server.dependencies.logger);
  return server.stop;
});
