import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';

interface IconTextProps {
  icon: string;
  color: string;
  children: ReactNode;
}

/** A short title with a leading icon in the same colour. */
export function IconText({ icon, color, children }: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon source={icon} size={sizes.icon} color={color} />
      <Text variant="titleMedium" style={[styles.text, { color }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
