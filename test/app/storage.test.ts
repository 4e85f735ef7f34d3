import { asStored, pastShifts } from '@/dev/history';
import { SECOND } from '@/domain/calendar';
import { changeSettings } from '@/store/actions/settings';
import { deleteShift, saveShift } from '@/store/actions/shifts';
import { selectSettings } from '@/store/selectors/records';
import { momentAt } from '../support/builders';
import { createDisk } from '../support/disk';
import { createWorld } from '../support/world';

let world;
beforeEach(() => {
  world = createWorld();
});

const withHistory = (count) =>
  createDisk(
    asStored(pastShifts(count, momentAt('2027-01-12 08:00'), world.newId)),
  );
const keyOf = (disk, { id }) =>
  [...disk.data.keys()].find((key) => key.includes(id));

test('Today reads no history, and a save writes no more for having it', async () => {
  const costs = [];
  for (const count of [26, 2600]) {
    const phone = await world.device({ disk: withHistory(count) });
    await phone.save();
    expect(phone.stored()).toHaveLength(count + 1);
    costs.push([phone.disk.reads, phone.disk.writes]);
  }
  expect(costs[1]).toEqual(costs[0]);
});

test.each([
  ['cut short', (text) => text.slice(0, 60)],
  [
    'with an impossible time',
    (text) => text.replace('"startMinutes":540', '"startMinutes":5400'),
  ],
  [
    'with an unknown zone',
    (text) => text.replace('Europe/London', 'Europe/Nowhere'),
  ],
])('a record %s is set aside, and the rest load', async (_, damage) => {
  const phone = await world.device();
  const bad = await phone.save();
  const good = await phone.save({ date: '2027-01-13' });
  const key = keyOf(phone.disk, bad);
  const text = damage(phone.disk.data.get(key));
  phone.disk.data.set(key, text);

  for (let launch = 0; launch < 2; launch++) {
    await phone.start();
    expect(phone.upcoming()).toEqual([good]);
    expect(phone.state().status.storage.setAside).toBe(1);
  }
  expect([...phone.disk.data.values()]).toContain(text);
});

test('a failed write is shown and retried, and never called saved', async () => {
  const phone = await world.device();
  phone.disk.failing = true;
  await phone.save({ breaks: [{ at: '12:00' }] });
  expect(phone.state().status.storage.unsaved).toBe(true);
  expect(phone.state().notice).toBeNull();
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);

  await world.runUntil(world.now + 20 * SECOND);
  phone.disk.failing = false;
  await world.runUntil(world.now + 6 * SECOND);
  expect(phone.state().status.storage.unsaved).toBe(false);
  expect(phone.stored()).toHaveLength(1);
});

test('on a full disk, deleting shifts makes room for the one that is waiting', async () => {
  const phone = await world.device({ disk: withHistory(3) });
  const old = phone.stored();
  phone.disk.capacity = phone.disk.used();
  const { id } = await phone.save();
  expect(phone.stored()).toEqual(old);
  await phone.do(deleteShift(old[0]));
  await phone.do(deleteShift(old[1]));
  expect(phone.stored().map((shift) => shift.id)).toEqual([old[2].id, id]);
  expect(phone.state().status.storage.unsaved).toBe(false);
});

test('two tabs that save at the same moment keep both shifts, and see each other’s', async () => {
  const first = await world.device();
  const second = await world.device({ disk: first.disk });
  const saved = await Promise.all([
    first.save(),
    second.save({ date: '2027-01-13' }),
  ]);
  expect([first.upcoming(), second.upcoming(), first.stored()]).toEqual([
    saved,
    saved,
    saved,
  ]);

  await first.do(changeSettings({ warningMinutes: 5 }));
  await second.do(changeSettings({ viewMode: 'list' }));
  await second.do(saveShift({ ...saved[0], date: '2027-03-01' }, saved[0]));
  expect(selectSettings(first.state())).toMatchObject({
    warningMinutes: 5,
    viewMode: 'list',
  });
  expect(first.upcoming().map(({ date }) => date)).toEqual([
    '2027-01-13',
    '2027-03-01',
  ]);
});

test('data in a newer format is left untouched, and so are its alerts', async () => {
  const phone = await world.device();
  await phone.save({ breaks: [{ at: '12:00' }] });
  phone.disk.data.set('kt.format', '2');
  const before = new Map(phone.disk.data);
  await phone.start();
  await phone.raise('refresh');
  expect(phone.state().status.storage.phase).toBe('newer-format');
  expect(phone.disk.data).toEqual(before);
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);
});
