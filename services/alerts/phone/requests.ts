import * as Notifications from 'expo-notifications';
import type { Alert } from '@/domain/alerts';
import { SECOND, type Instant } from '@/domain/calendar';
import { BREAK_START_CATEGORY } from './commands';
import type { Ring } from './types';

/** A trigger any nearer may be past on arrival: iOS refuses it and Android drops it. */
export const LEAD_TIME = 2 * SECOND;

export function schedule(alert: Alert, { file, channelId }: Ring) {
  const { id, title, body, shiftId, breakId, event, at } = alert;
  const soonest = Math.max(at, Date.now() + LEAD_TIME);
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: file,
      data: { at, shiftId, ...(breakId && { breakId }) },
      interruptionLevel: 'timeSensitive',
      priority: Notifications.AndroidNotificationPriority.MAX,
      ...(event === 'start' && { categoryIdentifier: BREAK_START_CATEGORY }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS rounds down to a second, which would ring early.
      date: Math.ceil(soonest / SECOND) * SECOND,
      channelId,
    },
  });
}

/** Read from the data, as iOS gives a trigger back only as a delay. */
const dueTime = ({ content }: Notifications.NotificationRequest): Instant =>
  Number(content.data?.at ?? 0);

/** When each alert that the system lists as pending is due, by ID. */
export async function listPending() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return new Map(requests.map((item) => [item.identifier, dueTime(item)]));
}

export async function isShowing({ id, at }: Alert) {
  const shown = await Notifications.getPresentedNotificationsAsync();
  return shown.some(
    ({ request }) => request.identifier === id && dueTime(request) === at,
  );
}
