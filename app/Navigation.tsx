import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  memo,
  useEffect,
  useMemo,
  type ComponentType,
  type ReactNode,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/common/Icon';
import { lazyComponent } from '@/components/common/lazyComponent';
import { CrashView } from '@/components/common/Trouble';
import { font } from '@/components/common/type';
import { useColors } from '@/contexts/ThemeContext';
import { PALETTES } from '@/domain/palette';
import { useLayout } from '@/hooks/useLayout';
import type { Routes, TabRoutes } from '@/hooks/useRoutes';
import { followBrowserHistory } from './browserHistory';
import { Today } from './tabs/Today';

const FETCH_THE_REST_AFTER = 300;

const loadScreens = () => import('./laterScreens');
const later = (name: keyof Awaited<ReturnType<typeof loadScreens>>) =>
  lazyComponent(async () => (await loadScreens())[name] as ComponentType);

const Templates = later('Templates');
const Settings = later('Settings');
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
const Tab = createBottomTabNavigator<TabRoutes>();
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

function Guarded({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <ErrorBoundary
      fallbackRender={(props) => (
        <CrashView
          {...props}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const guarded = ({ children }: { children: ReactNode }) => (
  <Guarded>{children}</Guarded>
);

const tabOptions = (name: string, icon: IconName) => ({
  tabBarButtonTestID: `tab-${name}`,
  tabBarIcon: ({ color }: { color: string }) => (
    <Icon name={icon} size={24} color={color} />
  ),
});

function Tabs() {
  const colors = useColors();
  const { desktop } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guarded}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        ...(desktop
          ? {
              tabBarPosition: 'left',
              tabBarActiveTintColor: colors.accent.text,
              tabBarActiveBackgroundColor: colors.accent.tint,
              tabBarLabelStyle: font('SemiBold', 16, 22),
              tabBarStyle: { minWidth: 220, paddingTop: 20 },
            }
          : {
              tabBarLabelPosition: 'below-icon',
              tabBarLabelStyle: font('SemiBold', 12, 16, { fixed: true }),
              tabBarAllowFontScaling: false,
              tabBarItemStyle: { paddingTop: 10 },
              tabBarStyle: { height: Math.max(80, 64 + bottom) },
            }),
      }}
    >
      <Tab.Screen
        name="Today"
        component={Today}
        options={tabOptions('today', 'clock')}
      />
      <Tab.Screen
        name="Templates"
        component={Templates}
        options={tabOptions('templates', 'copy')}
      />
      <Tab.Screen
        name="Settings"
        component={Settings}
        options={tabOptions('settings', 'settings')}
      />
    </Tab.Navigator>
  );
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
        <Stack.Screen name="Tabs" component={Tabs} />
        {PAGES.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
