import { DAY } from '@/domain/calendar';
import { PRESETS } from '@/domain/repeats/presets';
import { chooseAutoClear } from '@/store/actions/autoClear';
import { undoLast } from '@/store/actions/commit';
import { loadRange } from '@/store/actions/history';
import {
  saveFromDayOn,
  startRotation,
  stopRepeat,
} from '@/store/actions/repeats';
import { adjustShift, deleteShift, saveShift } from '@/store/actions/shifts';
import { deleteTemplate, saveTemplate } from '@/store/actions/templates';
import { selectRota, timelinesIn } from '@/store/selectors/shifts';
import { aShift, aTemplate, clockOf } from '../support/builders';
import { createWorld } from '../support/world';

// 12 January 2027 is a Tuesday.
const DAYS = aTemplate({ weekdays: [2, 4, 7], breaks: [{ at: '12:00' }] });
const NIGHTS = aTemplate({ name: 'Nights', start: '22:00', finish: '10:00' });

let world, phone;
beforeEach(async () => {
  world = createWorld();
  phone = await world.device({ synced: true });
});

/** The shifts as "day of month, start". */
async function schedule(
  device = phone,
  from = '2027-01-01',
  to = '2027-01-21',
) {
  await device.do(loadRange({ from, to }));
  return timelinesIn(selectRota(device.state()), { from, to }).map(
    ({ shift, start }) => `${shift.date.slice(8)} ${clockOf(start)}`,
  );
}
const dayOn = (date, device = phone) =>
  device.upcoming().find((shift) => shift.date === date);
const AS_MADE = ['12 09:00', '14 09:00', '17 09:00', '19 09:00', '21 09:00'];

