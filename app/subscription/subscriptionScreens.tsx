import { HeaderButton } from '@/src/components/layout/ScreenHeader';

import { LegalScreen } from './LegalScreen';
import { PaywallScreen } from './PaywallScreen';
import { RootStack } from '../navigation/rootStack';

export const subscriptionScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={({ navigation }) => ({
        title: 'Full version',
        headerLeft: () => <HeaderButton icon="close" label="Close" onPress={navigation.goBack} />,
      })}
    />
    <RootStack.Screen name="Terms" component={LegalScreen} options={{ title: 'Terms of use' }} />
    <RootStack.Screen name="Privacy" component={LegalScreen} options={{ title: 'Privacy policy' }} />
  </RootStack.Group>
);
