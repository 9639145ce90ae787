import { idSchema } from '@wayside/core';
import type { TaskList } from 'graphile-worker';
import * as v from 'valibot';
import { enqueueDeliveries } from '../db/notifications';
import type { Dependencies } from '../dependencies';
import { deliverNotification } from '../services/notifications';

const fanOutSchema = v.object({ updateId: idSchema });
const deliverySchema = v.object({ updateId: idSchema, userId: idSchema });

export function createNotificationTasks(dependencies: Dependencies): TaskList {
  return {
    fan_out_notifications: (payload) =>
      enqueueDeliveries(dependencies.database.privileged, v.parse(fanOutSchema, payload).updateId),
    deliver_notification: (payload) =>
      deliverNotification(dependencies, v.parse(deliverySchema, payload)),
  };
}
