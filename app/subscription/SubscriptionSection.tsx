import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { Section } from '@/src/components/layout/Section';

import { useRootNavigation } from '../navigation/rootStack';

export function SubscriptionSection(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Section title="Subscription">
      <ListRow
        title="See the full version"
        icon="lock-open-outline"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Section>
  );
}
