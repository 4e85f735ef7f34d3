import { asStored, pastShifts } from '@/dev/history';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/calendar';
import { undoLast } from '@/store/actions/commit';
import { changeSettings } from '@/store/actions/settings';
import { deleteShift, saveShift } from '@/store/actions/shifts';
import { selectSettings } from '@/store/selectors/records';
import { aPlan, aShift, momentAt } from '../support/builders';
import { createDisk } from '../support/disk';
import { createWorld } from '../support/world';

const lunchAt = (time) => aPlan({ breaks: [{ at: time }] });
const moveLunch = (device, time) =>
  device.do(saveShift({ ...device.stored()[0], ...lunchAt(time) }));
const lunch = (device) =>
  device.stored().map(({ breaks }) => breaks[0].fixedMinutes / 60);
const status = (device) => device.state().status.sync;

let world, a, b;
beforeEach(async () => {
  world = createWorld();
  a = await world.device({ synced: true, platform: 'tablet' });
  b = await world.device({ synced: true });
  await a.save({ breaks: [{ at: '12:00' }] });
});

test.each([
  ['offline', 'offline'],
  ['refusing', 'refused'],
])(
  'check 11: an edit made while the store is %s reaches B in one cycle, after a restart too',
  async (trouble, fault) => {
    a.link[trouble] = true;
    await moveLunch(a, '13:00');
    await a.start();
    expect(status(a)).toMatchObject({ fault, waiting: 1 });
    expect(lunch(b)).toEqual([12]);
    a.link[trouble] = false;
    await a.raise('reconnect');
    expect(lunch(b)).toEqual([13]);
    expect(status(a)).toMatchObject({
      fault: undefined,
      waiting: 0,
      syncedAt: world.now,
    });
  },
);

test('A’s clock is an hour fast: B’s later edit wins on both', async () => {
  a.skew = HOUR;
  await moveLunch(a, '13:00');
  await moveLunch(b, '14:00');
  expect([lunch(a), lunch(b)]).toEqual([[14], [14]]);
});

test('A edits offline at 09:00, B syncs at 10:00, A uploads at 11:00: B gets the edit', async () => {
  await world.jumpTo('2027-01-12 09:00');
  a.link.offline = true;
  await moveLunch(a, '13:00');
  await world.jumpTo('2027-01-12 10:00');
  await b.do(changeSettings({ warningMinutes: 1 }));
  await world.jumpTo('2027-01-12 11:00');
  a.link.offline = false;
  await a.raise('reconnect');
  expect(lunch(b)).toEqual([13]);
});

test('opening a stale or a new device writes nothing, and time passing writes nothing', async () => {
  a.kill();
  await b.do(changeSettings({ warningMinutes: 5 }));
  await moveLunch(b, '13:00');
  const { length } = world.cloud.writes;
  await world.jumpTo(world.now + 10 * DAY);
  await a.start();
  await b.start();
  const fresh = await world.device({ synced: true, platform: 'desktop' });
  expect(world.cloud.writes).toHaveLength(length);
  expect(
    [a, fresh].map((device) => selectSettings(device.state()).warningMinutes),
  ).toEqual([5, 5]);
});

test('A moves a break: neither device rings at the old time', async () => {
  await moveLunch(a, '13:00');
  await world.jumpTo('2027-01-12 18:00');
  for (const device of [a, b])
    expect(device.alerts(device.rung())).toEqual(['13:00 start', '13:30 end']);
});

test('a deletion reaches the phone and its widgets, and takes the alerts with it', async () => {
  const widget = { show: jest.fn() };
  const phone = await world.device({ synced: true, glances: [widget] });
  expect(widget.show.mock.lastCall[0].timelines).toHaveLength(1);
  await a.do(deleteShift(a.stored()[0]));
  expect([
    phone.stored(),
    phone.alerts(),
    widget.show.mock.lastCall[0].timelines,
  ]).toEqual([[], [], []]);
});

test('an edit made while a push is in flight is not dropped from the queue', async () => {
  const { push } = a.link;
  let land;
  a.link.push = (records) =>
    new Promise((resolve) => (land = () => resolve(push(records))));
  await moveLunch(a, '13:00');
  await moveLunch(a, '14:00');
  a.link.push = push;
  land();
  await world.settle();
  expect([lunch(b), status(a).waiting]).toEqual([[14], 0]);
});

test('a store that never answers is given up on, one cycle at a time, with growing pauses', async () => {
  const calls = [];
  const start = world.now;
  a.link.pull = () =>
    new Promise(() => calls.push((world.now - start) / SECOND));
  await a.foreground();
  await world.runUntil(start + 2 * MINUTE);
  expect(calls).toEqual([0, 25, 55, 95]);
  expect(status(a).fault).toBe('slow');
});

