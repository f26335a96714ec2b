import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { TEXT_STYLES } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { TabParamList } from '@/types/navigation';

import { LibraryScreen } from './tabs/LibraryScreen';
import { MistakesScreen } from './tabs/MistakesScreen';
import { StatsScreen } from './tabs/StatsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Library: 'library', Mistakes: 'bookmarks', Stats: 'stats-chart' } as const;
const TAB_BAR_HEIGHT = 62;

export function TabNavigator(): ReactElement {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => haptics.playEffect('selection') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TEXT_STYLES.badge, fontFamily: 'System' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
        tabBarIcon: ({ focused }) => {
          const icon = TAB_ICONS[route.name];
          return (
            <Icon
              name={focused ? icon : `${icon}-outline`}
              size={24}
              color={focused ? 'success' : 'textMuted'}
            />
          );
        },
      })}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Mistakes" component={MistakesScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
    </Tab.Navigator>
  );
}
