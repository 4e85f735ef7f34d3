import { weekdayOf } from '../calendar';
import type { Template } from '../records/schema';
import { wallClock, type Moment } from '../zones';
import { planLength } from './plan';
import { statusAt, type Timeline } from './timeline';

/** When today has no shift: this weekday's templates whose hours are not over yet. */
export function suggestedTemplates<
  T extends Pick<Template, 'weekdays' | 'startMinutes' | 'endMinutes'>,
>(templates: T[], timelines: Timeline[], moment: Moment) {
  const { date, minutes } = wallClock(moment.now, moment.zone);
  const busy = timelines.some(
    (t) => t.shift.date === date || statusAt(t, moment.now) === 'active',
  );
  return templates.filter(
    (template) =>
      !busy &&
      template.weekdays.includes(weekdayOf(date)) &&
      template.startMinutes + planLength(template) > minutes,
  );
}
