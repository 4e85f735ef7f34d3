import { DAY, HOUR, MINUTE, SECOND, type Instant } from '../calendar';
import { formatInstant, type Locale } from '../format';
import type { Break, Shift } from '../records/schema';
import { Refusal } from '../refusal';
import { wallClock } from '../zones';
import { spreadEvenly } from './autoSchedule';
import { phaseAt } from './phase';
import { BREAK_NAMES } from './plan';
import { statusAt, type TimedBreak, type Timeline } from './timeline';

export const POSTPONE_STEP = 5 * MINUTE;
const STAY_STEP = 15 * MINUTE;
/** How long after the finish one can still say that one stayed. */
export const STAY_GRACE = HOUR;

export type Adjustment =
  | { type: 'start-now' | 'postpone' | 'skip' | 'end-break'; breakId: string }
  | { type: 'stay-later' | 'respace' | 'end-shift' };

interface Adjusted {
  shift: Shift;
  /** What changed, in the person's words. */
  message: string;
}

interface Situation {
  timeline: Timeline;
  now: Instant;
  clock: (at: Instant) => string;
}

export const secondsIn = ({ start }: { start: Instant }, at: Instant) =>
  Math.floor((at - start) / SECOND);

/** The first step after `from` that is still to come. */
const stepPast = (from: Instant, step: number, now: Instant) =>
  from + step * (Math.max(0, Math.floor((now - from) / step)) + 1);

export const withActuals = (
  { shift, zone }: Timeline,
  actuals: Map<string, Break['actual']>,
): Shift => ({
  ...shift,
  zone,
  breaks: shift.breaks.map((item) =>
    actuals.has(item.id) ? { ...item, actual: actuals.get(item.id) } : item,
  ),
});

const finishingAt = (timeline: Timeline, at: Instant): Shift => ({
  ...timeline.shift,
  zone: timeline.zone,
  finishSec: secondsIn(timeline, at),
});

export const canStayLater = (timeline: Timeline, now: Instant) =>
  statusAt(timeline, Math.min(now, timeline.end - 1)) === 'active' &&
  now < timeline.end + STAY_GRACE;

/** Moves a break, and pushes on any later one that it would run into. */
function move(
  { timeline, clock }: Situation,
  first: TimedBreak,
  to: Instant,
  opening: string,
): Adjusted {
  const actuals = new Map<string, Break['actual']>();
  const sentences = [opening];
  let free = to;
  for (const item of timeline.breaks.slice(timeline.breaks.indexOf(first))) {
    if (item !== first) {
      if (item.start >= free) break;
      sentences.push(`The ${clock(item.start)} break moved to ${clock(free)}.`);
    }
    actuals.set(item.id, { startSec: secondsIn(timeline, free) });
    free += item.plannedMinutes * MINUTE;
    if (free > timeline.end) {
      throw new Refusal(
        `That doesn’t fit: the ${clock(item.start)} break would run past your ${clock(timeline.end)} finish.`,
      );
    }
  }
  return {
    shift: withActuals(timeline, actuals),
    message: sentences.join(' '),
  };
}

function adjustBreak(
  situation: Situation,
  { type, breakId }: Extract<Adjustment, { breakId: string }>,
): Adjusted {
  const { timeline, now, clock } = situation;
  const item = timeline.breaks.find((b) => b.id === breakId && b.end > now);
  if (!item) throw new Refusal('That break is already over.');
  const name = BREAK_NAMES[item.type];
  const recorded = (actual: Break['actual'], message: string) => ({
    shift: withActuals(timeline, new Map([[item.id, actual]])),
    message,
  });

  switch (type) {
    case 'start-now': {
      const phase = phaseAt(timeline, now);
      if (phase.kind !== 'working' || phase.next !== item) {
        throw new Refusal('Only your next break can start now.');
      }
      const to = timeline.start + secondsIn(timeline, now) * SECOND;
      return move(situation, item, to, `${name} started.`);
    }
    case 'postpone': {
      const to = stepPast(item.start, POSTPONE_STEP, now);
      return move(situation, item, to, `${name} put off to ${clock(to)}.`);
    }
    case 'skip':
      return recorded({ skipped: true }, `${name} skipped.`);
    case 'end-break': {
      if (now < item.start) throw new Refusal('That break hasn’t started.');
      const startSec = secondsIn(timeline, item.start);
      const lengthSec = secondsIn(item, now);
      return recorded({ startSec, lengthSec }, `${name} ended.`);
    }
  }
}

function respace({ timeline, now, clock }: Situation): Adjusted {
  const phase = phaseAt(timeline, now);
  const backAt = phase.kind === 'break' ? phase.until : now;
  const from = Math.ceil(backAt / MINUTE) * MINUTE;
  const rest = timeline.breaks.filter((item) => item.start > now);
  const starts = spreadEvenly(
    wallClock(from, timeline.zone).minutes,
    Math.floor((timeline.end - from) / MINUTE),
    rest.map((item) => item.plannedMinutes),
  )?.map((offset) => from + offset * MINUTE);
  if (!starts?.length) {
    throw new Refusal('Too little of the shift is left to space breaks out.');
  }
  const actuals = new Map(
    rest.map(({ id }, index) => [
      id,
      { startSec: secondsIn(timeline, starts[index]!) },
    ]),
  );
  return {
    shift: withActuals(timeline, actuals),
    message: `Breaks moved to ${starts.map(clock).join(', ')}.`,
  };
}

function stayLater({ timeline, now, clock }: Situation): Adjusted {
  if (!canStayLater(timeline, now)) throw new Refusal('This shift is over.');
  const end = stepPast(timeline.end, STAY_STEP, now);
  if (end - timeline.start >= DAY) {
    throw new Refusal('A shift must be shorter than 24 hours.');
  }
  return {
    shift: finishingAt(timeline, end),
    message: `You now finish at ${clock(end)}.`,
  };
}

/** The shift after a change of plan at `now`. Throws a `Refusal` if it can't be made. */
export function adjust(
  timeline: Timeline,
  adjustment: Adjustment,
  now: Instant,
  locale: Locale,
): Adjusted {
  const clock = (at: Instant) => formatInstant(at, timeline.zone, locale);
  const situation = { timeline, now, clock };
  if (adjustment.type === 'stay-later') return stayLater(situation);
  if (statusAt(timeline, now) !== 'active') {
    throw new Refusal('That shift is not under way.');
  }
  if ('breakId' in adjustment) return adjustBreak(situation, adjustment);
  if (adjustment.type === 'respace') return respace(situation);
  return {
    shift: { ...finishingAt(timeline, now), status: 'completed' },
    message: `Shift ended at ${clock(now)}.`,
  };
}
