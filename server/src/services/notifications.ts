import { type Delivery, findNotificationContent } from '../db/notifications';
import type { Dependencies } from '../dependencies';

/** Sends nothing if the content was withdrawn, or the user opted out, after the fan-out. */
export async function deliverNotification(
  { database, pushService }: Dependencies,
  delivery: Delivery,
): Promise<void> {
  const content = await findNotificationContent(database.privileged, delivery);
  if (content !== null) {
    await pushService.send(delivery.userId, {
      title: `News from ${content.standName}`,
      body: content.text,
      standId: content.standId,
      updateId: delivery.updateId,
    });
  }
}
