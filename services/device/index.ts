import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import type { Device } from '../interfaces/device';
import { onBackgroundRefresh } from './backgroundRefresh';
import { after, newId } from './common';

// iOS is "inactive" under a system dialog, with the app still in view.
const isVisible = () => AppState.currentState !== 'background';

export const createDevice = (): Device => ({
  platform: Platform.OS === 'ios' && Platform.isPad ? 'tablet' : 'phone',
  now: () => Date.now(),
  // Hermes keeps the old zone after travel, so the system is asked first.
  zone: () =>
    getCalendars()[0].timeZone ??
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  locale() {
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      tag: getLocales()[0].languageTag,
      hour12: uses24hourClock === false,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY || 7,
      // Hermes hands the name to NSCalendar as it is.
      gregorian: Platform.OS === 'ios' ? 'gregorian' : undefined,
    };
  },
  newId,
  after,
  isVisible,
  onVisibilityChange(handler) {
    AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') handler(state === 'active');
    });
  },
  onReconnect(handler) {
    addNetworkStateListener(({ isConnected }) => {
      if (isConnected) handler();
    });
  },
  onBackgroundRefresh,
});
