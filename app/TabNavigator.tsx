import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/common/Icon';
import { font } from '@/components/common/type';
import { useColors } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import type { TabRoutes } from '@/hooks/useRoutes';
import { guarded, later } from './screenLoading';
import { Today } from './tabs/Today';

const Tab = createBottomTabNavigator<TabRoutes>();
const Templates = later('Templates');
const Settings = later('Settings');

const tabOptions = (name: string, icon: IconName) => ({
  tabBarButtonTestID: `tab-${name}`,
  tabBarIcon: ({ color }: { color: string }) => (
    <Icon name={icon} size={24} color={color} />
  ),
});

export function TabNavigator() {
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
