import { isAnyOf } from '@reduxjs/toolkit';
import { pendingAlerts } from '@/domain/alerts';
import { SECOND } from '@/domain/calendar';
import { refOf, repeatIdOf } from '@/domain/records/versions';
import type { Context } from '..';
import { alertsRequested, foregrounded } from '../events';
import {
  selectLocale,
  selectMoment,
  selectSettings,
} from '../selectors/records';
import { selectUpcoming } from '../selectors/shifts';
import { ringsHere } from '../selectors/today';
import { alertsReported } from '../slices/status';
import { createTimer, oneAtATime, watch } from './tools';

const RETRY_AFTER = 15 * SECOND;

/** The one reconciler: it makes the platform's pending alerts match the plan. */
export function keepAlerts(context: Context) {
  const { dispatch, getState, listen, ledger, services } = context;
  const { device, alerts: platform } = services;

  function wanted() {
    const state = getState();
    const upcoming = selectUpcoming(state);
    const heldVersion = (id: string) =>
      Math.max(
        ledger.entry(refOf({ kind: 'shift', id }))?.updatedAt ?? 0,
        ledger.entry(refOf({ kind: 'repeat', id: repeatIdOf(id) }))
          ?.updatedAt ?? 0,
      );
    return pendingAlerts({
      timelines: upcoming.filter((t) =>
        ringsHere(state, device.platform, t.shift),
      ),
      pushed: Object.fromEntries(
        Object.entries(state.local.pushed).filter(
          ([id, { version }]) => version > heldVersion(id),
        ),
      ),
      settings: selectSettings(state),
      importedSounds: state.local.importedSounds,
      moment: { ...selectMoment(state), now: device.now() },
      locale: selectLocale(state),
    });
  }

  const reconcile = oneAtATime(async () => {
    retry.clear();
    try {
      const access = await platform.getAccess();
      dispatch(alertsReported({ access }));
      const { alerts, covered } = wanted();
      await platform.replaceAll(alerts);
      const on = access.permission === 'granted';
      dispatch(
        alertsReported({
          failed: false,
          scheduled: Object.fromEntries(
            on ? covered.map(({ id, updatedAt }) => [id, updatedAt]) : [],
          ),
          reminded: alerts
            .filter(({ event }) => on && event === 'reminder')
            .map(({ shiftId }) => shiftId),
        }),
      );
    } catch {
      dispatch(alertsReported({ failed: true, scheduled: {}, reminded: [] }));
      retry.set(RETRY_AFTER);
    }
  });
  const retry = createTimer(device, reconcile);

  watch(
    context,
    [
      (state) => state.records,
      (state) => state.clock,
      (state) => state.local.pushed,
      (state) => state.local.importedSounds,
      (state) => state.status.sync.mode,
    ],
    reconcile,
  );
  listen({
    matcher: isAnyOf(alertsRequested, foregrounded),
    effect: reconcile,
  });
  platform.onAccessChange?.(reconcile);
  return reconcile;
}
