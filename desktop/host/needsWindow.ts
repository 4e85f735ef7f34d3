import type { Instant } from '@/domain/calendar';
import type { Command } from '@/domain/commands';
import { attempt } from '@/domain/refusal';
import { adjust } from '@/domain/shift/adjust';
import type { View } from '../bridge/view';

/**
 * The window comes forward with a command's result, its Undo or its refusal.
 * Someone who puts a break off is busy, and is left alone if there is no more to say.
 */
export function needsWindow(
  command: Command,
  view: View | undefined,
  now: Instant,
) {
  if (command.type !== 'postpone' || !view) return true;
  const timeline = view.timelines.find((t) => t.shift.id === command.shiftId);
  if (!timeline) return true;
  const { value } = attempt(() => adjust(timeline, command, now, view.locale));
  const moved = value?.shift.breaks.filter(
    (item) => !timeline.shift.breaks.includes(item),
  );
  return moved?.length !== 1;
}
