import * as fc from 'fast-check';
import { addDays } from '@/domain/calendar';
import { formatClock, formatDate } from '@/domain/format';
import { Refusal } from '@/domain/refusal';
import {
  MAX_IMPORT_SHIFTS,
  MAX_PASTE_CHARACTERS,
} from '@/domain/transfer/reading';
import { GB, US } from '../support/builders';
import { faultsIn, paste, problemsOf, TODAY, understood } from './rotaSupport';

const RUNS = { seed: 8, numRuns: 1000 };

const PIECES = [
  ...'Mon|Tue|Fri|today|next Sat|14 Sep|Jan 31|29 Feb|3rd|99th|01/13|13/01/27|0/0|2199-12-31|March'.split(
    '|',
  ),
  ...'9-5|22-6|0700-1900|24:00-24:00|12:30|7|0|99|2400|5pm|noon|9:75-1|30m|0m|9 hours|2x|0x'.split(
    '|',
  ),
  ...'lunch|break|unpaid|off|except|or|w/c|next week|Week 2|Ward|night|UTC|😊|\ud83d|"|(|)|-|to|and'.split(
    '|',
  ),
  ...[
    'Date,Start,End,Break\n',
    'Day\tShift\tName\n',
    ',Mon,Tue\n',
    '\nStart,',
    '\nFinish,',
  ],
];
const jumble = fc
  .array(
    fc.tuple(
      fc.constantFrom(...PIECES),
      fc.constantFrom(' ', ' ', ' ', ',', '\t', '\n', '-', ''),
    ),
    { maxLength: 20, size: 'max' },
  )
  .map((parts) => parts.flat().join(''));

test('any text gives valid shifts or reasons, and never a crash', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        jumble,
        jumble.map((text) => `Mon 9-5 ${text}`),
        fc.string({ unit: 'binary' }),
      ),
      (text) => {
        const reading = paste(text);
        expect(faultsIn(reading)).toEqual([]);
        if (/\w/.test(text))
          expect([...reading.shifts, ...reading.skipped]).not.toEqual([]);
      },
    ),
    RUNS,
  );
});

test('any shift that the app itself writes out is read back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -60, max: 240 }),
      fc.nat(1439),
      fc.integer({ min: 1, max: 16 * 60 }),
      fc.constantFrom(GB, US),
      fc.constantFrom('dayMonth', 'dayMonthYear', 'short', 'long', 'full'),
      fc.constantFrom([' ', ' – '], [': ', '-'], ['\t', '\t'], [';', ';']),
      (days, startMinutes, length, locale, style, [gap, dash]) => {
        const date = addDays(TODAY, days);
        const endMinutes = (startMinutes + length) % 1440;
        const hours = [startMinutes, endMinutes].map((time) =>
          formatClock(time, locale),
        );
        const text = formatDate(date, style, locale) + gap + hours.join(dash);
        expect([text, understood(text, locale)]).toEqual([
          text,
          [{ date, startMinutes, endMinutes, breaks: [] }],
        ]);
      },
    ),
    RUNS,
  );
});

test('the most shifts allowed are read, and one more is refused', () => {
  const text = 'Mon 9-5\n'.repeat(MAX_IMPORT_SHIFTS);
  expect(paste(text).shifts).toHaveLength(MAX_IMPORT_SHIFTS);
  expect(() => paste(`${text}Tue 9-5`)).toThrow(/more than 5,000 shifts/);
});

test('too long a text is refused', () => {
  expect(() => paste('x'.repeat(MAX_PASTE_CHARACTERS + 1))).toThrow(Refusal);
});

test.each([
  ['lines', '1,\n'.repeat(20_001)],
  ['days', '1/1-1/4 off\n'.repeat(250)],
])('a text with too many %s is refused, though it has no shifts', (_, text) => {
  expect(() => paste(text)).toThrow(/more than 20,000 lines or days/);
});

test('a day with hundreds of breaks is one problem', () => {
  expect(problemsOf(paste(`Mon 9-5 break ${'9x5m '.repeat(50)}`))).toEqual([
    expect.stringMatching(/too many hours or breaks/),
  ]);
});
