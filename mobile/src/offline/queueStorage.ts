import * as v from 'valibot';
import type { KeyValueStorage } from '../adapters';
import { getQueueKey, getUnreadableQueueKey, QUERY_CACHE_KEY } from './storageKeys';
import type { QueueEntry } from './writes';

export const QUEUE_FORMAT_VERSION = 1;

const storedQueueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(QUEUE_FORMAT_VERSION), entries: v.array(v.unknown()) }),
);

export async function readQueueEntries(
  storage: KeyValueStorage,
  userId: string,
): Promise<QueueEntry[]> {
  const json = await storage.getItem(getQueueKey(userId));
  if (json === null) {
    return [];
  }
  const storedQueue = v.safeParse(storedQueueSchema, json);
  if (!storedQueue.success) {
    // The next write replaces the queue's key, so an unreadable value is kept under another.
    await storage.setItem(getUnreadableQueueKey(userId), json);
    return [];
  }
  return storedQueue.output.entries as QueueEntry[];
}

export async function writeQueueEntries(
  storage: KeyValueStorage,
  userId: string,
  entries: QueueEntry[],
): Promise<void> {
  const key = getQueueKey(userId);
  if (entries.length === 0) {
    await storage.removeItem(key);
    return;
  }
  const json = JSON.stringify({ version: QUEUE_FORMAT_VERSION, entries });
  try {
    await storage.setItem(key, json);
  } catch {
    // Storage is full. The read cache can be fetched again, and the user's writes cannot.
    await storage.removeItem(QUERY_CACHE_KEY);
    await storage.setItem(key, json);
  }
}
