import type { Notifier, OutboundNotification } from '../src/adapters/notifier.ts';
import type { SmsSender } from '../src/adapters/sms-sender.ts';
import type { Clock } from '../src/clock.ts';
import type { Scorer } from '../src/scoring/scorer.ts';

export interface FakeSmsSender extends SmsSender {
  /** Newest first. Without `phone`, the messages to every number. */
  listMessages(phone?: string): { phone: string; text: string }[];
}

export function createFakeSmsSender(print?: (line: string) => void): FakeSmsSender {
  const messages: { phone: string; text: string }[] = [];
  return {
    send(phone, text) {
      messages.push({ phone, text });
      print?.(`SMS to ${phone}: ${text}`);
      return Promise.resolve();
    },
    listMessages: (phone) =>
      messages.filter((message) => phone === undefined || message.phone === phone).reverse(),
  };
}

export interface LoggingNotifier extends Notifier {
  notifications: OutboundNotification[];
}

export function createLoggingNotifier(): LoggingNotifier {
  const notifications: OutboundNotification[] = [];
  return {
    notifications,
    notify(notification) {
      notifications.push(notification);
      return Promise.resolve();
    },
  };
}

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
}

/** Follows the system time, plus an offset. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Gives one point per character of the transcript, up to 100. */
export function createLengthScorer(): Scorer {
  return {
    name: 'length',
    version: '1',
    score: (transcript) =>
      Promise.resolve({
        score: Math.min(100, transcript.length),
        criteria: [],
        evidence: [
          { criterion: 'specifics', quote: transcript.slice(0, 20), comment: 'Specific.' },
        ],
        gaps: [],
        advice: 'Add the result.',
        outline: [],
      }),
  };
}
