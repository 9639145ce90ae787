import { SIGN_IN_CODE_LENGTH } from '@wayside/core';
import type { Mailer, MailMessage } from '../../server/src/adapters/mailer';

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface SignInCode {
  email: string;
  code: string;
  /** Milliseconds since the epoch. */
  sentAt: number;
}

/** Records each message and passes its text to `print`, instead of sending it. */
export class FakeMailer implements Mailer {
  private readonly messages: (MailMessage & { sentAt: number })[] = [];

  constructor(private readonly print?: (text: string) => void) {}

  sendMail(message: MailMessage): Promise<void> {
    this.messages.push({ ...message, sentAt: Date.now() });
    this.print?.(`\nMail to ${message.to}: ${message.subject}\n${message.text}\n`);
    return Promise.resolve();
  }

  /** Oldest first. */
  listSignInCodes(): SignInCode[] {
    return this.messages.flatMap(({ to, text, sentAt }) => {
      const code = SIGN_IN_CODE_PATTERN.exec(text)?.[0];
      return code === undefined ? [] : [{ email: to, code, sentAt }];
    });
  }

  getLatestSignInCode(email: string): string {
    const latest = this.listSignInCodes().findLast((signInCode) => signInCode.email === email);
    if (!latest) {
      throw new Error(`no sign-in code was sent to ${email}`);
    }
    return latest.code;
  }
}
