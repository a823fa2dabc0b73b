import { getReferenceCard } from '@/src/data/referenceCards';

import { ReferenceCardListScreen } from './ReferenceCardListScreen';
import { ReferenceCardScreen } from './ReferenceCardScreen';
import { FeatureGuard } from '../navigation/FeatureGuard';
import { RootStack } from '../navigation/rootStack';

export const referenceScreens = (
  <RootStack.Group
    screenLayout={({ children }) => <FeatureGuard feature="referenceCards">{children}</FeatureGuard>}
  >
    <RootStack.Screen
      name="ReferenceCardList"
      component={ReferenceCardListScreen}
      options={{ title: 'Reference cards' }}
    />
    <RootStack.Screen
      name="ReferenceCard"
      component={ReferenceCardScreen}
      options={({ route }) => ({ title: getReferenceCard(route.params.cardId).title })}
    />
  </RootStack.Group>
);
