import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';
import { SECOND } from '@/domain/calendar';
import type { Command } from '@/domain/commands';
import {
  entriesOf,
  entryAt,
  fingerprintOf,
  type Entry,
} from '@/domain/glance/entries';
import { NEAR } from '@/domain/glance/face';
import type { Glance } from '@/services/interfaces/glance';
import { memo } from '../memo';
import { onChange } from '../onChange';
import {
  CHANNEL,
  countdownOf,
  isCountdownId,
  wakeUpOf,
} from './countdownNotification';

const saved = memo<Entry[]>('countdown');

/** The ongoing notification. One alarm at a time carries it from boundary to boundary. */
export function createCountdownGlance(): Glance {
  const ifPlanChanged = onChange();
  const ifAlarmChanged = onChange();
  let posted: string | undefined;
  let tell: ((command: Command) => void) | undefined;

  async function post(entries: Entry[]) {
    const onShow = (await notifee.getDisplayedNotifications())
      .map(({ id }) => id)
      .filter(isCountdownId);
    const now = Date.now();
    const current = entryAt(entries, now);
    const face = current?.face;
    const wanted = face?.timer && countdownOf(face, face.timer, now);
    const says = JSON.stringify(face);
    if (wanted && (says !== posted || !onShow.includes(wanted.id))) {
      await notifee.displayNotification(wanted);
    }
    posted = says;
    for (const id of onShow) {
      if (id !== wanted?.id) await notifee.cancelDisplayedNotification(id);
    }
    return { current, later: entries.filter(({ at }) => at > now) };
  }

  async function refresh(plan: Entry[]) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const entries =
      authorizationStatus === AuthorizationStatus.AUTHORIZED ? plan : [];
    await notifee.createChannel(CHANNEL);
    const { current, later } = await post(entries);
    // Android 7 has no timeouts, so the end of the last countdown is a boundary too.
    const next = current?.face.timer
      ? later[0]
      : later.find(({ face }) => face.timer);
    const agenda = next?.face.timer ? next.agenda : current?.agenda;
    const wakeUp = next && agenda && wakeUpOf(next, agenda);

    await ifAlarmChanged(JSON.stringify([wakeUp]), async () => {
      const pending = await notifee.getTriggerNotificationIds();
      for (const id of pending.filter(isCountdownId)) {
        await notifee.cancelTriggerNotification(id);
      }
      if (!wakeUp) return;
      await notifee.createTriggerNotification(wakeUp, {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(next.at, Date.now() + SECOND),
        // Doze rations the alarms that may break it, and the alerts need those.
        alarmManager: { type: AlarmType.SET_EXACT },
      });
    });
  }

  // An alarm and the open app reach a boundary together.
  let queue = Promise.resolve();
  const inTurn = (task: () => Promise<void>) =>
    (queue = queue.then(task, task));

  async function onEvent({ type, detail: { notification } }: Event) {
    if (!isCountdownId(notification?.id)) return;
    if (type === EventType.PRESS) tell?.({ type: 'open' });
    if (type === EventType.DELIVERED && notification.data?.wakeUp) {
      await inTurn(async () => {
        posted = undefined;
        await refresh((await saved.read()) ?? []);
      });
    }
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return {
    show: (view) =>
      inTurn(async () => {
        const entries = entriesOf(view, NEAR);
        await refresh(entries);
        await ifPlanChanged(fingerprintOf(entries), () => saved.write(entries));
      }),
    onCommand(handler) {
      tell = handler;
    },
  };
}
