import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AnyRecord } from '@/domain/records/schema';

/** The line at the foot of the screen that says what just happened. */
export interface Notice {
  text: string;
  problem?: boolean;
  /** The records as they were, each under the stamp of the version that replaced it. */
  undo?: AnyRecord[];
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
