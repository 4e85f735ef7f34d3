import { readCalendar } from '@/domain/transfer/ics';
import { LONDON, momentAt } from '../support/builders';
import { TODAY } from './rotaSupport';

export const read = (text, zone = LONDON) =>
  readCalendar(text, momentAt(`${TODAY} 12:00`, zone));

/** A calendar with an event for each list of lines. Events share a UID unless they give one. */
export const calendar = (...events) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((lines) => [
      'BEGIN:VEVENT',
      ...(lines.some((line) => line.startsWith('UID')) ? [] : ['UID:one']),
      ...lines,
      'END:VEVENT',
    ]),
    'END:VCALENDAR',
  ].join('\r\n');

/** The lines of an event on London's clocks. */
export const london = (date, from = '0900', to = '1700') => [
  `DTSTART;TZID=Europe/London:${date}T${from}00`,
  `DTEND;TZID=Europe/London:${date}T${to}00`,
];

export const idsOf = ({ shifts }) => shifts.map(({ id }) => id);
