import { PALETTES } from '@/domain/palette';
import { createWidgetGlance } from '@/widgets/ios/widgetGlance';
import appConfig from '../../app.config';
import { at, US } from '../support/builders';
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
} from '../support/widgetRuntime';

jest.mock('expo', () =>
  jest.requireActual('../support/widgetKit').expoWithWidgetKit(),
);

const [, { widgets }] = appConfig.plugins.find(
  ([name]) => name === 'expo-widgets',
);
const SIZES = widgets.flatMap(({ ios }) => ios.supportedFamilies);
const MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

/** What iOS shows in a widget of this size at `now`. */
function widgetAt(now, widgetFamily, environment = {}) {
  const { name } = widgets.find(({ ios }) =>
    ios.supportedFamilies.includes(widgetFamily),
  );
  const entry = widgetKit.timelines[name]?.findLast(
    ({ timestamp }) => timestamp <= now,
  );
  return render(widgetKit.layouts[name], entry?.props ?? {}, {
    timestamp: entry?.timestamp,
    widgetFamily,
    colorScheme: 'light',
    widgetContentMargins: MARGINS,
    ...environment,
  });
}

const wordsIn = (node) =>
  [
    ...textsIn(node),
    ...modifiersIn(node, 'accessibilityLabel').map(({ label }) => label),
  ].join(' | ');
const groundOf = (node) =>
  modifiersIn(node, 'containerBackground')[0].style.color;
const planOnFriday = (rest) =>
  createWidgetGlance().show(viewAt('2027-01-08 12:00', [aNight()], rest));

beforeEach(() => widgetKit.reset());

describe.each(SIZES)('%s', (size) => {
  test('names the app before it has been handed anything', () => {
    const widget = widgetAt(0, size);
    expect(wordsIn(widget)).toContain('Kettletime');
    expect(groundOf(widget)).toBeDefined();
  });

  test.each([
    ['days before the shift', '2027-01-09 12:00', 'Shift starts'],
    [
      'before the shift',
      '2027-01-12 12:00',
      'Shift starts',
      '2027-01-11 19:00',
      '2027-01-12 19:00',
    ],
    [
      'working',
      '2027-01-12 20:00',
      'Comfort break',
      '2027-01-12 19:00',
      '2027-01-12 22:30',
    ],
    [
      'on a break',
      '2027-01-13 01:45',
      'Break ends',
      '2027-01-13 01:30',
      '2027-01-13 02:15',
    ],
    [
      'after the last break',
      '2027-01-13 05:00',
      'Shift ends',
      '2027-01-13 04:45',
      '2027-01-13 07:00',
    ],
    ['finished', '2027-01-13 07:00', 'Shift finished'],
    ['with no shift', '2027-01-14 00:00', 'No shift planned'],
  ])('%s, it says so in light and dark and opens Today', async (...row) => {
    const [, time, label, from, to] = row;
    await planOnFriday();
    const timers =
      from && size !== 'accessoryInline'
        ? [{ lower: at(from), upper: at(to) }]
        : [];
    for (const colorScheme of ['light', 'dark']) {
      const widget = widgetAt(at(time), size, { colorScheme });
      expect(wordsIn(widget)).toContain(label);
      expect(countdownsIn(widget)).toEqual(timers);
      expect(barsIn(widget)).toEqual(timers);
      expect(undrawableIn(widget)).toEqual([]);
      expect(groundOf(widget)).toBeDefined();
      expect(modifiersIn(widget, 'widgetURL')).toMatchObject([
        { url: 'kettletime://today' },
      ]);
    }
  });
});

test.each(NIGHTS)(
  'with the app closed, the widget agrees with Today at every minute of %s',
  async (_, date) => {
    const view = viewAt(`${date} 17:00`, [aNight(date)]);
    await createWidgetGlance().show(view);
    for (const now of minutesFrom(`${date} 17:00`, 34)) {
      const widget = widgetAt(now, 'systemSmall');
      const [, label] = textsIn(widget);
      expect({ now, label, until: countdownsIn(widget)[0]?.upper }).toEqual({
        now,
        ...todayShows(view, now),
      });
    }
  },
);

test('the medium widget lists the breaks still to come, on the device’s clock', async () => {
  await planOnFriday({ locale: US });
  expect(textsIn(widgetAt(at('2027-01-12 23:00'), 'systemMedium'))).toEqual([
    'Working',
    'Meal break',
    'at 1:30 AM',
    'Tue, Jan 12',
    '7:00 PM – 7:00 AM',
    '1:30 AM – 2:15 AM',
    '4:30 AM – 4:45 AM',
  ]);
});

test('a shift more than a day away always shows its date', async () => {
  await planOnFriday();
  for (const size of SIZES) {
    expect(wordsIn(widgetAt(at('2027-01-11 18:59'), size))).toContain('12 Jan');
  }
});

test.each(['light', 'dark'])(
  'in %s, the whole card takes a break’s colour',
  async (colorScheme) => {
    await planOnFriday();
    const ground = (time) =>
      groundOf(widgetAt(at(time), 'systemSmall', { colorScheme }));
    expect(ground('2027-01-12 20:00')).toBe(PALETTES[colorScheme].card);
    expect(ground('2027-01-12 22:30')).toBe(PALETTES[colorScheme].comfort.tint);
    expect(ground('2027-01-13 01:30')).toBe(PALETTES[colorScheme].meal.tint);
  },
);

test('on a tinted Home Screen no fill hides its text', async () => {
  await planOnFriday();
  const widget = widgetAt(at('2027-01-12 20:00'), 'systemMedium', {
    widgetRenderingMode: 'accented',
  });
  const fills = modifiersIn(widget, 'background').map(
    ({ style }) => style.color,
  );
  expect(new Set(fills)).toEqual(new Set(['clear']));
});

test('on iOS 16 the widget brings its own margins and background', async () => {
  await planOnFriday();
  const widget = widgetAt(at('2027-01-12 20:00'), 'systemSmall', {
    widgetContentMargins: undefined,
  });
  expect(modifiersIn(widget, 'padding')[0].all).toBe(16);
  expect(modifiersIn(widget, 'background')[0].style.color).toBe(
    PALETTES.light.card,
  );
});

test('widgets reload when the plan changes, and not because time has passed', async () => {
  const glance = createWidgetGlance();
  await glance.show(viewAt('2027-01-12 20:00', [aNight()]));
  widgetKit.reloads = 0;
  await glance.show(viewAt('2027-01-12 21:10', [aNight()]));
  expect(widgetKit.reloads).toBe(0);

  const synced = aNight('2027-01-12', { breaks: [{ at: '23:00' }] });
  await glance.show(viewAt('2027-01-12 21:11', [synced], { visible: false }));
  expect(textsIn(widgetAt(at('2027-01-12 21:11'), 'accessoryInline'))).toEqual([
    'Meal break at 23:00',
  ]);
});
