import { HOUR, MINUTE } from '@/domain/calendar';
import { formatCountdown } from '@/domain/format';
import { canStayLater } from '@/domain/shift/adjust';
import { phaseAt } from '@/domain/shift/phase';
import { statusAt } from '@/domain/shift/timeline';
import { totalsOf } from '@/domain/shift/totals';
import { loadRange } from '@/store/actions/history';
import { saveShift } from '@/store/actions/shifts';
import { oneDay, selectRota, timelinesIn } from '@/store/selectors/shifts';
import { at } from '../support/builders';
import { createWorld } from '../support/world';

const LUNCH = [{ at: '12:00' }];
const countdown = (device) =>
  formatCountdown(
    phaseAt(device.today().focus, device.now()).until - device.now(),
  );

test('asleep from 12:05 in a 12:00–12:30 break, 10:00 is left at 12:20', async () => {
  const world = createWorld('2027-01-12 12:05');
  const phone = await world.device();
  await phone.save({ breaks: LUNCH });
  await world.jumpTo('2027-01-12 12:20');
  expect(countdown(phone)).toBe('10:00');
  expect(phone.alerts()).toEqual(['12:30 end']);
});

test('Monday 22:00–06:00 is still the active shift at 05:00 on Tuesday, across a month', async () => {
  const world = createWorld('2027-05-31 20:00');
  const phone = await world.device();
  const night = await phone.save({
    date: '2027-05-31',
    start: '22:00',
    finish: '06:00',
    breaks: [{ at: '05:15' }],
  });
  await world.jumpTo('2027-06-01 05:00');
  await phone.start();
  expect(phone.today().focus.shift.id).toBe(night.id);
  expect(phone.alerts()).toEqual(['05:15 start', '05:45 end']);
});

test('between split shifts, the next is the one counted down to', async () => {
  const world = createWorld('2027-01-12 13:00');
  const phone = await world.device();
  const morning = await phone.save({ start: '07:00', finish: '11:00' });
  await phone.save({ start: '16:00', finish: '20:00' });
  expect(countdown(phone)).toBe('3:00:00');
  expect(phone.today().earlier.shift.id).toBe(morning.id);
});

test('in Berlin at 21:00 on 27 March 2027, 06:00 is 8 hours away', async () => {
  const world = createWorld('2027-03-27 20:00');
  const phone = await world.device({ zone: 'Europe/Berlin' });
  await phone.save({ date: '2027-03-28', start: '06:00', finish: '14:00' });
  expect(countdown(phone)).toBe('8:00:00');
});

test('after a flight, a 12:00 break rings at local noon', async () => {
  const world = createWorld('2027-01-11 08:00');
  const phone = await world.device();
  await phone.save({ breaks: [{ at: '12:00' }], finish: '14:00' });
  phone.kill();
  phone.zone = 'America/New_York';
  // By London's clocks the shift would be over by now.
  world.now = at('2027-01-12 11:00', phone.zone);
  await phone.start();
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);
});

test('flying west does not reopen a shift that was finished before leaving', async () => {
  const world = createWorld('2027-01-12 05:00');
  const phone = await world.device();
  await phone.save({ start: '05:00', finish: '13:00', breaks: LUNCH });
  await world.runUntil('2027-01-12 13:05');
  phone.zone = 'Pacific/Honolulu';
  await world.jumpTo('2027-01-12 21:00');
  expect(statusAt(phone.today().focus, world.now)).toBe('completed');
  expect(phone.alerts()).toEqual([]);
});

test('travel never changes past hours, even when the shift is edited abroad', async () => {
  const world = createWorld('2027-03-27 20:00');
  const phone = await world.device();
  const night = await phone.save({
    date: '2027-03-27',
    start: '22:00',
    finish: '06:00',
  });
  phone.zone = 'Asia/Tokyo';
  await world.jumpTo('2027-06-01 12:00');
  await phone.start();
  await phone.do(loadRange(oneDay(night.date)));
  const worked = () =>
    totalsOf(timelinesIn(selectRota(phone.state()), oneDay(night.date))[0])
      .worked;
  expect(worked()).toBe(420);
  await phone.do(saveShift({ ...night, endMinutes: 390 }));
  expect(worked()).toBe(450);
});

test('setting the clock back brings a shift and its alerts back, from history too', async () => {
  const world = createWorld();
  const phone = await world.device();
  await phone.save({ breaks: LUNCH });
  await world.jumpTo('2027-04-01 08:00');
  await phone.start();
  expect(phone.today().focus).toBeUndefined();
  await world.jumpTo('2027-01-12 11:00');
  expect(countdown(phone)).toBe('1:00:00');
  expect(phone.alerts()).toEqual(['12:00 start', '12:30 end']);
});

test('the one-second tick reaches no store, disk or widget, and stops when hidden', async () => {
  const world = createWorld('2027-01-12 10:00');
  const widget = { show: jest.fn() };
  const phone = await world.device({ visible: true, glances: [widget] });
  await phone.save({ breaks: LUNCH });
  await world.runUntil('2027-01-12 10:01');
  const [onTick, onAction] = [jest.fn(), jest.fn()];
  phone.ticker.subscribe(onTick);
  phone.store.subscribe(onAction);
  widget.show.mockClear();
  const { writes } = phone.disk;

  await world.runUntil(world.now + 2 * MINUTE);
  expect(onTick).toHaveBeenCalledTimes(120);
  phone.visible = false;
  await world.runUntil(world.now + HOUR);
  expect(onTick).toHaveBeenCalledTimes(120);
  expect(onAction).not.toHaveBeenCalled();
  expect(widget.show).not.toHaveBeenCalled();
  expect(phone.disk.writes).toBe(writes);
});

test('a shift worked in another zone can run late there, and stays over after a further flight', async () => {
  const world = createWorld('2027-01-10 08:00');
  const phone = await world.device();
  await phone.save({ breaks: LUNCH });
  phone.zone = 'Asia/Tokyo';
  await world.jumpTo(at('2027-01-12 17:05', phone.zone));
  expect(canStayLater(phone.today().focus, world.now)).toBe(true);
  await phone.save({ start: '17:30', finish: '18:00' });
  phone.zone = 'America/Los_Angeles';
  await world.jumpTo(at('2027-01-12 11:00', phone.zone));
  expect(phone.alerts()).toEqual([]);
});

test('a clock that once ran fast silences no shift after later travel', async () => {
  const world = createWorld('2027-01-11 08:00');
  const phone = await world.device();
  await phone.save({ breaks: [{ at: '16:00' }] });
  await world.jumpTo('2027-01-12 18:00');
  await world.jumpTo('2027-01-11 08:05');
  phone.zone = 'America/New_York';
  await world.jumpTo(at('2027-01-12 15:00', phone.zone));
  expect(phone.alerts()).toEqual(['16:00 start', '16:30 end']);
});
