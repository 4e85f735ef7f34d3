import { cancelScheduledNotificationAsync } from 'expo-notifications';
import { isTooLate, type PendingAlert } from '@/domain/alerts';
import type { Instant } from '@/domain/calendar';
import type { AlertService } from '@/services/interfaces/alerts';
import { isShowing, LEAD_TIME, listPending, schedule } from './requests';
import { createSetup } from './setup';
import { system } from './system';

const hasJustComeDue = (at: Instant) =>
  at <= Date.now() && !isTooLate({ at }, Date.now());

export function createScheduler(
  getAccess: AlertService['getAccess'],
): AlertService['replaceAll'] {
  const setup = createSetup();
  // Only what was set since launch counts: Android lists alarms that a force-stop has cleared.
  const sent = new Map<string, { at: Instant; version: string }>();

  return async (alerts) => {
    const failures: unknown[] = [];
    const attempt = <T>(call: Promise<T>) =>
      call.catch((error: unknown) => void failures.push(error));

    const access = await attempt(getAccess());
    const pending =
      (await attempt(listPending())) ??
      new Map([...sent].map(([id, { at }]) => [id, at]));

    /** Setting an alert again as it rings would ring it twice. */
    const isRinging = async (alert: PendingAlert) =>
      alert.at < Date.now() + LEAD_TIME &&
      (pending.get(alert.id) === alert.at ||
        sent.get(alert.id)?.at === alert.at ||
        attempt(isShowing(alert)));

    async function set(alert: PendingAlert) {
      const { id, at, title, body, fallback } = alert;
      const sound = (await attempt(setup.sound(alert))) ?? fallback;
      const ring = system.ringOf(sound, fallback);
      // An alarm keeps the access that it was set under, so a change sets it again.
      const version = JSON.stringify([at, title, body, ring, access]);
      if (pending.has(id) && sent.get(id)?.version === version) return;
      if (isTooLate(alert, Date.now()) || (await isRinging(alert))) return;
      await schedule(alert, ring);
      sent.set(id, { at, version });
    }

    const wanted = new Map(alerts.map(({ id, at }) => [id, at]));
    for (const [id, { at }] of sent) {
      if (wanted.get(id) !== at) sent.delete(id);
    }
    // Cancelling comes first, to stay within the number that iOS keeps. A moved
    // alert goes too, so that a failure can't leave it to ring at its old time.
    for (const [id, at] of pending) {
      if (wanted.get(id) === at || hasJustComeDue(at)) continue;
      await attempt(cancelScheduledNotificationAsync(id));
    }
    await attempt(setup.actions());
    for (const alert of alerts) await attempt(set(alert));

    if (failures.length > 0) {
      throw new Error('Some alerts could not be set.', { cause: failures[0] });
    }
  };
}
