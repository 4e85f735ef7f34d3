import * as v from 'valibot';
import { parseJson } from '../../json';
import {
  isLive,
  isValidRecord,
  UNSAVED,
  type Shift,
} from '../../records/schema';
import { planProblems } from '../../shift/plan';
import type { Timeline } from '../../shift/timeline';
import { named, note, shorten } from '../rota/findings';
import { readSingle, sourceOf, spanOf, type Context, type Part } from './event';
import { textIn, type Component } from './file';

/** Holds what an event's standard fields can't: breaks, plan and status. */
export const SHIFT_PROPERTY = 'x-kettletime-shift';

const SavedSchema = v.object({
  start: v.number(),
  end: v.number(),
  shift: v.looseObject({}),
});

export const titleOf = ({ name = '' }: Pick<Shift, 'name'>) =>
  shorten(name) || 'Shift';

function portable(shift: Shift) {
  const {
    date,
    startMinutes,
    endMinutes,
    breaks,
    status,
    zone,
    name,
    finishSec,
  } = shift;
  return {
    ...{ date, startMinutes, endMinutes, breaks, status, zone },
    ...(name === undefined ? {} : { name }),
    ...(finishSec === undefined ? {} : { finishSec }),
  };
}

export const packShift = ({ start, end, shift }: Timeline) =>
  JSON.stringify({ start, end, shift: portable(shift) });

function unpackShift(text: string, id: string) {
  const saved = parseJson(text);
  if (!v.is(SavedSchema, saved)) return undefined;
  const shift = { ...saved.shift, kind: 'shift', id, createdAt: 0, ...UNSAVED };
  if (!isValidRecord(shift) || !isLive(shift, 'shift')) return undefined;
  const ids = new Set(shift.breaks.map((item) => item.id));
  const sound =
    ids.size === shift.breaks.length && planProblems(shift).length === 0;
  return sound ? { ...saved, shift: portable(shift) } : undefined;
}

/** An event that this app exported, which another calendar may have changed since. */
export function readOwn(event: Component, id: string, context: Context): Part {
  const text = textIn(event, SHIFT_PROPERTY);
  const saved = unpackShift(text, id);
  const title = textIn(event, 'summary');
  const sameTitle = saved && title === titleOf(saved.shift);
  const cancelled = /^CANCELLED$/i.test(textIn(event, 'status'));
  if (saved && cancelled === (saved.shift.status === 'cancelled')) {
    const { start, end } = spanOf(event, context);
    if (start === saved.start && end === saved.end) {
      return {
        shifts: [{ id, ...saved.shift, ...(sameTitle ? {} : named(title)) }],
      };
    }
  }
  const part = readSingle(event, id, context);
  const [shift] = part.shifts ?? [];
  if (!shift) return part;
  if (sameTitle && !saved.shift.name) delete shift.name;
  if (!text || saved?.shift.breaks.length === 0) return part;
  const reason =
    'It was changed in another calendar, so its breaks were not read.';
  return { ...part, skipped: [note(sourceOf(event, shift.date), reason)] };
}
