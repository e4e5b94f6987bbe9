import { createSmsCodeSender } from './adapters/code-sender.ts';
import { createHttpPaymentGateway } from './adapters/http-payment-gateway.ts';
import { createHttpTranscriber } from './adapters/http-transcriber.ts';
import { createSmsNotifier } from './adapters/notifier.ts';
import { createSmtpSmsSender } from './adapters/sms-sender.ts';
import { createDiskVideoStore } from './adapters/video-store.ts';
import { systemClock } from './clock.ts';
import { getModelSettings, parseEnvironment, ProductionEnvironment } from './config.ts';
import { createLogger } from './logger.ts';
import { logUnhandledRejections, runUntilSignal } from './process.ts';
import { createScorer } from './scoring/create-scorer.ts';
import { startServer } from './server.ts';
import { DEFAULT_SETTINGS } from './settings.ts';
import { prepareDatabase } from './workflows/prepare-database.ts';

await runUntilSignal(async () => {
  const environment = parseEnvironment(ProductionEnvironment, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const languageModel = getModelSettings(environment, 'SCORER');
  const speechModel = getModelSettings(environment, 'TRANSCRIBER');
  const smsSender = createSmtpSmsSender({
    smtpUrl: environment.SMTP_URL,
    fromAddress: environment.SMS_FROM_ADDRESS,
    recipientTemplate: environment.SMS_RECIPIENT_TEMPLATE,
  });
  const videoStore = createDiskVideoStore(environment.STORAGE_DIRECTORY);
  // It is not created here: a missing directory usually means that the volume is not mounted.
  await videoStore.assertWritable().catch((error: unknown) => {
    throw new Error(`STORAGE_DIRECTORY is not a writable directory: ${String(error)}`);
  });

  await prepareDatabase(environment.DATABASE_URL);
  const server = await startServer({
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    logger,
    isCronEnabled: true,
    settings: {
      ...DEFAULT_SETTINGS,
      secretKey: environment.SECRET_KEY,
      publicUrl: environment.PUBLIC_URL,
      allowedOrigins: environment.ALLOWED_ORIGINS,
      proxyCount: environment.PROXY_COUNT,
      paymentSecret: environment.PAYMENT_SECRET,
      webhookAllowedHosts: environment.WEBHOOK_ALLOWED_HOSTS,
      internationalSmsPerHour:
        environment.INTERNATIONAL_SMS_PER_HOUR ?? DEFAULT_SETTINGS.internationalSmsPerHour,
      metricsToken: environment.METRICS_TOKEN,
      databasePoolSize: environment.DATABASE_POOL_SIZE ?? DEFAULT_SETTINGS.databasePoolSize,
      jobConcurrency: environment.JOB_CONCURRENCY ?? DEFAULT_SETTINGS.jobConcurrency,
      languageModel,
    },
    adapters: {
      clock: systemClock,
      smsSender,
      codeSender: createSmsCodeSender(smsSender),
      notifier: createSmsNotifier(smsSender),
      paymentGateway: createHttpPaymentGateway({
        url: environment.PAYMENT_GATEWAY_URL,
        secret: environment.PAYMENT_SECRET,
        notifyUrl: `${environment.PUBLIC_URL}/payments/notify`,
      }),
      videoStore,
      scorer: createScorer(languageModel ?? {}),
      transcriber: speechModel && createHttpTranscriber(speechModel),
    },
  });
  logger.info({ port: server.port }, 'server is listening');
  logUnhandledRejections(server.dependencies.logger);
  return server.stop;
});
