import { deleteShift, saveShift } from '@/store/actions/shifts';
import { aPlan } from '../support/builders';
import { importText } from '../support/importing';
import { createWorld } from '../support/world';

const withLunchAt = (shift, time) => ({
  ...shift,
  ...aPlan({ breaks: [{ at: time }] }),
});
const summary = (shifts) =>
  shifts
    .map(({ date, breaks }) => `${date} ${breaks[0].fixedMinutes / 60}`)
    .sort();

/** Runs `scene` again and again, killing the app at each of its writes in turn. */
async function killAtEveryWrite(scene) {
  let kills = 0;
  for (; ; kills++) {
    const { device, act, check } = await scene(createWorld());
    device.disk.killAtWrite = device.disk.writes + kills + 1;
    await act();
    const killed = device.isDead();
    device.disk.killAtWrite = Infinity;
    await device.start();
    expect(device.state().status.storage.setAside).toBe(0);
    expect(summary(device.upcoming())).toEqual(summary(device.stored()));
    expect(device.alerts().filter((alert) => alert.endsWith('start'))).toEqual(
      device
        .upcoming()
        .map(({ breaks }) => `${breaks[0].fixedMinutes / 60}:00 start`),
    );
    await check(killed);
    if (!killed) break;
  }
  expect(kills).toBeGreaterThan(1);
}

test('killed during a save, the app reopens with the shift old or new', () =>
  killAtEveryWrite(async (world) => {
    const device = await world.device();
    const shift = await device.save({ breaks: [{ at: '12:00' }] });
    const moved = { ...withLunchAt(shift, '13:00'), date: '2027-01-13' };
    return {
      device,
      act: () => device.do(saveShift(moved, shift)),
      check: (killed) =>
        expect(summary(device.stored()).join()).toMatch(
          killed ? /^2027-01-(12 12|13 13)$/ : /^2027-01-13 13$/,
        ),
    };
  }));

test('killed during an import, importing again finishes it and doubles nothing', () =>
  killAtEveryWrite(async (world) => {
    const device = await world.device();
    await device.save({ breaks: [{ at: '12:00' }] });
    const act = () =>
      importText(device, 'Tue 9-5, lunch 13:00 30m\nWed 9-5, lunch 14:00 30m');
    return {
      device,
      act,
      async check() {
        expect(summary(device.stored()).join()).toMatch(
          /^2027-01-12 1[23](,2027-01-13 14)?$/,
        );
        await act();
        expect(summary(device.stored())).toEqual([
          '2027-01-12 13',
          '2027-01-13 14',
        ]);
      },
    };
  }));

test('killed during a sync cycle, nothing pulled or queued is lost', () =>
  killAtEveryWrite(async (world) => {
    const device = await world.device({ synced: true });
    const tablet = await world.device({ synced: true, platform: 'tablet' });
    const edited = await tablet.save({ breaks: [{ at: '12:00' }] });
    const deleted = await tablet.save({
      start: '18:00',
      finish: '22:00',
      breaks: [{ at: '20:00' }],
    });
    device.link.offline = true;
    await tablet.do(saveShift(withLunchAt(edited, '13:00')));
    await tablet.do(deleteShift(deleted));
    await device.save({ date: '2027-01-13', breaks: [{ at: '14:00' }] });
    device.link.offline = false;
    return {
      device,
      act: () => device.raise('reconnect'),
      check() {
        expect(summary(device.stored())).toEqual([
          '2027-01-12 13',
          '2027-01-13 14',
        ]);
        expect(tablet.stored()).toEqual(device.stored());
      },
    };
  }));
