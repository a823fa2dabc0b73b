import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

/** The header does not scroll, so its text scales less than the content does. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  leftAction?: ReactNode;
  rightActions?: ReactNode;
}

export function ScreenHeader({ title, leftAction, rightActions }: ScreenHeaderProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.appBar }}>
      <View style={styles.row}>
        {leftAction}
        <Text
          accessibilityRole="header"
          variant="titleLarge"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={[styles.title, { color: colors.onAppBar, marginLeft: leftAction ? spacing.xs : spacing.md }]}
        >
          {title}
        </Text>
        {rightActions}
      </View>
    </View>
  );
}

interface HeaderButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
}

export function HeaderButton({ icon, label, onPress }: HeaderButtonProps): ReactElement {
  const colors = useColors();
  return (
    <IconButton
      icon={icon}
      iconColor={colors.onAppBar}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.mainTouchTarget, padding: spacing.xs },
  title: { flex: 1 },
  button: { width: sizes.touchTarget, height: sizes.touchTarget, margin: 0 },
});
