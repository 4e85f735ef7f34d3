import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '@/services/interfaces';
import { readClock } from './actions/clock';
import { createAside, type Aside } from './persistence/aside';
import { createBuffer, type WriteBuffer } from './persistence/buffer';
import { createLedger, type Ledger } from './persistence/ledger';
import { clockSlice } from './slices/clock';
import { localChanged, localSlice } from './slices/local';
import { noticeShown, noticeSlice } from './slices/notice';
import { recordsChanged, recordsSlice } from './slices/records';
import { statusSlice, storageReported } from './slices/status';

const reducer = combineSlices(
  clockSlice,
  recordsSlice,
  localSlice,
  statusSlice,
  noticeSlice,
);

interface Extra {
  services: Services;
  buffer: WriteBuffer;
  ledger: Ledger;
  aside: Aside;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type Thunk<T = void> = ThunkAction<T, RootState, Extra, UnknownAction>;

/** What a listener works with. */
export interface Context extends Extra {
  dispatch: AppDispatch;
  getState: () => RootState;
  listen: TypedStartListening<RootState, AppDispatch>;
}

export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const buffer = createBuffer(services.storage, (written) => {
    dispatch(storageReported({ unsaved: !written }));
  });
  const aside = createAside(buffer, (setAside) => {
    dispatch(storageReported({ setAside }));
  });
  const ledger = createLedger(buffer, {
    onChange(changes) {
      dispatch(readClock());
      dispatch(recordsChanged(changes));
    },
    onDamage(key, text) {
      aside.keep(key, text);
      // Reading the cloud from its beginning brings back a whole copy, if it has one.
      dispatch(localChanged({ cursor: null }));
      dispatch(
        noticeShown({
          text: 'A saved record was damaged and has been set aside. Check your schedule.',
          problem: true,
        }),
      );
    },
  });
  const extra: Extra = { services, buffer, ledger, aside };

  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: extra },
        // Both walk all of history after each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  const dispatch: AppDispatch = store.dispatch;
  const context: Context = {
    ...extra,
    dispatch,
    getState: store.getState,
    listen: listeners.startListening,
  };
  return { store, context };
}
