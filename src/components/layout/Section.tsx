import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface SectionProps {
  title: string;
  /** The gap between children: `'sm'` for rows, `'lg'` for form fields. */
  gap?: 'sm' | 'lg';
  children?: ReactNode;
}

export function Section({ title, gap = 'sm', children }: SectionProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.section, { gap: spacing[gap] }]}>
      <Text accessibilityRole="header" variant="titleLarge" style={{ color: colors.primary }}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
