import { MINUTE, type Instant } from '../calendar';
import { statusAt, type Timeline } from './timeline';

/** Whole minutes, but for the count of missed breaks. Worked plus unpaid is elapsed. */
export interface Totals {
  elapsed: number;
  worked: number;
  paidBreaks: number;
  unpaidBreaks: number;
  missedBreaks: number;
}

const NOTHING: Totals = {
  elapsed: 0,
  worked: 0,
  paidBreaks: 0,
  unpaidBreaks: 0,
  missedBreaks: 0,
};

const breakTime = ({ breaks }: Timeline, paid: boolean, until: Instant) =>
  breaks
    .filter((item) => item.paid === paid && item.start < until)
    .reduce((sum, item) => sum + Math.min(item.end, until) - item.start, 0);

const workTime = (timeline: Timeline, until: Instant) =>
  until - timeline.start - breakTime(timeline, false, until);

/** A stretch of time to the nearest minute. */
export const minutesOf = (span: { start: Instant; end: Instant }) =>
  Math.round((span.end - span.start) / MINUTE);

export function totalsOf(timeline: Timeline): Totals {
  if (timeline.shift.status === 'cancelled') return NOTHING;
  const elapsed = minutesOf(timeline);
  const worked = Math.round(workTime(timeline, timeline.end) / MINUTE);
  return {
    elapsed,
    worked,
    paidBreaks: Math.round(breakTime(timeline, true, timeline.end) / MINUTE),
    unpaidBreaks: elapsed - worked,
    missedBreaks: timeline.skipped.length,
  };
}

export const sumTotals = (timelines: Timeline[]) =>
  timelines.map(totalsOf).reduce(
    (sum, totals) => ({
      elapsed: sum.elapsed + totals.elapsed,
      worked: sum.worked + totals.worked,
      paidBreaks: sum.paidBreaks + totals.paidBreaks,
      unpaidBreaks: sum.unpaidBreaks + totals.unpaidBreaks,
      missedBreaks: sum.missedBreaks + totals.missedBreaks,
    }),
    NOTHING,
  );

/** Minutes of worked time up to `now`. */
export function paidSoFar(timeline: Timeline, now: Instant) {
  const status = statusAt(timeline, now);
  if (status === 'active') return Math.floor(workTime(timeline, now) / MINUTE);
  return status === 'completed' ? totalsOf(timeline).worked : 0;
}

/** How much of the shift has passed, from 0 to 1. */
export function progressAt(timeline: Timeline, now: Instant) {
  const status = statusAt(timeline, now);
  if (status !== 'active') return status === 'completed' ? 1 : 0;
  return (now - timeline.start) / (timeline.end - timeline.start);
}
