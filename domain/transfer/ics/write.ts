import ICAL from 'ical.js';
import type { Instant } from '../../calendar';
import { formatSpan } from '../../format';
import { BREAK_NAMES } from '../../shift/plan';
import type { Timeline } from '../../shift/timeline';
import { BRITISH } from './event';
import { uidOf } from './ids';
import { packShift, SHIFT_PROPERTY, titleOf } from './ownShift';

// ical.js doesn't count the space that begins a folded line towards the 75 bytes.
ICAL.foldLength = 74;

const text = (name: string, value: string) => [name, {}, 'text', value];

const time = (name: string, instant: Instant) => [
  name,
  {},
  'date-time',
  `${new Date(instant).toISOString().slice(0, 19)}Z`,
];

const describeBreaks = ({ breaks, zone }: Timeline) =>
  breaks
    .map(
      (item) =>
        `${BREAK_NAMES[item.type]} ${formatSpan(item, zone, BRITISH)}, ${item.paid ? 'paid' : 'unpaid'}`,
    )
    .join('\n');

function eventOf(timeline: Timeline, now: Instant) {
  const { shift, start, end, breaks } = timeline;
  const properties = [
    text('uid', uidOf(shift.id)),
    time('dtstamp', now),
    time('dtstart', start),
    // The format forbids an end that equals the start.
    end > start && time('dtend', end),
    text('summary', titleOf(shift)),
    breaks.length > 0 && text('description', describeBreaks(timeline)),
    text('status', shift.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'),
    text(SHIFT_PROPERTY, packShift(timeline)),
  ];
  return ['vevent', properties.filter(Boolean), []];
}

/** An iCalendar file. Its times are in UTC, which every calendar reads alike. */
export const writeCalendar = (timelines: Timeline[], now: Instant): string =>
  ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Kettletime//Shifts//EN')],
    timelines.map((timeline) => eventOf(timeline, now)),
  ]);
