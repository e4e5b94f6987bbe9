import type { Language } from '../domain/language.ts';
import type { SmsSender } from './sms-sender.ts';

export interface CodeSender {
  sendCode(phone: string, code: string, language: Language): Promise<void>;
}

export function createSmsCodeSender(smsSender: SmsSender): CodeSender {
  return {
    sendCode(phone, code, language) {
      const text = {
        en: `Your Spotlit code is ${code}. It works for 10 minutes. Do not share it.`,
        zh: `【聚光面试】验证码 ${code}，10 分钟内有效，请勿告诉他人。`,
      };
      return smsSender.send(phone, text[language]);
    },
  };
}
