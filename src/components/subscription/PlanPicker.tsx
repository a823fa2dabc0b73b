import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductsState } from '@/src/hooks/subscription/useProducts';
import type { ProductId } from '@/src/models/entitlement';
import { sizes, spacing } from '@/src/themes/spacing';

import { BillingNotice } from './BillingNotice';
import { PlanOption } from './PlanOption';
import { ActionButton } from '../controls/ActionButton';
import { LoadingState } from '../feedback/LoadingState';
import { StatusCard } from '../feedback/StatusCard';

interface PlanPickerProps {
  productsState: ProductsState;
  selectedId: ProductId | undefined;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
  onRetry: () => void;
}

/** The store's plans, or the loading or error state of their query. */
export function PlanPicker({
  productsState,
  selectedId,
  isDisabled,
  onSelect,
  onRetry,
}: PlanPickerProps): ReactElement {
  switch (productsState.status) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <LoadingState />
        </View>
      );
    case 'unavailable':
      return <BillingNotice status="unavailable" />;
    case 'failed':
      return (
        <StatusCard tone="error" title="Could not load the prices" message="Check your signal or Wi-Fi.">
          <ActionButton label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
        </StatusCard>
      );
    case 'loaded':
      return (
        <View role="radiogroup" aria-label="Plan" style={styles.options}>
          {productsState.products.map((product) => (
            <PlanOption
              key={product.id}
              product={product}
              isSelected={product.id === selectedId}
              isDisabled={isDisabled}
              onSelect={() => onSelect(product.id)}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  // The height of two options, so that the content below does not move when they load.
  loading: { height: 2 * (sizes.mainTouchTarget + spacing.sm) },
  options: { gap: spacing.sm },
});
