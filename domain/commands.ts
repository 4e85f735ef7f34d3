import * as v from 'valibot';

const id = v.pipe(v.string(), v.maxLength(80));

/** What a notification or a menu can ask the app to do. */
export const CommandSchema = v.variant('type', [
  v.object({ type: v.literal('open') }),
  v.object({ type: v.literal('end-shift'), shiftId: id }),
  v.object({ type: v.literal('postpone'), shiftId: id, breakId: id }),
  v.object({ type: v.literal('skip'), shiftId: id, breakId: id }),
  v.object({ type: v.literal('use-template'), templateId: id }),
]);
export type Command = v.InferOutput<typeof CommandSchema>;

/** The two choices on a break's start alert and in the desktop menu. */
export const BREAK_COMMANDS = [
  { type: 'postpone', title: 'Put off 5 min' },
  { type: 'skip', title: 'Skip break' },
] as const;
