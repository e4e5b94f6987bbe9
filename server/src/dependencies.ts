import type pg from 'pg';
import type { Logger } from 'pino';
import type { CodeSender } from './adapters/code-sender.ts';
import type { Notifier } from './adapters/notifier.ts';
import type { PaymentGateway } from './adapters/payment-gateway.ts';
import type { SmsSender } from './adapters/sms-sender.ts';
import type { Transcriber } from './adapters/transcriber.ts';
import type { VideoStore } from './adapters/video-store.ts';
import type { Clock } from './clock.ts';
import type { Database } from './db/database.ts';
import type { Realtime } from './realtime/realtime.ts';
import type { Scorer } from './scoring/scorer.ts';
import type { Settings } from './settings.ts';

/** What an entry point chooses: the real implementation or a stand-in. */
export interface Adapters {
  clock: Clock;
  smsSender: SmsSender;
  codeSender: CodeSender;
  notifier: Notifier;
  paymentGateway: PaymentGateway;
  videoStore: VideoStore;
  scorer: Scorer;
  transcriber?: Transcriber;
}

export interface Dependencies extends Adapters {
  settings: Settings;
  logger: Logger;
  pool: pg.Pool;
  /** Inside `runInTransaction`, this is the transaction. */
  db: Database;
  isInTransaction?: boolean;
  realtime: Realtime;
  /** Runs `callback` once the enclosing transaction commits, or at once outside a transaction. */
  afterCommit(callback: () => void): void;
}
