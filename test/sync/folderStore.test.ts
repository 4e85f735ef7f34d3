import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { DAY, HOUR } from '@/domain/calendar';
import { fileNameFor } from '@/integrations/versionFiles';
import { deleteShift } from '@/store/actions/shifts';
import { aShift, at } from '../support/builders';
import { createFileCloud, storeHolding } from '../support/folders';
import { mutationsOf } from '../support/mutations';
import { createWorld } from '../support/world';

const version = (updatedAt, id = 's') => aShift({ id, updatedAt });

let now, cloud, store;
beforeEach(() => {
  now = at('2027-01-12 08:00');
  cloud = createFileCloud(() => now);
  store = cloud.connect();
});
afterEach(() => cloud.remove());

const names = () => readdirSync(cloud.path);
const nameOf = (stamp) =>
  names().find((name) => name.startsWith(`shift.s.${stamp}.`));
const inCloud = (name) => join(cloud.path, name);

test('a pull after one change reads one file', async () => {
  await store.push(
    Array.from({ length: 40 }, (_, index) => version(1, `s${index}`)),
  );
  const { cursor } = await store.pull();
  await cloud.connect().push([version(2, 's7')]);
  const read = jest.spyOn(store.folder, 'read');
  expect((await store.pull(cursor)).records).toEqual([version(2, 's7')]);
  expect(read).toHaveBeenCalledTimes(1);
});

test('a superseded version is removed once its successor has had time to travel', async () => {
  await store.push([version(1), version(2)]);
  await store.pull();
  expect(names()).toHaveLength(2);
  now += 2 * HOUR;
  await store.pull();
  expect(names()).toEqual([nameOf(2)]);
});

test.each([
  [
    'is not downloaded yet',
    (name) => renameSync(inCloud(name), inCloud(`.${name}.icloud`)),
  ],
  ['is half written', (name) => writeFileSync(inCloud(name), '{"kind":"shi')],
])(
  'a file that %s is waited for, and the version before it is used and kept',
  async (_, spoil) => {
    await store.push([version(1), version(2)]);
    const name = nameOf(2);
    const text = readFileSync(inCloud(name));
    spoil(name);
    now += 2 * HOUR;
    const early = await store.pull();
    expect(early).toMatchObject({
      records: [version(1)],
      pending: 1,
      inventory: new Map([['shift/s', 2]]),
    });
    expect(nameOf(1)).toBeDefined();
    writeFileSync(inCloud(name), text);
    expect(await store.pull(early.cursor)).toMatchObject({
      records: [version(2)],
      pending: 0,
    });
  },
);

test('a file that is still not whole after a day is reported as damaged', async () => {
  await store.push([version(1)]);
  writeFileSync(inCloud(nameOf(1)), '{');
  now += 2 * DAY;
  expect(await store.pull()).toMatchObject({
    records: [{ file: nameOf(1), text: '{' }],
    pending: 0,
  });
});

test('an older version that arrives late is not read, and other files are left alone', async () => {
  writeFileSync(inCloud('notes.txt'), 'mine');
  await store.push([version(2)]);
  const { cursor } = await store.pull();
  await store.push([version(1)]);
  now += 40 * DAY;
  expect((await store.pull(cursor)).records).toEqual([]);
  expect(names()).toEqual(['notes.txt', nameOf(2)]);
});

test('a missing container is signed out, and an unreadable folder is not an empty one', async () => {
  await expect(
    cloud.connect(inCloud('none/Documents')).pull(),
  ).rejects.toMatchObject({ fault: 'signed-out' });
  writeFileSync(inCloud('file'), '');
  const broken = cloud.connect(inCloud('file'));
  await expect(broken.pull()).rejects.toMatchObject({ fault: 'unreadable' });
  await expect(broken.push([version(1)])).rejects.toMatchObject({
    fault: 'refused',
  });
});

/** A phone whose cloud holds these records, each with the given text if there is one. */
function phoneOn(entries) {
  const world = createWorld();
  const files = entries.map(([record, text], index) => [
    fileNameFor(record, world.now, `t${index}`),
    text ?? JSON.stringify(record),
  ]);
  return world.device({ link: storeHolding(world, files) });
}

test('a first sync of more than one pull’s worth goes on to the end', async () => {
  const phone = await phoneOn(
    Array.from({ length: 250 }, (_, index) => [
      aShift({ updatedAt: index, date: '2020-01-01' }),
    ]),
  );
  expect(phone.stored()).toHaveLength(250);
  expect(phone.state().status.sync.pending).toBe(0);
});

test('whatever one file holds, the others sync and ring', () => {
  const good = aShift({ updatedAt: 1, breaks: [{ at: '12:00' }] });
  const bad = aShift({
    updatedAt: 1,
    date: '2027-01-13',
    breaks: [{ at: '13:00' }, { percent: 10 }],
  });
  return fc.assert(
    fc.asyncProperty(mutationsOf(JSON.stringify(bad)), async (text) => {
      const phone = await phoneOn([[good], [bad, text]]);
      expect(phone.state().status.sync.fault).toBeUndefined();
      expect(phone.alerts().slice(0, 2)).toEqual(['12:00 start', '12:30 end']);
    }),
    {
      seed: 4,
      numRuns: 400,
      interruptAfterTimeLimit: 40_000,
      markInterruptAsFailure: true,
    },
  );
});

test('a slow folder gives what it has read in time, and the rest later', async () => {
  await store.push(['a', 'b', 'c'].map((id) => version(1, id)));
  const { read } = store.folder;
  store.folder.read = (name) => {
    now += 6000;
    return read(name);
  };
  const first = await store.pull();
  expect([first.records.length, first.pending]).toEqual([2, 1]);
  expect((await store.pull(first.cursor)).records).toHaveLength(1);
});

test('months on, a phone is asked nothing and a new device gets all that was not deleted', async () => {
  const world = createWorld();
  const link = storeHolding(world, []);
  const phone = await world.device({ link });
  const kept = await phone.save();
  await phone.do(deleteShift(await phone.save({ date: '2027-01-13' })));
  for (let month = 0; month < 4; month++) {
    world.now += 31 * DAY;
    await link.pull();
    await phone.start();
    expect(phone.state().status.sync.question).toBeUndefined();
  }
  const tablet = await world.device({ link, platform: 'tablet' });
  expect(tablet.stored()).toEqual([kept]);
});
