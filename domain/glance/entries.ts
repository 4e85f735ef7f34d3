import { addDays, DAY, type Instant } from '../calendar';
import type { Locale } from '../format';
import { boundariesOf, focusAt } from '../shift/phase';
import type { Timeline } from '../shift/timeline';
import { instantOf, wallClock, type Moment } from '../zones';
import { agendaOf, type Agenda } from './agenda';
import { faceOf, NO_SHIFT, OUT_OF_ENTRIES, type Face } from './face';

/** iOS draws every entry ahead, within 30 MB. This is a week of three-break shifts. */
export const MAX_ENTRIES = 60;

/** Repeats are laid out only so far ahead, so a distant end to the shifts proves nothing. */
const SIGHT = 56 * DAY;

export interface Outlook {
  /** In start order. */
  timelines: Timeline[];
  moment: Moment;
  locale: Locale;
}

/** What to show from `at` until the next entry. */
export interface Entry {
  at: Instant;
  face: Face;
  agenda?: Agenda;
}

/** Now, and every later instant at which a glance may have to change. */
function turningPoints({ timelines, moment }: Outlook, lead: number) {
  const later = timelines.flatMap((timeline) => {
    const lastDay = wallClock(timeline.end, timeline.zone).date;
    const leavesToday = instantOf(addDays(lastDay, 1), 0, moment.zone);
    return [timeline.start - lead, ...boundariesOf(timeline), leavesToday];
  });
  return [
    moment.now,
    ...later.filter((at) => at > moment.now).sort((a, b) => a - b),
  ];
}

/** What Today will show from now on. The last entry stays true for good. */
export function entriesOf(outlook: Outlook, lead: number): Entry[] {
  const { timelines, moment, locale } = outlook;
  // Reading a zone's clock is slow on Hermes, so each shift is worded once.
  const agendas = new Map<Timeline, Agenda>();
  const entryFor = (now: Instant): Entry => {
    const timeline = focusAt(timelines, { ...moment, now });
    if (!timeline) return { at: now, face: NO_SHIFT };
    const agenda = agendas.get(timeline) ?? agendaOf(timeline, locale);
    agendas.set(timeline, agenda);
    const face = faceOf({ timeline, agenda, now, locale, lead });
    return { at: now, face, agenda };
  };

  const entries: Entry[] = [];
  for (const at of turningPoints(outlook, lead)) {
    const entry = entryFor(at);
    const before = entries.at(-1)?.face;
    if (JSON.stringify(entry.face) === JSON.stringify(before)) continue;
    if (entries.length === MAX_ENTRIES - 1 || at > moment.now + SIGHT) {
      return [...entries, { at, face: OUT_OF_ENTRIES }];
    }
    entries.push(entry);
  }
  return entries;
}

export const entryAt = <T extends { at: Instant }>(
  entries: T[],
  now: Instant,
) => entries.findLast(({ at }) => at <= now);

/** Equal for two lists that show the same, whenever each was made. */
export const fingerprintOf = (entries: { at: Instant }[]) =>
  JSON.stringify([{ ...entries[0], at: 0 }, ...entries.slice(1)]);
