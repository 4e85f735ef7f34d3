import { todayAt, type Moment } from '../../zones';
import { MAX_IMPORT_SHIFTS, type Reading } from '../reading';
import { checkShiftCount, note, problemFrom } from '../rota/findings';
import { readSingle, sourceOf, type Context, type Part } from './event';
import { calendarsIn, textIn, type Component } from './file';
import { idOf, ownId } from './ids';
import { readOwn } from './ownShift';
import { newMeter } from './rule';
import { readSeries } from './series';
import { zoneFinder } from './zones';

function groupBy(events: Component[], keyOf: (event: Component) => string) {
  const groups = new Map<string, Component[]>();
  for (const event of events) {
    const key = keyOf(event);
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(event);
  }
  return [...groups];
}

const sequenceOf = (event: Component) => Number(textIn(event, 'sequence')) || 0;
const originalStart = (event: Component) => textIn(event, 'recurrence-id');
const plainKey = (event: Component) =>
  `${textIn(event, 'dtstart')} ${textIn(event, 'summary')}`;

const newest = (versions: Component[]) =>
  versions.reduce((a, b) => (sequenceOf(a) > sequenceOf(b) ? a : b));

function attempt(event: Component, read: () => Part[]): Part[] {
  try {
    return read();
  } catch (error) {
    return [{ skipped: [problemFrom(sourceOf(event), error)] }];
  }
}

const readEvent = (
  uid: string,
  event: Component,
  changes: Component[],
  context: Context,
) =>
  attempt(event, () => {
    if (
      event.hasProperty('rrule') ||
      event.hasProperty('rdate') ||
      changes.length > 0
    ) {
      return readSeries(uid, event, changes, context);
    }
    return [(ownId(uid) ? readOwn : readSingle)(event, idOf(uid), context)];
  });

/** The events that share a UID: versions of one event, and its changed dates. */
function* readFamily(uid: string, events: Component[], context: Context) {
  const changes = groupBy(events.filter(originalStart), originalStart).map(
    ([, versions]) => newest(versions),
  );
  const versions = events.filter((event) => !originalStart(event));
  const latest = versions.length > 0 ? sequenceOf(newest(versions)) : 0;
  // Some rota systems give one UID to all their events.
  const mains = groupBy(
    versions.filter((event) => sequenceOf(event) === latest),
    plainKey,
  ).map(([, copies]) => newest(copies));

  for (const [at, event] of mains.entries()) {
    const key = mains.length > 1 ? `${uid} ${plainKey(event)}` : uid;
    yield* readEvent(key, event, at === 0 ? changes : [], context);
  }
  const orphans = mains.length > 0 ? [] : changes;
  for (const [date, sameDay] of groupBy(orphans, (each) =>
    originalStart(each).slice(0, 10),
  )) {
    for (const change of sameDay) {
      const id = idOf(uid, sameDay.length > 1 ? originalStart(change) : date);
      yield* attempt(change, () => [readSingle(change, id, context)]);
    }
  }
  const used = new Set([...mains, ...changes]);
  const skipped = events
    .filter((event) => !used.has(event))
    .map((event) =>
      note(sourceOf(event), 'The file has a later copy of this event.'),
    );
  yield { skipped } as Part;
}

/** Reads the shifts in an iCalendar file, on the clocks of `moment.zone`. */
export function readCalendar(text: string, moment: Moment): Reading {
  const calendars = calendarsIn(text);
  const all = (name: string) =>
    calendars.flatMap((calendar) => calendar.getAllSubcomponents(name));
  const meter = newMeter();
  const context: Context = {
    today: todayAt(moment),
    zone: moment.zone,
    zoneOf: zoneFinder(calendars, moment.zone, meter),
    meter,
    spare: { dates: MAX_IMPORT_SHIFTS },
  };

  const parts: Part[] = [];
  let count = 0;
  const families = groupBy(
    all('vevent'),
    (event) => textIn(event, 'uid') || plainKey(event),
  );
  for (const [uid, events] of families) {
    for (const part of readFamily(uid, events, context)) {
      checkShiftCount((count += part.shifts?.length ?? 0));
      meter(5 * (part.withdrawn?.length ?? 0));
      parts.push(part);
    }
  }
  const tasks = [...all('vtodo'), ...all('vjournal')].map((task) =>
    note(sourceOf(task), 'A task or a note, and not an event.'),
  );
  return {
    shifts: parts.flatMap(({ shifts = [] }) => shifts),
    skipped: [...parts.flatMap(({ skipped = [] }) => skipped), ...tasks],
    withdrawn: [...new Set(parts.flatMap(({ withdrawn = [] }) => withdrawn))],
  };
}
