import { addMonths, DAY, dayNumber } from '../../calendar';
import { checkShiftCount } from '../rota/findings';
import { instantAt, type Context } from './event';
import { startsAfter, type Rule } from './rule';
import { dateOf, type Stamp, type Wall } from './stamps';
import { LAST_DAY } from './zones';

/** Some apps write "for ever" as a last date that is decades away. */
const ENDLESS_AFTER_MONTHS = 240;
export const YEARS_SEARCHED = 30;

const midnight = (date: string) => dayNumber(date) * DAY;

export interface Occurrences {
  starts: Wall[];
  /** Starts that the pattern would give in the coming year, had it not ended. */
  dropped: Wall[];
  /** For a repeat with no end, the 12 months that were read. */
  window?: { from: Wall; before: Wall };
  /** The pattern gives fewer dates than it should, as 30 February does. */
  barren: boolean;
}

function isPast(wall: Wall, until: Stamp, start: Stamp, context: Context) {
  if (until.allDay) return wall >= until.wall + DAY;
  // Zones are slow to consult, and matter only near the end.
  if (!until.tzid || Math.abs(wall - until.wall) > DAY)
    return wall > until.wall;
  return instantAt({ ...start, wall }, context) > until.wall;
}

/** When a rule's event starts, on the clocks of the event's own zone. */
export function occurrencesOf(
  rule: Rule,
  start: Stamp,
  context: Context,
): Occurrences {
  const { recur, count, until } = rule;
  const today = midnight(context.today);
  const endless =
    count === undefined &&
    (!until ||
      until.wall > midnight(addMonths(context.today, ENDLESS_AFTER_MONTHS)));
  const following = (limit: Wall) =>
    startsAfter(recur, start.wall, Math.min(limit, LAST_DAY), context.meter);

  if (endless) {
    const from = Math.max(today, midnight(dateOf(start.wall)));
    const before = midnight(addMonths(dateOf(from), 12));
    const all = [start.wall, ...following(before)];
    return {
      starts: all.filter((wall) => wall >= from && wall < before),
      dropped: [],
      window: { from, before },
      barren: false,
    };
  }

  const starts = [start.wall];
  const dropped: Wall[] = [];
  const horizon = today + 366 * DAY;
  const limit = until
    ? Math.max(until.wall + DAY, horizon)
    : Math.max(today, start.wall) + YEARS_SEARCHED * 366 * DAY;
  for (const wall of following(limit)) {
    const ended =
      starts.length >= (count ?? Infinity) ||
      (until && isPast(wall, until, start, context));
    if (!ended) checkShiftCount(starts.push(wall));
    // "This and following" ends a repeat by giving it a last date.
    else if (
      until &&
      wall < horizon &&
      wall > today - 92 * DAY &&
      context.spare.dates-- > 0
    )
      dropped.push(wall);
    else break;
  }
  return { starts, dropped, barren: !until && starts.length < (count ?? 0) };
}
