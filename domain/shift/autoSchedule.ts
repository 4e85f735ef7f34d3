import { MINUTES_PER_DAY } from '../calendar';
import type { Hours } from '../records/schema';
import { planLength } from './plan';

export const MAX_AUTO_BREAKS = 6;
export const DOES_NOT_FIT = "Breaks don't fit this shift";
const LEAST_GAP = 10;
const STEP = 5;

/**
 * Spreads breaks over `length` minutes that begin at clock time `start`, with
 * equal gaps. Gives each one's minutes from `start`, such that its clock time is
 * a multiple of 5; or undefined when they don't fit.
 */
export function spreadEvenly(start: number, length: number, lengths: number[]) {
  const gaps = lengths.length + 1;
  const work = lengths.reduce((left, minutes) => left - minutes, length);
  if (work <= LEAST_GAP * gaps) return undefined;
  let earlier = 0;
  return lengths.map((minutes, index) => {
    // One division of whole numbers, so that an exact half rounds up.
    const scaled = (start + earlier) * gaps + (index + 1) * work;
    earlier += minutes;
    return Math.round(scaled / (gaps * STEP)) * STEP - start;
  });
}

/** The clock time of each break of an evenly spread shift. */
export const autoSchedule = (hours: Hours, lengths: number[]) =>
  spreadEvenly(hours.startMinutes, planLength(hours), lengths)?.map(
    (offset) => (hours.startMinutes + offset) % MINUTES_PER_DAY,
  );
