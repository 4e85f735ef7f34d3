import { MINUTES_PER_DAY, wrap } from '../../calendar';
import { formatClock } from '../../format';
import { quoted, Unreadable } from './findings';
import type { ClockHabit } from './habits';
import type { Hint } from './timeOfDay';
import type { TokenOf } from './tokens';

export const HALF_DAY = 720;
const LONGEST_LIKELY = 16 * 60;

type Range = TokenOf<'range'>;

/** What else can settle whether an hour is in the morning. */
interface Clues {
  /** From a word beside the hours or above them, such as "night". */
  hint?: Hint;
  /** The finish of the shift before it on the same day. */
  after?: number;
  /** Another shift follows on the same day. */
  followed: boolean;
  habit: ClockHabit;
}

const unclear = ({ text }: Range) =>
  new Unreadable(
    `${quoted(text)} can be read in two ways. Add am or pm to both times.`,
  );

/** The length of hours on a 12-hour clock, where one end lacks am or pm. */
function faceLength(range: Range) {
  const { from, to } = range;
  const gap = wrap(to.minutes - from.minutes, HALF_DAY);
  if (gap >= 120) return gap;
  const hour = Math.floor(from.minutes / 60) % 12;
  // 7-7:30 is a long day with its handover.
  if (gap === 0 || (gap < 60 && hour >= 6 && hour <= 8)) return gap + HALF_DAY;
  if (hour < 6 || hour > 9 || !(from.bare || to.bare)) return gap;
  throw unclear(range);
}

/** The start of hours such as 2-10, which give no sign of am or pm. */
function likelyStart(range: Range, length: number, clues: Clues) {
  const morning = range.from.minutes % HALF_DAY;
  const evening = morning + HALF_DAY;
  const hour = Math.floor(morning / 60);
  if (clues.after !== undefined) {
    return morning >= clues.after ? morning : evening;
  }
  if (hour < 5) return evening;
  if (hour > 6 || clues.followed) return morning;
  // Bakers and bar staff both work 5-1 and 6-11.
  const finish = (morning + length) / 60;
  if (hour === 5 && finish <= 12) return evening;
  if (finish >= (hour === 5 ? 15 : 13)) return morning;
  throw unclear(range);
}

function startAndLength(range: Range, clues: Clues): [number, number] {
  const { from, to } = range;
  const written = wrap(to.minutes - from.minutes, MINUTES_PER_DAY);
  const likely = written > 0 && written <= LONGEST_LIKELY;
  const open = [from, to].filter(({ style }) => style === 'open');
  if (open.length === 0) return [from.minutes, written];
  if (from.style === '12-hour') return [from.minutes, faceLength(range)];
  if (to.style === '12-hour') {
    const length = faceLength(range);
    return [wrap(to.minutes - length, MINUTES_PER_DAY), length];
  }
  // 10:00 has no room for the leading zero that marks the 24-hour clock.
  const is24Hour = clues.habit !== '12-hour' || open.length === 1 || !written;
  if (is24Hour && open.every(({ bare, minutes }) => !bare && minutes >= 600)) {
    return [from.minutes, written];
  }
  if (open.length === 1) {
    if (likely) return [from.minutes, written];
    if (from.style === 'open') throw unclear(range);
    return [from.minutes, faceLength(range)];
  }
  if (clues.habit === 'unpadded' && likely && !from.bare && !to.bare) {
    return [from.minutes, written];
  }
  const length = faceLength(range);
  return [likelyStart(range, length, clues), length];
}

/** The start that a word such as "night" points to, if it has any bearing. */
function hintedStart(range: Range, { part }: Hint) {
  const morning = range.from.minutes % HALF_DAY;
  const evening = morning + HALF_DAY;
  const hour = Math.floor(morning / 60);
  if (part === 'night') {
    if (hour >= 1 && hour <= 3) throw unclear(range);
    return hour === 0 ? morning : evening;
  }
  if (part === 'evening' && hour < 11) {
    // Under "Evenings", a Saturday's 9-5 is hardly 21:00-05:00.
    if (evening + faceLength(range) > MINUTES_PER_DAY + 180)
      throw unclear(range);
    return evening;
  }
  if (part === 'late' && hour < 7) return evening;
  if (part === 'early' && hour > 2) return morning;
  const passesNoon = range.to.minutes < morning;
  return part === 'day' && hour > 4 && passesNoon ? morning : undefined;
}

function withHint(range: Range, clues: Clues): [number, number] {
  const { from, to } = range;
  const { hint } = clues;
  const isLong =
    wrap(to.minutes - from.minutes, MINUTES_PER_DAY) > LONGEST_LIKELY;
  const isOpen =
    from.style === 'open' &&
    (to.style === 'open' || (to.style === '24-hour' && isLong));
  const start = hint && isOpen ? hintedStart(range, hint) : undefined;
  if (start === undefined) return startAndLength(range, clues);
  const looks24Hour =
    to.style !== 'open' ||
    (clues.habit === 'unpadded' &&
      !from.bare &&
      to.minutes - from.minutes >= 120);
  if (hint?.sure && !looks24Hour) return [start, faceLength(range)];
  const usual = startAndLength(range, clues);
  if (usual[0] !== start) throw unclear(range);
  return usual;
}

/** Start and finish in minutes from the day's first midnight. */
export function readHours(range: Range, clues: Clues) {
  if (Number.isNaN(range.from.minutes + range.to.minutes)) {
    throw new Unreadable(
      `${quoted(range.text)} has a time that doesn’t exist.`,
    );
  }
  const [start, length] = withHint(range, clues);
  if (length === 0) {
    throw new Unreadable(
      `Finish must differ from start: both are ${formatClock(start, { hour12: false })}.`,
    );
  }
  return { start, end: start + length };
}
