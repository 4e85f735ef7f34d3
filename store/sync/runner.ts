import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE, SECOND } from '@/domain/calendar';
import { refOf } from '@/domain/records/versions';
import type { Device } from '@/services/interfaces/device';
import { SyncError, type SyncStore } from '@/services/interfaces/sync';
import type { Context } from '..';
import { autoClear } from '../actions/autoClear';
import { edited, foregrounded, syncRequested, timePassed } from '../events';
import { createTimer, oneAtATime } from '../listeners/tools';
import { syncReported } from '../slices/status';
import { runCycle, StorageFault } from './cycle';
import { dropOldTombstones } from './tombstones';

const TIME_LIMIT = 20 * SECOND;
const POLL_EVERY = MINUTE;
const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;

class TooSlow extends Error {}

function withTimeLimit(store: SyncStore, device: Device): SyncStore {
  const limited = <T>(call: Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const cancel = device.after(TIME_LIMIT, () => reject(new TooSlow()));
      call.then(resolve, reject).finally(cancel);
    });
  return {
    pull: (since) => limited(store.pull(since)),
    push: (records) => limited(store.push(records)),
  };
}

function faultOf(error: unknown) {
  if (error instanceof SyncError) return error.fault;
  if (error instanceof StorageFault) return 'storage';
  return error instanceof TooSlow ? 'slow' : 'unreadable';
}

/** Decides when a sync cycle runs. Returns a way to ask for one. */
export function keepSynced(context: Context) {
  const { dispatch, getState, listen, ledger, services } = context;
  const { device } = services;
  const store = services.sync && withTimeLimit(services.sync, device);
  let setbacks = 0;

  /** The phone's receipt is no edit of the person's. */
  function waiting() {
    const id = getState().local.deviceId;
    const receipt = ledger.entry(refOf({ kind: 'receipt', id }));
    return ledger.queued.size - Number(!!receipt && ledger.queued.has(receipt));
  }

  /** True when this device now has all that there is to have. */
  async function exchange(cloud: SyncStore) {
    dispatch(syncReported({ running: true }));
    try {
      while (await runCycle(context, cloud));
      dispatch(syncReported({ syncedAt: device.now(), fault: undefined }));
      return getState().status.sync.pending === 0;
    } catch (error) {
      const fault = faultOf(error);
      const off = fault === 'signed-out';
      dispatch(
        syncReported(
          off
            ? { mode: 'off', fault: undefined, question: undefined }
            : { mode: 'on', fault },
        ),
      );
      return off;
    } finally {
      dispatch(syncReported({ running: false, waiting: waiting() }));
    }
  }

  const run = oneAtATime(async () => {
    next.clear();
    if (!store) dispatch(syncReported({ mode: 'off' }));
    if (store && !(await exchange(store))) {
      next.set(Math.min(FIRST_RETRY * 2 ** setbacks++, LONGEST_RETRY));
      return;
    }
    setbacks = 0;
    const { mode } = getState().status.sync;
    // A desktop runs on behind its menu bar item; a phone is woken by the system.
    const awake = device.isVisible() || device.platform === 'desktop';
    if (mode === 'on' && awake) next.set(POLL_EVERY);
    // Only now: another device may have turned auto-clear off.
    await dispatch(autoClear());
    await dispatch(dropOldTombstones());
  });
  const next = createTimer(device, run);

  listen({
    matcher: isAnyOf(edited, foregrounded, syncRequested, timePassed),
    effect: () => {
      dispatch(syncReported({ waiting: waiting() }));
      return run();
    },
  });
  device.onReconnect(run);
  services.sync?.onChange?.(run);
  return run;
}
