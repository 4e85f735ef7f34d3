import { allowsBreaks } from '@/domain/entitlement';
import type { Plan, Shift } from '@/domain/records/schema';
import { Refusal } from '@/domain/refusal';
import { describeProblem, describeShift } from '@/domain/shift/describe';
import { planProblems } from '@/domain/shift/plan';
import { findOverlap, timelineOf } from '@/domain/shift/timeline';
import type { RootState } from '..';
import { selectLocale, selectTier } from '../selectors/records';
import { around, oneDay, selectRota, timelinesIn } from '../selectors/shifts';

/** Throws a `Refusal` unless the plan is sound and within the tier's limit. */
export function requireSoundPlan(state: RootState, plan: Plan) {
  const [problem] = planProblems(plan);
  if (problem) {
    throw new Refusal(describeProblem(plan, problem, selectLocale(state)));
  }
  if (!allowsBreaks(selectTier(state), plan.breaks.length)) {
    throw new Refusal(
      'More than one break needs Pro. Upgrade, or keep one break.',
    );
  }
}

/**
 * Names the shift that this one would overlap, if any. One that `before` already
 * overlapped, as sync can bring about, is no reason to refuse a change.
 */
export function overlapReason(state: RootState, shift: Shift, before?: Shift) {
  const rota = selectRota(state);
  const old = before && timelineOf(before, rota.moment);
  const others = timelinesIn(rota, around(oneDay(shift.date))).filter(
    (other) => !old || !findOverlap(old, [other]),
  );
  const other = findOverlap(timelineOf(shift, rota.moment), others);
  return (
    other && `This would overlap ${describeShift(other, selectLocale(state))}`
  );
}

export function requireNoOverlap(
  state: RootState,
  shift: Shift,
  before?: Shift,
) {
  const reason = overlapReason(state, shift, before);
  if (reason) throw new Refusal(reason);
}
