import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

const RIPPLE_ALPHA_HEX = '33';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** A Material Community Icons name. */
  icon?: string;
  variant?: 'primary' | 'secondary' | 'text' | 'destructive';
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Used in place of Paper's `Button`, which truncates its label to one line at large text sizes. */
export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const enabledColors = {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
    secondary: { color: colors.primary, backgroundColor: colors.surface, borderColor: colors.outline },
    text: { color: colors.primary, backgroundColor: 'transparent', borderColor: 'transparent' },
    destructive: { color: colors.error, backgroundColor: colors.surface, borderColor: colors.error },
  }[variant];
  const disabledColors = {
    color: colors.onSurfaceVariant,
    backgroundColor: variant === 'text' ? 'transparent' : colors.outlineVariant,
    borderColor: 'transparent',
  };
  const { color, ...containerColors } = isDisabled ? disabledColors : enabledColors;
  const minHeight = variant === 'primary' ? sizes.mainTouchTarget : sizes.touchTarget;

  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      borderless
      // Paper's default ripple has no contrast on a primary button in the dark theme.
      rippleColor={`${color}${RIPPLE_ALPHA_HEX}`}
      style={[styles.button, containerColors, { minHeight }, style]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size={sizes.smallIcon} color={color} />}
        {!isLoading && icon !== undefined && <Icon source={icon} size={sizes.smallIcon} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
