import type { Router } from 'express';
import cors from 'cors';
import express from 'express';
import type { Logger } from 'pino';
import { createSmsCodeSender } from '../src/adapters/code-sender.ts';
import { createSmsNotifier } from '../src/adapters/notifier.ts';
import { createDiskVideoStore } from '../src/adapters/video-store.ts';
import { createApp } from '../src/app.ts';
import type { Adapters, Dependencies } from '../src/dependencies.ts';
import { createErrorHandler } from '../src/http/error-handler.ts';
import { createLogger } from '../src/logger.ts';
import { createScorer } from '../src/scoring/create-scorer.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { DEFAULT_SETTINGS, type Settings } from '../src/settings.ts';
import {
  createAdjustableClock,
  createFakeSmsSender,
  type AdjustableClock,
  type FakeSmsSender,
} from './fakes.ts';
import { createFakePaymentGateway, type FakePaymentGateway } from './payment-gateway.ts';

const DEV_SECRET_KEY = 'development-only-secret-key-0123456789';
const DEV_PAYMENT_SECRET = Buffer.from('development-only-payment-secret').toString('base64');

/** The preview and the console run on loopback ports that vary. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface Fakes {
  clock: AdjustableClock;
  smsSender: FakeSmsSender;
  paymentGateway: FakePaymentGateway;
}

export interface DevServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  host?: string;
  port?: number;
  isCronEnabled?: boolean;
  settings?: Partial<Settings>;
  adapters?: Partial<Adapters>;
  logger?: Logger;
  printSms?: (line: string) => void;
  /** Mounted under /dev. */
  createDevRouters?: (dependencies: Dependencies, fakes: Fakes) => Router[];
}

export interface DevServer extends RunningServer, Fakes {
  url: string;
}

/** Starts the real server with stand-ins for the services outside it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host = '127.0.0.1', port = 0, isCronEnabled = false, createDevRouters } = options;
  const logger = options.logger ?? createLogger('error');
  let url = '';
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    secretKey: DEV_SECRET_KEY,
    paymentSecret: DEV_PAYMENT_SECRET,
    publicUrl: '',
    allowedOrigins: [LOOPBACK_ORIGIN],
    ...options.settings,
  };
  const fakes: Fakes = {
    clock: createAdjustableClock(),
    smsSender: createFakeSmsSender(options.printSms),
    paymentGateway: createFakePaymentGateway({
      secret: settings.paymentSecret,
      getServerUrl: () => url,
      getPublicUrl: () => settings.publicUrl,
    }),
  };

  const server = await startServer({
    databaseUrl: options.databaseUrl,
    host,
    port,
    isCronEnabled,
    logger,
    settings,
    adapters: {
      ...fakes,
      codeSender: createSmsCodeSender(fakes.smsSender),
      notifier: createSmsNotifier(fakes.smsSender),
      videoStore: createDiskVideoStore(options.storageDirectory),
      scorer: createScorer(settings.languageModel ?? {}),
      ...options.adapters,
    },
    createExpressApp:
      createDevRouters &&
      ((dependencies) =>
        express()
          .disable('x-powered-by')
          .use('/dev', cors({ origin: LOOPBACK_ORIGIN }), express.json())
          .use('/dev', createDevRouters(dependencies, fakes), createErrorHandler(logger))
          .use(createApp(dependencies))),
  });
  url = `http://127.0.0.1:${server.port}`;
  settings.publicUrl ||= url;
  return { ...server, ...fakes, url };
}
