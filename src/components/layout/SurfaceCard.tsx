import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface SurfaceCardProps {
  children: ReactNode;
  /** Makes the whole card one button, so `children` must then contain no controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function SurfaceCard({ children, onPress, accessibilityLabel }: SurfaceCardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
  const content = <View style={styles.content}>{children}</View>;
  if (!onPress) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      borderless
      style={cardStyle}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minHeight: sizes.mainTouchTarget,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  content: { gap: spacing.sm, padding: spacing.md },
});
