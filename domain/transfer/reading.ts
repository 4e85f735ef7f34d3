import type { IsoDate } from '../calendar';
import type { Plan, Shift } from '../records/schema';

export const MAX_IMPORT_SHIFTS = 5000;
export const MAX_PASTE_CHARACTERS = 200_000;
export const MAX_FILE_BYTES = 20_000_000;

/** A shift found in pasted text or in a calendar. Its plan has no problems. */
export interface FoundShift
  extends Plan, Partial<Pick<Shift, 'name' | 'status' | 'finishSec' | 'zone'>> {
  /** From a calendar: the same on every import of that event, on any device. */
  id?: string;
  date: IsoDate;
}

/** A line or an event that gives no shift, or a part of one that was not used. */
export interface SkippedItem {
  /** The line, or the event's title and date, cut to a readable length. */
  source: string;
  reason: string;
  /** True when it was not understood; false for a heading, a day off and the like. */
  problem: boolean;
}

export interface Reading {
  shifts: FoundShift[];
  skipped: SkippedItem[];
  /** IDs that an earlier import may have made, and the calendar now cancels or excludes. */
  withdrawn: string[];
  /** Dates that a pasted rota gives as off. */
  daysOff?: IsoDate[];
}
