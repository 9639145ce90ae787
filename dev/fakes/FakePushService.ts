import type { PushPayload, PushService } from '../../server/src/adapters/pushService';

/** Records each message and passes its text to `print`, instead of sending it. */
export class FakePushService implements PushService {
  readonly messages: { userId: string; payload: PushPayload }[] = [];

  constructor(private readonly print?: (text: string) => void) {}

  register(): Promise<void> {
    return Promise.resolve();
  }

  send(userId: string, payload: PushPayload): Promise<void> {
    this.messages.push({ userId, payload });
    this.print?.(`\nPush to user ${userId}: ${payload.title}\n${payload.body}\n`);
    return Promise.resolve();
  }
}
