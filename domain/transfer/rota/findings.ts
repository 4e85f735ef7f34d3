import { MAX_NAME_LENGTH } from '../../records/schema';
import { Refusal } from '../../refusal';
import { MAX_IMPORT_SHIFTS, type SkippedItem } from '../reading';

const MAX_SOURCE_LENGTH = 120;
const MAX_PIECES = 4 * MAX_IMPORT_SHIFTS;

/** One line or event can't be read. It is listed, and the rest go on. */
export class Unreadable extends Error {}

/** `text` on one line, in at most `length` characters. */
export function shorten(text: string, length = MAX_SOURCE_LENGTH) {
  const line = text.replace(/[\s\0-\x1f\x7f]+/g, ' ').trim();
  if (line.length <= length) return line;
  const kept = line.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '');
  return `${kept.trimEnd()}…`;
}

export const quoted = (text: string) => `“${shorten(text, 60)}”`;

/** A shift's `name` field, which is absent rather than empty. */
export function named(text: string) {
  const name = shorten(text, MAX_NAME_LENGTH);
  return name ? { name } : {};
}

export const note = (source: string, reason: string): SkippedItem => ({
  source: shorten(source.slice(0, 10 * MAX_SOURCE_LENGTH)),
  reason,
  problem: false,
});

export const problem = (source: string, reason: string): SkippedItem => ({
  ...note(source, reason),
  problem: true,
});

/** Lists an `Unreadable` as a problem, and lets any other failure through. */
export function problemFrom(source: string, error: unknown) {
  if (error instanceof Unreadable) return problem(source, error.message);
  throw error;
}

/** Bounds the work on a text whose lines and days give no shifts. */
export function checkSize(count: number) {
  if (count <= MAX_PIECES) return;
  throw new Refusal(
    `That is more than ${MAX_PIECES.toLocaleString('en-GB')} lines or days, the most that one import can take. Try a shorter period.`,
  );
}

export function checkShiftCount(count: number) {
  if (count <= MAX_IMPORT_SHIFTS) return;
  throw new Refusal(
    `That is more than ${MAX_IMPORT_SHIFTS.toLocaleString('en-GB')} shifts, the most that one import can take. Try a shorter period.`,
  );
}
