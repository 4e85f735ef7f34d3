import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatClock } from '@/domain/format';
import { PALETTES } from '@/domain/palette';
import { MAX_BREAKS } from '@/domain/records/schema';
import { createGlances } from '@/widgets';
import { at, clockOf, GB, US } from '../support/builders';
import {
  aNight,
  minutesFrom,
  NIGHTS,
  todayShows,
  viewAt,
} from '../support/glances';
import { widgetKit } from '../support/widgetKit';
import {
  barsIn,
  countdownsIn,
  modifiersIn,
  render,
  textsIn,
  undrawableIn,
  viewsIn,
} from '../support/widgetRuntime';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('expo', () =>
  jest.requireActual('../support/widgetKit').expoWithWidgetKit(),
);

/** A launch of the app, which remembers only what it stored. */
async function launch(time, shifts = [aNight()], rest = {}) {
  const view = viewAt(time, shifts, rest);
  for (const glance of createGlances()) await glance.show(view);
  return view;
}

function activityAt(now, colorScheme = 'light') {
  const [{ props, staleAt }] = widgetKit.activities;
  return render(widgetKit.layouts.ShiftActivity, props, {
    colorScheme,
    isStale: now >= staleAt,
  });
}
const bannerAt = (time) => textsIn(activityAt(at(time)).banner);
const ids = () => widgetKit.activities.map((activity) => activity.getId());

beforeEach(() => {
  widgetKit.reset();
  return AsyncStorage.clear();
});

describe('what it shows', () => {
  test.each([
    [
      'before the shift',
      '2027-01-12 18:30',
      'Shift starts',
      '2027-01-12 19:00',
    ],
    ['working', '2027-01-12 23:00', 'Meal break', '2027-01-13 01:30'],
    ['on a break', '2027-01-13 01:40', 'Break ends', '2027-01-13 02:15'],
    [
      'after the last break',
      '2027-01-13 06:00',
      'Shift ends',
      '2027-01-13 07:00',
    ],
  ])(
    '%s, every presentation counts to the next event and then to the finish',
    async (_, time, event, until) => {
      await launch(time);
      for (const [now, label, end] of [
        [time, event, until],
        [until, 'Shift time left', '2027-01-13 07:00'],
      ]) {
        for (const scheme of ['light', 'dark']) {
          const parts = activityAt(at(now), scheme);
          for (const name of ['banner', 'bannerSmall', 'expandedBottom']) {
            expect(textsIn(parts[name])).toContain(label);
            expect(barsIn(parts[name])[0].upper).toBe(at(end));
          }
          for (const name of [
            'banner',
            'bannerSmall',
            'compactTrailing',
            'expandedTrailing',
          ]) {
            expect(countdownsIn(parts[name])).toMatchObject([
              { upper: at(end) },
            ]);
          }
          for (const name of ['compactLeading', 'minimal', 'expandedLeading']) {
            expect(
              modifiersIn(parts[name], 'accessibilityLabel'),
            ).toMatchObject([{ label }]);
          }
          expect(barsIn(parts.minimal)).toMatchObject([{ upper: at(end) }]);
          expect(Object.values(parts).flatMap(undrawableIn)).toEqual([]);
        }
      }
    },
  );

  test.each(NIGHTS)(
    'with the app never opened again, it is true at every minute of %s',
    async (_, date) => {
      for (const opened of [
        `${date} 18:30`,
        `${date} 19:05`,
        `${date} 22:35`,
      ]) {
        const view = await launch(opened, [aNight(date)]);
        const [{ start, end, breaks }] = view.timelines;
        const firstBoundary = todayShows(view, at(opened)).until;
        const tiles = breaks.flatMap((item) => [
          clockOf(item.start),
          `${item.plannedMinutes}m`,
        ]);
        for (const now of minutesFrom(opened, 14)) {
          const { banner } = activityAt(now);
          const { label, until } = todayShows(view, now);
          const truth =
            now < firstBoundary
              ? {
                  texts: [label, `at ${clockOf(until)}`, ...tiles],
                  timer: { upper: until },
                }
              : {
                  texts: ['Shift time left', '19:00 – 07:00', ...tiles],
                  timer: { lower: start, upper: end },
                };
          expect({
            texts: textsIn(banner),
            timer: countdownsIn(banner)[0],
          }).toMatchObject(truth);
          expect(barsIn(banner).slice(1)).toEqual(
            breaks.map((item) => ({ lower: item.start, upper: item.end })),
          );
        }
      }
    },
  );

  test('a break’s colour and icon go when the break ends', async () => {
    await launch('2027-01-13 01:40');
    const look = (time) => {
      const { banner, compactLeading } = activityAt(at(time));
      return [
        modifiersIn(banner, 'activityBackgroundTint')[0].color,
        viewsIn(compactLeading)[0].props.systemName,
      ];
    };
    expect(look('2027-01-13 02:14')).toEqual([
      PALETTES.light.meal.tint,
      'hourglass',
    ]);
    expect(look('2027-01-13 02:15')).toEqual([
      PALETTES.light.card,
      'flag.checkered',
    ]);
  });

  test('it promises no break that comes after its own eight hours', async () => {
    await launch('2027-01-12 19:00', [
      aNight('2027-01-12', { breaks: [{ at: '04:00' }] }),
    ]);
    expect(bannerAt('2027-01-12 19:00')).toEqual([
      'Shift time left',
      '19:00 – 07:00',
      '04:00',
      '30m',
    ]);
  });

  test('the fullest shift fits in 4 KB and counts the breaks left out', async () => {
    const breaks = Array.from({ length: MAX_BREAKS }, (_, index) => ({
      at: formatClock(22 * 60 + index * 20, GB),
      length: 10,
      type: 'comfort',
    }));
    const shifts = [aNight('2027-01-12', { breaks })];
    await launch('2027-01-12 20:00', shifts, { locale: US });
    expect(bannerAt('2027-01-12 20:00').at(-1)).toBe('+15 more');
    await launch('2027-01-13 02:35', shifts, { locale: US });
    expect(barsIn(activityAt(at('2027-01-13 02:35')).banner)).toHaveLength(7);
  });
});

