import { createTransport } from 'nodemailer';

export interface SmsSender {
  /** `phone` is in E.164 format. */
  send(phone: string, text: string): Promise<void>;
}

interface SmtpSmsOptions {
  smtpUrl: string;
  fromAddress: string;
  /** Holds `{phone}`, which stands for the E.164 digits without the plus sign. */
  recipientTemplate: string;
}

const SMTP_TIMEOUT_MS = 8000;

/** Sends each text as an email to a mail-to-SMS gateway. */
export function createSmtpSmsSender(options: SmtpSmsOptions): SmsSender {
  const transport = createTransport({
    url: options.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(phone, text) {
      const digits = phone.slice(1);
      const to = options.recipientTemplate.replace('{phone}', digits);
      try {
        await transport.sendMail({ from: options.fromAddress, to, subject: 'Spotlit', text });
      } catch (error) {
        // An SMTP reply quotes the recipient, and this message is logged.
        const reason = String(error).replaceAll(digits, '<phone>');
        throw new Error(`SMTP delivery failed: ${reason}`, { cause: error });
      }
    },
  };
}
