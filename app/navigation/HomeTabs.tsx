import { type BottomTabHeaderProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton, ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { fonts } from '@/src/themes/fonts';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import type { ScreenProps } from './rootStack';
import { useMockTestExpiry } from '../mockTests/useMockTestExpiry';
import { ReviseTab } from '../revise/ReviseTab';
import { SettingsTab } from '../settings/SettingsTab';
import { ToolsTab } from '../tools/ToolsTab';

const TAB_ICONS = {
  Revise: { focused: 'school', unfocused: 'school-outline' },
  Tools: { focused: 'toolbox', unfocused: 'toolbox-outline' },
  Settings: { focused: 'cog', unfocused: 'cog-outline' },
};

const Tabs = createBottomTabNavigator<Record<keyof typeof TAB_ICONS, undefined>>();

function renderHeader({ route, options }: BottomTabHeaderProps): ReactElement {
  return <ScreenHeader title={route.name} rightActions={options.headerRight?.({ canGoBack: false })} />;
}

export function HomeTabs({ navigation }: ScreenProps<'Home'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The tabs stay mounted under every other screen.
  useMockTestExpiry();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        header: renderHeader,
        tabBarIcon: ({ focused, color }) => (
          <Icon
            source={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            size={sizes.icon}
            color={color}
          />
        ),
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        // The bar has a fixed height, as the platforms' own tab bars do.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: fonts.labelMedium,
        tabBarStyle: { height: sizes.mainTouchTarget + spacing.sm + insets.bottom },
      })}
    >
      <Tabs.Screen
        name="Revise"
        component={ReviseTab}
        options={{
          headerRight: () => (
            <HeaderButton
              icon="magnify"
              label="Search questions"
              onPress={() => navigation.navigate('QuestionSearch')}
            />
          ),
        }}
      />
      <Tabs.Screen name="Tools" component={ToolsTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
