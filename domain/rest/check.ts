import { countOf, formatClockRange, type Locale } from '../format';
import type { TimedBreak, Timeline } from '../shift/timeline';
import { minutesOf } from '../shift/totals';
import { instantOf } from '../zones';
import { PLACES, type Place, type RestRule } from './places';

const total = (breaks: TimedBreak[]) =>
  breaks.reduce((sum, item) => sum + minutesOf(item), 0);

const IS_WORK: Record<Place['measure'], (item: TimedBreak) => boolean> = {
  'without-breaks': () => false,
  'with-paid-rests': (item) => item.paid && item.type === 'comfort',
  span: () => true,
};

const counted = (timeline: Timeline, place: Place, rule: RestRule) =>
  timeline.breaks.filter(
    (item) =>
      minutesOf(item) >= (rule.piece ?? 0) &&
      item.type === (rule.type ?? item.type) &&
      item.paid === (rule.paid ?? item.paid) &&
      !place.notAt?.some((edge) => item[edge] === timeline[edge]),
  );

/** What `rule` asks for, in words, if the shift falls short of it. */
function shortfall(
  timeline: Timeline,
  place: Place,
  rule: RestRule,
  locale: Locale,
) {
  const { start, end } = timeline;
  const workedBy = (until: number) =>
    minutesOf({ start, end: until }) -
    total(
      timeline.breaks.filter(
        (b) => b.end <= until && !IS_WORK[place.measure](b),
      ),
    );
  const worked = workedBy(end);
  const breaks = counted(timeline, place, rule);
  const noun = `${rule.paid ? 'paid ' : ''}${rule.type ? `${rule.type} ` : ''}break`;
  const due =
    ('scale' in rule && rule.scale.findLast(([from]) => worked >= from)?.[1]) ||
    0;

  switch (rule.need) {
    case 'minutes': {
      const pieces = rule.piece ? `, each of ${rule.piece} or more` : '';
      return total(breaks) < due && `${due} minutes of ${noun}s${pieces}`;
    }
    case 'breaks': {
      const { dueBy = Infinity } = rule;
      const inTime = breaks.filter((item) => workedBy(item.start) <= dueBy);
      const by = rule.dueBy ? ` within ${rule.dueBy / 60} hours of work` : '';
      return (
        inTime.length < due &&
        `${countOf(due, noun)} of ${rule.piece} minutes${by}`
      );
    }
    case 'stretch':
      return (
        [...breaks, { start: end }].some(
          (next, index) =>
            minutesOf({
              start: breaks[index - 1]?.end ?? start,
              end: next.start,
            }) > rule.longest,
        ) &&
        `a break of ${rule.piece} minutes after ${rule.longest / 60} hours in a row`
      );
    case 'window': {
      const opens = instantOf(timeline.shift.date, rule.opens, timeline.zone);
      const closes = instantOf(timeline.shift.date, rule.closes, timeline.zone);
      const inside = (item: TimedBreak) =>
        minutesOf({
          start: Math.max(item.start, opens),
          end: Math.min(item.end, closes),
        }) >= (rule.piece ?? 0);
      return (
        worked >= rule.from &&
        start <= opens &&
        end >= closes &&
        !breaks.some(inside) &&
        `a break of ${rule.piece} minutes within ${formatClockRange(rule.opens, rule.closes, locale)}`
      );
    }
  }
}

/** Advice for a shift that falls short of the usual minimum in a place. */
export function restAdvice(
  timeline: Timeline,
  placeId: string | undefined,
  locale: Locale,
) {
  const place = PLACES.find(({ id }) => id === placeId);
  if (!place || timeline.shift.status === 'cancelled') return undefined;
  const wants = place.rules
    .map((rule) => shortfall(timeline, place, rule, locale))
    .filter(Boolean);
  if (wants.length === 0) return undefined;
  const edge = place.notAt?.find((side) =>
    timeline.breaks.some((item) => item[side] === timeline[side]),
  );
  return [
    `${place.name}: a shift like this usually needs ${wants.join(', and ')} (${place.law}).`,
    edge && `A break at its very ${edge} doesn’t count.`,
    place.exception,
  ]
    .filter(Boolean)
    .join(' ');
}
