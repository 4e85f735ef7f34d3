import * as v from 'valibot';
import { SECOND } from '@/domain/calendar';
import { parseJson } from '@/domain/json';
import type { Context } from '..';
import { readClock } from '../actions/clock';
import { shelfOf } from '../persistence/entries';
import { selectMoment } from '../selectors/records';
import { firstRecentDate, monthsFrom } from '../selectors/shifts';
import {
  localChanged,
  localRead,
  LocalSchema,
  type LocalState,
} from '../slices/local';
import { storageReported } from '../slices/status';
import { createTimer, oneAtATime } from './tools';

const FORMAT = 1;
const FORMAT_KEY = 'kt.format';
const RETRY_AFTER = 5 * SECOND;
const LOCAL_NAMES = Object.keys(LocalSchema.entries) as (keyof LocalState)[];
const UNDATED = ['template', 'settings', 'repeat', 'cleared', 'receipt'];

const localKey = (name: string) => `kt.local/${name}`;

/** Keeps the store and the device's storage in step. */
export function keepStored(context: Context) {
  const { dispatch, getState, listen, services, buffer, ledger, aside } =
    context;

  async function readLocal() {
    const before = getState().local;
    const texts = await buffer.get(LOCAL_NAMES.map(localKey));
    const { local } = getState();
    const values = LOCAL_NAMES.flatMap((name, index) => {
      const text = texts[index];
      if (text === undefined || local[name] !== before[name]) return [];
      if (text === JSON.stringify(local[name])) return [];
      const value = parseJson(text);
      if (v.is(LocalSchema.entries[name], value)) return [[name, value]];
      aside.keep(localKey(name), text);
      return [];
    });
    if (values.length === 0) return;
    dispatch(readClock());
    dispatch(localRead(Object.fromEntries(values)));
  }

  /** Reads what Today and alerts need, and no history. */
  function loadRecent() {
    const from = firstRecentDate(selectMoment(getState()));
    return ledger.loadShelves([
      ...UNDATED.map((kind) => shelfOf({ kind })),
      ...monthsFrom(ledger.shelves(), from),
    ]);
  }

  /** False when a newer release wrote the data, which is then left untouched. */
  async function open() {
    const [format] = await buffer.get([FORMAT_KEY]);
    if (Number(format) > FORMAT) return false;
    if (format !== String(FORMAT)) buffer.set(FORMAT_KEY, String(FORMAT));
    await buffer.withKeys((keys) => {
      aside.count(keys);
      ledger.open(keys);
      services.storage.watch?.(
        oneAtATime(async () => {
          await ledger.rescan();
          await readLocal();
        }),
      );
    });
    await Promise.all([readLocal(), loadRecent()]);
    if (!getState().local.deviceId) {
      dispatch(localChanged({ deviceId: services.device.newId().slice(-12) }));
    }
    return true;
  }

  listen({
    actionCreator: localChanged,
    effect: async ({ payload }) => {
      for (const [name, value] of Object.entries(payload)) {
        buffer.set(localKey(name), JSON.stringify(value));
      }
      await buffer.flush();
    },
  });

  const retry = createTimer(services.device, buffer.flush);
  listen({
    actionCreator: storageReported,
    effect: ({ payload }) => {
      if (payload.unsaved) retry.set(RETRY_AFTER);
    },
  });

  return { open, loadRecent };
}
