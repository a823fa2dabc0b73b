import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { sizes } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface IconActionButtonProps {
  icon: string;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
}

export function IconActionButton({ icon, label, onPress }: IconActionButtonProps): ReactElement {
  const colors = useColors();
  return (
    <IconButton
      mode="outlined"
      icon={icon}
      iconColor={colors.primary}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, margin: 0, borderRadius: sizes.radius },
});
