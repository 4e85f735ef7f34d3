import { addMonths, DAY, dayNumber } from '../../calendar';
import { checkShiftCount } from '../rota/findings';
import { instantAt, type Context } from './event';
import { startsAfter, type Rule } from './rule';
import { dateOf, type Stamp, type Wall } from './stamps';
import { LAST_DAY } from './zones';

/** Some apps write "for ever" as a last date that is decades away. */
const ENDLESS_AFTER_MONTHS = 240;
export const YEARS_SEARCHED = 30;
const YEAR = 366 * DAY;
/** Each repeat may withdraw this many dates, whatever the others have used. */
const OWN_SPARE_DATES = 31;

const midnight = (date: string) => dayNumber(date) * DAY;

interface Occurrences {
  starts: Wall[];
  /** Starts that the pattern would give for another year, had it not ended. */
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
  const limit = until
    ? Math.max(today, until.wall) + YEAR
    : Math.max(today, start.wall) + YEARS_SEARCHED * YEAR;
  for (const wall of following(limit)) {
    const ended =
      starts.length >= (count ?? Infinity) ||
      (until && isPast(wall, until, start, context));
    if (!ended) {
      checkShiftCount(starts.push(wall));
      continue;
    }
    // "This and following" ends a repeat with a last date or a lower count.
    const horizon = Math.max(today, starts.at(-1) ?? 0) + YEAR;
    if (wall >= horizon || wall <= today - 92 * DAY) break;
    // A shift that is over stays, and no zone is two days behind.
    if (wall < today - 2 * DAY) continue;
    if (dropped.length >= OWN_SPARE_DATES && context.spare.dates-- <= 0) break;
    dropped.push(wall);
  }
  return { starts, dropped, barren: !until && starts.length < (count ?? 0) };
}
