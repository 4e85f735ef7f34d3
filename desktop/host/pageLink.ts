import { MINUTE, SECOND } from '@/domain/calendar';
import type { Command } from '@/domain/commands';
import type { HostEvent } from '../bridge/messages';
import type { Clock, Shell } from './shell';

/** The host's hold on the page, which may be loading or may have crashed. */
export function createPageLink({ window }: Shell, clock: Clock) {
  const waiting: Command[] = [];
  let ready = false;
  let crashes = 0;
  let lastCrash = -Infinity;

  /** False if no page is there to hear it. */
  function tell(event: HostEvent) {
    if (ready) window.send(event);
    return ready;
  }

  function command(item: Command) {
    if (!tell({ type: 'command', command: item })) waiting.push(item);
  }

  return {
    tell,
    command,
    loading() {
      ready = false;
    },
    loaded() {
      ready = true;
      waiting.splice(0).forEach(command);
    },
    /** Sync and tomorrow's alerts need the page, so it comes back: more slowly if it keeps crashing. */
    crashed() {
      ready = false;
      crashes = clock.now() - lastCrash < 2 * MINUTE ? crashes + 1 : 0;
      lastCrash = clock.now();
      clock.after(Math.min(SECOND * 2 ** crashes, MINUTE), window.reload);
    },
  };
}

export type PageLink = ReturnType<typeof createPageLink>;
