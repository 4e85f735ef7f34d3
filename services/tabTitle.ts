import { MINUTE } from '@/domain/calendar';
import { shortCountdown } from '@/domain/shift/phase';
import type { Device } from './interfaces/device';
import type { Glance, GlanceView } from './interfaces/glance';

/** Shows "Break in 42m" as the browser tab's title. */
export function createTabTitle(device: Device): Glance {
  let cancel: (() => void) | undefined;

  function show(view: GlanceView) {
    cancel?.();
    const now = device.now();
    const countdown = shortCountdown(view.timelines, { ...view.moment, now });
    document.title = countdown
      ? `${countdown.text} · Kettletime`
      : 'Kettletime';
    if (countdown) {
      const wait = Math.min(countdown.changesAt - now, MINUTE);
      cancel = device.after(wait, () => show(view));
    }
  }
  return { show };
}
