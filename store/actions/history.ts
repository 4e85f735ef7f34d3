import { monthsIn, type DateRange } from '@/domain/calendar';
import type { Timeline } from '@/domain/shift/timeline';
import type { Thunk } from '..';
import { selectRota, timelinesIn } from '../selectors/shifts';

export const isRangeLoaded =
  (range: DateRange): Thunk<boolean> =>
  (_dispatch, _getState, { ledger }) =>
    monthsIn(range).every(
      (month) => ledger.isLoaded(month) || ledger.onShelf(month).length === 0,
    );

export const loadRange =
  (range: DateRange): Thunk<Promise<void>> =>
  (_dispatch, _getState, { ledger }) =>
    ledger.loadShelves(monthsIn(range));

/** The shifts in a range, read from storage if need be. */
export const fetchTimelines =
  (range: DateRange): Thunk<Promise<Timeline[]>> =>
  async (dispatch, getState) => {
    await dispatch(loadRange(range));
    return timelinesIn(selectRota(getState()), range);
  };
