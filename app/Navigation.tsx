import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import { PALETTES } from '@/domain/palette';
import type { Routes } from '@/hooks/useRoutes';
import { followBrowserHistory } from './browserHistory';
import { guarded, later, loadScreens } from './screenLoading';
import { TabNavigator } from './TabNavigator';

const FETCH_THE_REST_AFTER = 1000;

const PAGES = [
  ['ShiftEditor', later('ShiftEditor')],
  ['TemplateEditor', later('TemplateEditor')],
  ['Rotation', later('RotationEditor')],
  ['Correction', later('CorrectionEditor')],
  ['Schedule', later('Schedule')],
  ['Hours', later('Hours')],
  ['Import', later('Import')],
  ['Paywall', later('Paywall')],
] as const;

const Stack = createNativeStackNavigator<Routes>();
const root = createNavigationContainerRef<Routes>();
const onStateChange =
  Platform.OS === 'web' ? followBrowserHistory(root) : undefined;

/** Widgets open `kettletime://today`. A browser keeps one address, so any static host serves it. */
const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS !== 'web',
  prefixes: ['kettletime://'],
  config: { screens: { Tabs: { screens: { Today: 'today' } } } },
};

export function showToday(closePages: boolean) {
  if (root.isReady() && (closePages || root.getRootState()?.index === 0)) {
    root.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }
}

export const Navigation = memo(function Navigation() {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === PALETTES.dark,
      colors: {
        primary: colors.accent.text,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.error.fill,
      },
    }),
    [colors],
  );

  useEffect(() => {
    // So that they still open once the network has gone. A screen fetches again if this fails.
    const timer = setTimeout(
      () => loadScreens().catch(() => undefined),
      FETCH_THE_REST_AFTER,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      ref={root}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={onStateChange}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {PAGES.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
