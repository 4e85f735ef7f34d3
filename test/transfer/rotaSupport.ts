import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatClock } from '@/domain/format';
import { isValidRecord } from '@/domain/records/schema';
import { planProblems } from '@/domain/shift/plan';
import { readRota } from '@/domain/transfer/rota';
import { aShift, GB } from '../support/builders';

/** A Friday. */
export const TODAY = '2027-01-08';

export const fixture = (path) =>
  readFileSync(join(__dirname, '../fixtures', path), 'utf8');

const clock = (minutes) => formatClock(minutes, GB);

export const hoursOf = ({ startMinutes, endMinutes }) =>
  `${clock(startMinutes)}-${clock(endMinutes)}`;

export const breakOf = ({ type, fixedMinutes, lengthMinutes, paid }) =>
  `${type} ${clock(fixedMinutes)} ${lengthMinutes} ${paid ? 'paid' : 'unpaid'}`;

/** "01-11 09:00-17:00 Bar [meal 12:30 30 unpaid]", with the year if it isn't 2027. */
export const lineOf = (shift) =>
  [
    shift.date.replace('2027-', ''),
    hoursOf(shift),
    ...(shift.name ? [shift.name] : []),
    ...shift.breaks.map((item) => `[${breakOf(item)}]`),
  ].join(' ');

export const problemsOf = ({ skipped }) =>
  skipped.filter(({ problem }) => problem).map(({ reason }) => reason);

export const paste = (text, locale = GB) => readRota(text, TODAY, locale);

/** The shifts in a text that must give no problems. */
export function understood(text, locale = GB) {
  const reading = paste(text, locale);
  expect(problemsOf(reading)).toEqual([]);
  return reading.shifts;
}

/** Whatever in a reading could not be saved or shown. */
export const faultsIn = ({ shifts, skipped }) => [
  ...shifts.filter(
    (shift) =>
      !isValidRecord({ ...aShift(), ...shift }) ||
      planProblems(shift).length > 0,
  ),
  ...skipped.filter(
    ({ source, reason }) =>
      source.length > 120 || !reason || /NaN|undefined/.test(reason),
  ),
];
