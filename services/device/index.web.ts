import { Info } from 'luxon';
import type { Device } from '../interfaces/device';
import { after, newId } from './common';

const isVisible = () => document.visibilityState === 'visible';

/**
 * In a hidden tab, a timer set from within timers may run only once a minute.
 * Setting it again from a message ends that chain.
 */
function afterUnthrottled(ms: number, task: () => void) {
  if (isVisible()) return after(ms, task);
  const due = performance.now() + ms;
  const { port1, port2 } = new MessageChannel();
  const run = () => {
    port1.close();
    task();
  };
  let cancel = after(ms, run);
  port1.onmessage = () => {
    cancel();
    cancel = after(due - performance.now(), run);
  };
  port2.postMessage(null);
  return () => {
    port1.close();
    cancel();
  };
}

export const createDevice = (): Device => ({
  platform: 'desktop',
  now: () => Date.now(),
  zone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  locale() {
    const { locale: tag, hour12 = false } = Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    return { tag, hour12, firstWeekday: Info.getStartOfWeek({ locale: tag }) };
  },
  newId,
  after: afterUnthrottled,
  isVisible,
  onVisibilityChange: (handler) =>
    document.addEventListener('visibilitychange', () => handler(isVisible())),
  onReconnect: (handler) => window.addEventListener('online', () => handler()),
});
