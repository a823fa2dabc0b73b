import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { useBillingRequest } from '@/src/hooks/subscription/useBillingRequest';
import { useIsPro } from '@/src/hooks/useIsPro';
import { useShowMessage } from '@/src/hooks/useShowMessage';

import { PaywallOffer } from './PaywallOffer';
import type { ScreenProps } from '../navigation/rootStack';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const isPro = useIsPro();
  const showMessage = useShowMessage();
  // Held here because `PaywallOffer` unmounts as soon as `isPro` changes, before the request resolves.
  const request = useBillingRequest((type) => {
    showMessage(type === 'buy' ? 'Full version unlocked.' : 'Full version restored.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (!isPro) {
    return <PaywallOffer request={request} />;
  }
  return (
    <ScrollScreen footer={<ActionButton label="Continue" icon="check" onPress={navigation.goBack} />}>
      <EmptyState
        icon="lock-open-check-outline"
        title="You have the full version"
        message="You can manage your subscription in Settings."
      />
    </ScrollScreen>
  );
}
