import { addDays, DAY, monthOf, type Instant } from '@/domain/calendar';
import {
  isLive,
  type RecordOf,
  type Settings,
  type Shift,
} from '@/domain/records/schema';
import { nextStamp, tombstoneFor } from '@/domain/records/versions';
import { timelineOf } from '@/domain/shift/timeline';
import { wallClock } from '@/domain/zones';
import type { Thunk } from '..';
import { edited } from '../events';
import { selectCleared, selectSettings } from '../selectors/records';
import { repeatedIn, selectRota } from '../selectors/shifts';
import { localChanged } from '../slices/local';
import { storageReported } from '../slices/status';
import { readClock } from './clock';
import { changeSettings } from './settings';

const DELAYS = { '1d': DAY, '7d': 7 * DAY };

interface Clearable {
  stored: Shift[];
  repeated: Shift[];
  through: Instant;
  nextAt?: Instant;
}

const NOTHING: Clearable = { stored: [], repeated: [], through: 0 };
/** The ID of the mark that only tells Hours that history has been cut. */
const STORED_SHIFTS = 'shifts';

const findClearable =
  (choice: keyof typeof DELAYS): Thunk<Promise<Clearable>> =>
  async (dispatch, getState, { ledger }) => {
    const moment = dispatch(readClock());
    const through = moment.now - DELAYS[choice];
    const to = addDays(wallClock(through, moment.zone).date, 1);
    const entries = ledger
      .shelves()
      .filter((shelf) => shelf <= monthOf(to))
      .flatMap(ledger.onShelf)
      .filter(({ deleted, date }) => !deleted && date && date <= to);
    const shifts = (await ledger.read(entries))
      .filter((record) => isLive(record, 'shift'))
      .filter(({ status }) => status !== 'cancelled');

    const rota = selectRota(getState());
    const days = rota.repeats.flatMap((repeat) => {
      const mark = rota.cleared.find(({ id }) => id === repeat.id);
      const from = addDays(wallClock(mark?.through ?? 0, 'UTC').date, -2);
      return repeatedIn({ ...rota, repeats: [repeat] }, { from, to });
    });

    const ends = new Map(
      [...shifts, ...days].map((s) => [s, timelineOf(s, moment).end]),
    );
    const isDue = (shift: Shift) => ends.get(shift)! <= through;
    const later = [...ends.values()].filter((end) => end > through);
    return {
      stored: shifts.filter(isDue),
      repeated: days.filter(isDue),
      through,
      nextAt: later.length ? Math.min(...later) + DELAYS[choice] : undefined,
    };
  };

/** Removes the shifts that finished longer ago than the setting allows. */
export const autoClear =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { ledger, buffer, services }) => {
    const choice = selectSettings(getState()).autoClear;
    const { stored, repeated, through, nextAt } =
      choice === 'off' ? NOTHING : await dispatch(findClearable(choice));
    dispatch(storageReported({ nextClearAt: nextAt }));

    const now = services.device.now();
    const { deviceId } = getState().local;
    const old = selectCleared(getState());
    const reach = new Map<string, Instant>();
    // A mark in the future was made by a wrong clock, and would go on clearing.
    for (const mark of old) if (mark.through > now) reach.set(mark.id, now);
    for (const { repeatId } of repeated) reach.set(repeatId!, through);
    if (stored.length > 0) reach.set(STORED_SHIFTS, through);
    const marks = [...reach].map(([id, at]): RecordOf<'cleared'> => {
      const previous = old.find((mark) => mark.id === id);
      // Stamped with its own reach, so that the furthest one wins on every device.
      const updatedAt = nextStamp(at, previous?.updatedAt ?? 0);
      return {
        ...previous,
        kind: 'cleared',
        id,
        updatedAt,
        deviceId,
        through: at,
      };
    });
    // One millisecond after the version it clears: any edit by a person beats it.
    const tombstones = stored.map((shift) => ({
      ...tombstoneFor(shift, now),
      updatedAt: shift.updatedAt + 1,
      deviceId,
    }));
    const records = [...marks, ...tombstones].filter(ledger.isNewer);
    if (records.length === 0) return;
    ledger.edit(records);
    dispatch(edited(records));
    await buffer.flush();
  };

/**
 * Chooses a delay, and gives the number of shifts that it would remove at once.
 * If there are any, the choice waits for `settleAutoClear`.
 */
export const chooseAutoClear =
  (choice: Settings['autoClear']): Thunk<Promise<number>> =>
  async (dispatch) => {
    if (choice === 'off') {
      dispatch(localChanged({ pendingAutoClear: null }));
      await dispatch(changeSettings({ autoClear: choice }));
      return 0;
    }
    dispatch(localChanged({ pendingAutoClear: choice }));
    const { stored, repeated } = await dispatch(findClearable(choice));
    const count = stored.length + repeated.length;
    if (count === 0) await dispatch(settleAutoClear(true));
    return count;
  };

export const settleAutoClear =
  (goAhead: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const choice = getState().local.pendingAutoClear;
    if (!choice) return;
    const saving = goAhead && dispatch(changeSettings({ autoClear: choice }));
    dispatch(localChanged({ pendingAutoClear: null }));
    await saving;
  };
