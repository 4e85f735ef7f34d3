import { addDays, weekdaysFrom, type IsoDate } from '../calendar';
import type { Plan, Repeat, Template } from '../records/schema';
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

/** Makes a change from the first open date, or a day later if it would make a shift that is over. */
export function changeFromNow(
  repeat: Repeat,
  moment: Moment,
  change: (from: IsoDate) => Repeat,
) {
  const open = firstOpenDate(repeat, moment);
  const notOver = todayUnlessPast(change(open), moment, 'end');
  return change(open > notOver ? open : notOver);
}

/** The repeat following `pattern` from now on. */
export function followPattern(
  repeat: Repeat,
  { anchor, days }: Pattern,
  moment: Moment,
  newId: () => string,
): Repeat {
  const templates = [...new Set(days)].filter((day) => day !== null);
  const era = {
    anchor,
    zone: moment.zone,
    madeAt: moment.now,
    plans: templates.map((template) => planOf(template, newId)),
    cycle: days.map((day) => day && templates.indexOf(day)),
  };
  return changeFromNow(repeat, moment, (from) =>
    withEra(repeat, { ...era, from: from > anchor ? from : anchor }),
  );
}

/** The same rotation set up on two devices is one record. */
export function rotationId({ anchor, days }: Pattern) {
  const worked = BigInt(`0b1${days.map((day) => (day ? 1 : 0)).join('')}`);
  const first = days.find((day) => day !== null);
  return `${first?.id.slice(-12)}-${anchor}-${worked.toString(36)}`;
}

/** The repeat with no shifts on `from` or later. */
export function stopFrom(
  repeat: Repeat,
  from: IsoDate,
  { now }: Moment,
): Repeat {
  const last = repeat.eras.at(-1);
  return last
    ? withEra(repeat, { ...last, from, madeAt: now, plans: [], cycle: [] })
    : repeat;
}

/** The repeat with one template's days following `plan` on `from` and later. */
export function replanFrom(
  repeat: Repeat,
  from: IsoDate,
  plan: Partial<NamedPlan> & { templateId: string },
  { now, zone }: Moment,
): Repeat {
  const current = eraOn(repeat, from);
  const coming = [
    ...(current ? [{ ...current, from }] : []),
    ...repeat.eras.filter((era) => era.from > from),
  ].map((era) => ({
    ...era,
    zone,
    madeAt: now,
    plans: era.plans.map((old) =>
      old.templateId === plan.templateId ? { ...old, ...plan } : old,
    ),
  }));
  const past = repeat.eras.filter((era) => era.from < from);
  return { ...repeat, eras: [...past, ...coming] };
}
