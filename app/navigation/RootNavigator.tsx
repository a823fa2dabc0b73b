import { NavigationContainer } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';

import { HeaderButton, ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { useStores } from '@/src/contexts/StoresContext';
import { useEntitlementRefresh } from '@/src/hooks/useEntitlementRefresh';
import { createNavigationTheme } from '@/src/themes/theme';

import { HomeTabs } from './HomeTabs';
import { RootStack } from './rootStack';
import { BackupScreen } from '../backup/BackupScreen';
import { RestoreScreen } from '../backup/RestoreScreen';
import { calculatorScreens } from '../calculators/calculatorScreens';
import { exportScreens } from '../export/exportScreens';
import { logScreens } from '../logs/logScreens';
import { recordScreens } from '../records/recordScreens';
import { referenceScreens } from '../reference/referenceScreens';
import { reviseScreens } from '../revise/reviseScreens';
import { ChangeRouteScreen } from '../routePicker/ChangeRouteScreen';
import { WelcomeScreen } from '../routePicker/WelcomeScreen';
import { subscriptionScreens } from '../subscription/subscriptionScreens';

function renderHeader({ options, back, navigation }: NativeStackHeaderProps): ReactElement {
  const backButton = back && <HeaderButton icon="arrow-left" label="Back" onPress={navigation.goBack} />;
  return (
    <ScreenHeader
      title={options.title ?? ''}
      leftAction={options.headerLeft?.({}) ?? backButton}
      rightActions={options.headerRight?.({})}
    />
  );
}

/** No screen uses a modal presentation: on iOS it would cover Paper's dialogs and the snackbar. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const hasProfile = useStore(useStores().profile, (state) => state.value !== null);
  useEntitlementRefresh();

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <RootStack.Navigator screenOptions={{ header: renderHeader }}>
        {hasProfile ? (
          <>
            <RootStack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
            <RootStack.Screen
              name="ChangeRoute"
              component={ChangeRouteScreen}
              options={{ title: 'Change route' }}
            />
            <RootStack.Screen name="Backup" component={BackupScreen} options={{ title: 'Back up' }} />
            {reviseScreens}
            {calculatorScreens}
            {recordScreens}
            {exportScreens}
            {logScreens}
            {referenceScreens}
            {subscriptionScreens}
          </>
        ) : (
          <RootStack.Screen name="Welcome" component={WelcomeScreen} options={{ title: 'Field Ticket' }} />
        )}
        {/* The key changes when onboarding ends, which closes this screen along with Welcome. */}
        <RootStack.Screen
          name="Restore"
          navigationKey={hasProfile ? 'settings' : 'onboarding'}
          component={RestoreScreen}
          options={{ title: 'Restore from a backup' }}
        />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
