import type { Device } from '@/services/interfaces/device';
import type { Context, RootState } from '..';

/**
 * Runs `task` one at a time. Calls made while it runs share one further run, so
 * each caller's promise settles after a run that began after its call.
 */
export function oneAtATime(task: () => Promise<void>) {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    if (!next) {
      next = running.then(() => {
        next = undefined;
        return task();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };
}

/** A timer that holds one appointment: setting it again drops the last. */
export function createTimer(device: Device, task: () => unknown) {
  let cancel: (() => void) | undefined;
  return {
    set(ms: number) {
      cancel?.();
      cancel = device.after(ms, task);
    },
    clear: () => cancel?.(),
  };
}

/** Runs `effect` after each action that changes one of these parts of the state. */
export function watch(
  { listen }: Context,
  parts: ((state: RootState) => unknown)[],
  effect: () => void | Promise<void>,
) {
  listen({
    predicate: (_action, state, before) =>
      parts.some((part) => part(state) !== part(before)),
    effect,
  });
}
