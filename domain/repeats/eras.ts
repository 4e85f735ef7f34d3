import { addDays, weekdaysFrom, type IsoDate } from '../calendar';
import type { Plan, Repeat, Template } from '../records/schema';
import { nextStamp } from '../records/versions';
import { copyPlan } from '../shift/plan';
import { timelineIn } from '../shift/timeline';
import { todayAt, type Moment } from '../zones';
import { eraOn, repeatDay, type Era } from './days';

/** A cycle of templates and days off, with a date that is its day 1. */
export interface Pattern {
  anchor: IsoDate;
  days: (Template | null)[];
}

export type NamedPlan = Plan & { name: string; templateId: string };

const A_MONDAY = '2024-01-01';

export const weeklyPattern = (template: Template): Pattern => ({
  anchor: A_MONDAY,
  days: weekdaysFrom(1).map((day) =>
    template.weekdays.includes(day) ? template : null,
  ),
});

/** A repeat holds its own copy, so that editing a template can't rewrite the past. */
export const planOf = (template: Template, newId: () => string): NamedPlan => ({
  ...copyPlan(template, newId),
  name: template.name,
  templateId: template.id,
});

function todayUnlessPast(
  repeat: Repeat,
  moment: Moment,
  edge: 'start' | 'end',
) {
  const today = todayAt(moment);
  const day = repeatDay(repeat, today);
  const past = day && timelineIn(day, moment.zone)[edge] <= moment.now;
  return past ? addDays(today, 1) : today;
}

/** The first date that may change: a day that has begun is the past. */
export const firstOpenDate = (repeat: Repeat, moment: Moment) =>
  todayUnlessPast(repeat, moment, 'start');

const withEra = (repeat: Repeat, era: Era): Repeat => ({
  ...repeat,
  eras: [...repeat.eras.filter(({ from }) => from < era.from), era],
});

/** The repeat following `pattern` from now on. It makes no shift that is already over. */
export function followPattern(
  repeat: Repeat,
  { anchor, days }: Pattern,
  moment: Moment,
  newId: () => string,
): Repeat {
  const open = firstOpenDate(repeat, moment);
  const running = eraOn(repeat, open);
  const templates = [...new Set(days)].filter((day) => day !== null);
  const era: Era = {
    from: anchor,
    anchor,
    zone: moment.zone,
    madeAt: running?.cycle.length
      ? running.madeAt
      : nextStamp(moment.now, repeat.updatedAt),
    plans: templates.map((template) => planOf(template, newId)),
    cycle: days.map((day) => day && templates.indexOf(day)),
  };
  const notOver = todayUnlessPast({ ...repeat, eras: [era] }, moment, 'end');
  const from = [anchor, open, notOver].reduce((a, b) => (a > b ? a : b));
  return withEra(repeat, { ...era, from });
}

/** The repeat with no shifts on `from` or later. */
export function stopFrom(repeat: Repeat, from: IsoDate): Repeat {
  const last = repeat.eras.at(-1);
  return last
    ? withEra(repeat, { ...last, from, plans: [], cycle: [] })
    : repeat;
}

/** The repeat with one template's days following `plan` on `from` and later. */
export function replanFrom(
  repeat: Repeat,
  from: IsoDate,
  plan: NamedPlan,
  zone: string,
): Repeat {
  const current = eraOn(repeat, from);
  const coming = [
    ...(current ? [{ ...current, from }] : []),
    ...repeat.eras.filter((era) => era.from > from),
  ].map((era) => ({
    ...era,
    zone,
    plans: era.plans.map((old) =>
      old.templateId === plan.templateId ? { ...old, ...plan } : old,
    ),
  }));
  const past = repeat.eras.filter((era) => era.from < from);
  return { ...repeat, eras: [...past, ...coming] };
}
