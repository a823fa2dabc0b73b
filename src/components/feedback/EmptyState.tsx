import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { SecondaryText } from '../layout/SecondaryText';

interface EmptyStateProps {
  icon: string;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Fills the free space of a screen that has nothing else to show. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.tint }]}>
        <Icon source={icon} size={sizes.largeIcon} color={colors.primary} />
      </View>
      <Text variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && <SecondaryText style={styles.text}>{message}</SecondaryText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  iconCircle: { padding: spacing.xl, borderRadius: sizes.largeIcon },
  text: { textAlign: 'center' },
});
