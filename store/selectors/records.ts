import { createSelector } from '@reduxjs/toolkit';
import { tierAt } from '@/domain/entitlement';
import {
  DEFAULT_SETTINGS,
  isLive,
  type Kind,
  type RecordOf,
} from '@/domain/records/schema';
import { erasFrom, lastDateOf } from '@/domain/repeats/days';
import { todayAt, type Moment } from '@/domain/zones';
import type { RootState } from '..';
import { shelfOf } from '../persistence/entries';
import type { Shelves } from '../slices/records';

const selectLive = <K extends Kind>(kind: K) =>
  createSelector(
    (state: RootState) => state.records[shelfOf({ kind })],
    (records = []): RecordOf<K>[] =>
      records.filter((record) => isLive(record, kind)),
  );

/** A record or its tombstone, if its shelf has been read. */
export const findStored = (
  shelves: Shelves,
  wanted: { kind: string; id: string; date?: string },
) => shelves[shelfOf(wanted)]?.find(({ id }) => id === wanted.id);

export const selectRepeats = selectLive('repeat');
export const selectReceipts = selectLive('receipt');

export const selectTemplates = createSelector(
  selectLive('template'),
  (templates) =>
    [...templates].sort(
      (a, b) => a.startMinutes - b.startMinutes || (a.name < b.name ? -1 : 1),
    ),
);

export const selectSettings = createSelector(
  selectLive('settings'),
  ([settings]) => settings ?? DEFAULT_SETTINGS,
);

export const selectCleared = selectLive('cleared');

export const selectLocale = (state: RootState) => state.clock.locale;

export const selectMoment = createSelector(
  (state: RootState) => state.clock,
  (state: RootState) => state.local.lastFinish ?? undefined,
  ({ now, zone }, lastFinish): Moment => ({ now, zone, lastFinish }),
);

export const selectToday = createSelector(selectMoment, todayAt);

export const selectTier = (state: RootState) =>
  tierAt(state.local.entitlement, state.clock.now);

/** The repeats that have days still to come. */
export const selectRunningRepeats = createSelector(
  selectRepeats,
  selectToday,
  (repeats, today) => repeats.filter((r) => erasFrom(r, today).length > 0),
);

export const findRepeat = (state: RootState, id: string | undefined) =>
  selectRepeats(state).find((repeat) => repeat.id === id);

/** A template's weekly repeat, which has its ID, unless that has been given an end. */
export function findWeeklyRepeat(state: RootState, templateId?: string) {
  const repeat = findRepeat(state, templateId);
  return repeat && !lastDateOf(repeat) ? repeat : undefined;
}
