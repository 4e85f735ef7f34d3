import { normalConditions } from '@/dev/standins/conditions';
import { createLocalPush } from '@/dev/standins/push';
import { cancelShift, saveShift } from '@/store/actions/shifts';
import { isSetOnPhone } from '@/store/selectors/today';
import { aPlan } from '../support/builders';
import { createDisk } from '../support/disk';
import { createWorld } from '../support/world';

const SOON = { breaks: [{ at: '10:03', length: 5 }] };

let world, conditions, push, phone, desktop;
beforeEach(async () => {
  world = createWorld('2027-01-12 10:00');
  conditions = normalConditions();
  push = createLocalPush(
    createDisk().open({}),
    { platform: 'phone', now: () => world.now },
    conditions,
  );
  jest.spyOn(push, 'send');
  phone = await world.device({ synced: true, push });
  desktop = await world.device({ synced: true, push, platform: 'desktop' });
  // A sleeping phone hears no hint.
  world.cloud.hinting = false;
});

const onPhone = () => isSetOnPhone(desktop.state(), desktop.upcoming()[0]);
async function syncBoth() {
  await phone.raise('refresh');
  await desktop.foreground();
}

test('only the saving device and the phone ring', async () => {
  await desktop.save({ breaks: [{ at: '10:05' }] });
  const tablet = await world.device({ synced: true, platform: 'tablet' });
  await syncBoth();
  expect(
    [desktop, phone, tablet].map((device) => device.alerts().length),
  ).toEqual([2, 2, 0]);
  expect(push.send).not.toHaveBeenCalled();
});

test.each(['10:01', '10:03:20', '10:30'])(
  'a shift saved just before its alert rings once on a phone that syncs at %s',
  async (time) => {
    await desktop.save(SOON);
    await world.runUntil(`2027-01-12 ${time}`);
    await phone.start();
    await world.runUntil('2027-01-12 11:00');
    expect(phone.alerts(phone.rung())).toEqual(['10:03 start', '10:08 end']);
  },
);

test('a pushed alert follows a later edit or cancellation', async () => {
  const shift = await desktop.save(SOON);
  await desktop.do(
    saveShift({ ...shift, ...aPlan({ breaks: [{ at: '13:00' }] }) }),
  );
  expect(phone.alerts()).toEqual(['13:00 start', '13:30 end']);
  await desktop.do(cancelShift(shift));
  expect(phone.alerts()).toEqual([]);
});

test('a slow push can’t bring back a time that sync has already moved', async () => {
  push.send.mockImplementation(() => new Promise(() => {}));
  const shift = await desktop.save(SOON);
  const [late] = push.send.mock.calls;
  await desktop.do(
    saveShift({ ...shift, ...aPlan({ breaks: [{ at: '13:00' }] }) }),
  );
  await syncBoth();
  push.send.mockRestore();
  await push.send(...late);
  await world.settle();
  expect(phone.alerts()).toEqual(['13:00 start', '13:30 end']);
});

test('when push fails, the phone still rings from sync', async () => {
  conditions.push = 'failing';
  await desktop.save(SOON);
  expect(phone.alerts()).toEqual([]);
  await syncBoth();
  expect(phone.alerts()).toEqual(['10:03 start', '10:08 end']);
});

test('the desktop says that the phone is set only for the version that the phone has set', async () => {
  const shift = await desktop.save({ breaks: [{ at: '12:00' }] });
  expect(onPhone()).toBe(false);
  await syncBoth();
  expect(onPhone()).toBe(true);
  await desktop.do(saveShift({ ...shift, endMinutes: 1000 }));
  expect(onPhone()).toBe(false);
  await syncBoth();
  expect(onPhone()).toBe(true);
  phone.permission = 'denied';
  await syncBoth();
  expect(onPhone()).toBe(false);
});
