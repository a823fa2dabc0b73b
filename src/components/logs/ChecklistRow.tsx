import { Checkbox } from 'expo-checkbox';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface ChecklistRowProps {
  itemId: string;
  text: string;
  isTicked: boolean;
  onChange: (itemIds: string[], isTicked: boolean) => void;
}

/** The whole row is one checkbox. The inner box takes no touches and is hidden from screen readers. */
export const ChecklistRow = memo(function ChecklistRow({
  itemId,
  text,
  isTicked,
  onChange,
}: ChecklistRowProps): ReactElement {
  const colors = useColors();
  const rowColors = isTicked
    ? { backgroundColor: colors.tint, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  // expo-checkbox always draws a white tick, and `appBar` is dark in both themes.
  const boxColor = isTicked ? colors.appBar : colors.outline;
  return (
    <TouchableRipple
      role="checkbox"
      aria-label={text}
      aria-checked={isTicked}
      onPress={() => onChange([itemId], !isTicked)}
      borderless
      style={[styles.row, rowColors]}
    >
      <View style={styles.content}>
        <View aria-hidden style={styles.boxContainer}>
          <Checkbox
            value={isTicked}
            color={boxColor}
            accessible={false}
            focusable={false}
            style={styles.box}
          />
        </View>
        <Text variant="bodyLarge" style={styles.text}>
          {text}
        </Text>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: sizes.mainTouchTarget,
    padding: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  boxContainer: { pointerEvents: 'none' },
  box: { width: sizes.icon, height: sizes.icon, borderRadius: spacing.xs },
  text: { flex: 1 },
});
