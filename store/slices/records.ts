import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AnyRecord } from '@/domain/records/schema';
import { dateOf } from '@/domain/records/versions';
import { shelfOf } from '../persistence/entries';
import type { Change } from '../persistence/ledger';

/** The records read so far, by shelf. Past months come when a page asks for them. */
export type Shelves = Record<string, AnyRecord[]>;

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {} as Shelves,
  reducers: {
    recordsChanged(state, { payload }: PayloadAction<Change[]>) {
      const touched = new Map<string, Map<string, AnyRecord>>();
      const open = (shelf: string) => {
        const records =
          touched.get(shelf) ?? new Map(state[shelf]?.map((r) => [r.id, r]));
        touched.set(shelf, records);
        return records;
      };
      for (const { id, from, record } of payload) {
        if (from) open(from).delete(id);
        if (!record) continue;
        const shelf = shelfOf({ kind: record.kind, date: dateOf(record) });
        open(shelf).set(id, record);
      }
      touched.forEach((records, shelf) => {
        state[shelf] = [...records.values()];
      });
    },
  },
});

export const { recordsChanged } = recordsSlice.actions;
