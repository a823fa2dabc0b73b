import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';

import { useRootNavigation } from './rootStack';

/** The body of a paid screen for a free user. */
export function LockedState(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ScrollScreen
      footer={
        <ActionButton
          label="See the full version"
          icon="lock-open-outline"
          onPress={() => navigation.navigate('Paywall')}
        />
      }
    >
      <EmptyState icon="lock-outline" title="This is part of the full version" />
    </ScrollScreen>
  );
}
