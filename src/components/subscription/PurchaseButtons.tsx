import type { ReactElement } from 'react';

import type { BillingRequest } from '@/src/hooks/subscription/useBillingRequest';
import { formatRenewalPrice, type SubscriptionProduct } from '@/src/models/subscriptionProduct';

import { ActionButton } from '../controls/ActionButton';

interface PurchaseButtonsProps {
  /** `undefined` until the store has returned a price. */
  product: SubscriptionProduct | undefined;
  request: BillingRequest;
}

/** During a request, Cancel replaces the button that was not pressed, so a double tap cannot cancel. */
export function PurchaseButtons({ product, request }: PurchaseButtonsProps): ReactElement {
  const { pendingType } = request;
  const buyButton = (
    <ActionButton
      label={product ? `Buy for ${formatRenewalPrice(product)}` : 'Buy'}
      icon="lock-open-outline"
      isDisabled={!product}
      isLoading={pendingType === 'buy'}
      onPress={() => product && request.buyProduct(product.id)}
    />
  );
  const restoreButton = (
    <ActionButton
      label="Restore purchases"
      icon="restore"
      variant="text"
      isLoading={pendingType === 'restore'}
      onPress={request.restorePurchases}
    />
  );
  const cancelButton = (
    <ActionButton label="Cancel" icon="close" variant="secondary" onPress={request.cancelRequest} />
  );
  return (
    <>
      {pendingType === 'restore' ? cancelButton : buyButton}
      {pendingType === 'buy' ? cancelButton : restoreButton}
    </>
  );
}