test('with no hint from the store, a device in the foreground still syncs each minute', async () => {
  world.cloud.hinting = false;
  b.visible = true;
  await b.foreground();
  await moveLunch(a, '13:00');
  await world.runUntil(world.now + MINUTE);
  expect(lunch(b)).toEqual([13]);
});

test('background refresh pulls, and sets the alerts', async () => {
  world.cloud.hinting = false;
  await moveLunch(a, '13:00');
  await b.raise('refresh');
  expect(b.alerts()).toEqual(['13:00 start', '13:30 end']);
});

test('signed out, sync is off and the device rings for every shift', async () => {
  await moveLunch(b, '13:00');
  expect(a.alerts()).toEqual([]);
  a.link.signedOut = true;
  await a.foreground();
  expect([status(a).mode, a.alerts()]).toEqual([
    'off',
    ['13:00 start', '13:30 end'],
  ]);
});

test('overlapping shifts from two devices are both kept, and shown', async () => {
  a.link.offline = true;
  await a.save({ start: '05:00', finish: '08:30' });
  await b.save({ start: '06:00', finish: '08:45' });
  a.link.offline = false;
  await a.foreground();
  expect(b.stored()).toHaveLength(3);
  expect(b.today().overlap.shift.startMinutes).toBe(360);
});

test('fields and kinds from a newer release pass through, and an invalid record is set aside', async () => {
  const [shift] = a.stored();
  const newer = {
    ...shift,
    updatedAt: shift.updatedAt + 5,
    rate: 12,
    breaks: [{ ...shift.breaks[0], place: 'canteen' }],
  };
  const payslip = {
    kind: 'payslip',
    id: 'p1',
    updatedAt: 1,
    deviceId: 'x',
    total: 5,
  };
  [newer, payslip, aShift({ date: 'soon' })].forEach(world.cloud.inject);
  await b.foreground();
  await b.do(saveShift({ ...b.stored()[0], endMinutes: 1080 }));
  expect(a.stored()).toMatchObject([
    { endMinutes: 1080, rate: 12, breaks: [{ place: 'canteen' }] },
  ]);
  expect(a.stored('payslip')).toEqual([payslip]);
  expect(a.state().status.storage.setAside).toBe(1);
});

test('a record damaged on the device comes back whole from the cloud', async () => {
  const key = [...b.disk.data.keys()].find((name) =>
    name.startsWith('kt/shift/'),
  );
  b.disk.data.set(key, '{');
  await b.start();
  expect(b.stored()).toEqual(a.stored());
});

test('what a full device could not store is pulled again', async () => {
  b.disk.failing = true;
  await moveLunch(a, '13:00');
  expect(status(b).fault).toBe('storage');
  b.kill();
  b.disk.failing = false;
  await b.start();
  expect(lunch(b)).toEqual([13]);
});

test('Undo does not overwrite a later edit from another device', async () => {
  await moveLunch(a, '13:00');
  await moveLunch(b, '14:00');
  await a.do(undoLast());
  expect([lunch(a), lunch(b)]).toEqual([[14], [14]]);
});

test('a setting changed before a first sync resets none of the others', async () => {
  await b.do(changeSettings({ warningMinutes: 5 }));
  world.now += MINUTE;
  const link = Object.assign(world.cloud.connect(), { offline: true });
  const fresh = await world.device({ link, platform: 'desktop' });
  await fresh.do(changeSettings({ viewMode: 'list' }));
  link.offline = false;
  await fresh.foreground();
  expect(selectSettings(b.state())).toMatchObject({
    warningMinutes: 5,
    viewMode: 'list',
  });
});

test('a phone and its copy, restored from a device backup, don’t write without end', async () => {
  const { length } = world.cloud.writes;
  await world.device({
    synced: true,
    disk: createDisk(b.disk.data),
    permission: 'denied',
  });
  expect(world.cloud.writes).toHaveLength(length + 1);
});

test('an edit does not wait behind years of history', async () => {
  const history = pastShifts(450, momentAt('2027-01-12 08:00'), world.newId);
  const link = Object.assign(world.cloud.connect(), { refusing: true });
  const old = await world.device({
    link,
    platform: 'desktop',
    disk: createDisk(asStored(history)),
  });
  const { push } = link;
  const gates = [];
  link.refusing = false;
  link.push = (records) =>
    new Promise((resolve) => gates.push(() => resolve(push(records))));
  await old.foreground();
  await old.do(saveShift({ ...a.stored()[0], ...lunchAt('13:00') }));
  for (const turn of [0, 1]) {
    gates[turn]();
    await world.settle();
  }
  expect(b.alerts()).toEqual(['13:00 start', '13:30 end']);
});

test('saving an untouched editor does not overwrite another device’s edit', async () => {
  const [opened] = a.stored();
  await moveLunch(b, '14:00');
  await a.do(saveShift({ ...opened }, opened));
  expect(lunch(b)).toEqual([14]);
});
