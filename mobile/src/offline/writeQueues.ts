import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../adapters';
import type { DeviceStore } from '../stores/deviceStore';
import type { InterfaceStore } from '../stores/interfaceStore';
import type { SessionStore } from '../stores/sessionStore';
import { describeErrorCode } from '../utils/errorText';
import { applyPatch } from '../utils/patch';
import { describeWrite } from '../utils/writeText';
import { startQueueSender } from './queueSender';
import { createQueueStore, type QueueStore } from './queueStore';
import { storeSentWrite } from './sentWrites';
import type { QueueEntry } from './writes';

export interface WriteQueues {
  /** Returns the viewer's queue, which is loaded and starts sending on first use. */
  getQueueStore: (viewerId: string) => QueueStore;
  stopSending: () => void;
}

interface WriteQueueDependencies {
  adapters: Adapters;
  deviceStore: DeviceStore;
  interfaceStore: InterfaceStore;
  queryClient: QueryClient;
  sessionStore: SessionStore;
}

/** A queue outlives its user's session, so that a response after sign-out still updates it. */
export function createWriteQueues(dependencies: WriteQueueDependencies): WriteQueues {
  const { adapters, interfaceStore, queryClient, sessionStore } = dependencies;
  const queueStoresByUserId = new Map<string, QueueStore>();
  const stopFunctions: (() => void)[] = [];

  async function handleSentEntry(userId: string, entry: QueueEntry): Promise<void> {
    const { user, updateUser } = sessionStore.getState();
    if (entry.write.type === 'patch_user' && user?.id === userId) {
      await updateUser(applyPatch(user, entry.write.patch));
    }
    await storeSentWrite({ queryClient, viewerId: userId }, entry);
  }

  function handleRejectedEntry(userId: string, { write, errorCode }: QueueEntry): void {
    if (sessionStore.getState().user?.id === userId) {
      const message = `Not sent: ${describeWrite(write)}. ${describeErrorCode(errorCode)}`;
      interfaceStore.setState({ toast: { message } });
    }
  }

  function openQueue(userId: string): QueueStore {
    const queueStore = createQueueStore(userId, adapters);
    queueStoresByUserId.set(userId, queueStore);
    stopFunctions.push(
      startQueueSender({
        ...dependencies,
        userId,
        queueStore,
        onSent: (entry) => handleSentEntry(userId, entry),
        onRejected: (entry) => handleRejectedEntry(userId, entry),
      }),
    );
    // If storage cannot be read now, the next write reads it again and reports the failure.
    queueStore
      .getState()
      .loadEntries()
      .catch(() => {});
    return queueStore;
  }

  return {
    getQueueStore: (viewerId) => queueStoresByUserId.get(viewerId) ?? openQueue(viewerId),
    stopSending: () => stopFunctions.forEach((stopSender) => stopSender()),
  };
}
