import {
  MAX_BREAK_MINUTES,
  MAX_CYCLE_DAYS,
  MAX_NAME_LENGTH,
} from './records/schema';
import type { Checked } from './refusal';

/** A number with a point or a comma, and perhaps its unit. NaN for anything else. */
function readNumber(text: string, unit: RegExp) {
  const digits = text.trim().replace(unit, '').trim().replace(',', '.');
  return /^[-+]?(\d+\.?|\d*\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

export function readPercent(text: string): Checked<number> {
  const value = readNumber(text, /%$/);
  return value >= 0 && value <= 100
    ? { value }
    : { error: 'Enter a percent from 0 to 100' };
}

export function readBreakLength(text: string): Checked<number> {
  const value = readNumber(text, /(m|mins?|minutes?)$/i);
  return Number.isInteger(value) && value >= 1 && value <= MAX_BREAK_MINUTES
    ? { value }
    : { error: `Enter a length of 1 to ${MAX_BREAK_MINUTES} whole minutes` };
}

export function readCycleLength(text: string): Checked<number> {
  const value = readNumber(text, /(d|days)$/i);
  return Number.isInteger(value) && value >= 2 && value <= MAX_CYCLE_DAYS
    ? { value }
    : { error: `Enter a cycle of 2 to ${MAX_CYCLE_DAYS} days` };
}

export function readName(text: string): Checked<string> {
  const value = text.trim();
  if (!value) return { error: 'Enter a name' };
  return value.length > MAX_NAME_LENGTH
    ? { error: `Use a name of ${MAX_NAME_LENGTH} characters at most` }
    : { value };
}

export const NO_DATE = 'Enter a date';
