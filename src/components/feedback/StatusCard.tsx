import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getToneColors, type Tone } from '@/src/themes/colors';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { IconText } from '../layout/IconText';

const TONE_ICONS: Record<Tone, string> = {
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
};

interface StatusCardProps {
  tone: Tone;
  title: string;
  icon?: string;
  message?: string;
  children?: ReactNode;
}

/** A tinted card with a coloured left edge. */
export function StatusCard({
  tone,
  title,
  icon = TONE_ICONS[tone],
  message,
  children,
}: StatusCardProps): ReactElement {
  const { accent, container } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.card, { backgroundColor: container, borderLeftColor: accent }]}>
      <IconText icon={icon} color={accent}>
        {title}
      </IconText>
      {message !== undefined && <Text variant="bodyMedium">{message}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: sizes.radius,
    borderLeftWidth: sizes.statusEdge,
  },
});
