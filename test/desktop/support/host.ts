import { createHost } from '@/desktop/host';
import { at, LONDON } from '../../support/builders';
import { createTestClock } from './clock';
import { handOver } from './plan';
import { createTestShell } from './shell';

/** A time on Tuesday 12 January 2027, unless it names its own date. */
export const when = (time) =>
  at(time.includes(' ') ? time : `2027-01-12 ${time}`);

/** The real host at `time`, with no page yet. */
export function startHost(time, { system = 'mac', folder = undefined } = {}) {
  const clock = createTestClock(when(time));
  const { shell, desk } = createTestShell(system);
  const host = createHost(shell, clock, folder);
  return {
    host,
    shell,
    desk,
    clock,
    runTo: (next) => clock.runTo(when(next)),
    hand: (plan, zone = LONDON) =>
      handOver(host, plan, { now: clock.now(), zone }),
    told: (type) => desk.events.filter((event) => event.type === type),
    rung: () => desk.banners.map(({ title }) => title),
  };
}

export async function hostWith(plan, time, options = {}) {
  const rig = startHost(time, options);
  await rig.hand(plan);
  return rig;
}
