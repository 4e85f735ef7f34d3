import type { Instant } from '../calendar';
import { POSTPONE_STEP, type Adjustment } from './adjust';
import { phaseAt } from './phase';
import type { Timeline } from './timeline';

export type BreakChoice = Extract<Adjustment, { breakId: string }>;

/** The changes to a break that fit the moment. */
export function breakChoicesAt(timeline: Timeline, now: Instant) {
  const phase = phaseAt(timeline, now);
  const on = (breakId: string, ...types: BreakChoice['type'][]) =>
    types.map((type): BreakChoice => ({ type, breakId }));

  if (phase.kind === 'working' && phase.next) {
    return on(phase.next.id, 'start-now', 'postpone', 'skip');
  }
  if (phase.kind !== 'break') return [];
  const justRang = now - phase.since < POSTPONE_STEP;
  return justRang
    ? on(phase.current.id, 'end-break', 'postpone', 'skip')
    : on(phase.current.id, 'end-break', 'skip');
}
