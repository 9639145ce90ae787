/** Request header: the number of seconds that a write waited on the device. */
export const QUEUE_DELAY_HEADER = 'Queue-Delay-Seconds';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type ReviewStatus = 'pending' | 'approved' | 'rejected';

/** A held item is `pending` with `heldAt` set. `checkReason` is a sentence for the submitter. */
export interface CheckState {
  heldAt: string | null;
  checkReason: string | null;
}
