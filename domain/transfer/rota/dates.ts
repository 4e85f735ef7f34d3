import {
  addDays,
  datesIn,
  daysBetween,
  isIsoDate,
  monthOf,
  weekdayOf,
  weekdaysFrom,
  weekOf,
  wrap,
  type IsoDate,
} from '../../calendar';
import { formatDate, formatWeekday, type Locale } from '../../format';
import { checkSize, quoted, Unreadable } from './findings';
import { isBareWeekday } from './phrases';
import { is, type DayRef, type Token, type TokenOf } from './tokens';

const DAYS_BACK = 92;
const MAX_SPAN_DAYS = 92;
const MAX_YEARS_AWAY = 15;

/** What dates are read against. Headings and earlier dates change it. */
export interface DateContext {
  today: IsoDate;
  locale: Locale;
  dayFirst: boolean;
  /** The first day of the week that a heading named. */
  week?: IsoDate;
  weekNumber?: number;
  /** A heading began another week without saying which. */
  weekUnknown?: boolean;
  month?: Pick<DayRef, 'month' | 'year'>;
  latest?: IsoDate;
  datesRead?: number;
}

const isoDate = (year: number, month: number, day: number) =>
  [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');

const yearOf = (date: IsoDate) => Number(date.slice(0, 4));

const onOrAfter = (date: IsoDate, weekday: number) =>
  addDays(date, wrap(weekday - weekdayOf(date), 7));

function nearbyYear(month: number, day: number, context: DateContext) {
  const within = (date: IsoDate, back: number, ahead: number) =>
    [-1, 0, 1]
      .map((step) => isoDate(yearOf(date) + step, month, day))
      .find((candidate) => {
        const days = daysBetween(date, candidate);
        return days >= -back && days <= ahead && isIsoDate(candidate);
      });
  const { latest, today } = context;
  return (latest && within(latest, 31, 62)) ?? within(today, DAYS_BACK, 366);
}

function nearbyMonth(day: number, ref: DayRef, context: DateContext) {
  const from = context.week ?? context.latest ?? context.today;
  const dates = [-1, 0, 1]
    .map(
      (step) =>
        addDays(`${monthOf(from)}-15`, 30 * step).slice(0, 8) +
        `${day}`.padStart(2, '0'),
    )
    .filter(isIsoDate)
    .filter((date) => daysBetween(from, date) > -7)
    .filter((date) => daysBetween(from, date) < 31);
  return (
    dates.find((date) => date === from) ??
    dates.find((date) => weekdayOf(date) === ref.weekday) ??
    dates.find((date) => date >= from || date >= context.today)
  );
}

function weekdayDate({ day, text }: TokenOf<'day'>, context: DateContext) {
  const { today, week, weekUnknown, locale } = context;
  const { weekday = 1, next } = day;
  const date = onOrAfter(next ? addDays(today, 1) : (week ?? today), weekday);
  if (next ? date <= weekOf(today, locale.firstWeekday).to : weekUnknown) {
    throw new Unreadable(
      `It isn’t clear which week ${quoted(text)} is in. Add its date.`,
    );
  }
  return date;
}

function statedDate(ref: DayRef, context: DateContext) {
  if (ref.fromToday !== undefined) return addDays(context.today, ref.fromToday);
  const figures = context.dayFirst
    ? ref.figures
    : ref.figures?.slice().reverse();
  const [day = 0, month = context.month?.month] = figures ?? [
    ref.day,
    ref.month,
  ];
  if (month === undefined) return nearbyMonth(day, ref, context);
  const headed = month === context.month?.month;
  const year = ref.year ?? (headed ? context.month?.year : undefined);
  const date =
    year === undefined
      ? nearbyYear(month, day, context)
      : isoDate(year, month, day);
  // Under a month's heading, "30th, 31st, 1st" runs on into the next month.
  const runsOn =
    !(figures ?? ref.month) &&
    date &&
    context.latest &&
    daysBetween(date, context.latest) > 21;
  return runsOn ? nearbyMonth(day, ref, context) : date;
}

export function readDate(token: TokenOf<'day'>, context: DateContext): IsoDate {
  const { day: ref, text } = token;
  const { locale, today, dayFirst } = context;
  if (isBareWeekday(ref)) return weekdayDate(token, context);
  const date = statedDate(ref, context);
  if (!date || !isIsoDate(date)) {
    const order = ` with the ${dayFirst ? 'day' : 'month'} first`;
    throw new Unreadable(
      `${quoted(text)} isn’t a real date${ref.figures ? order : ''}.`,
    );
  }
  if (Math.abs(yearOf(date) - yearOf(today)) > MAX_YEARS_AWAY) {
    throw new Unreadable(
      `${quoted(text)} would be in ${yearOf(date)}. Check the year.`,
    );
  }
  if (ref.weekday && ref.weekday !== weekdayOf(date)) {
    throw new Unreadable(
      `${formatDate(date, 'dayMonthYear', locale)} is a ${formatDate(date, 'weekdayLong', locale)}, not a ${formatWeekday(ref.weekday, locale, 'weekdayLong')}. Correct the day or the date.`,
    );
  }
  context.latest = date;
  return date;
}

/** The days of a span such as Mon-Fri, after its first. */
function restOfSpan(
  first: { day: DayRef; date: IsoDate },
  last: TokenOf<'day'>,
  context: DateContext,
) {
  const { weekday = 1 } = last.day;
  if (isBareWeekday(first.day) && isBareWeekday(last.day) && !first.day.next) {
    const week = weekdaysFrom(weekdayOf(first.date));
    return week
      .slice(1, week.indexOf(weekday) + 1)
      .map((each) => weekdayDate({ ...last, day: { weekday: each } }, context));
  }
  const to = isBareWeekday(last.day)
    ? onOrAfter(first.date, weekday)
    : readDate(last, context);
  const days = daysBetween(first.date, to);
  if (days < 0 || days >= MAX_SPAN_DAYS) {
    throw new Unreadable(
      `A run of dates must go forwards, for ${MAX_SPAN_DAYS} days at most.`,
    );
  }
  return datesIn({ from: first.date, to }).slice(1);
}

/** Every date in a list of days and spans, once each. */
export function readDates(tokens: Token[], context: DateContext) {
  const dates = new Set<IsoDate>();
  const add = (date: IsoDate) => {
    context.datesRead = (context.datesRead ?? 0) + 1;
    checkSize(context.datesRead);
    dates.add(date);
  };
  let first: { day: DayRef; date: IsoDate } | undefined;
  tokens.forEach((token, at) => {
    if (!is(token, 'day')) return;
    if (first && is(tokens[at - 1], 'to')) {
      if (is(tokens[at + 1], 'to') && is(tokens[at + 2], 'day')) {
        throw new Unreadable('Put commas between days that aren’t a run.');
      }
      restOfSpan(first, token, context).forEach(add);
      return;
    }
    // In "3rd and 4th March", the month covers both.
    const later = tokens
      .slice(at, at + 31)
      .find((each) => is(each, 'day') && each.day.month);
    const { month, year } =
      token.day.day && is(later, 'day') ? later.day : token.day;
    const day = { ...token.day, month, year };
    first = { day, date: readDate({ ...token, day }, context) };
    add(first.date);
  });
  return [...dates];
}
