import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { useIsStackedLayout } from '@/src/hooks/useIsStackedLayout';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { SecondaryText } from '../layout/SecondaryText';
import { SurfaceCard } from '../layout/SurfaceCard';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: string;
  isLocked?: boolean;
  onPress: () => void;
  /** Shown under the description. */
  children?: ReactNode;
}

/** A row that opens another screen. Its accessibility label is "title, description[, locked]". */
export function ListRow({
  title,
  description,
  icon,
  isLocked = false,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const colors = useColors();
  // At large text sizes, the longest titles need the width that the icon takes.
  const isIconHidden = useIsStackedLayout();
  const accessibilityLabel = [title, description, isLocked && 'locked'].filter(Boolean).join(', ');
  return (
    <SurfaceCard onPress={onPress} accessibilityLabel={accessibilityLabel}>
      <View style={styles.row}>
        {icon !== undefined && !isIconHidden && (
          <View style={[styles.iconTile, { backgroundColor: colors.tint }]}>
            <Icon source={icon} size={sizes.icon} color={colors.primary} />
          </View>
        )}
        <View style={styles.text}>
          <Text variant="titleSmall">{title}</Text>
          {description !== undefined && <SecondaryText>{description}</SecondaryText>}
          {children}
        </View>
        <Icon
          source={isLocked ? 'lock-outline' : 'chevron-right'}
          size={sizes.icon}
          color={colors.onSurfaceVariant}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: { padding: spacing.sm, borderRadius: sizes.radius },
  text: { flex: 1 },
});
