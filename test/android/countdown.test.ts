// The stand-in comes first: the library registers its task as it loads.
import { android } from '../support/notifyKitSystem';
import { AlarmType, EventType } from 'react-native-notify-kit';
import { HOUR } from '@/domain/calendar';
import { createCountdownGlance } from '@/widgets/android/countdownGlance';
import { at } from '../support/builders';
import {
  aNight,
  minutesFrom,
  NIGHTS,
  todayShows,
  viewAt,
} from '../support/glances';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.useFakeTimers();

let glance;
beforeEach(() => {
  android.reset();
  glance = createCountdownGlance();
});

async function open(time, shifts = [aNight()]) {
  jest.setSystemTime(at(time));
  const view = viewAt(time, shifts);
  await glance.show(view);
  return view;
}

/** Time passes with the app killed: each alarm starts it afresh. */
async function reach(now) {
  jest.setSystemTime(now);
  for (const notification of android.fireAlarms()) {
    createCountdownGlance();
    await android.tell(EventType.DELIVERED, notification);
  }
}

const titles = () => android.shade().map(({ title }) => title);

test('during a shift, a silent ongoing notification counts down to the next event', async () => {
  await open('2027-01-12 20:30');
  expect(android.shade()).toMatchObject([
    {
      title: 'Comfort break at 22:30',
      body: 'Working',
      android: {
        channelId: 'countdown',
        ongoing: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: at('2027-01-12 22:30'),
        timeoutAfter: 2 * HOUR,
      },
    },
  ]);
  const { sound, vibration } = android.channels.get('countdown');
  expect([sound, vibration]).toEqual([undefined, false]);
});

test.each(NIGHTS)(
  'with the app closed, it agrees with Today at every minute of %s',
  async (_, date) => {
    const view = await open(`${date} 17:00`, [aNight(date)]);
    for (const now of minutesFrom(`${date} 17:00`, 17)) {
      await reach(now);
      const { label, until } = todayShows(view, now);
      const shown = {
        title: expect.stringContaining(label),
        android: { timestamp: until },
      };
      expect(android.shade()).toMatchObject(
        until && now >= at(`${date} 18:00`) ? [shown] : [],
      );
    }
    expect(android.alarms.size).toBe(0);
  },
);

test('it comes back by itself for the next shift', async () => {
  await open('2027-01-13 06:00', [aNight(), aNight('2027-01-15')]);
  await reach(at('2027-01-13 07:00'));
  expect(titles()).toEqual([]);
  await reach(at('2027-01-15 18:00'));
  expect(titles()).toEqual(['Shift starts at 19:00']);
});

test('an alarm that comes hours late shows nothing false before or after', async () => {
  await open('2027-01-12 20:00');
  jest.setSystemTime(at('2027-01-13 01:40'));
  expect(titles()).toEqual([]);

  const [late] = android.fireAlarms();
  expect(late).toMatchObject({
    body: 'Breaks at 22:30, 01:30, 04:30',
    android: { showChronometer: false },
  });
  await android.tell(EventType.DELIVERED, late);
  expect(titles()).toEqual(['Break ends at 02:15']);
});

test('an alarm and the open app at one boundary leave one countdown and one alarm', async () => {
  await open('2027-01-12 22:00');
  const opening = open('2027-01-12 22:30');
  await Promise.all([
    opening,
    android.tell(EventType.DELIVERED, android.fireAlarms()[0]),
  ]);
  expect(titles()).toEqual(['Break ends at 22:45']);
  expect(android.alarms.size).toBe(1);
});

test('it leaves the alarms that may break Doze to the alerts', async () => {
  await open('2027-01-12 20:00');
  expect([...android.alarms.values()]).toMatchObject([
    { trigger: { alarmManager: { type: AlarmType.SET_EXACT } } },
  ]);
});

test('it is posted again only after an edit, or if it has been swiped away', async () => {
  await open('2027-01-12 20:00');
  await open('2027-01-12 20:10');
  expect(android.posts).toBe(1);
  android.posted.clear();
  await open('2027-01-12 20:15');
  expect(titles()).toEqual(['Comfort break at 22:30']);

  await open('2027-01-12 20:20', [
    aNight('2027-01-12', { breaks: [{ at: '23:00' }] }),
  ]);
  await reach(at('2027-01-12 22:30'));
  expect(titles()).toEqual(['Meal break at 23:00']);
  await reach(at('2027-01-12 23:00'));
  expect(titles()).toEqual(['Break ends at 23:30']);
});

test('removing the shift removes the countdown and its alarm, but no break alert', async () => {
  await open('2027-01-12 20:00');
  android.posted.set('0', { notification: { id: '0', title: 'An alert' } });
  await open('2027-01-12 20:01', []);
  expect(titles()).toEqual(['An alert']);
  expect(android.alarms.size).toBe(0);
});

test('it waits for permission, and appears once that is given', async () => {
  android.allowed = false;
  await open('2027-01-12 20:00');
  expect(android.alarms.size).toBe(0);
  android.allowed = true;
  await open('2027-01-12 20:01');
  expect(titles()).toEqual(['Comfort break at 22:30']);
});

test('a tap opens Today', async () => {
  const handler = jest.fn();
  glance.onCommand(handler);
  await open('2027-01-12 20:00');
  const [countdown] = android.shade();
  expect(countdown.android.pressAction.launchActivity).toBe('default');
  await android.tell(EventType.PRESS, countdown);
  expect(handler.mock.calls).toEqual([[{ type: 'open' }]]);
});
