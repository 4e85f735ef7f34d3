import { dayNumber, MINUTES_PER_DAY, wrap, type IsoDate } from '../calendar';
import type { Break, Hours, Plan } from '../records/schema';

export type BreakPosition = Pick<
  Break,
  'positionMode' | 'fixedMinutes' | 'percent'
>;

export type PlanProblem =
  | { code: 'zero-length' }
  | { code: 'outside'; item: Break }
  | { code: 'overlap'; item: Break; other: Break };

export const BREAK_NAMES = { comfort: 'Comfort break', meal: 'Meal break' };

/** Minutes on the clock face from start to finish. */
export const planLength = ({ startMinutes, endMinutes }: Hours) =>
  wrap(endMinutes - startMinutes, MINUTES_PER_DAY);

export const isOvernight = ({ startMinutes, endMinutes }: Hours) =>
  endMinutes < startMinutes;

export const sameHours = (a: Hours, b: Hours) =>
  a.startMinutes === b.startMinutes && a.endMinutes === b.endMinutes;

/** Minutes on the clock face from the shift's start to the break's. */
export function breakOffset(hours: Hours, position: BreakPosition) {
  const { positionMode, fixedMinutes = 0, percent = 0 } = position;
  if (positionMode === 'fixed') {
    return wrap(fixedMinutes - hours.startMinutes, MINUTES_PER_DAY);
  }
  // In whole millionths: floating point puts 8.2% of 750 just under 61.5.
  return Math.round((Math.round(percent * 1e6) * planLength(hours)) / 1e8);
}

/** The clock time at which a break is planned. */
export const breakClock = (hours: Hours, position: BreakPosition) =>
  (hours.startMinutes + breakOffset(hours, position)) % MINUTES_PER_DAY;

/** The breaks in time order, each with its minutes from the shift's start. */
export const placeBreaks = (plan: Plan) =>
  plan.breaks
    .map((item) => {
      const from = breakOffset(plan, item);
      return { item, from, to: from + item.lengthMinutes };
    })
    .sort((a, b) => a.from - b.from);

/** The breaks sorted and numbered as they are stored. */
export const orderedBreaks = (plan: Plan): Break[] =>
  placeBreaks(plan).map(({ item }, order) => ({ ...item, order }));

export function planProblems(plan: Plan): PlanProblem[] {
  const length = planLength(plan);
  if (length === 0) return [{ code: 'zero-length' }];
  const placed = placeBreaks(plan);
  return placed.flatMap<PlanProblem>(({ item, from, to }, index) =>
    to > length
      ? [{ code: 'outside', item }]
      : placed
          .slice(0, index)
          .filter((earlier) => earlier.to <= length && earlier.to > from)
          .map((earlier) => ({ code: 'overlap', item, other: earlier.item })),
  );
}

export const plannedWork = (plan: Plan) =>
  plan.breaks.reduce(
    (minutes, item) => (item.paid ? minutes : minutes - item.lengthMinutes),
    planLength(plan),
  );

/** The same plan under new break IDs, without what really happened. */
export const copyPlan = (plan: Plan, newId: () => string): Plan => ({
  startMinutes: plan.startMinutes,
  endMinutes: plan.endMinutes,
  breaks: orderedBreaks(plan).map((item) => ({
    ...item,
    id: newId(),
    actual: undefined,
  })),
});

/** Orders shifts by their start on the calendar. */
export const wallStart = (shift: Hours & { date: IsoDate }) =>
  dayNumber(shift.date) * MINUTES_PER_DAY + shift.startMinutes;
