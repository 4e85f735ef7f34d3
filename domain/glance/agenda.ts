import type { Instant } from '../calendar';
import {
  formatDate,
  formatInstant,
  formatShortDuration,
  formatSpan,
  type Locale,
} from '../format';
import type { Break } from '../records/schema';
import { BREAK_NAMES } from '../shift/plan';
import type { Timeline } from '../shift/timeline';
import { minutesOf } from '../shift/totals';

export interface Span {
  start: Instant;
  end: Instant;
}

export interface AgendaBreak extends Span {
  type: Break['type'];
  name: string;
  /** "12:00". */
  startsAt: string;
  /** "12:00 – 12:30". */
  times: string;
  /** "30m". */
  length: string;
}

/** A shift's timetable. It never says "today" or "next", so it is true at any time. */
export interface Agenda {
  date: string;
  hours: string;
  breaks: AgendaBreak[];
}

export function agendaOf(timeline: Timeline, locale: Locale): Agenda {
  const { shift, zone } = timeline;
  return {
    date: formatDate(shift.date, 'short', locale),
    hours: formatSpan(timeline, zone, locale),
    breaks: timeline.breaks.map((item) => ({
      type: item.type,
      name: BREAK_NAMES[item.type],
      start: item.start,
      end: item.end,
      startsAt: formatInstant(item.start, zone, locale),
      times: formatSpan(item, zone, locale),
      length: formatShortDuration(minutesOf(item)),
    })),
  };
}

/** "Breaks at 11:00, 13:00". */
export function breakTimes({ breaks }: Agenda) {
  const times = breaks.map(({ startsAt }) => startsAt).join(', ');
  if (!times) return 'No breaks';
  return `${breaks.length === 1 ? 'Break' : 'Breaks'} at ${times}`;
}

export interface BreakList {
  breaks: AgendaBreak[];
  /** Says what the list leaves out, or why it is empty. */
  note?: string;
}

/** As many breaks as fit in `places`, from the first that is not over at `from`. */
export function listBreaks(
  agenda: Agenda,
  places: number,
  from: Instant,
): BreakList {
  const left = agenda.breaks.filter(({ end }) => end > from);
  if (left.length === 0) {
    const note = agenda.breaks.length ? 'No more breaks' : 'No breaks';
    return { breaks: [], note };
  }
  if (left.length <= places) return { breaks: left };
  const breaks = left.slice(0, places - 1);
  return { breaks, note: `+${left.length - breaks.length} more` };
}
