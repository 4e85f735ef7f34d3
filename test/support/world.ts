import { at } from './builders';
import { createMemoryCloud } from './cloud';
import { createTestDevice } from './device';

/** One clock and one cloud, for any number of devices that run the real app without its screens. */
export function createWorld(start = '2027-01-12 08:00') {
  const timers = new Set();
  let ids = 0;
  const world = {
    now: at(start),
    devices: [],
    cloud: createMemoryCloud(() => world.now),
    newId: () => `id-${String(++ids).padStart(12, '0')}`,

    after(ms, task) {
      const timer = { due: world.now + Math.max(ms, 0), task };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Lets all that is under way finish. */
    settle: () => new Promise((resolve) => setImmediate(resolve)),

    /** Time passes with every device awake. */
    async runUntil(time) {
      const end = typeof time === 'number' ? time : at(time);
      for (;;) {
        await world.settle();
        const next = [...timers].reduce((a, b) => (b.due < a.due ? b : a), {
          due: Infinity,
        });
        if (next.due > end) break;
        world.now = Math.max(world.now, next.due);
        timers.delete(next);
        next.task();
      }
      world.now = end;
    },

    /** The clock jumps, either way, as after sleep. Then each waiting timer runs once. */
    async jumpTo(time) {
      world.now = typeof time === 'number' ? time : at(time);
      for (const timer of [...timers]) if (timers.delete(timer)) timer.task();
      await world.settle();
    },

    /** Starts a device. It has no cloud unless `synced`, and is free unless `pro`. */
    async device(options = {}) {
      const device = createTestDevice(world, options);
      world.devices.push(device);
      await device.start();
      return device;
    },
  };
  return world;
}
