import {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import { MINUTE, type Instant } from '@/domain/calendar';
import { breakTimes, type Agenda, type Span } from '@/domain/glance/agenda';
import type { Entry } from '@/domain/glance/entries';
import type { Face } from '@/domain/glance/face';
import { PALETTES, type Tone } from '@/domain/palette';

/** Of default importance, since many Lock Screens hide anything lower. It has no sound. */
export const CHANNEL: AndroidChannel = {
  id: 'countdown',
  name: 'Shift countdown',
  description: 'A silent countdown to your next break.',
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
  lights: false,
  badge: false,
};

// Each phase has an ID of its own, so that its timeout can't remove the next one.
const idOf = (start: Instant) => `${CHANNEL.id}:${start}`;
export const isCountdownId = (id?: string): id is string =>
  id?.startsWith(`${CHANNEL.id}:`) ?? false;

const look = (tone: Tone) => ({
  channelId: CHANNEL.id,
  smallIcon: 'notification_icon',
  color: PALETTES.light[tone].fill,
  visibility: AndroidVisibility.PUBLIC,
  onlyAlertOnce: true,
  pressAction: { id: 'default', launchActivity: 'default' },
});

/** Android ticks it, and removes it at zero, before it could count below. */
export const countdownOf = (face: Face, timer: Span, now: Instant) =>
  ({
    id: idOf(timer.start),
    title: face.line,
    body: face.status,
    android: {
      ...look(face.tone),
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: timer.end,
      timeoutAfter: timer.end - now,
    },
  }) satisfies Notification;

/**
 * What an alarm posts at a boundary, which wakes the app to put a countdown in
 * its place. The alarm may come late, so it says only what is always true.
 */
export function wakeUpOf({ at, face }: Entry, agenda: Agenda): Notification {
  return {
    id: idOf(at),
    title: `${agenda.date}, ${agenda.hours}`,
    body: breakTimes(agenda),
    data: { wakeUp: 'yes' },
    android: {
      ...look('accent'),
      timeoutAfter: face.timer ? face.timer.end - at : MINUTE,
    },
  };
}
