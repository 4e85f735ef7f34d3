import { DAY } from '@/domain/calendar';
import { chooseAutoClear, settleAutoClear } from '@/store/actions/autoClear';
import { adjustShift, cancelShift, saveShift } from '@/store/actions/shifts';
import { createWorld } from '../support/world';

test('a shift goes a day after it ended, while the app runs', async () => {
  const world = createWorld('2027-01-12 10:00');
  const phone = await world.device();
  await phone.do(chooseAutoClear('1d'));
  const { id } = await phone.save();
  await phone.do(adjustShift(id, { type: 'end-shift' }));
  await world.runUntil('2027-01-13 09:59:59');
  expect(phone.stored()).toHaveLength(1);
  await world.runUntil('2027-01-13 10:00:01');
  expect(phone.stored()).toEqual([]);
});

test('turning it on counts what would go, and takes only finished shifts', async () => {
  const phone = await createWorld().device();
  await phone.save({ date: '2026-11-02' });
  await phone.save({ date: '2027-01-10' });
  await phone.do(cancelShift(await phone.save({ date: '2027-01-09' })));
  await phone.save({ date: '2027-01-11' });
  expect(await phone.do(chooseAutoClear('7d'))).toBe(1);
  await phone.do(settleAutoClear(false));
  expect(await phone.do(chooseAutoClear('1d'))).toBe(2);
  expect(phone.stored()).toHaveLength(4);
  await phone.do(settleAutoClear(true));
  expect(phone.stored().map(({ date }) => date)).toEqual([
    '2027-01-09',
    '2027-01-11',
  ]);
});

test('its tombstones go after 30 days', async () => {
  const world = createWorld();
  const phone = await world.device();
  await phone.do(chooseAutoClear('1d'));
  const { id } = await phone.save({ date: '2027-01-02' });
  const traces = () =>
    [...phone.disk.data.keys()].filter((key) => key.includes(id));
  await world.jumpTo(world.now + 29 * DAY);
  expect(traces()).toHaveLength(1);
  await world.jumpTo(world.now + 2 * DAY);
  expect(traces()).toEqual([]);
});

describe('with two devices', () => {
  let world, phone, tablet, shift;
  beforeEach(async () => {
    world = createWorld();
    phone = await world.device({ synced: true });
    tablet = await world.device({ synced: true, platform: 'tablet' });
    await phone.do(chooseAutoClear('1d'));
    shift = await phone.save();
    tablet.link.offline = true;
  });

  async function threeDaysLater() {
    await world.jumpTo(world.now + 3 * DAY);
    tablet.link.offline = false;
    await tablet.foreground();
    return [phone, tablet].map((device) =>
      device.stored().map(({ date }) => date),
    );
  }

  test('it never beats a person’s edit', async () => {
    world.now += 1000;
    await tablet.do(saveShift({ ...shift, date: '2027-01-20' }, shift));
    expect(await threeDaysLater()).toEqual([['2027-01-20'], ['2027-01-20']]);
  });

  test('a device that has not heard that it was turned off clears nothing', async () => {
    await phone.do(chooseAutoClear('off'));
    expect(await threeDaysLater()).toEqual([['2027-01-12'], ['2027-01-12']]);
  });
});
