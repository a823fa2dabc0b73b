import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductId } from '@/src/models/entitlement';
import type { SubscriptionProduct } from '@/src/models/subscriptionProduct';
import { sizes, spacing } from '@/src/themes/spacing';

import { PlanOption } from './PlanOption';
import { LoadingState } from '../feedback/LoadingState';

interface PlanPickerProps {
  products: readonly SubscriptionProduct[];
  selectedId: ProductId | undefined;
  isLoading: boolean;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function PlanPicker({
  products,
  selectedId,
  isLoading,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement | null {
  if (isLoading) {
    return (
      <View style={styles.loading}>
        <LoadingState />
      </View>
    );
  }
  if (products.length === 0) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {products.map((product) => (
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

const styles = StyleSheet.create({
  // The height of two options, so that the content below does not move when they load.
  loading: { height: 2 * (sizes.mainTouchTarget + spacing.sm) },
  options: { gap: spacing.sm },
});
