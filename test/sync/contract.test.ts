import { DAY } from '@/domain/calendar';
import { tombstoneFor } from '@/domain/records/versions';
import { aShift, at } from '../support/builders';
import { createMemoryCloud } from '../support/cloud';
import { createFileCloud } from '../support/folders';

describe.each([
  ['the in-memory stand-in', createMemoryCloud],
  ['the folder store on real files', createFileCloud],
])('%s', (_, createCloud) => {
  const version = (updatedAt, more) =>
    aShift({ id: 's', updatedAt, deviceId: 'a', ...more });
  let now, cloud, a, b;
  beforeEach(() => {
    now = at('2027-01-12 08:00');
    cloud = createCloud(() => now);
    [a, b] = [cloud.connect(), cloud.connect()];
  });
  afterEach(() => cloud.remove?.());

  test('starts empty', async () => {
    expect(await a.pull()).toMatchObject({
      records: [],
      inventory: new Map(),
      pending: 0,
    });
  });

  test('gives another device each record whole, and only once', async () => {
    const records = [
      version(2, { name: 'Café ☕', later: { a: 1 } }),
      { kind: 'future', id: 'f', updatedAt: 1, deviceId: 'a' },
    ];
    await a.push(records);
    const first = await b.pull();
    expect(first.records).toEqual(records);
    expect(await cloud.connect().pull(first.cursor)).toEqual({
      records: [],
      cursor: first.cursor,
      inventory: new Map(Object.entries({ 'shift/s': 2, 'future/f': 1 })),
      pending: 0,
    });
  });

  test('gives a late upload though its stamp is old', async () => {
    await a.push([version(100)]);
    const { cursor } = await b.pull();
    const late = version(1, { id: 'late' });
    await a.push([late]);
    expect((await b.pull(cursor)).records).toEqual([late]);
  });

  test.each([
    ['the later stamp', version(2), version(1, { deviceId: 'z' })],
    [
      'on a tie, a live record',
      version(1),
      { ...tombstoneFor(version(1), 5), deviceId: 'z' },
    ],
    ['then the device ID', version(1, { deviceId: 'b' }), version(1)],
  ])('%s wins, in whatever order they come', async (_, winner, loser) => {
    for (const record of [loser, winner, loser, winner]) await a.push([record]);
    expect((await b.pull()).records).toEqual([winner]);
  });

  test('keeps a live record for good, through restarts and years', async () => {
    const records = [version(2), version(1, { id: 'untouched' })];
    await a.push([version(1), ...records]);
    for (let year = 0; year < 3; year++) {
      now += 365 * DAY;
      await a.pull((await cloud.connect().pull()).cursor);
    }
    expect((await b.pull()).records).toEqual(records);
  });

  test('keeps a tombstone for 30 days from its upload, and a repeat day’s for good', async () => {
    const tombstones = [version(2), version(1, { id: 'r_2027-01-12' })].map(
      (shift) => tombstoneFor(shift, now - 40 * DAY),
    );
    await a.push([version(1), ...tombstones]);
    now += 29 * DAY;
    expect((await b.pull()).records).toEqual(tombstones);
    now += 2 * DAY;
    await a.pull();
    expect((await b.pull()).records).toEqual([tombstones[1]]);
  });
});
