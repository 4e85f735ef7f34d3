import type { Host } from '@/desktop/host';
import { pendingAlerts } from '@/domain/alerts';
import {
  DEFAULT_SETTINGS,
  type Settings,
  type Shift,
  type Template,
} from '@/domain/records/schema';
import { timelineOf } from '@/domain/shift/timeline';
import type { Moment } from '@/domain/zones';

interface Plan {
  shifts?: Shift[];
  templates?: Template[];
  settings?: Partial<Settings>;
}

const locale = { tag: 'en-GB', hour12: false, firstWeekday: 1 };

/** Hands the host what the window would for this plan. */
export async function handOver(
  host: Pick<Host, 'request'>,
  { shifts = [], templates = [], settings }: Plan,
  moment: Moment,
) {
  const timelines = shifts.map((shift) => timelineOf(shift, moment));
  const view = { timelines, templates, zone: moment.zone, locale };
  const { alerts } = pendingAlerts({
    timelines,
    pushed: {},
    settings: { ...DEFAULT_SETTINGS, ...settings },
    importedSounds: [],
    moment,
    locale,
  });
  for (const request of [
    { type: 'show-view', view },
    { type: 'set-alerts', alerts },
  ]) {
    const reply = await host.request(request);
    if (!reply.ok) throw new Error(reply.reason);
  }
}
