import type { Adapters } from '../adapters';
import { getErrorCode, isRejection } from '../lib/requestError';
import { type DeviceStore, subscribeToResume } from '../stores/deviceStore';
import type { SessionStore } from '../stores/sessionStore';
import type { QueueStore } from './queueStore';
import { createSendLoop, type SendLoop } from './sendLoop';
import type { QueueEntry } from './writes';
import { isApiReachable, transmitEntry } from './writeTransport';

export const MAX_UPLOAD_RETRIES = 3;

export interface QueueSenderOptions {
  /** The owner of `queueStore`. Its entries are sent only with this user's token. */
  userId: string;
  queueStore: QueueStore;
  adapters: Pick<Adapters, 'apiBaseUrl' | 'fileUploader'>;
  deviceStore: DeviceStore;
  sessionStore: SessionStore;
  /** Runs after the API acknowledges `entry` and before it leaves the queue. */
  onSent: (entry: QueueEntry) => Promise<void>;
  onRejected: (entry: QueueEntry) => void;
}

type EntrySelector = (waitingEntries: QueueEntry[]) => QueueEntry | undefined;

function selectJsonEntry(waitingEntries: QueueEntry[]): QueueEntry | undefined {
  return waitingEntries.find((entry) => entry.write.type !== 'upload_photo');
}

// An upload waits for every JSON write, one of which may create its stand, update or claim.
function selectUploadEntry(waitingEntries: QueueEntry[]): QueueEntry | undefined {
  return selectJsonEntry(waitingEntries) ? undefined : waitingEntries[0];
}

/** Settles the entry where the failure calls for it, and otherwise rethrows `error`. */
async function handleFailedAttempt(
  options: QueueSenderOptions,
  entry: QueueEntry,
  error: unknown,
): Promise<void> {
  const { updateEntry } = options.queueStore.getState();
  if (isRejection(error)) {
    const rejection = { status: 'rejected', errorCode: error.code } as const;
    await updateEntry(entry.id, rejection);
    options.onRejected({ ...entry, ...rejection });
    return;
  }
  // The connectivity state lags behind a lost signal, and time offline must use no retry.
  if (entry.write.type === 'upload_photo' && (await isApiReachable(options.adapters))) {
    if (entry.failedUploadCount >= MAX_UPLOAD_RETRIES) {
      await updateEntry(entry.id, { status: 'draft' });
      return;
    }
    await updateEntry(entry.id, { failedUploadCount: entry.failedUploadCount + 1 });
  }
  throw error;
}

/** Rejects when the entry is to be tried again after a backoff. */
async function sendEntry(
  options: QueueSenderOptions,
  entry: QueueEntry,
  token: string,
): Promise<void> {
  const { queueStore, adapters, sessionStore } = options;
  try {
    await transmitEntry(adapters, entry, token, (fraction) =>
      queueStore.setState({ uploadProgress: { entryId: entry.id, fraction } }),
    );
    await options.onSent(entry);
    await queueStore.getState().removeEntry(entry);
  } catch (error) {
    if (getErrorCode(error) === 'unauthenticated') {
      sessionStore.getState().expireToken(token);
    } else {
      await handleFailedAttempt(options, entry, error);
    }
  } finally {
    if (entry.write.type === 'upload_photo') {
      queueStore.setState({ uploadProgress: null });
    }
  }
}

function createEntryLoop(options: QueueSenderOptions, selectEntry: EntrySelector): SendLoop {
  const { userId, queueStore, deviceStore, sessionStore } = options;
  return createSendLoop(() => {
    const { user, token } = sessionStore.getState();
    if (user?.id !== userId || token === null || !deviceStore.getState().isOnline) {
      return null;
    }
    const { entries } = queueStore.getState();
    const entry = selectEntry(entries.filter(({ status }) => status === 'waiting'));
    return entry ? sendEntry(options, entry, token) : null;
  });
}

/**
 * Sends waiting entries, oldest first, until the returned function is called. JSON writes and
 * uploads have separate loops, so that a slow upload never delays a stock change.
 */
export function startQueueSender(options: QueueSenderOptions): () => void {
  const loops = [
    createEntryLoop(options, selectJsonEntry),
    createEntryLoop(options, selectUploadEntry),
  ];

  function sendWaitingEntries(): void {
    loops.forEach((loop) => loop.sendNext());
  }

  const unsubscribeFunctions = [
    options.queueStore.subscribe(sendWaitingEntries),
    options.sessionStore.subscribe(sendWaitingEntries),
    subscribeToResume(options.deviceStore, () => {
      loops.forEach((loop) => loop.skipBackoff());
      sendWaitingEntries();
    }),
  ];
  sendWaitingEntries();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    loops.forEach((loop) => loop.stopLoop());
  };
}
