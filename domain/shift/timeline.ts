import { DAY, MINUTE, SECOND, type Instant } from '../calendar';
import type { Break, Shift } from '../records/schema';
import { instantOf, type Moment } from '../zones';
import { placeBreaks, planLength } from './plan';

export interface TimedBreak extends Pick<Break, 'id' | 'type' | 'paid'> {
  start: Instant;
  end: Instant;
  plannedStart: Instant;
  plannedMinutes: number;
}

/** A shift in real time. Today, alerts, widgets and the menu bar all read this. */
export interface Timeline {
  shift: Shift;
  /** The zone whose clocks it follows. */
  zone: string;
  start: Instant;
  end: Instant;
  plannedEnd: Instant;
  /** The breaks that happen: in order, apart, inside the shift and never empty. */
  breaks: TimedBreak[];
  skipped: TimedBreak[];
  /** Over, whatever the clock says: ended by hand, or left behind by travel. */
  closed: boolean;
}

export function timelineIn(shift: Shift, zone: string): Timeline {
  const length = planLength(shift);
  const onClock = (offset: number) =>
    instantOf(shift.date, shift.startMinutes + offset, zone);
  const start = onClock(0);
  const plannedEnd = Math.max(start, onClock(length));
  const clocksChange = plannedEnd - start !== length * MINUTE;
  const end =
    shift.finishSec === undefined
      ? plannedEnd
      : start + shift.finishSec * SECOND;

  const wanted: TimedBreak[] = [];
  const skipped: TimedBreak[] = [];
  let free = start;
  for (const { item, from } of placeBreaks(shift)) {
    const { id, type, paid, lengthMinutes, actual = {} } = item;
    const own = clocksChange ? onClock(from) : start + from * MINUTE;
    const plannedStart = Math.max(own, free);
    free = plannedStart + lengthMinutes * MINUTE;
    const begins =
      actual.startSec === undefined
        ? plannedStart
        : start + actual.startSec * SECOND;
    (actual.skipped ? skipped : wanted).push({
      id,
      type,
      paid,
      start: begins,
      end: begins + (actual.lengthSec ?? lengthMinutes * 60) * SECOND,
      plannedStart,
      plannedMinutes: lengthMinutes,
    });
  }

  const breaks = inTurn(wanted)
    .map((item) => ({ ...item, end: Math.min(item.end, end) }))
    .filter((item) => item.end > item.start);
  const closed = shift.status === 'completed';
  return { shift, zone, start, end, plannedEnd, breaks, skipped, closed };
}

/** Each break keeps its length, and waits for the one before it to end. */
function inTurn(breaks: TimedBreak[]) {
  let free = -Infinity;
  return [...breaks]
    .sort((a, b) => a.start - b.start)
    .map((item) => {
      const start = Math.max(item.start, free);
      free = start + item.end - item.start;
      return { ...item, start, end: free };
    });
}

/**
 * A shift follows the device's clocks until it is over. From then on it is
 * counted in the zone it was saved in, so that travel never changes past hours.
 */
export function timelineOf(shift: Shift, moment: Moment): Timeline {
  const { now, zone } = moment;
  const saved = timelineIn(shift, shift.zone);
  const closed = { ...saved, closed: true };
  if (saved.closed || finishedElsewhere(shift, moment)) return closed;
  if (shift.zone === zone) return saved;
  const here = timelineIn(shift, zone);
  // Stay later and the overlap check need its real times for a while, where the hours agree.
  const grace = clockChange(here) || clockChange(saved) ? 0 : DAY;
  return now < here.end + grace ? here : closed;
}

/** Flying west must not reopen a shift that was over before leaving. */
const finishedElsewhere = (shift: Shift, { now, zone, lastFinish }: Moment) =>
  lastFinish !== undefined &&
  lastFinish.zone !== zone &&
  lastFinish.at <= now &&
  shift.updatedAt <= lastFinish.at &&
  timelineIn(shift, lastFinish.zone).end <= lastFinish.at;

export function statusAt(timeline: Timeline, now: Instant): Shift['status'] {
  if (timeline.shift.status === 'cancelled') return 'cancelled';
  if (timeline.closed || now >= timeline.end) return 'completed';
  return now < timeline.start ? 'planned' : 'active';
}

/** True for a shift that is planned or under way. */
export const isOpenAt = (timeline: Timeline, now: Instant) =>
  ['planned', 'active'].includes(statusAt(timeline, now));

/** Minutes that a clock change adds to the shift: 60 in autumn, -60 in spring. */
export const clockChange = ({ shift, start, plannedEnd }: Timeline) =>
  (plannedEnd - start) / MINUTE - planLength(shift);

/** Another shift that shares time with this one. Touching ends share none. */
export const findOverlap = (timeline: Timeline, others: Timeline[]) =>
  others.find(
    (other) =>
      Math.max(other.start, timeline.start) <
        Math.min(other.end, timeline.end) &&
      other.shift.id !== timeline.shift.id &&
      ![other, timeline].some(({ shift }) => shift.status === 'cancelled'),
  );
