import type { Shift } from '../records/schema';
import { createDiary } from '../shift/diary';
import { statusAt, timelineOf, type Timeline } from '../shift/timeline';
import {
  asNew,
  asUpdate,
  slotOf,
  type ImportContext,
  type ImportRow,
} from './importRows';
import type { FoundShift, Reading } from './reading';

const isPlanned = (timeline: Timeline, { moment }: ImportContext) =>
  statusAt(timeline, moment.now) === 'planned';

/** Gives each row its place among the shifts that are `staying`, or names what is in its way. */
function place(
  drafts: ImportRow[],
  staying: Timeline[],
  context: ImportContext,
) {
  const diary = createDiary(staying);
  const imported = new Set(drafts.map(({ shift }) => shift.id));
  const givesWay = (t: Timeline) =>
    isPlanned(t, context) && !imported.has(t.shift.id);
  const replaced = new Set<Timeline>();
  let replaceable = false;

  const rows = drafts.map((row): ImportRow => {
    if (row.outcome === 'same') return row;
    const timeline = timelineOf(row.shift, context.moment);
    const others = diary.overlapping(timeline).filter((t) => !replaced.has(t));
    if (others.length > 0) {
      replaceable ||= others.every(givesWay);
      if (!context.replace || !others.every(givesWay)) {
        return { ...row, outcome: 'overlap', other: others[0] };
      }
      others.forEach((other) => replaced.add(other));
    }
    diary.add(timeline);
    return row;
  });
  return { rows, replaced, replaceable };
}

/** Planned shifts on the days that a pasted rota speaks of, which it does not list. */
function outdatedBy(
  { shifts, daysOff = [] }: Reading,
  matches: (Shift | undefined)[],
  live: Timeline[],
  context: ImportContext,
) {
  const pasted = shifts.filter(({ id }) => !id).map(({ date }) => date);
  const days = new Set([...pasted, ...daysOff]);
  const listed = new Set(matches);
  return live.filter(
    (t) =>
      days.has(t.shift.date) && !listed.has(t.shift) && isPlanned(t, context),
  );
}

/** Sets what was read beside what is stored, so that importing again never doubles. */
export function previewImport(reading: Reading, context: ImportContext) {
  const { existing } = context;
  const foundIds = new Set(reading.shifts.map(({ id }) => id));
  const goneIds = new Set(reading.withdrawn.filter((id) => !foundIds.has(id)));
  const isWithdrawn = (t: Timeline) =>
    goneIds.has(t.shift.id) && isPlanned(t, context);
  const live = existing.filter(
    (t) => t.shift.status !== 'cancelled' && !isWithdrawn(t),
  );
  const byId = new Map(existing.map(({ shift }) => [shift.id, shift]));
  const bySlot = new Map(
    live
      .filter(({ shift }) => !foundIds.has(shift.id))
      .map(({ shift }) => [slotOf(shift), shift]),
  );

  const matches = reading.shifts.map(
    (found) => byId.get(found.id ?? '') ?? bySlot.get(slotOf(found)),
  );
  const outdated = outdatedBy(reading, matches, live, context);
  const spare = new Set(context.replace ? outdated : []);
  /** The changed hours take over that day's old shift, and so its breaks. */
  function takeOver({ date }: FoundShift) {
    const old = [...spare].find(({ shift }) => shift.date === date);
    if (old) spare.delete(old);
    return old?.shift;
  }

  const drafts = reading.shifts.map((found, index) => {
    const stored = matches[index] ?? takeOver(found);
    return stored ? asUpdate(found, stored, context) : asNew(found, context);
  });
  const staying = live.filter((t) => !spare.has(t));
  const moving = new Set(
    drafts.filter((row) => row.outcome === 'update').map((row) => row.shift.id),
  );
  const hoped = place(
    drafts,
    staying.filter((t) => !moving.has(t.shift.id)),
    context,
  );
  // A shift that can't move stays where it was, so then no old place counts as free.
  const stuck = hoped.rows.some((row) => row.other && moving.has(row.shift.id));
  const { rows, replaced, replaceable } = stuck
    ? place(drafts, staying, context)
    : hoped;

  return {
    rows,
    /** Stored shifts that Confirm cancels. */
    cancelled: [...existing.filter(isWithdrawn), ...spare, ...replaced],
    replaceable: replaceable || outdated.length > 0,
  };
}

export type ImportPreview = ReturnType<typeof previewImport>;
