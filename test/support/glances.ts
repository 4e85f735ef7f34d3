import { MINUTE } from '@/domain/calendar';
import { focusAt, nextEventName, phaseAt } from '@/domain/shift/phase';
import { timelineOf } from '@/domain/shift/timeline';
import { aShift, at, GB, LONDON, momentAt } from './builders';

/** Twelve hours on the clock, with three breaks. */
export const aNight = (date = '2027-01-12', rest = {}) =>
  aShift({
    date,
    start: '19:00',
    finish: '07:00',
    breaks: [
      { at: '22:30', length: 15, type: 'comfort' },
      { at: '01:30', length: 45 },
      { at: '04:30', length: 15, type: 'comfort' },
    ],
    ...rest,
  });

export const NIGHTS = [
  ['an ordinary night', '2027-01-12'],
  ['the night the clocks go forward', '2027-03-27'],
  ['the night the clocks go back', '2027-10-30'],
];

export function viewAt(time, shifts, { zone = LONDON, ...rest } = {}) {
  const moment = momentAt(time, zone);
  const timelines = shifts.map((shift) => timelineOf(shift, moment));
  return {
    timelines,
    templates: [],
    moment,
    locale: GB,
    visible: true,
    ...rest,
  };
}

export const minutesFrom = (time, hours) =>
  Array.from({ length: hours * 60 }, (_, minute) => at(time) + minute * MINUTE);

/** The next event on Today, were the app open at `now`. */
export function todayShows({ timelines, moment }, now) {
  const timeline = focusAt(timelines, { ...moment, now });
  if (!timeline) return { label: 'No shift planned' };
  const phase = phaseAt(timeline, now);
  return { label: nextEventName(phase), until: phase.until };
}
