import {
  DAY,
  isIsoDate,
  MINUTE,
  type Instant,
  type IsoDate,
} from '../../calendar';
import { formatDate } from '../../format';
import { wallStart } from '../../shift/plan';
import { wallClock } from '../../zones';
import type { FoundShift, Reading } from '../reading';
import { named, note, shorten, Unreadable } from '../rota/findings';
import { textIn, type Component } from './file';
import type { Meter } from './rule';
import {
  checkYear,
  dateOf,
  durationOf,
  stampsIn,
  type Stamp,
  type Zone,
} from './stamps';

export const BRITISH = { tag: 'en-GB', hour12: false, firstWeekday: 1 };

/** What every event of one file is read against. */
export interface Context {
  today: IsoDate;
  /** The device's zone. */
  zone: string;
  zoneOf: (tzid?: string) => Zone;
  meter: Meter;
  /** How many more dates past the ends of repeats may be withdrawn. */
  spare: { dates: number };
}

export interface Span {
  start: Instant;
  end: Instant;
}

/** What one event, or one date of a repeat, adds to the reading. */
export type Part = Partial<Reading>;

export const instantAt = ({ wall, tzid }: Stamp, { zoneOf }: Context) =>
  zoneOf(tzid)(wall);

/** The event's title and date, as the preview lists it. */
export function sourceOf(
  event: Component,
  date = textIn(event, 'dtstart').slice(0, 10),
) {
  const title =
    shorten(textIn(event, 'summary').slice(0, 500), 80) || 'Untitled event';
  return isIsoDate(date)
    ? `${title}, ${formatDate(date, 'dayMonthYear', BRITISH)}`
    : title;
}

export const isCancelled = (event: Component) =>
  /^CANCELL?ED$/i.test(textIn(event, 'status')) ||
  /^CANCEL$/i.test(event.parent ? textIn(event.parent, 'method') : '') ||
  // Outlook marks a cancelled meeting only in its title.
  /^Cancell?ed: /.test(textIn(event, 'summary'));

export function startOf(event: Component) {
  const [start] = stampsIn(event, 'dtstart');
  if (!start) throw new Unreadable('It has no start time.');
  if (!start.allDay) checkYear(dateOf(start.wall));
  return start;
}

/**
 * When the event runs, `later` on the clock than its own date. A repeat keeps
 * its finish on the clock, so 22:00–06:00 stays so on the night of a clock change.
 */
export function spanOf(event: Component, context: Context, later = 0): Span {
  const from = startOf(event);
  const start = instantAt({ ...from, wall: from.wall + later }, context);
  const [to] = stampsIn(event, 'dtend');
  if (to) {
    const tzid = to.tzid ?? from.tzid;
    return {
      start,
      end: instantAt({ ...to, tzid, wall: to.wall + later }, context),
    };
  }
  return {
    start,
    end: start + durationOf(textIn(event, 'duration') || 'PT0S'),
  };
}

function whyNotThatLong(length: number) {
  if (length < 0) throw new Unreadable('It ends before it starts.');
  if (length < MINUTE) return 'It has no length.';
  return length >= DAY ? 'It lasts 24 hours or more.' : undefined;
}

/** Why no date of the event can be a shift, if none can. */
export function whyNoShift(event: Component, context: Context) {
  const from = startOf(event);
  if (
    from.allDay ||
    /^TRUE$/i.test(textIn(event, 'x-microsoft-cdo-alldayevent'))
  ) {
    return 'An all-day event.';
  }
  const [to] = stampsIn(event, 'dtend');
  if (to && to.tzid === from.tzid) return whyNotThatLong(to.wall - from.wall);
  const { start, end } = spanOf(event, context);
  return whyNotThatLong(end - start);
}

/** The shift that `span` makes on the device's clocks. */
export function shiftAt(
  span: Span,
  event: Component,
  id: string,
  { zone }: Context,
): Part {
  const from = wallClock(span.start, zone);
  checkYear(from.date);
  const skip = (reason: string) => ({
    skipped: [note(sourceOf(event, from.date), reason)],
  });
  // Far past a day, the finish may be no date at all.
  const to = wallClock(
    Math.min(Math.max(span.end, span.start - DAY), span.start + 2 * DAY),
    zone,
  );
  const shift: FoundShift = {
    id,
    date: from.date,
    startMinutes: from.minutes,
    endMinutes: to.minutes,
    breaks: [],
    ...named(textIn(event, 'summary').slice(0, 500)),
  };
  const minutes =
    wallStart({ ...shift, date: to.date, startMinutes: to.minutes }) -
    wallStart(shift);
  if (minutes <= 0 && span.end - span.start >= MINUTE) {
    return skip('It falls within the hour that the clocks repeat.');
  }
  const reason = whyNotThatLong(minutes * MINUTE);
  return reason ? skip(reason) : { shifts: [shift] };
}

/** An event that doesn't repeat, or one changed date of a repeat. */
export function readSingle(
  event: Component,
  id: string,
  context: Context,
  later = 0,
): Part {
  if (isCancelled(event)) {
    return { skipped: [note(sourceOf(event), 'Cancelled.')], withdrawn: [id] };
  }
  const reason = whyNoShift(event, context);
  if (!reason)
    return shiftAt(spanOf(event, context, later), event, id, context);
  const withdrawn = event.hasProperty('recurrence-id') ? [id] : [];
  return { skipped: [note(sourceOf(event), reason)], withdrawn };
}
