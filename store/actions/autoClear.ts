import { addDays, DAY, monthOf, type Instant } from '@/domain/calendar';
import {
  isLive,
  type RecordOf,
  type Settings,
  type Shift,
} from '@/domain/records/schema';
import {
  nextStamp,
  TOMBSTONE_LIFE,
  tombstoneExpires,
  tombstoneFor,
} from '@/domain/records/versions';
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
  /** Stored shifts and repeat days together. */
  count: number;
  through: Instant;
  nextAt?: Instant;
}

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
    const from = addDays(wallClock(rota.clearedThrough, 'UTC').date, -2);
    const repeated = repeatedIn(rota, { from, to });

    const ends = [...shifts, ...repeated].map((s) => timelineOf(s, moment).end);
    const later = ends.filter((end) => end > through);
    return {
      stored: shifts.filter((_, index) => ends[index]! <= through),
      count: ends.length - later.length,
      through,
      nextAt: later.length ? Math.min(...later) + DELAYS[choice] : undefined,
    };
  };

/** Removes the shifts that finished longer ago than the setting allows. */
export const autoClear =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { ledger, buffer, services }) => {
    const choice = selectSettings(getState()).autoClear;
    if (choice === 'off') return;
    const { stored, count, through, nextAt } = await dispatch(
      findClearable(choice),
    );
    dispatch(storageReported({ nextClearAt: nextAt }));
    if (count === 0) return;

    const { deviceId } = getState().local;
    const previous = selectCleared(getState());
    // Stamped with its own reach, so that the furthest one wins on every device.
    const mark: RecordOf<'cleared'> = {
      ...previous,
      kind: 'cleared',
      id: 'cleared',
      updatedAt: nextStamp(through, previous?.updatedAt ?? 0),
      deviceId,
      through: Math.max(through, previous?.through ?? 0),
    };
    // One millisecond after the version it clears: any edit by a person beats it.
    const tombstones = stored.map((shift) => ({
      ...tombstoneFor(shift, services.device.now()),
      updatedAt: shift.updatedAt + 1,
      deviceId,
    }));
    const records = [mark, ...tombstones].filter(ledger.isNewer);
    ledger.edit(records);
    dispatch(edited(records));
    await buffer.flush();
  };

/** Drops tombstones after 30 days, but none that the cloud still needs to hear of. */
export const dropOldTombstones =
  (): Thunk<Promise<void>> =>
  async (_dispatch, getState, { ledger, buffer, services }) => {
    const oldest = services.device.now() - TOMBSTONE_LIFE;
    const alone = getState().status.sync.mode === 'off';
    const expired = [...ledger.tombstones].filter(
      (entry) =>
        (entry.deletedAt ?? 0) < oldest &&
        tombstoneExpires(entry) &&
        (entry.state === 'synced' || (alone && entry.state === 'new')),
    );
    if (expired.length === 0) return;
    ledger.forget(expired);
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
    const { count } = await dispatch(findClearable(choice));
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
