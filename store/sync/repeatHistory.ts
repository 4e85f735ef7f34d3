import { isLive, type AnyRecord } from '@/domain/records/schema';
import { withPastOf } from '@/domain/repeats/history';
import type { Context } from '..';
import { findRepeat } from '../selectors/records';

/** An edit from a device that was long offline wins the days to come, but not those worked since. */
export function keepRepeatHistory(
  { getState, ledger }: Context,
  pulled: AnyRecord[],
) {
  const joined = pulled
    .filter((record) => isLive(record, 'repeat'))
    .flatMap((theirs) => {
      const ours = findRepeat(getState(), theirs.id);
      if (!ours) return [];
      const [winner, loser] = ledger.isNewer(theirs)
        ? [theirs, ours]
        : [ours, theirs];
      return withPastOf(winner, loser) ?? [];
    });
  ledger.edit(joined);
}
