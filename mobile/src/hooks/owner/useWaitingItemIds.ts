import { useSyncStatus } from '../useSyncStatus';
import { useUnsentEntries } from '../useWriteQueue';

/**
 * The ids of goods items that have an unsent write. It is empty unless the sync banner is visible,
 * so that a write that is sent at once makes no label flicker.
 */
export function useWaitingItemIds(): string[] {
  const hasSyncBanner = useSyncStatus() !== null;
  const entries = useUnsentEntries(() => hasSyncBanner);
  return entries.flatMap(({ write }) => ('item' in write ? write.item.id : []));
}
