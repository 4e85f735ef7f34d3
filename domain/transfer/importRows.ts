import { allowsBreaks, type Tier } from '../entitlement';
import type { Break, Plan, Shift, Template } from '../records/schema';
import { newShift, reviseShift } from '../shift/editing';
import { copyPlan, placeBreaks, planProblems, sameHours } from '../shift/plan';
import type { Timeline } from '../shift/timeline';
import type { Moment } from '../zones';
import type { FoundShift } from './reading';

/** What Confirm would do with one shift that was found. */
export interface ImportRow {
  shift: Shift;
  outcome: 'new' | 'update' | 'same' | 'overlap';
  /** The shift in its way. */
  other?: Timeline;
  /** A template with the same hours, whose breaks are on offer. */
  template?: Template;
  /** Breaks that the free plan leaves out. */
  overLimit: number;
  /** Stored breaks that the new hours leave no room for. */
  outside: number;
}

export interface ImportContext {
  /** The shifts around the dates found, and any with an ID that was found. */
  existing: Timeline[];
  templates: Template[];
  /** IDs of templates whose breaks the person has turned down. */
  declined: string[];
  /** Whether a planned shift gives way to one that overlaps it. */
  replace: boolean;
  tier: Tier;
  moment: Moment;
  newId: () => string;
}

export const slotOf = (shift: FoundShift) =>
  `${shift.date} ${shift.startMinutes} ${shift.endMinutes}`;

/** Equal for two shifts that a person could not tell apart. */
const fingerprint = (shift: Shift) =>
  JSON.stringify([
    slotOf(shift),
    shift.name,
    placeBreaks(shift).map(({ item, from, to }) => [
      from,
      to,
      item.type,
      item.paid,
    ]),
  ]);

function breaksThatFit(plan: Plan) {
  const faulty = planProblems(plan).map((p) => 'item' in p && p.item);
  return plan.breaks.filter((item) => !faulty.includes(item));
}

const withinLimit = (breaks: Break[], tier: Tier) =>
  allowsBreaks(tier, breaks.length)
    ? breaks
    : [breaks.reduce((a, b) => (b.lengthMinutes > a.lengthMinutes ? b : a))];

export function asNew(found: FoundShift, context: ImportContext): ImportRow {
  const { templates, declined, tier, moment, newId } = context;
  // Kettletime's own export carries its zone, and says exactly which breaks there are.
  const template =
    found.breaks.length === 0 && !found.zone
      ? templates.find((t) => t.breaks.length > 0 && sameHours(t, found))
      : undefined;
  const used =
    template && !declined.includes(template.id) ? template : undefined;
  const wanted = used ? copyPlan(used, newId).breaks : found.breaks;
  const breaks = withinLimit(wanted, tier);
  const shift: Shift = {
    ...newShift(found.id ?? newId(), found.date, { ...found, breaks }, moment),
    name: found.name ?? used?.name,
    templateId: used?.id,
    status: found.status ?? 'planned',
    finishSec: found.finishSec,
    zone: found.zone ?? moment.zone,
  };
  const overLimit = wanted.length - breaks.length;
  return { shift, outcome: 'new', template, overLimit, outside: 0 };
}

export function asUpdate(
  found: FoundShift,
  stored: Shift,
  { tier, moment }: ImportContext,
): ImportRow {
  const revised = (breaks: Break[]): Shift => ({
    ...reviseShift(stored, { ...found, breaks }, moment),
    name: found.name ?? stored.name,
  });
  const row = { outcome: 'update', overLimit: 0, outside: 0 } as const;
  const kept = breaksThatFit({ ...found, breaks: stored.breaks });
  const wanted = found.breaks.length > 0 ? found.breaks : kept;
  const backOn = stored.status === 'cancelled' && found.status !== 'cancelled';
  if (!backOn && fingerprint(revised(wanted)) === fingerprint(stored)) {
    return { ...row, shift: stored, outcome: 'same' };
  }
  if (wanted === kept) {
    const outside = stored.breaks.length - kept.length;
    return { ...row, shift: revised(kept), outside };
  }
  const breaks = withinLimit(wanted, tier);
  const overLimit = wanted.length - breaks.length;
  return { ...row, shift: revised(breaks), overLimit };
}
