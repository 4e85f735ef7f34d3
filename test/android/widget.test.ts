import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, PixelRatio } from 'react-native';
import { PALETTES } from '@/domain/palette';
import { createWidgetGlance } from '@/widgets/android/widgetGlance';
import appConfig from '../../app.config';
import { at, US } from '../support/builders';
import { aNight, viewAt } from '../support/glances';

jest.mock('react-native-android-widget', () => {
  const { NativeModules: modules } = jest.requireActual('react-native');
  modules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const [
  ,
  {
    widgets: [{ name: widgetName }],
  },
] = appConfig.plugins.find(([name]) => name === 'react-native-android-widget');
const placed = { widgetName, widgetId: 7, width: 330, height: 200 };
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
getWidgetInfo.mockImplementation(async (name) =>
  name === widgetName ? [placed] : [],
);
const headless = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();
const fontScale = jest.spyOn(PixelRatio, 'getFontScale');
jest.useFakeTimers();

let glance;
beforeEach(async () => {
  await AsyncStorage.clear();
  drawWidgetById.mockClear();
  fontScale.mockReturnValue(1);
  glance = createWidgetGlance();
});

function open(time, shifts) {
  jest.setSystemTime(at(time));
  return glance.show(viewAt(time, shifts, { locale: US }));
}

/** Android asks for a picture while the app is closed. */
function systemAsks(time, size = {}) {
  jest.setSystemTime(at(time));
  createWidgetGlance();
  const [, task] = headless.mock.lastCall;
  return task()({ ...placed, ...size, widgetAction: 'WIDGET_UPDATE' });
}

const picture = () => drawWidgetById.mock.lastCall[0];
const textsOf = ({ props, children = [] }) =>
  [props.text ?? [], ...children.map(textsOf)].flat();
const texts = () => textsOf(picture().light);

test('the widget shows the shift’s date and break times, in light and dark, and opens Today', async () => {
  await open('2027-01-12 12:00', [aNight()]);
  for (const scheme of ['light', 'dark']) {
    expect(textsOf(picture()[scheme])).toEqual([
      'Tue, Jan 12',
      '7:00 PM – 7:00 AM',
      ...['Comfort break', '10:30 PM – 10:45 PM'],
      ...['Meal break', '1:30 AM – 2:15 AM'],
      ...['Comfort break', '4:30 AM – 4:45 AM'],
    ]);
    expect(picture()[scheme].props).toMatchObject({
      backgroundColor: PALETTES[scheme].card,
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'kettletime://today' },
    });
  }
});

test('its picture is the same before, during and after the shift, so it can’t go stale', async () => {
  await open('2027-01-10 12:00', [aNight()]);
  const first = picture();
  for (const time of [
    '2027-01-12 20:00',
    '2027-01-13 01:40',
    '2027-01-13 08:00',
  ]) {
    await systemAsks(time);
    expect(picture()).toEqual(first);
  }
  expect(drawWidgetById).toHaveBeenCalledTimes(4);
});

test('with the app closed it moves on to the next shift, and then to none', async () => {
  await open('2027-01-12 12:00', [
    aNight(),
    aNight('2027-01-14', { breaks: [] }),
  ]);
  await systemAsks('2027-01-13 07:20');
  expect(texts()).toEqual(['Thu, Jan 14', '7:00 PM – 7:00 AM', 'No breaks']);
  await systemAsks('2027-01-16 00:20');
  expect(texts()).toEqual(['No shift planned', 'Tap to plan one']);
});

test.each([
  ['at its smallest', { width: 180, height: 110 }, 1],
  ['with very large text', {}, 1.8],
])('%s it still gives every break’s time', async (_, size, scale) => {
  fontScale.mockReturnValue(scale);
  await open('2027-01-12 12:00', [aNight()]);
  await systemAsks('2027-01-12 12:01', size);
  expect(texts().at(-1)).toBe('Breaks at 10:30 PM, 1:30 AM, 4:30 AM');
});

test('added before the app has ever run, it asks for the app', async () => {
  await systemAsks('2027-01-12 12:00');
  expect(texts()).toContain('Open Kettletime');
});

test('it is redrawn when the plan changes, and not because time has passed', async () => {
  await open('2027-01-12 12:00', [aNight()]);
  await open('2027-01-12 13:00', [aNight()]);
  expect(drawWidgetById).toHaveBeenCalledTimes(1);
  await open('2027-01-12 13:01', [aNight('2027-01-12', { finish: '06:00' })]);
  expect(texts()).toContain('7:00 PM – 6:00 AM');
});
