import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 5000;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// Errors are logged, and the text of a server's reply can quote the recipient or a sign-in code.
function throwRedactedError(error: SmtpError): never {
  if (error.response === undefined) {
    throw error;
  }
  throw new Error(
    `SMTP command ${error.command} failed with ${error.code} and reply code ${error.responseCode}`,
  );
}

/** `timeoutMs` limits each step: name resolution, connection, greeting and every later reply. */
export function createSmtpMailer(
  config: Pick<Config, 'smtpUrl' | 'mailFrom'>,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, subject, text, unsubscribeUrl }) {
      const headers = unsubscribeUrl
        ? {
            'List-Unsubscribe': `<${unsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : undefined;
      await transport
        .sendMail({ from: config.mailFrom, to, subject, text, headers })
        .catch(throwRedactedError);
    },
  };
}
