import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { BenefitList } from '@/src/components/subscription/BenefitList';
import { BillingNotice } from '@/src/components/subscription/BillingNotice';
import { PlanPicker } from '@/src/components/subscription/PlanPicker';
import { PurchaseButtons } from '@/src/components/subscription/PurchaseButtons';
import type { BillingRequest } from '@/src/hooks/subscription/useBillingRequest';
import { useProducts } from '@/src/hooks/subscription/useProducts';
import type { ProductId } from '@/src/models/entitlement';
import type { SubscriptionProduct } from '@/src/models/subscriptionProduct';
import { STORE_NAME } from '@/src/services/billing/storefront';

import { useRootNavigation } from '../navigation/rootStack';

/** The body of the Paywall for a user without the full version. */
export function PaywallOffer({ request }: { request: BillingRequest }): ReactElement {
  const navigation = useRootNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const { productsState, reloadProducts } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const products = productsState.status === 'loaded' ? productsState.products : [];
  const selectedProduct: SubscriptionProduct | undefined =
    products.find(({ id }) => id === selectedId) ?? products[0];
  const { failureStatus, pendingType } = request;
  const noticeStatus = failureStatus ?? (productsState.status === 'unavailable' ? 'unavailable' : null);
  const retryButton = (
    <ActionButton label="Try again" icon="refresh" variant="secondary" onPress={reloadProducts} />
  );

  useEffect(() => {
    if (failureStatus) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [failureStatus]);

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      footer={<PurchaseButtons product={selectedProduct} request={request} />}
    >
      {noticeStatus && <BillingNotice status={noticeStatus} />}
      {productsState.status === 'unavailable' && retryButton}
      {productsState.status === 'failed' && (
        <StatusCard tone="error" title="Could not load the prices" message="Check your signal or Wi-Fi.">
          {retryButton}
        </StatusCard>
      )}
      <Text accessibilityRole="header" variant="headlineSmall">
        For the test and the job
      </Text>
      <PlanPicker
        products={products}
        isLoading={productsState.status === 'loading'}
        selectedId={selectedProduct?.id}
        isDisabled={pendingType !== null}
        onSelect={setSelectedId}
      />
      <SecondaryText>
        Renews automatically at the price shown. To stop, cancel in {STORE_NAME} at least 24 hours before it
        renews. The free version works without subscribing.
      </SecondaryText>
      {/* After the renewal terms, which Google Play requires to be visible with no further action. */}
      <BenefitList />
      <ButtonRow>
        <ActionButton
          label="Terms of use"
          variant="text"
          onPress={() => navigation.navigate('Terms')}
          style={rowButtonStyle}
        />
        <ActionButton
          label="Privacy policy"
          variant="text"
          onPress={() => navigation.navigate('Privacy')}
          style={rowButtonStyle}
        />
      </ButtonRow>
    </ScrollScreen>
  );
}
