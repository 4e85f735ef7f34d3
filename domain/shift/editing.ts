import { addDays, MINUTES_PER_DAY, SECOND, type IsoDate } from '../calendar';
import {
  UNSAVED,
  type Break,
  type Hours,
  type Plan,
  type Shift,
  type Template,
} from '../records/schema';
import { instantOf, wallClock, type Moment } from '../zones';
import {
  breakClock,
  copyPlan,
  isOvernight,
  orderedBreaks,
  placeBreaks,
  planLength,
} from './plan';
import { statusAt, timelineIn, timelineOf } from './timeline';

export const DEFAULT_HOURS: Hours = { startMinutes: 540, endMinutes: 1020 };
const SHORTEST_SHIFT_WITH_MEAL = 5 * 60;

export const newShift = (
  id: string,
  date: IsoDate,
  plan: Plan,
  { now, zone }: Moment,
): Shift => ({
  kind: 'shift',
  id,
  ...UNSAVED,
  createdAt: now,
  date,
  zone,
  status: 'planned',
  startMinutes: plan.startMinutes,
  endMinutes: plan.endMinutes,
  breaks: plan.breaks,
});

export const shiftFromTemplate = (
  template: Template,
  date: IsoDate,
  moment: Moment,
  newId: () => string,
): Shift => ({
  ...newShift(newId(), date, copyPlan(template, newId), moment),
  name: template.name,
  templateId: template.id,
});

/** A break in the middle of the longest stretch of work, at a round time if one fits. */
export function suggestBreak(plan: Plan, id: string): Break {
  const length = planLength(plan);
  const taken = placeBreaks(plan).filter(({ to }) => to <= length);
  const gap = [...taken, { from: length }]
    .map((next, index) => ({ from: taken[index - 1]?.to ?? 0, to: next.from }))
    .reduce((a, b) => (b.to - b.from > a.to - a.from ? b : a));
  const meal =
    length >= SHORTEST_SHIFT_WITH_MEAL &&
    plan.breaks.every(({ type }) => type !== 'meal');
  const room = gap.to - gap.from;
  const lengthMinutes = Math.max(1, Math.min(meal ? 30 : 15, room));
  const slack = room - lengthMinutes;
  const step = slack > 15 ? 15 : 1;
  const middle = plan.startMinutes + gap.from + slack / 2;
  return {
    id,
    type: meal ? 'meal' : 'comfort',
    positionMode: 'fixed',
    fixedMinutes: (Math.round(middle / step) * step) % MINUTES_PER_DAY,
    lengthMinutes,
    paid: true,
    order: plan.breaks.length,
  };
}

/** Yesterday, when these hours dated today would be under way had they begun then. */
export function alreadyStartedOn(date: IsoDate, hours: Hours, moment: Moment) {
  const { date: today, minutes } = wallClock(moment.now, moment.zone);
  return date === today && isOvernight(hours) && minutes < hours.endMinutes
    ? addDays(today, -1)
    : undefined;
}

/**
 * The stored shift under a new date and plan. What really happened is kept, at
 * the same clock times, wherever the edit does not speak of it.
 */
export function reviseShift(
  stored: Shift,
  draft: Plan & { date: IsoDate },
  moment: Moment,
): Shift {
  const { date, startMinutes, endMinutes } = draft;
  const replanned: Shift = {
    ...stored,
    date,
    startMinutes,
    endMinutes,
    status: 'planned',
    finishSec: undefined,
    breaks: orderedBreaks(draft).map((b) => ({ ...b, actual: undefined })),
  };
  const sameFinish = endMinutes === stored.endMinutes;
  const staysOver =
    statusAt(timelineOf(stored, moment), moment.now) === 'completed' &&
    ((sameFinish && date === stored.date) ||
      timelineIn(replanned, stored.zone).end <= moment.now);
  const zone = staysOver ? stored.zone : moment.zone;
  const { start, end } = timelineIn(replanned, zone);
  if (start > moment.now || (date !== stored.date && !staysOver)) {
    return { ...replanned, zone };
  }

  const laterBy = (start - instantOf(date, stored.startMinutes, zone)) / SECOND;
  const rebase = (seconds?: number) =>
    seconds === undefined || seconds < laterBy ? undefined : seconds - laterBy;
  const finishSec = sameFinish ? rebase(stored.finishSec) : undefined;
  const room = Math.max(finishSec ?? 0, (end - start) / SECOND);

  function actualOf(item: Break) {
    const old = stored.breaks.find(({ id }) => id === item.id);
    if (!old?.actual || breakClock(draft, old) !== breakClock(draft, item)) {
      return undefined;
    }
    const startSec = rebase(old.actual.startSec);
    const lengthSec = old.actual.lengthSec ?? item.lengthMinutes * 60;
    const fits = (startSec ?? 0) + lengthSec <= room;
    return fits ? { ...old.actual, startSec } : undefined;
  }

  const ended = stored.status === 'completed' && finishSec !== undefined;
  return {
    ...replanned,
    zone,
    finishSec,
    status: ended ? 'completed' : 'planned',
    breaks: replanned.breaks.map((b) => ({ ...b, actual: actualOf(b) })),
  };
}
