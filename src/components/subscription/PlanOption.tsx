import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import {
  formatRenewalPrice,
  type SubscriptionProduct,
  SUBSCRIPTION_NAMES,
} from '@/src/models/subscriptionProduct';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface PlanOptionProps {
  product: SubscriptionProduct;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ product, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactElement {
  const colors = useColors();
  const name = SUBSCRIPTION_NAMES[product.id];
  const price = formatRenewalPrice(product);
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;
  return (
    <TouchableRipple
      role="radio"
      aria-label={`${name}, ${price}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      borderless
      style={[styles.option, { borderColor, backgroundColor: isSelected ? colors.tint : colors.surface }]}
    >
      <View style={styles.content}>
        <Icon
          source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={sizes.icon}
          color={colors.primary}
        />
        <View style={styles.labels}>
          <Text variant="bodyLarge">{name}</Text>
          <Text variant="titleMedium">{price}</Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: sizes.radius, borderWidth: sizes.selectedBorder },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainTouchTarget,
    padding: spacing.md,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
