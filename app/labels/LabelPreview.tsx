import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconText } from '@/src/components/layout/IconText';
import { SurfaceCard } from '@/src/components/layout/SurfaceCard';
import { getLabelImage } from '@/src/data/labelPanels/labelImages';
import type { Question } from '@/src/models/content/question';
import { useColors } from '@/src/themes/theme';

import { useRootNavigation } from '../navigation/rootStack';

/** The top of the question's label, which opens the label full screen. Renders nothing without a label. */
export function LabelPreview({
  question: { labelPanelId, stem },
}: {
  question: Question;
}): ReactElement | null {
  const colors = useColors();
  const navigation = useRootNavigation();
  if (labelPanelId === undefined) {
    return null;
  }
  return (
    <SurfaceCard
      accessibilityLabel="Open the training label"
      onPress={() => navigation.navigate('LabelViewer', { labelPanelId, stem })}
    >
      <Image source={getLabelImage(labelPanelId)} contentPosition="top" style={styles.image} />
      <IconText icon="arrow-expand-all" color={colors.primary}>
        Open the training label
      </IconText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', aspectRatio: 3 } });
