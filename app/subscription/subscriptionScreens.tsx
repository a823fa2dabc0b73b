import { PaywallScreen } from './PaywallScreen';
import { RootStack } from '../navigation/rootStack';

export const subscriptionScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={{ title: 'Full version' }} />
  </RootStack.Group>
);
