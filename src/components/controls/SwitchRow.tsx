import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, Text, TouchableRipple } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <TouchableRipple role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View aria-hidden style={styles.row}>
        <Text variant="titleSmall" style={styles.label}>
          {label}
        </Text>
        <Switch value={isOn} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    pointerEvents: 'none',
  },
  label: { flex: 1 },
});
