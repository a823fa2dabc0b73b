import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface ChoiceChipsProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  choices: readonly { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A radio group that wraps onto further rows, which Paper's `SegmentedButtons` cannot do. */
export function ChoiceChips<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        const chipColors = isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline };
        return (
          <TouchableRipple
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            borderless
            style={[styles.chip, chipColors]}
          >
            <Text variant="labelLarge" style={{ color: isSelected ? colors.onPrimary : colors.onSurface }}>
              {choice.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.mainTouchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
});