describe('a weekly template', () => {
  beforeEach(() => phone.do(saveTemplate(DAYS, true)));

  test('plans its weekdays from today, Sunday too, and rings a year on with no taps or writes', async () => {
    expect(await schedule()).toEqual(AS_MADE);
    await world.jumpTo('2028-01-11 08:00');
    expect(phone.alerts().slice(0, 3)).toEqual([
      '12:00 start',
      '12:30 end',
      '09:00 reminder',
    ]);
    expect(phone.pending()).toHaveLength(60);
    expect(phone.stored()).toEqual([]);
  });

  test('editing it changes the days to come, and never one that has begun', async () => {
    await world.jumpTo('2027-01-14 09:30');
    await phone.do(
      saveTemplate({ ...DAYS, startMinutes: 600, weekdays: [2, 4] }, true),
    );
    expect(await schedule()).toEqual([
      '12 09:00',
      '14 09:00',
      '19 10:00',
      '21 10:00',
    ]);
  });

  test('deleting it loses no shift', async () => {
    await phone.do(deleteTemplate(DAYS));
    expect(await schedule()).toEqual(AS_MADE);
  });

  test('one day can be changed, moved or removed', async () => {
    await phone.do(saveShift({ ...dayOn('2027-01-14'), startMinutes: 480 }));
    await phone.do(
      saveShift(
        { ...dayOn('2027-01-17'), date: '2027-01-18' },
        dayOn('2027-01-17'),
      ),
    );
    await phone.do(deleteShift(dayOn('2027-01-19')));
    await phone.do(saveTemplate({ ...DAYS, startMinutes: 600 }, true));
    await phone.start();
    expect(await schedule()).toEqual([
      '12 10:00',
      '14 08:00',
      '18 09:00',
      '21 10:00',
    ]);
  });

  test('a day brought back by Undo follows the template again', async () => {
    await phone.do(deleteShift(dayOn('2027-01-14')));
    await phone.do(undoLast());
    await phone.do(saveTemplate({ ...DAYS, startMinutes: 600 }, true));
    expect(await schedule()).toContain('14 10:00');
  });

  test('all days from a date on can be changed, or stopped', async () => {
    await phone.do(
      saveFromDayOn({ ...dayOn('2027-01-17'), startMinutes: 420 }),
    );
    await phone.do(saveShift({ ...dayOn('2027-01-21'), startMinutes: 480 }));
    await phone.do(stopRepeat(DAYS.id, '2027-01-21'));
    expect(await schedule(phone, '2027-01-01', '2027-12-31')).toEqual([
      '12 09:00',
      '14 09:00',
      '17 07:00',
      '19 07:00',
    ]);
  });

  test('stopped and started again, it has all its days', async () => {
    await phone.do(saveShift({ ...dayOn('2027-01-14'), startMinutes: 480 }));
    await phone.do(saveTemplate(DAYS, false));
    expect(await schedule()).toEqual([]);
    world.now += 1000;
    await phone.do(saveTemplate(DAYS, true));
    expect(await schedule()).toEqual(AS_MADE);
  });

  test('stopped during a shift, it can be started again the same day', async () => {
    await world.jumpTo('2027-01-12 10:00');
    await phone.do(saveShift({ ...dayOn('2027-01-14'), startMinutes: 480 }));
    await phone.do(saveTemplate(DAYS, false));
    await phone.do(saveTemplate(DAYS, true));
    expect(await schedule()).toEqual(AS_MADE);
  });

  test('a new name leaves alone hours that were changed from a date on', async () => {
    await phone.do(
      saveFromDayOn({ ...dayOn('2027-01-21'), startMinutes: 420 }),
    );
    await phone.do(saveTemplate({ ...DAYS, name: 'Office' }, true));
    expect(await schedule()).toEqual(AS_MADE.with(4, '21 07:00'));
    expect(dayOn('2027-01-21').name).toBe('Office');
  });

  test('a day left out for an overlap returns once it fits', async () => {
    await phone.save({ date: '2027-01-14', start: '18:00', finish: '20:00' });
    await phone.do(saveTemplate({ ...DAYS, endMinutes: 1140 }, true));
    expect(await schedule()).not.toContain('14 09:00');
    await phone.do(saveTemplate(DAYS, true));
    expect(await schedule()).toContain('14 09:00');
  });

  test('an edit removes no day for an overlap that sync had brought', async () => {
    world.cloud.inject(
      aShift({ updatedAt: 1, start: '16:00', finish: '20:00' }),
    );
    await world.jumpTo('2027-01-12 11:00');
    await phone.do(saveTemplate({ ...DAYS, endMinutes: 1000 }, true));
    expect(await schedule()).toEqual([...AS_MADE, '12 16:00'].sort());
  });

  test('stopping it keeps today as it was changed', async () => {
    await phone.do(saveShift({ ...dayOn('2027-01-12'), startMinutes: 660 }));
    await world.jumpTo('2027-01-12 10:00');
    await phone.do(stopRepeat(DAYS.id));
    expect(await schedule()).toEqual(['12 11:00']);
  });

  test('Undo keeps a day that was once removed and made afresh', async () => {
    await phone.do(deleteShift(dayOn('2027-01-14')));
    for (const weekly of [false, true])
      await phone.do(saveTemplate(DAYS, weekly));
    await phone.do(saveShift({ ...dayOn('2027-01-14'), startMinutes: 480 }));
    await phone.do(undoLast());
    expect(await schedule()).toEqual(AS_MADE);
  });

  test('the same move made on two devices gives one shift', async () => {
    const tablet = await world.device({ synced: true, platform: 'tablet' });
    const day = dayOn('2027-01-14');
    world.cloud.hinting = false;
    for (const device of [phone, tablet])
      await device.do(saveShift({ ...day, date: '2027-01-15' }, day));
    expect(await schedule(tablet)).toEqual(AS_MADE.with(1, '15 09:00'));
  });

  test('auto-clear on a clock that ran fast does not go on clearing', async () => {
    await phone.do(chooseAutoClear('1d'));
    await world.jumpTo('2027-02-12 08:00');
    await world.jumpTo('2027-01-12 08:05');
    await phone.do(chooseAutoClear('off'));
    await world.jumpTo('2027-01-22 08:00');
    expect(await schedule()).toEqual(AS_MADE);
  });

  test('an edit from a device that was long offline leaves the days worked since', async () => {
    const tablet = await world.device({ synced: true, platform: 'tablet' });
    tablet.link.offline = true;
    await world.jumpTo('2027-01-13 08:00');
    await phone.do(saveTemplate({ ...DAYS, startMinutes: 420 }, true));
    await world.jumpTo('2027-01-20 08:00');
    await tablet.do(saveTemplate({ ...DAYS, startMinutes: 600 }, true));
    tablet.link.offline = false;
    await tablet.foreground();
    for (const device of [phone, tablet]) {
      expect(await schedule(device)).toEqual([
        '12 09:00',
        '14 07:00',
        '17 07:00',
        '19 07:00',
        '21 10:00',
      ]);
    }
  });

  test('an edit that is undone is undone on the other device too', async () => {
    const tablet = await world.device({ synced: true, platform: 'tablet' });
    await world.jumpTo('2027-01-13 08:00');
    await phone.do(saveTemplate({ ...DAYS, startMinutes: 420 }, true));
    await phone.do(undoLast());
    expect(await schedule(tablet)).toEqual(AS_MADE);
  });

  test('moving today’s break leaves the template and the other days alone', async () => {
    const [template] = phone.stored('template');
    await world.jumpTo('2027-01-12 11:00');
    await phone.do(
      adjustShift(dayOn('2027-01-12').id, {
        type: 'postpone',
        breakId: dayOn('2027-01-12').breaks[0].id,
      }),
    );
    expect(phone.alerts()[0]).toBe('12:05 start');
    expect(phone.stored('template')).toEqual([template]);
    await world.jumpTo('2027-01-14 08:00');
    expect(phone.alerts()[0]).toBe('12:00 start');
  });

  test('days removed on two devices stay removed after tombstones expire, on a new device too', async () => {
    const tablet = await world.device({ synced: true, platform: 'tablet' });
    tablet.link.offline = true;
    await phone.do(deleteShift(dayOn('2027-04-01')));
    await tablet.do(deleteShift(dayOn('2027-04-04', tablet)));
    tablet.link.offline = false;
    for (let month = 0; month < 3; month++)
      await world.jumpTo(world.now + 25 * DAY);
    const fresh = await world.device({ synced: true, platform: 'desktop' });
    for (const device of [phone, tablet, fresh]) {
      expect(await schedule(device, '2027-04-01', '2027-04-07')).toEqual([
        '06 09:00',
      ]);
    }
  });

  test('auto-cleared days never return, even once auto-clear is off', async () => {
    await phone.do(chooseAutoClear('1d'));
    await world.jumpTo('2027-01-18 12:00');
    await phone.do(chooseAutoClear('off'));
    await world.jumpTo('2027-04-01 12:00');
    const fresh = await world.device({ synced: true });
    expect(await schedule(fresh)).toEqual(['17 09:00', '19 09:00', '21 09:00']);
  });

  test('a rotation that would overlap it is refused by name', async () => {
    const action = startRotation('Mine', {
      anchor: '2027-01-13',
      days: [NIGHTS, null],
    });
    await expect(phone.do(action)).rejects.toThrow(
      /“Nights” on Wed,? 13 Jan.* would overlap “Days” on Thu,? 14 Jan/,
    );
    expect(await schedule()).toEqual(AS_MADE);
  });
});

