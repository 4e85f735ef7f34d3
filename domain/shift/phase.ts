import { MINUTE, MINUTES_PER_DAY, type Instant } from '../calendar';
import { formatShortDuration } from '../format';
import { todayAt, wallClock, type Moment } from '../zones';
import { BREAK_NAMES } from './plan';
import { statusAt, type TimedBreak, type Timeline } from './timeline';

/** The stretch of a shift that a moment falls in, and the event that ends it. */
export type Phase =
  | { kind: 'before'; until: Instant }
  | { kind: 'working'; since: Instant; until: Instant; next?: TimedBreak }
  | { kind: 'break'; since: Instant; until: Instant; current: TimedBreak }
  | { kind: 'finished' };

export function phaseAt(timeline: Timeline, now: Instant): Phase {
  const status = statusAt(timeline, now);
  if (status === 'planned') return { kind: 'before', until: timeline.start };
  if (status !== 'active') return { kind: 'finished' };
  let since = timeline.start;
  for (const item of timeline.breaks) {
    if (now < item.start) {
      return { kind: 'working', since, until: item.start, next: item };
    }
    if (now < item.end) {
      return {
        kind: 'break',
        since: item.start,
        until: item.end,
        current: item,
      };
    }
    since = item.end;
  }
  return { kind: 'working', since, until: timeline.end };
}

/** Every instant at which the shift's phase changes, in order. */
export const boundariesOf = ({ start, end, breaks }: Timeline): Instant[] => [
  ...new Set([start, ...breaks.flatMap((b) => [b.start, b.end]), end]),
];

/** The last shift to have finished on the moment's date. */
export const finishedToday = (timelines: Timeline[], moment: Moment) =>
  timelines.findLast(
    (timeline) =>
      statusAt(timeline, moment.now) === 'completed' &&
      wallClock(timeline.end, timeline.zone).date >= todayAt(moment),
  );

/**
 * The one shift to show, out of `timelines` in start order: the active one,
 * else the next, else the one that finished today.
 */
export function focusAt(timelines: Timeline[], moment: Moment) {
  const first = (status: string) =>
    timelines.find((timeline) => statusAt(timeline, moment.now) === status);
  return (
    first('active') ?? first('planned') ?? finishedToday(timelines, moment)
  );
}

/** What happens when the countdown runs out. */
export function nextEventName(phase: Phase) {
  switch (phase.kind) {
    case 'before':
      return 'Shift starts';
    case 'working':
      return phase.next ? BREAK_NAMES[phase.next.type] : 'Shift ends';
    case 'break':
      return 'Break ends';
    case 'finished':
      return 'Shift finished';
  }
}

/** The words before a countdown. */
export const countdownLead = (phase: Exclude<Phase, { kind: 'finished' }>) =>
  phase.kind === 'working' && phase.next
    ? 'Break in'
    : { before: 'Starts in', working: 'Ends in', break: 'Back in' }[phase.kind];

/** "Break in 42m", for a menu bar or a tab's title; and when that text changes. */
export function shortCountdown(timelines: Timeline[], moment: Moment) {
  const timeline = focusAt(timelines, moment);
  const phase = timeline && phaseAt(timeline, moment.now);
  if (!phase || phase.kind === 'finished') return undefined;
  const minutes = Math.ceil((phase.until - moment.now) / MINUTE);
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  const [shown, least] =
    days >= 2
      ? [`${days}d`, days * MINUTES_PER_DAY]
      : [formatShortDuration(minutes), minutes];
  return {
    text: `${countdownLead(phase)} ${shown}`,
    changesAt: phase.until - (least - 1) * MINUTE,
  };
}