describe('its life', () => {
  test('it starts within an hour of the shift, with the app open, and opens Today', async () => {
    await launch('2027-01-12 17:59');
    await launch('2027-01-12 18:00', [aNight()], { visible: false });
    expect(ids()).toEqual([]);
    await launch('2027-01-12 18:00');
    expect(widgetKit.activities).toMatchObject([{ url: 'kettletime://today' }]);
  });

  test('a restart picks it up, and leaves it alone if nothing has changed', async () => {
    await launch('2027-01-12 20:00');
    await launch('2027-01-12 20:30');
    expect(ids()).toEqual(['activity-1']);
    expect(widgetKit.updates).toBe(0);
  });

  test('one that the app has no note of is updated or replaced, never doubled', async () => {
    await launch('2027-01-12 20:00');
    await AsyncStorage.clear();
    await launch('2027-01-12 22:35', [aNight()], { visible: false });
    expect(ids()).toEqual(['activity-1']);
    expect(widgetKit.updates).toBe(1);
    await launch('2027-01-12 22:36');
    expect(ids()).toEqual(['activity-2']);
  });

  test('it follows an edit, also one that syncs in the background', async () => {
    await launch('2027-01-12 20:00');
    await launch(
      '2027-01-12 22:00',
      [aNight('2027-01-12', { breaks: [{ at: '23:15' }] })],
      { visible: false },
    );
    expect(ids()).toEqual(['activity-1']);
    expect(bannerAt('2027-01-12 23:14')).toEqual([
      'Meal break',
      'at 23:15',
      '23:15',
      '30m',
    ]);
  });

  test('on a long shift, opening the app renews it until it lasts to the finish', async () => {
    await launch('2027-01-12 19:00');
    await launch('2027-01-13 01:30');
    expect(ids()).toEqual(['activity-2']);
    await launch('2027-01-13 04:30');
    expect(ids()).toEqual(['activity-2']);
  });

  test('one that iOS ended after eight hours is cleared away, not left beside the new one', async () => {
    const [, glance] = createGlances();
    await glance.show(viewAt('2027-01-12 19:00', [aNight()]));
    const [expired] = widgetKit.activities;
    widgetKit.activities = [];
    await glance.show(viewAt('2027-01-13 04:00', [aNight()]));
    expect(expired.dismissal).toBe('immediate');
    expect(ids()).toEqual(['activity-2']);
  });

  test('a refused renewal keeps the old one, brought up to date', async () => {
    await launch('2027-01-12 19:00');
    widgetKit.activitiesEnabled = false;
    await launch('2027-01-13 01:30');
    expect(ids()).toEqual(['activity-1']);
    expect(bannerAt('2027-01-13 01:30')).toContain('Break ends');
  });

  test('with Live Activities switched off, the app carries on and tries again later', async () => {
    widgetKit.activitiesEnabled = false;
    await launch('2027-01-12 20:00');
    widgetKit.activitiesEnabled = true;
    await launch('2027-01-12 20:01');
    expect(ids()).toHaveLength(1);
  });

  test.each([
    ['finishes', '2027-01-13 07:00', [aNight(), aNight('2027-01-13')]],
    [
      'is ended early',
      '2027-01-12 21:00',
      [aNight('2027-01-12', { status: 'completed', finishSec: 7200 })],
    ],
    ['is removed', '2027-01-12 21:00', []],
  ])('it goes at once when the shift %s', async (_, time, shifts) => {
    await launch('2027-01-12 20:00');
    const [activity] = widgetKit.activities;
    await launch(time, shifts, { visible: false });
    expect(activity.dismissal).toBe('immediate');
    expect(ids()).toEqual([]);
  });
});
