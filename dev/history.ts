import { addDays, dayNumber, DAY } from '@/domain/calendar';
import type { Break, Shift } from '@/domain/records/schema';
import { newShift } from '@/domain/shift/editing';
import { todayAt, type Moment } from '@/domain/zones';
import { entryFor } from '@/store/persistence/entries';

const PATTERNS = [
  { name: 'Early', startMinutes: 360, endMinutes: 840 },
  { name: 'Late', startMinutes: 840, endMinutes: 1320 },
  { name: 'Night', startMinutes: 1320, endMinutes: 360 },
];

/** Past shifts, five a week with three breaks each, ending two days ago. */
export function pastShifts(count: number, moment: Moment, newId: () => string) {
  const today = todayAt(moment);
  return Array.from({ length: count }, (_, index): Shift => {
    const week = Math.floor(index / 5);
    const date = addDays(today, -2 - week * 7 - (index % 5));
    const { name, ...hours } = PATTERNS[week % PATTERNS.length]!;
    const breaks = [120, 240, 380].map((offset, order): Break => ({
      id: newId(),
      type: order === 1 ? 'meal' : 'comfort',
      positionMode: 'fixed',
      fixedMinutes: (hours.startMinutes + offset) % 1440,
      lengthMinutes: order === 1 ? 30 : 15,
      paid: order !== 1,
      order,
    }));
    const now = dayNumber(date) * DAY;
    const shift = newShift(
      newId(),
      date,
      { ...hours, breaks },
      { ...moment, now },
    );
    return { ...shift, name, updatedAt: now, deviceId: 'sample' };
  });
}

/** The storage keys and values under which the app keeps these shifts. */
export const asStored = (shifts: Shift[]) =>
  shifts.map((shift): [string, string] => [
    entryFor(shift, 'new').key,
    JSON.stringify(shift),
  ]);
