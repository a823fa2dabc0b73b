import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, type Tone } from '@/src/themes/colors';
import { spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';
import { clampNumber } from '@/src/utils/clampNumber';

interface ProgressMeterProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** A static bar. It is hidden from screen readers, so adjacent text must state the same figure. */
export function ProgressMeter({ fraction, tone = 'info' }: ProgressMeterProps): ReactElement {
  const colors = useColors();
  const { accent } = getToneColors(colors, tone);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      <View
        style={[styles.bar, { width: `${clampNumber(fraction, 0, 1) * 100}%`, backgroundColor: accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: spacing.xs, borderRadius: spacing.xs, overflow: 'hidden' },
  bar: { height: spacing.sm, borderRadius: spacing.xs },
});
