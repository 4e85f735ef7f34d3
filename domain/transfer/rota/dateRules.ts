import { casual } from 'chrono-node/en';
import { CLOCK, RANGE, UNTIL } from './clock';
import type { DayRef, Meaning, Token } from './tokens';

/** A pattern, and what a match means. No meaning lets the next rule try. */
export type Rule = [
  pattern: string,
  read: (match: string[]) => Meaning | Token[] | undefined,
];

export const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;
const WEEKDAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const WEEKDAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day(?:'?s)?|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)(?![a-zà-ÿ])|(?:${WEEKDAYS.join('|')})(?=[.:]? ?(?:[\d\t,;/-]|off|$))`;
const ORDINAL = '(?:st|nd|rd|th)';
const DAY = String.raw`(\d{1,2})${ORDINAL}?`;
const ENDS = String.raw`(?![a-z\d]|[:.]\d| ?[ap]m\b)`;
const NOT_HOURS = String.raw`${ENDS}(?!-\d| ${UNTIL} ${CLOCK}(?! ?${UNTIL} ?\d|${ORDINAL}| ${MONTH}))`;
// In "14 Sep 2000-0400" and "14 Sep 22-6", what follows the month is no year.
const NOT_A_START = String.raw`(?!-\d{3}|-\d\d?:|(?: ?${UNTIL} ?|[,;\t ] ?)\d{3,4}\b(?!(?: ?${UNTIL} ?|[,;\t ] ?)\d{3}))`;
const YEAR = String.raw`(?:(?:, ?|[ /-])?(20\d\d)${ENDS}${NOT_A_START}|(?: '?|, )(\d\d)(?=:? ${RANGE}|$|[\t,;"]))?`;
// A spreadsheet may write a plain date with midnight after it.
const MIDNIGHT = String.raw`(?:[t ](?:0?0:00(?::00(?:\.0+)?)?|12:00(?::00)? am)(?=[\t,; ]+(?:${RANGE}|${CLOCK}[\t,; ]+\d\d?:)))?`;

const months = new Map<string, number | undefined>();

/** Only the stated month is read, so the device's clock and zone play no part. */
export function monthNumber(name: string) {
  const key = name.toLowerCase();
  if (!months.has(key)) {
    const [date] = casual.parse(`15 ${key} 2000`);
    months.set(key, date?.start.get('month') ?? undefined);
  }
  return months.get(key);
}

const inYear = (year?: string) =>
  year ? { year: Number(year.padStart(4, '20')) } : {};

const day = (ref: DayRef) => ({ kind: 'day' as const, day: ref });

const inWords = (date = '', month = '', year?: string) =>
  day({ day: Number(date), month: monthNumber(month), ...inYear(year) });

const inFigures = (first = '', second = '', year?: string) =>
  day({ figures: [Number(first), Number(second)], ...inYear(year) });

const run = (
  from: DayRef,
  first: string,
  to: DayRef,
  last: string,
): Token[] => [
  { ...day(from), text: ` ${first}` },
  { kind: 'to', text: ' -' },
  { ...day(to), text: ` ${last}` },
];

const span = (from = '', to = '', month = '', year?: string) =>
  Number(from) < Number(to)
    ? run(
        inWords(from, month, year).day,
        `${from} ${month}`,
        inWords(to, month, year).day,
        `${to} ${month}`,
      )
    : undefined;

export const DATE_RULES: Rule[] = [
  [
    String.raw`(?:(next) |this (?:coming )?)?(${WEEKDAY})\.?`,
    ([, next, name = '']) =>
      day({
        weekday: WEEKDAYS.indexOf(name.slice(0, 2).toLowerCase()) + 1,
        ...(next ? { next: true } : {}),
      }),
  ],
  [
    String.raw`weekdays\b`,
    () => run({ weekday: 1 }, 'Mon', { weekday: 5 }, 'Fri'),
  ],
  [String.raw`(?:today|tonight)\b`, () => day({ fromToday: 0 })],
  [String.raw`(?:tomm?orr?ow|tomoz|tmrw?)\b`, () => day({ fromToday: 1 })],
  [String.raw`day after tomorrow\b`, () => day({ fromToday: 2 })],
  [String.raw`yesterday\b`, () => day({ fromToday: -1 })],
  [
    String.raw`((?:19|20|21)\d\d)([-/.]|(?=\d{4}))(\d\d?)\2(\d\d?)(?!\d)${MIDNIGHT}(?:t(?=\d))?`,
    ([, year, , month, date]) =>
      day({ day: Number(date), month: Number(month), ...inYear(year) }),
  ],
  [
    String.raw`(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)${ENDS}${MIDNIGHT}`,
    ([, first, , second, year]) => inFigures(first, second, year),
  ],
  [
    String.raw`(\d\d?)/(\d\d?)${ENDS}(?! ?(?:hour|hr)\b)`,
    ([, first, second]) => inFigures(first, second),
  ],
  [
    String.raw`(\d\d?)\.(0?[1-9]|1[0-2])(?:\.(?!\d)|(?=:? ${RANGE}))`,
    ([, first, second]) => inFigures(first, second),
  ],
  [
    String.raw`${DAY}([-/.]?)(${MONTH})\2(20\d\d|\d\d)${ENDS}(?!-\d)`,
    ([, date, , month, year]) => inWords(date, month, year),
  ],
  [
    String.raw`${DAY} ?${UNTIL} ?${DAY} (${MONTH})(?! \d\d?${ORDINAL}?${NOT_HOURS})${YEAR}`,
    ([, from, to, month, year]) => span(from, to, month, year),
  ],
  [
    String.raw`${DAY}(?: of |\. |[ /.-])?(${MONTH})\.?${YEAR}`,
    ([, date, month, year, short]) => inWords(date, month, year ?? short),
  ],
  [
    String.raw`(${MONTH})([-/])(\d\d?)\2(20\d\d|\d\d)${ENDS}`,
    ([, month, , date, year]) => inWords(date, month, year),
  ],
  [
    String.raw`(${MONTH})\.? ${DAY} ?${UNTIL} ?${DAY}${NOT_HOURS}${YEAR}`,
    ([, month, from, to, year]) => span(from, to, month, year),
  ],
  [
    String.raw`(${MONTH})\.?[ /-]?${DAY}${ENDS}${YEAR}`,
    ([, month, date, year, short]) => inWords(date, month, year ?? short),
  ],
  [
    String.raw`(\d\d?)${ORDINAL}\b(?! (?:floor|shift|line|break|aid|on.call|street|ave))`,
    ([, date]) => day({ day: Number(date) }),
  ],
];
