import {
  countOf,
  formatClock,
  formatClockRange,
  formatDate,
  formatShortDuration,
  formatSpan,
  type Locale,
} from '../format';
import type { Break, Hours, Plan } from '../records/schema';
import { BREAK_NAMES, breakClock, isOvernight, type PlanProblem } from './plan';
import { clockChange, type Timeline } from './timeline';

export const NEXT_DAY = '+1 day';

/** "22:00 – 06:00 +1 day". */
export const describeHours = (hours: Hours, locale: Locale) =>
  formatClockRange(hours.startMinutes, hours.endMinutes, locale) +
  (isOvernight(hours) ? ` ${NEXT_DAY}` : '');

export const describeBreakCount = (count: number) =>
  count ? countOf(count, 'break') : 'No breaks';

/** "09:00 – 17:00 · 2 breaks". */
export const describePlan = (plan: Plan, locale: Locale) =>
  `${describeHours(plan, locale)} · ${describeBreakCount(plan.breaks.length)}`;

export function describeBreakTimes(hours: Hours, item: Break, locale: Locale) {
  const start = breakClock(hours, item);
  return formatClockRange(start, start + item.lengthMinutes, locale);
}

export function describeProblem(
  plan: Plan,
  problem: PlanProblem,
  locale: Locale,
) {
  if (problem.code === 'zero-length') return 'Finish must differ from start';
  const { item } = problem;
  const subject = `The ${BREAK_NAMES[item.type].toLowerCase()} at ${formatClock(breakClock(plan, item), locale)}`;
  return problem.code === 'outside'
    ? `${subject} falls outside the shift, ${describeHours(plan, locale)}`
    : `${subject} would overlap the break at ${describeBreakTimes(plan, problem.other, locale)}`;
}

/** "“Nights” on Tue 12 Jan, 22:00 – 06:00", to name it within a sentence. */
export const describeShift = (timeline: Timeline, locale: Locale) =>
  `${timeline.shift.name ? `“${timeline.shift.name}”` : 'the shift'} on ` +
  `${formatDate(timeline.shift.date, 'short', locale)}, ${formatSpan(timeline, timeline.zone, locale)}`;

/** Why a shift is longer or shorter than its clock times suggest, if it is. */
export function describeClockChange(timeline: Timeline) {
  const minutes = clockChange(timeline);
  if (minutes === 0) return undefined;
  const [way, result] =
    minutes > 0 ? ['back', 'longer'] : ['forward', 'shorter'];
  return `The clocks go ${way} during this shift, so it is ${formatShortDuration(Math.abs(minutes))} ${result}.`;
}
