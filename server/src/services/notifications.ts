import { differenceInHours, formatDistanceToNowStrict } from 'date-fns';
import { type Delivery, findNotificationContent } from '../db/notifications';
import type { Dependencies } from '../dependencies';

// An update can wait for days on its owner's phone, and must not read as fresh.
function describeDelay(writtenAt: string): string {
  const isDelayed = differenceInHours(new Date(), writtenAt) >= 1;
  return isDelayed ? `, written ${formatDistanceToNowStrict(writtenAt)} ago` : '';
}

/** Sends nothing if the content was withdrawn, or the user opted out, after the fan-out. */
export async function deliverNotification(
  { database, pushService }: Dependencies,
  delivery: Delivery,
): Promise<void> {
  const content = await findNotificationContent(database.privileged, delivery);
  if (content !== null) {
    await pushService.send(delivery.userId, {
      title: `News from ${content.standName}${describeDelay(content.writtenAt)}`,
      body: content.text,
      standId: content.standId,
      updateId: delivery.updateId,
    });
  }
}
