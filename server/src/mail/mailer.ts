import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import { AppError } from '../http/appError.js';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with mail_unavailable unless the SMTP server accepts the mail. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(
  config: Pick<Config, 'smtpUrl' | 'mailFrom'>,
): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({
          from: config.mailFrom,
          to: { name: '', address: to },
          subject,
          text,
        });
      } catch (error) {
        // The original error is not the cause, because its message quotes the recipient.
        const { code, responseCode } = error as {
          code?: string;
          responseCode?: number;
        };
        throw new AppError(
          'mail_unavailable',
          `SMTP delivery failed: code=${code}, responseCode=${responseCode}`,
        );
      }
    },
  };
}
