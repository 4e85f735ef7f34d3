import * as v from 'valibot';
import { breakAlerts, PushEventSchema } from '@/domain/alerts';
import { DAY, MINUTE } from '@/domain/calendar';
import { isOpenAt } from '@/domain/shift/timeline';
import type { PushService } from '@/services/interfaces/push';
import type { Context } from '..';
import { edited, foregrounded } from '../events';
import {
  selectLocale,
  selectReceipts,
  selectSettings,
} from '../selectors/records';
import { selectUpcoming } from '../selectors/shifts';
import { localChanged } from '../slices/local';

/** An alert this close may come before the phone has synced. */
const TOO_SOON_FOR_SYNC = 5 * MINUTE;

// Push is a fallback: when it fails, sync still brings the shift.
const ignore = () => undefined;

/** The phone keeps pushed alerts for the reconciler, until sync brings their shift. */
export function receivePushes(context: Context, push: PushService) {
  const { dispatch, getState, listen, services } = context;
  push.onReceive((shiftId, event) => {
    const { pushed } = getState().local;
    if (!v.is(PushEventSchema, event)) return;
    if (event.version <= (pushed[shiftId]?.version ?? 0)) return;
    const recent = Object.entries(pushed).filter(
      ([, { version }]) => version > services.device.now() - 2 * DAY,
    );
    const kept = Object.fromEntries(recent);
    dispatch(localChanged({ pushed: { ...kept, [shiftId]: event } }));
  });
  const register = () => push.register(getState().local.deviceId).catch(ignore);
  listen({ actionCreator: foregrounded, effect: register });
}

/** Another device pushes a shift saved just before an alert, and each later edit of it. */
export function sendPushes(context: Context, push: PushService) {
  const { getState, listen, services } = context;
  const sent = new Map<string, { id: string; repeatId?: string }>();

  listen({
    actionCreator: edited,
    effect: ({ payload: records }) => {
      const state = getState();
      const now = services.device.now();
      const versions = new Map(records.map((r) => [r.id, r.updatedAt]));
      const open = selectUpcoming(state).filter((t) => isOpenAt(t, now));
      const shifts = new Map(sent);
      open.forEach(({ shift }) => shifts.set(shift.id, shift));

      for (const { id, repeatId } of shifts.values()) {
        const version = versions.get(id) ?? versions.get(repeatId ?? '');
        if (version === undefined) continue;
        const timeline = open.find(({ shift }) => shift.id === id);
        const { warningMinutes } = selectSettings(state);
        const alerts = (
          timeline
            ? breakAlerts(timeline, warningMinutes, selectLocale(state))
            : []
        ).filter(({ at }) => at > now);
        const urgent = alerts.some(({ at }) => at - now < TOO_SOON_FOR_SYNC);
        if (!urgent && !sent.has(id)) continue;
        sent.set(id, { id, repeatId });
        const shown = timeline?.shift.updatedAt ?? 0;
        const event = { version: Math.max(version, shown), alerts };
        // Each phone's receipt is filed under its device ID.
        for (const phone of selectReceipts(state)) {
          push.send(phone.id, id, event).catch(ignore);
        }
      }
    },
  });
}
