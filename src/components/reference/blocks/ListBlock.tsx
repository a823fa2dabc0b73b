import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import type { ListMarker } from '@/src/models/content/referenceCard';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { SurfaceCard } from '../../layout/SurfaceCard';

/** Limits the width that the step number takes from the step text. */
const MAX_NUMBER_FONT_SCALE = 1.4;

function ItemMarker({ marker, index }: { marker: ListMarker; index: number }): ReactElement {
  const colors = useColors();
  switch (marker) {
    case 'tick':
      return <Icon source="check-bold" size={sizes.icon} color={colors.success} />;
    case 'cross':
      return <Icon source="close-thick" size={sizes.icon} color={colors.error} />;
    case 'number':
      return (
        <View style={[styles.number, { backgroundColor: colors.primary }]}>
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
            style={{ color: colors.onPrimary }}
          >
            {index + 1}
          </Text>
        </View>
      );
  }
}

export function ListBlock({ marker, items }: { marker: ListMarker; items: string[] }): ReactElement {
  return (
    <SurfaceCard>
      {items.map((item, index) => (
        <View key={item} accessible style={styles.item}>
          <ItemMarker marker={marker} index={index} />
          <Text variant="bodyLarge" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  number: { alignItems: 'center', minWidth: sizes.icon, borderRadius: sizes.radius },
  text: { flex: 1 },
});
