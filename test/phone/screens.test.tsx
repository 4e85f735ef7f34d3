import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createApp } from '@/app/createApp';
import { createTestDevice } from '../support/device';
import { createWorld } from '../support/world';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library brings no stand-ins for its Android modules, and asks for them on import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const find = async (id) =>
  (await screen.findAllByTestId(id, {}, { timeout: 60_000 }))[0];

async function press(...ids) {
  for (const id of ids) {
    const element = await find(id);
    await act(async () => fireEvent.press(element));
  }
}

/** Answers the system's picker as the library does, and gives what it was handed. */
async function pick(id, utc) {
  if (Platform.OS === 'android') await press(id);
  const props =
    Platform.OS === 'ios'
      ? (await find(id)).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => props.onValueChange({}, new Date(utc)));
  return props;
}

test('a night shift is planned with the system’s pickers, and every screen draws', async () => {
  const phone = createTestDevice(createWorld('2027-01-12 20:00'), {
    pro: true,
  });
  const App = createApp(phone.newServices());
  render(<App />);

  await press('new-shift');
  expect(await pick('shift-start', '2020-01-01T22:00Z')).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2020-01-01T09:00Z'),
  });
  await pick('shift-finish', '2020-01-01T06:00Z');
  await pick('shift-date', '2027-01-13T12:00Z');
  await press(
    'auto-schedule',
    'close-sheet',
    'add-break',
    'save-break',
    'save-as-template',
  );
  fireEvent.changeText(await find('template-name'), 'Nights');
  await press('save-template', 'save-shift');
  expect(await find('countdown')).toHaveTextContent('26:00:00');
  expect(phone.alerts()).toEqual(['01:45 start', '02:15 end']);

  await press(
    'view-list',
    'open-schedule',
    'schedule-shift',
    'close-sheet',
    'schedule-month',
  );
  await press(
    'open-hours',
    'hours-dates',
    'back',
    'new-rotation',
    'preset-dupont',
    'back',
  );
  await press('paste-rota', 'import-confirm', 'back', 'back');
  await press(
    'tab-templates',
    'edit-template',
    'save-template',
    'tab-settings',
    'open-paywall',
    'buy',
  );
  expect(await find('tier')).toHaveTextContent('Pro');
}, 240_000);
