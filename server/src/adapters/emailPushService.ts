import type { Config } from '../config';
import type { Database } from '../db/database';
import { findUserEmail } from '../db/notifications';
import { createUnsubscribeToken } from '../unsubscribeTokens';
import type { Mailer } from './mailer';
import type { PushService } from './pushService';

export function createEmailPushService(
  config: Pick<Config, 'authSecret' | 'publicUrl'>,
  database: Database,
  mailer: Mailer,
): PushService {
  return {
    // Email needs no device token.
    register: () => Promise.resolve(),

    async send(userId, payload) {
      const email = await findUserEmail(database.privileged, userId);
      if (email === null) {
        return;
      }
      const token = createUnsubscribeToken(config.authSecret, userId);
      const unsubscribeUrl = `${config.publicUrl}/unsubscribe?token=${token}`;
      const text = [
        payload.body,
        '',
        '--',
        'You get this email because you follow this stand on Wayside.',
        `Turn off these emails: ${unsubscribeUrl}`,
      ].join('\n');
      await mailer.sendMail({ to: email, subject: payload.title, text, unsubscribeUrl });
    },
  };
}
