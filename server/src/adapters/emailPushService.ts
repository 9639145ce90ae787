import type { Config } from '../config';
import type { Database } from '../db/database';
import type { Mailer } from './mailer';
import type { PushService } from './pushService';

export function createEmailPushService(
  _config: Config,
  database: Database,
  mailer: Mailer,
): PushService {
  return {
    // Email needs no device token.
    register: () => Promise.resolve(),

    async send(userId, payload) {
      const user = await database.privileged.queryOptionalRow<{ email: string }>(
        'SELECT email FROM users WHERE id = $1',
        [userId],
      );
      if (user) {
        await mailer.sendMail({ to: user.email, subject: payload.title, text: payload.body });
      }
    },
  };
}
