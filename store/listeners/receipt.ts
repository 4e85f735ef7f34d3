import { UNSAVED, type Receipt } from '@/domain/records/schema';
import { isOpenAt } from '@/domain/shift/timeline';
import type { Context } from '..';
import { commit } from '../actions/commit';
import { selectReceipts } from '../selectors/records';
import { selectUpcoming } from '../selectors/shifts';
import { alertsReported } from '../slices/status';

/** A phone tells the other devices which shifts it has set alerts for. */
export function publishReceipt({ dispatch, getState, listen }: Context) {
  let said: string | undefined;
  listen({
    actionCreator: alertsReported,
    effect: async ({ payload: { scheduled } }) => {
      const state = getState();
      if (!scheduled || state.status.sync.mode !== 'on') return;
      const id = state.local.deviceId;
      const stored = selectReceipts(state).find((receipt) => receipt.id === id);
      // What it says of shifts that are over misleads no one, and is not worth a write.
      const stillTrue = selectUpcoming(state)
        .filter((timeline) => isOpenAt(timeline, state.clock.now))
        .every(({ shift }) => stored?.shifts[shift.id] === scheduled[shift.id]);
      // A phone restored from another's backup has its ID; the two must not answer each other for ever.
      const repeated = said === JSON.stringify(scheduled);
      said = JSON.stringify(scheduled);
      if (stored && (stillTrue || repeated)) return;
      const receipt: Receipt = {
        ...(stored ?? { kind: 'receipt', id, ...UNSAVED }),
        shifts: scheduled,
      };
      await dispatch(commit([receipt]));
    },
  });
}
