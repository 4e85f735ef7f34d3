import { DAY, wrap } from '../../calendar';
import { checkShiftCount, note, problem, problemFrom } from '../rota/findings';
import {
  instantAt,
  isCancelled,
  readSingle,
  shiftAt,
  sourceOf,
  spanOf,
  startOf,
  whyNoShift,
  type Context,
  type Part,
  type Span,
} from './event';
import { textIn, type Component } from './file';
import { idOf } from './ids';
import { occurrencesOf, YEARS_SEARCHED } from './occurrences';
import { rulesIn } from './rule';
import {
  dateOf,
  durationOf,
  stampOf,
  stampsIn,
  valuesIn,
  type Stamp,
  type Wall,
} from './stamps';

/** `stamp` on the clocks of the repeat that starts at `start`. */
function wallOf(stamp: Stamp, start: Stamp, context: Context): Wall {
  if (stamp.allDay) return stamp.wall + wrap(start.wall, DAY);
  if (!stamp.tzid || stamp.tzid === start.tzid) return stamp.wall;
  const zone = context.zoneOf(start.tzid);
  const instant = instantAt(stamp, context);
  const near = instant + (instant - zone(instant));
  // The usual time of day comes first, in case the clocks skipped it.
  const usual = start.wall + Math.round((near - start.wall) / DAY) * DAY;
  return zone(usual) === instant ? usual : near + (instant - zone(near));
}

/** The dates that RDATE adds. A period brings a finish of its own. */
const extraDates = (event: Component, start: Stamp, context: Context) =>
  valuesIn(event, 'rdate').map(
    ({ value, tzid = start.tzid }): [Wall, Span | undefined] => {
      const [from, to]: unknown[] = Array.isArray(value) ? value : [value];
      const stamp = stampOf(from, tzid);
      const wall = wallOf(stamp, start, context);
      if (typeof to !== 'string') return [wall, undefined];
      const begins = instantAt(stamp, context);
      const end = to.includes('P')
        ? begins + durationOf(to)
        : instantAt(stampOf(to, tzid), context);
      return [wall, { start: begins, end }];
    },
  );

const coversLaterDates = (change: Component) =>
  /THISANDFUTURE/i.test(
    String(change.getFirstProperty('recurrence-id')?.getParameter('range')),
  );

/** A repeating event, with the events that change single dates of it. */
export function readSeries(
  uid: string,
  event: Component,
  changed: Component[],
  context: Context,
): Part[] {
  const source = sourceOf(event);
  const start = startOf(event);
  const cancelled = isCancelled(event);
  const reason = whyNoShift(event, context);
  const walls = (component: Component, name: string) =>
    stampsIn(component, name).map((stamp) => wallOf(stamp, start, context));
  // By date alone where it can be, so that new hours for the repeat keep its IDs.
  const idAt = (wall: Wall) =>
    idOf(uid, wrap(wall - start.wall, DAY) ? `${wall}` : dateOf(wall));

  const dates = new Map(reason ? [] : extraDates(event, start, context));
  const runs = (reason ? [] : rulesIn(event)).map((rule) =>
    occurrencesOf(rule, start, context),
  );
  const own = runs.length > 0 || reason ? [] : [start.wall];
  for (const wall of [...own, ...runs.flatMap(({ starts }) => starts)]) {
    dates.set(wall, dates.get(wall));
  }
  const window = runs.find((run) => run.window)?.window;
  const isRead = (wall: Wall) =>
    !window || (wall >= window.from && wall < window.before);
  const dropped = new Set(
    runs.flatMap((run) => run.dropped).filter((wall) => !dates.has(wall)),
  );
  const changes = new Map(
    changed.flatMap((change) =>
      walls(change, 'recurrence-id').map((wall) => [wall, change] as const),
    ),
  );
  changes.forEach((change, wall) => {
    const movedTo = Date.parse(textIn(change, 'dtstart').slice(0, 10));
    if (isRead(wall) || isRead(movedTo)) dates.set(wall, undefined);
    dropped.delete(wall);
  });
  // Some apps exclude a date as well as moving it.
  const excluded = reason
    ? []
    : walls(event, 'exdate').filter((wall) => !changes.has(wall));
  excluded.forEach((wall) => dates.delete(wall));
  checkShiftCount(dates.size);

  const withdrawn = [
    ...excluded,
    ...dropped,
    ...(cancelled ? dates.keys() : []),
  ].map(idAt);
  if (cancelled) return [{ skipped: [note(source, 'Cancelled.')], withdrawn }];

  const onward = [...changes]
    .filter(([, change]) => coversLaterDates(change))
    .sort(([a], [b]) => b - a);
  function readDate([wall, span]: [Wall, Span | undefined]): Part {
    const [from, change] = changes.has(wall)
      ? [wall, changes.get(wall)]
      : (onward.find(([since]) => since < wall) ?? [start.wall]);
    try {
      return change
        ? readSingle(change, idAt(wall), context, wall - from)
        : shiftAt(
            span ?? spanOf(event, context, wall - from),
            event,
            idAt(wall),
            context,
          );
    } catch (error) {
      return {
        skipped: [problemFrom(sourceOf(change ?? event, dateOf(wall)), error)],
      };
    }
  }

  // An unknown zone is one problem, and not one for each date.
  if (!reason) spanOf(event, context);
  const skipped = [
    reason && note(source, reason),
    window &&
      note(
        source,
        'It repeats without end, so only its next 12 months were read. Import the calendar again for later dates.',
      ),
    runs.some(({ barren }) => barren) &&
      problem(
        source,
        `Its repeat asks for dates that don’t come within ${YEARS_SEARCHED} years.`,
      ),
  ].flatMap((item) => (item ? [item] : []));
  return [
    { skipped, withdrawn },
    ...[...dates].sort(([a], [b]) => a - b).map(readDate),
  ];
}
