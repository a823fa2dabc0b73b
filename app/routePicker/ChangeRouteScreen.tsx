import type { ReactElement } from 'react';

import { Disclaimer } from '@/src/components/feedback/Disclaimer';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';

import { RouteOptions } from './RouteOptions';
import type { ScreenProps } from '../navigation/rootStack';

export function ChangeRouteScreen({ navigation }: ScreenProps<'ChangeRoute'>): ReactElement {
  return (
    <ScrollScreen>
      <SecondaryText>Changing route keeps all your progress.</SecondaryText>
      <RouteOptions onSaved={() => navigation.popTo('Home')} />
      <Disclaimer />
    </ScrollScreen>
  );
}
