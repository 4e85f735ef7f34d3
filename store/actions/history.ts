import { monthsIn, type DateRange } from '@/domain/calendar';
import type { Thunk } from '..';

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
