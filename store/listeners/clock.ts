import { MINUTE, SECOND } from '@/domain/calendar';
import type { Context } from '..';
import { readClock } from '../actions/clock';
import { timePassed } from '../events';
import { selectUpcoming } from '../selectors/shifts';
import { selectNextBoundary } from '../selectors/today';
import { localChanged } from '../slices/local';
import { createTimer, watch } from './tools';

/** The time to the second, for what shows a countdown. It bypasses the store. */
export interface Ticker {
  now(): number;
  subscribe(onTick: () => void): () => void;
}

/**
 * Ticks each second while the app is in view, and tells the store only when a
 * boundary has passed or the clock or zone has been changed.
 */
export function keepTime(context: Context) {
  const {
    dispatch,
    getState,
    services: { device },
  } = context;
  const subscribers = new Set<() => void>();
  const timer = createTimer(device, tick);
  let now = device.now();

  function tick() {
    const { clock } = getState();
    const time = device.now();
    if (
      time >= selectNextBoundary(getState()) ||
      time < now ||
      device.zone() !== clock.zone
    ) {
      dispatch(readClock());
      dispatch(timePassed());
    }
    show();
  }

  function show() {
    now = device.now();
    if (device.isVisible()) {
      subscribers.forEach((onTick) => onTick());
      timer.set(SECOND - (now % SECOND));
    } else {
      // Timers stand still during sleep, so none is trusted for over a minute.
      timer.set(Math.min(selectNextBoundary(getState()) - now, MINUTE));
    }
  }

  /** Notes that shifts finished in this zone, so that flying west can't reopen them. */
  function noteFinishes() {
    const { clock, local } = getState();
    const { now, zone } = clock;
    const noted = local.lastFinish?.at ?? 0;
    const news = selectUpcoming(getState()).some(
      ({ closed, end }) => !closed && end > noted && end <= now,
    );
    // A note from the future was made by a wrong clock.
    if (news || noted > now)
      dispatch(localChanged({ lastFinish: { zone, at: now } }));
  }

  const ticker: Ticker = {
    now: () => now,
    subscribe(onTick) {
      subscribers.add(onTick);
      return () => subscribers.delete(onTick);
    },
  };

  function start() {
    const follow = () => {
      show();
      noteFinishes();
    };
    watch(context, [(state) => state.clock, (state) => state.records], follow);
    device.onVisibilityChange(show);
    follow();
  }

  return { ticker, start };
}
