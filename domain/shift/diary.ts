import { dayNumber } from '../calendar';
import { findOverlap, type Timeline } from './timeline';

/** Shifts filed by day, so that checking many for overlaps takes linear time. */
export function createDiary(timelines: Timeline[]) {
  const days = new Map<number, Timeline[]>();
  const dayOf = ({ shift }: Timeline) => dayNumber(shift.date);
  const on = (day: number) => days.get(day) ?? [];

  function add(timeline: Timeline) {
    days.set(dayOf(timeline), [...on(dayOf(timeline)), timeline]);
  }
  timelines.forEach(add);

  return {
    add,
    overlapping(timeline: Timeline) {
      const day = dayOf(timeline);
      return [day, day - 1, day + 1]
        .flatMap(on)
        .filter((other) => findOverlap(timeline, [other]));
    },
  };
}
