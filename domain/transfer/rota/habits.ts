import type { Locale } from '../../format';
import { only, type Token } from './tokens';

export function deviceDayFirst({ tag }: Locale) {
  const parts = new Intl.DateTimeFormat(tag, {
    day: 'numeric',
    month: 'numeric',
    timeZone: 'UTC',
  })
    .formatToParts(0)
    .map(({ type }) => type);
  return parts.indexOf('day') < parts.indexOf('month');
}

/**
 * The date that shows the whole text to be in the other order from the device's.
 * There is none if any date needs the device's order, or if the rest lie closer
 * to it as they are, which makes it a slip of the finger.
 */
export function dateInOtherOrder(tokens: Token[], dayFirst: boolean) {
  const dates = only(tokens, 'day').flatMap(({ day: { figures }, text }) => {
    if (!figures) return [];
    const [day, month] = dayFirst ? figures : [figures[1], figures[0]];
    return Math.min(day, month) <= 12 ? [{ day, month, text }] : [];
  });
  const odd = dates.find(({ day, month }) => day && month > 12 && month <= 31);
  if (!odd || dates.some(({ day }) => day > 12)) return undefined;
  const monthsAway = (month: number) =>
    Math.min(Math.abs(month - odd.day), 12 - Math.abs(month - odd.day));
  const gain = dates
    .filter(({ month }) => month <= 12)
    .reduce(
      (sum, { day, month }) => sum + monthsAway(month) - monthsAway(day),
      0,
    );
  return gain >= 0 ? odd.text : undefined;
}

export type ClockHabit = ReturnType<typeof clockHabit>;

/** How the text writes times. A spreadsheet's 5:00 and 17:00 are `unpadded`. */
export function clockHabit(tokens: Token[]) {
  const ranges = only(tokens, 'range');
  const shows = (pattern: RegExp) =>
    ranges.some(({ text }) => pattern.test(text));
  if (shows(/(^|[^\d:.])0\d/)) return '24-hour';
  const pastNoon = shows(/(^|[^\d:])(1[3-9]|2\d):?\d\d/);
  return pastNoon && !shows(/\d ?[ap]/i) ? 'unpadded' : '12-hour';
}
