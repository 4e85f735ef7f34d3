import { addDays, weekOf } from '../../calendar';
import { MONTH, monthNumber } from './dateRules';
import { readDate, type DateContext } from './dates';
import { isBareWeekday, joinDays } from './phrases';
import { has, is, isTime, only, textOf, type Token } from './tokens';

const MONTH_HEADING = new RegExp(
  String.raw`^(?:.{0,60}(?:rota|roster|schedule|shifts)\W{1,4}(?:for |in )?)?(${MONTH})(?:\W(20\d\d))?(?: (?:rota|roster|schedule|shifts))?\W*$`,
  'i',
);
const LINK = /^ ?([:(,\t-]|the|on|from)$/i;

/** The date that begins at `at`, with its weekday, and where it ends. */
function dateAt(tokens: Token[], at: number) {
  const first = tokens[at];
  if (!is(first, 'day')) return undefined;
  if (!isBareWeekday(first.day)) return { date: first, end: at + 1 };
  const end = at + (LINK.test(tokens[at + 1]?.text ?? '') ? 3 : 2);
  const [date] = joinDays(tokens.slice(at, end));
  return is(date, 'day') && !isBareWeekday(date.day)
    ? { date, end }
    : undefined;
}

/** Parts "w/c 11 Jan" from the rest of its line. */
export function splitWeekHeading(tokens: Token[]) {
  const weeks = only(tokens, 'week');
  const last = weeks.at(-1);
  if (!last) return { heading: [], rest: tokens };
  const from = tokens.indexOf(last) + 1;
  const found = dateAt(
    tokens,
    from + (LINK.test(tokens[from]?.text ?? '') ? 1 : 0),
  );
  // In "Next week: 11 Jan 9-5", the date belongs to the shift.
  const ownsDate =
    !/next|this|last|\d/i.test(last.text) || !tokens.some(isTime);
  const start = ownsDate ? found : undefined;
  const finish =
    start && is(tokens[start.end], 'to')
      ? dateAt(tokens, start.end + 1)
      : undefined;
  const end = (finish ?? start)?.end ?? from;
  return {
    heading: start ? [...weeks, start.date] : weeks,
    rest: tokens.filter(
      (token, at) => !is(token, 'week') && (at < from || at >= end),
    ),
  };
}

/** Makes the weekdays after a heading fall in the week that it names. */
export function enterWeek(heading: Token[], context: DateContext) {
  const { today, locale, week, weekNumber } = context;
  const text = textOf(only(heading, 'week')).toLowerCase();
  const [date] = only(heading, 'day');
  const number = Number(/\d+/.exec(text)?.[0]) || undefined;
  const fromNow = ['last', 'this', 'next week', 'after next'].findIndex(
    (word) => text.includes(word),
  );
  // If the heading can't be read, its days must not fall in some other week.
  context.week = undefined;
  context.weekUnknown = true;
  context.weekNumber = number;
  if (date) {
    const ending = /ending|w[/.]e/.test(text);
    context.week = addDays(readDate(date, context), ending ? -6 : 0);
  } else if (fromNow >= 0) {
    const { from } = weekOf(today, locale.firstWeekday);
    context.week = addDays(from, 7 * (fromNow - 1));
  } else if (number && !weekNumber) {
    context.week = week;
  } else if (week && number && weekNumber && number > weekNumber) {
    context.week = addDays(week, 7 * (number - weekNumber));
  } else if (week && /after|following/.test(text)) {
    context.week = addDays(week, 7);
  } else return;
  context.weekUnknown = false;
}

/** Follows a heading such as "February 2027". False for any other line. */
export function enterMonth(tokens: Token[], context: DateContext) {
  const [, name, year] = MONTH_HEADING.exec(textOf(tokens)) ?? [];
  if (!name || has(tokens, 'day', 'range')) return false;
  context.month = { month: monthNumber(name), year: Number(year) || undefined };
  context.latest = undefined;
  return true;
}
