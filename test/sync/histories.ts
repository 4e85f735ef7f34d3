import * as fc from 'fast-check';
import { HOUR, MINUTE } from '@/domain/calendar';
import { tombstoneFor } from '@/domain/records/versions';
import { createFolderStore } from '@/integrations/folderStore';
import { SyncError } from '@/services/interfaces/sync';
import { commit } from '@/store/actions/commit';
import { aShift, at } from '../support/builders';
import { createWorld } from '../support/world';

const SHIFTS = 3;

const step = fc.record({
  what: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'deliver',
    'skew',
    'offline',
    'refusing',
    'kill',
    'wait',
  ),
  who: fc.nat(4),
  shift: fc.nat(SHIFTS - 1),
  amount: fc.nat(8),
});

/** Folders that hold each other's files only after `deliver`, as iCloud Drive's do. */
function createSlowFolders(world) {
  const copies = [];
  const post = [];
  return {
    connect() {
      const files = new Map();
      copies.push(files);
      function everywhere(change) {
        if (link.offline || link.refusing) throw new SyncError('refused');
        change(files);
        post.push(
          ...copies
            .filter((other) => other !== files)
            .map((other) => () => change(other)),
        );
      }
      const folder = {
        list: async () =>
          link.offline
            ? Promise.reject(new SyncError('offline'))
            : [...files.keys()],
        read: async (name) => files.get(name),
        write: async (name, text) => everywhere((copy) => copy.set(name, text)),
        remove: async (name) => everywhere((copy) => copy.delete(name)),
      };
      const link = createFolderStore(folder, {
        now: () => world.now,
        newId: world.newId,
      });
      return link;
    },
    /** Newest first, so that files arrive out of order. */
    deliver: (count) =>
      post
        .splice(-count)
        .reverse()
        .forEach((arrive) => arrive()),
  };
}

/** The merge rule, stated apart from the code under test. */
const rank = (record) =>
  [
    String(record.updatedAt).padStart(16, '0'),
    record.deletedAt ? 0 : 1,
    record.deviceId,
  ].join();

async function play({ count, onFolders, steps }) {
  const world = createWorld('2027-01-12 05:00');
  const cloud = onFolders ? createSlowFolders(world) : world.cloud;
  world.cloud.hinting = false;
  /** By shift ID, the best version that ever reached a disk. */
  const winners = new Map();

  for (const platform of [
    'phone',
    'tablet',
    'desktop',
    'tablet',
    'phone',
  ].slice(0, count)) {
    const device = await world.device({ platform, link: cloud.connect() });
    const { data } = device.disk;
    data.set = (key, text) => {
      const record = key.startsWith('kt/shift/') && JSON.parse(text);
      if (
        record &&
        !(
          winners.has(record.id) && rank(winners.get(record.id)) >= rank(record)
        )
      )
        winners.set(record.id, record);
      return Map.prototype.set.call(data, key, text);
    };
  }

  for (const { what, who, shift, amount } of steps) {
    const device = world.devices[who % count];
    if (device.isDead()) await device.start();
    const hour = 10 + shift * 2;
    const record = aShift({
      id: `s${shift}`,
      date: '2027-01-13',
      start: `${hour}:00`,
      finish: `${hour + 2}:00`,
      breaks: [{ at: `${hour}:${10 + amount}` }],
    });
    if (what === 'edit') await device.do(commit([record]));
    if (what === 'delete')
      await device.do(commit([tombstoneFor(record, device.now())]));
    if (what === 'sync') await device.foreground();
    if (what === 'deliver') cloud.deliver?.(amount + 1);
    if (what === 'skew') device.skew = (amount - 4) * HOUR;
    if (what === 'offline' || what === 'refusing')
      device.link[what] = !device.link[what];
    if (what === 'kill')
      device.disk.killAtWrite = device.disk.writes + amount + 1;
    if (what === 'wait')
      world.now = Math.min(
        world.now + amount * 20 * MINUTE,
        at('2027-01-12 23:00'),
      );
  }

  for (const device of world.devices) {
    Object.assign(device.link, { offline: false, refusing: false });
    device.disk.killAtWrite = Infinity;
    if (device.isDead()) await device.start();
  }
  for (let round = 0; round < 3; round++) {
    cloud.deliver?.(Infinity);
    for (const device of world.devices) await device.foreground();
  }

  const live = [...winners.values()]
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const device of world.devices) {
    const { local, status } = device.state();
    const rings = live.filter(
      ({ deviceId }) =>
        device.platform === 'phone' || deviceId === local.deviceId,
    );
    expect({
      stored: device.stored(),
      shown: device.upcoming(),
      alerts: device.pending().map((alert) => alert.at),
      waiting: status.sync.waiting,
      question: status.sync.question,
    }).toEqual({
      stored: live,
      shown: live,
      alerts: rings.flatMap(({ breaks }) =>
        [0, 30].map(
          (minutes) => MIDNIGHT + (breaks[0].fixedMinutes + minutes) * MINUTE,
        ),
      ),
      waiting: 0,
    });
  }
}

const MIDNIGHT = at('2027-01-13 00:00');

export const devicesConverge = fc.asyncProperty(
  fc.record({
    count: fc.integer({ min: 3, max: 5 }),
    onFolders: fc.boolean(),
    steps: fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }),
  }),
  play,
);
