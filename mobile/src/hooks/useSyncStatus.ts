import { useEffect, useState } from 'react';
import type { IconName } from '../components/common/Icon';
import type { StatusText } from '../utils/openStatusText';
import { formatCount } from '../utils/countText';
import { useIsOnline } from './useDevice';
import { useIsSessionExpired } from './useSession';
import { useWriteQueue } from './useWriteQueue';

// Most writes are sent within this time, and a banner for each would make the screen jump.
const BANNER_DELAY_MS = 2000;

export interface SyncStatus extends StatusText {
  icon: IconName;
  /** The screen that a tap on the banner opens. */
  destination: 'SignIn' | 'UnsentChanges' | null;
}

function useHasWaited(queuedAt: string | undefined): boolean {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (queuedAt === undefined) {
      setHasWaited(false);
      return undefined;
    }
    const remainingMs = Date.parse(queuedAt) + BANNER_DELAY_MS - Date.now();
    const timer = setTimeout(() => setHasWaited(true), Math.min(remainingMs, BANNER_DELAY_MS));
    return () => clearTimeout(timer);
  }, [queuedAt]);
  return hasWaited && queuedAt !== undefined;
}

/** What the banner says, or null when the app is online with nothing to report. */
export function useSyncStatus(): SyncStatus | null {
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const entries = useWriteQueue((queue) => queue.entries);
  const waitingEntries = entries.filter((entry) => entry.status === 'waiting');
  const failedCount = entries.length - waitingEntries.length;
  const hasWaited = useHasWaited(waitingEntries[0]?.queuedAt);
  const waitingText = `${formatCount(waitingEntries.length, 'change')} waiting to send`;
  const waitingSuffix = waitingEntries.length > 0 ? ` · ${waitingText}` : '';
  const destination = entries.length > 0 ? 'UnsentChanges' : null;

  if (!isOnline) {
    const text = `Offline${waitingSuffix}`;
    return { text, icon: 'cloud-off-outline', color: 'warning', destination };
  }
  if (isSessionExpired) {
    const text = `Sign in again${waitingSuffix}`;
    return { text, icon: 'account-clock-outline', color: 'warning', destination: 'SignIn' };
  }
  if (failedCount > 0) {
    const text = `${formatCount(failedCount, 'change')} couldn’t be sent${hasWaited ? waitingSuffix : ''}`;
    return { text, icon: 'alert-circle-outline', color: 'danger', destination };
  }
  if (hasWaited) {
    return { text: waitingText, icon: 'cloud-upload-outline', color: 'accent', destination };
  }
  return null;
}
