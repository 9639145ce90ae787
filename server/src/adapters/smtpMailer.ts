import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 5000;

export function createSmtpMailer(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, unsubscribeUrl }) {
      const headers = unsubscribeUrl
        ? {
            'List-Unsubscribe': `<${unsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : undefined;
      await transport.sendMail({ from: config.mailFrom, to, subject, text, headers });
    },
  };
}
