import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableLabel } from '@/src/components/label/ZoomableLabel';
import { screenStyles } from '@/src/components/layout/screenStyles';
import { getLabelPanel } from '@/src/data/labelPanels';
import { spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { ReadAsTextButton } from './ReadAsTextButton';
import type { ScreenProps } from '../navigation/rootStack';

export function LabelViewerScreen({ route }: ScreenProps<'LabelViewer'>): ReactElement {
  const { labelPanelId, stem } = route.params;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[screenStyles.fill, { paddingBottom: insets.bottom, backgroundColor: colors.surface }]}>
      {/* The line limit keeps most of the screen for the label at large text sizes. */}
      <Text variant="bodyMedium" numberOfLines={5} style={styles.stem}>
        {stem}
      </Text>
      <ZoomableLabel labelPanel={getLabelPanel(labelPanelId)}>
        <ReadAsTextButton labelPanelId={labelPanelId} />
      </ZoomableLabel>
    </View>
  );
}

const styles = StyleSheet.create({ stem: { marginHorizontal: spacing.lg, marginVertical: spacing.sm } });
