import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { getCalendars } from 'expo-localization';
import { defineTask } from 'expo-task-manager';
import { createDevice } from '@/services/device';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }],
}));

test('the zone, clock format and first weekday are read from the system each time', () => {
  const device = createDevice();
  const habits = () => [
    device.zone(),
    device.locale().hour12,
    device.locale().firstWeekday,
  ];
  getCalendars.mockReturnValue([
    { timeZone: 'America/Chicago', uses24hourClock: false, firstWeekday: 1 },
  ]);
  expect(habits()).toEqual(['America/Chicago', true, 7]);
  getCalendars.mockReturnValue([
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
  ]);
  expect(habits()).toEqual(['Europe/Berlin', false, 1]);
});

test('background refresh is asked for every 15 minutes, and reports how it went', async () => {
  const refresh = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error());
  createDevice().onBackgroundRefresh(refresh);
  const [name, task] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await task(), await task()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});
