import { addDays, MINUTE } from '@/domain/calendar';
import { createAlarm } from '@/services/alerts/alarm';
import { undoLast } from '@/store/actions/commit';
import { changeSettings } from '@/store/actions/settings';
import { cancelShift } from '@/store/actions/shifts';
import { alertsHere } from '@/store/selectors/today';
import { createWorld } from '../support/world';

const LUNCH = { breaks: [{ at: '12:00' }] };
const claim = (device) => alertsHere(device.state(), device.today().focus);

let world, phone;
beforeEach(async () => {
  world = createWorld();
  phone = await world.device({ pro: true });
});

test('a new warning or sound reschedules what is pending', async () => {
  const { id } = await phone.save(LUNCH);
  await phone.do(changeSettings({ warningMinutes: 2, soundEnd: 'klaxon' }));
  expect(phone.alerts()).toEqual(['12:00 start', '12:28 warning', '12:30 end']);
  expect(phone.pending().map((alert) => [alert.id, alert.sound.id])).toEqual([
    [`${id}:b0:start`, 'kettle'],
    [`${id}:b0:warning`, 'pips'],
    [`${id}:b0:end`, 'klaxon'],
  ]);
});

test('a sound that this device lacks rings as the default', async () => {
  await phone.save(LUNCH);
  await phone.do(changeSettings({ soundStart: 'imported-elsewhere' }));
  expect(phone.pending()[0].sound.id).toBe('kettle');
});

test('cancelling a shift removes its alerts, and Undo sets them again', async () => {
  await phone.do(cancelShift(await phone.save(LUNCH)));
  expect(phone.alerts()).toEqual([]);
  await phone.do(undoLast());
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);
});

test('a later shift has a reminder until midnight brings its real alerts', async () => {
  await phone.save({ ...LUNCH, date: '2027-01-14' });
  expect(phone.alerts()).toEqual(['09:00 reminder']);
  expect(phone.pending()[0].body).toBe(
    'Your shift has started. Open Kettletime to set its break alerts.',
  );
  expect(claim(phone)).toBe('reminder');
  await world.runUntil('2027-01-13 00:00:01');
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);
  expect(claim(phone)).toBe('set');
});

test('background refresh tops the alerts up', async () => {
  await phone.save({ ...LUNCH, date: '2027-01-14' });
  world.now += 1440 * MINUTE;
  await phone.raise('refresh');
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);
});

test('at most 60 are pending, break alerts first, and Today does not claim the rest', async () => {
  await phone.do(changeSettings({ warningMinutes: 1 }));
  const breaks = Array.from({ length: 12 }, (_, index) => ({
    percent: index * 8,
    length: 5,
  }));
  for (const day of [0, 1, 5])
    await phone.save({ date: addDays('2027-01-12', day), breaks });
  expect(phone.pending()).toHaveLength(60);
  expect(phone.alerts()).not.toContain('09:00 reminder');
  expect(Object.keys(phone.state().status.alerts.scheduled)).toEqual([
    phone.upcoming()[0].id,
  ]);
});

test('permission is asked at the first Save, which does not wait for the answer', async () => {
  const askPermission = jest.fn(() => new Promise(() => {}));
  const fresh = await world.device({
    permission: 'undetermined',
    askPermission,
  });
  expect(askPermission).not.toHaveBeenCalled();
  await fresh.save(LUNCH);
  expect(askPermission).toHaveBeenCalledTimes(1);
  expect(fresh.stored()).toHaveLength(1);
  expect(claim(fresh)).toBe('unset');
});

test('permission withdrawn mid-shift is noticed on return', async () => {
  await phone.save(LUNCH);
  phone.permission = 'denied';
  await phone.foreground();
  expect(phone.state().status.alerts.access.permission).toBe('denied');
  expect(claim(phone)).toBe('unset');
});

test('a failing notification call is reported and tried again, and the shift is kept', async () => {
  phone.alertsFail = true;
  await phone.save(LUNCH);
  expect(phone.state().status.alerts.failed).toBe(true);
  expect(claim(phone)).toBe('unset');
  phone.alertsFail = false;
  await world.runUntil(world.now + MINUTE);
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);
  expect(phone.state().status.alerts.failed).toBe(false);
});

test('"Put off" on a notification seen seven minutes late moves the break to the next step', async () => {
  const { id } = await phone.save(LUNCH);
  await world.runUntil('2027-01-12 12:07');
  await phone.raise('command', {
    type: 'postpone',
    shiftId: id,
    breakId: 'b0',
  });
  expect(phone.alerts()).toEqual(['12:10 start', '12:40 end']);
});

test('"Skip" on a notification for a break that is over changes nothing, and says why', async () => {
  const shift = await phone.save(LUNCH);
  await world.runUntil('2027-01-12 13:00');
  await phone.raise('command', {
    type: 'skip',
    shiftId: shift.id,
    breakId: 'b0',
  });
  expect(phone.stored()).toEqual([shift]);
  expect(phone.state().notice.text).toBe('That break is already over.');
});

describe('where the app itself keeps the alerts', () => {
  let rung, alarm;
  beforeEach(() => {
    rung = [];
    alarm = createAlarm(({ id }) => rung.push(id));
    alarm.replace(
      [
        { id: 'start', at: MINUTE },
        { id: 'end', at: 30 * MINUTE },
      ],
      0,
    );
  });

  test('one found over a minute late is dropped, and the rest of the break still rings', () => {
    alarm.ringDue(2 * MINUTE + 1);
    alarm.ringDue(31 * MINUTE);
    expect(rung).toEqual(['end']);
  });

  test('one that comes due as the list is replaced rings once', () => {
    alarm.replace([], MINUTE);
    alarm.ringDue(MINUTE + 5);
    expect(rung).toEqual(['start']);
  });
});
