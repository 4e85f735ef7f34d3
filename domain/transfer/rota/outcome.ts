import type { IsoDate } from '../../calendar';
import { formatDate } from '../../format';
import type { FoundShift, SkippedItem } from '../reading';
import { readDates } from './dates';
import type { Entry } from './entries';
import { note, problemFrom, quoted, Unreadable } from './findings';
import { enterMonth, enterWeek } from './headings';
import { isBareWeekday } from './phrases';
import { shiftsOn, type Context } from './shifts';
import { hintBelow } from './timeOfDay';
import { has, is, isTime, only, textOf, type Token } from './tokens';

/** Marks that mean a day off only where no hours stand beside them. */
const QUIET_OFF =
  /^\W*(-|x|o|r|al|do|bh|rest|free|none|nil|closed|n\/?a|(bank|public) holiday)\W*$/i;
/** A day off that is only asked for, taken back or a part of the day. */
const HARDLY_OFF =
  /\?|\b(maybe|might|if|tbc|request(ed)?|pending|declined|half|morning|afternoon|evening|early|pm|(?<!i )am)\b|(off|leave|holiday|a\/l)\W+(is )?cancel/i;
const WEEK_TITLE =
  /\b(rota|roster|schedule|shifts|week) (for|from|starting)\b/i;
const TITLE =
  /\b(rota|roster|schedule|timesheet|report|printed|updated|exported|generated|sent)\b/i;

/** What became of one entry. */
export interface Outcome {
  entry: Entry;
  shifts: FoundShift[];
  skipped: SkippedItem[];
  /** The dates that it speaks of, even if its hours can't be read. */
  dates: IsoDate[];
  off?: boolean;
}

/** A new week ends "Nights", unless that stood over the first week's heading too. */
function passHeading(context: Context) {
  if (context.above?.over === 'hours') context.above = undefined;
  else if (context.above) context.above.over = 'weeks';
}

/** A passing mention of other shifts only casts doubt on "Nights". */
function heed(tokens: Token[], context: Context, isHeading: boolean) {
  const hint = hintBelow(tokens);
  const part = context.above?.part;
  if (hint?.sure && isHeading) context.above = hint;
  else if (hint && hint.part !== part) {
    context.above = { part: part === 'night' ? part : hint.part, sure: false };
  }
}

function whyNoDay({ details, week, source }: Entry, context: Context) {
  if (/^\W*(sub)?total/i.test(source) && !has(details, 'range'))
    return 'A total.';
  if (enterMonth(details, context)) {
    passHeading(context);
    return 'A heading for the month.';
  }
  heed(details, context, true);
  if (only(details, 'number').some(({ text }) => /^ ?[45]\d{4}\b/.test(text))) {
    throw new Unreadable(
      'Its dates are plain numbers. Format the cells as dates and times, then copy them again.',
    );
  }
  // The 2027 of a title is a year, and not 20:27.
  if (
    has(details, 'unused') ||
    details.some((token) => isTime(token) && !/^ ?20[2-9]\d$/.test(token.text))
  ) {
    throw new Unreadable(
      'No day was found for these hours. Add a weekday or a date.',
    );
  }
  return week && context.week
    ? `A heading for the week from ${formatDate(context.week, 'full', context.locale)}.`
    : 'No day or hours here.';
}

function whyNoHours(entry: Entry, dates: IsoDate[], context: Context) {
  const { days, details, source } = entry;
  const [first] = only(days, 'day');
  const [time] = only(details, 'clock', 'number', 'unused');
  const isDated = first && !isBareWeekday(first.day);
  const isWeek = has(days, 'to')
    ? dates.length >= 5 && dates.length <= 7
    : WEEK_TITLE.test(source.slice(0, 200));
  const isHeading = !!isDated && !time && isWeek;
  if (isHeading) passHeading(context);
  [entry.lead ?? [], details].forEach((words) =>
    heed(words, context, isHeading),
  );
  if (isHeading) {
    enterWeek([first], context);
    return 'A heading for the week.';
  }
  if (isDated && TITLE.test(source.slice(0, 200))) return 'A heading.';
  throw new Unreadable(
    time
      ? `${quoted(textOf(days))} needs a start and a finish, such as 09:00-17:00, but has ${quoted(time.text)}.`
      : `No hours were found for ${quoted(textOf(days))}. Add a start and a finish, such as 09:00-17:00.`,
  );
}

function read({ entry, dates }: Outcome, context: Context): Partial<Outcome> {
  const { source, days, details, week, remark } = entry;
  const noted = (reason: string) => ({ skipped: [note(source, reason)] });
  if (entry.tooLong)
    throw new Unreadable('This line is too long. Give each day its own.');
  if (week) passHeading(context);
  if (entry.lead && has(details, 'range')) heed(entry.lead, context, false);
  if (week) enterWeek(week, context);
  if (remark) return noted(remark);
  if (days.length === 0) return noted(whyNoDay(entry, context));

  dates.push(...readDates(days, context));
  const [snag] = only(details, 'zone', 'doubt', 'off');
  const hasHours = has(details, 'range');
  const marks = textOf(details);
  const isOff =
    (has(details, 'off') || (marks.length < 40 && QUIET_OFF.test(marks))) &&
    !HARDLY_OFF.test(marks);
  if (
    isOff &&
    !has(details, 'range', 'clock', 'doubt') &&
    !/\d/.test(textOf(only(details, 'unused')))
  ) {
    return {
      ...noted(`Not working on ${quoted(textOf(days))}: a day off.`),
      off: true,
    };
  }
  if (is(snag, 'zone')) {
    throw new Unreadable(
      `${quoted(snag.text)} names a time zone. Give the hours in your own time, without it.`,
    );
  }
  if (snag) {
    throw new Unreadable(
      `${quoted(snag.text)} leaves it unclear what is worked. Keep only the day and its hours.`,
    );
  }
  if (hasHours && context.above) context.above.over ??= 'hours';
  return hasHours
    ? shiftsOn(dates, entry, context)
    : noted(whyNoHours(entry, dates, context));
}

export function outcomeOf(entry: Entry, context: Context): Outcome {
  const outcome = { entry, shifts: [], skipped: [], dates: [] };
  try {
    return { ...outcome, ...read(outcome, context) };
  } catch (error) {
    return { ...outcome, skipped: [problemFrom(entry.source, error)] };
  }
}
