import type { Language } from '../domain/language.ts';
import type { SmsSender } from './sms-sender.ts';

export interface OutboundNotification {
  phone: string;
  language: Language;
  title: string;
  body: string;
}

/** Reaches a user who has no open connection. */
export interface Notifier {
  notify(notification: OutboundNotification): Promise<void>;
}

export function createSmsNotifier(smsSender: SmsSender): Notifier {
  return {
    notify({ phone, language, title, body }) {
      const text = { en: `Spotlit: ${title}. ${body}`, zh: `【聚光面试】${title}。${body}` };
      return smsSender.send(phone, text[language]);
    },
  };
}
