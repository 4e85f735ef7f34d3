import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@/domain/calendar';
import type { Locale } from '@/domain/format';

/** The time of the last boundary or edit. The one-second tick never comes here. */
interface ClockState {
  now: Instant;
  zone: string;
  locale: Locale;
}

const initialState: ClockState = {
  now: 0,
  zone: 'UTC',
  locale: { tag: 'en', hour12: false, firstWeekday: 1 },
};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRead(state, { payload }: PayloadAction<Omit<ClockState, 'locale'>>) {
      Object.assign(state, payload);
    },
    localeRead(state, { payload }: PayloadAction<Locale>) {
      Object.assign(state.locale, payload);
    },
  },
});

export const { clockRead, localeRead } = clockSlice.actions;