test('two devices that start the same repeats apart make each day once', async () => {
  const tablet = await world.device({ synced: true, platform: 'tablet' });
  tablet.link.offline = true;
  for (const device of [phone, tablet]) {
    await device.do(saveTemplate(DAYS, true));
    await device.do(
      startRotation('Mine', {
        anchor: '2027-01-15',
        days: [NIGHTS, ...Array(6).fill(null)],
      }),
    );
  }
  tablet.link.offline = false;
  await tablet.foreground();
  expect(await schedule(tablet)).toEqual([...AS_MADE, '15 22:00'].sort());
  expect(await schedule(phone)).toEqual(await schedule(tablet));
});

test('a repeat leaves out a day that is already planned, and says so', async () => {
  await phone.save({ date: '2027-01-14', start: '10:00' });
  await phone.do(saveTemplate(DAYS, true));
  expect(await schedule()).toEqual(AS_MADE.with(1, '14 10:00'));
  expect(phone.state().notice.text).toContain('leaves out 1 day');
});

test('a rotation whose day 1 is past keeps its place in the cycle and makes no past shift', async () => {
  await phone.do(
    startRotation('4 on', {
      anchor: '2027-01-10',
      days: PRESETS[0].cycle.map((role) => (role === null ? null : DAYS)),
    }),
  );
  expect((await schedule()).map((day) => day.slice(0, 2))).toEqual([
    '12',
    '13',
    '18',
    '19',
    '20',
    '21',
  ]);
});

test('DuPont is 4 nights, 3 off, 3 days, 1 off, 3 nights, 3 off, 4 days and 7 off', () => {
  const { cycle } = PRESETS.find(({ id }) => id === 'dupont');
  const runs = cycle
    .map((role) => 'dn'[role] ?? 'o')
    .join('')
    .match(/(.)\1*/g);
  expect(runs.map((run) => run.length + run[0]).join(' ')).toBe(
    '4n 3o 3d 1o 3n 3o 4d 7o',
  );
});

test('a day removed before a repeat’s first day stays removed through an edit', async () => {
  await world.jumpTo('2027-01-12 20:00');
  await phone.do(saveTemplate(DAYS, true));
  await phone.do(deleteShift(dayOn('2027-01-14')));
  await phone.do(saveTemplate({ ...DAYS, weekdays: [4] }, true));
  expect(await schedule()).toEqual(['21 09:00']);
});

test('editing a rotation’s template makes no shift that is already over', async () => {
  await phone.do(
    startRotation('Mine', {
      anchor: '2027-01-12',
      days: [NIGHTS, ...Array(6).fill(null)],
    }),
  );
  await phone.do(
    saveTemplate({ ...NIGHTS, startMinutes: 0, endMinutes: 420 }, false),
  );
  expect(await schedule()).toEqual(['12 22:00', '19 00:00']);
});

test('a second rotation from the same day does not silently replace the first', async () => {
  const start = (...days) =>
    phone.do(startRotation('Mine', { anchor: '2027-01-12', days }));
  await start(DAYS, null);
  await expect(start(DAYS, null, null)).rejects.toThrow('would overlap');
});
