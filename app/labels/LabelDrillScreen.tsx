import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconActionButton } from '@/src/components/controls/IconActionButton';
import { ZoomableLabel } from '@/src/components/label/ZoomableLabel';
import { getLabelPanel } from '@/src/data/labelPanels';
import { getPanelQuestions } from '@/src/data/questionBank';
import type { Question } from '@/src/models/content/question';

import { ReadAsTextButton } from './ReadAsTextButton';
import type { ScreenProps } from '../navigation/rootStack';
import { PracticeFlow } from '../practice/PracticeFlow';

/** In dp at a font scale of 1. A smaller window cannot fit both the label and a question. */
const MIN_SPLIT_VIEW_HEIGHT = 680;

export function LabelDrillScreen({ route, navigation }: ScreenProps<'LabelDrill'>): ReactElement {
  const { labelPanelId } = route.params;
  const { height, fontScale } = useWindowDimensions();
  const isSplitView = height / fontScale >= MIN_SPLIT_VIEW_HEIGHT;

  function renderPinnedLabel({ stem }: Question): ReactElement {
    return (
      <ZoomableLabel labelPanel={getLabelPanel(labelPanelId)}>
        <IconActionButton
          icon="arrow-expand-all"
          label="Open the training label"
          onPress={() => navigation.navigate('LabelViewer', { labelPanelId, stem })}
        />
        <ReadAsTextButton labelPanelId={labelPanelId} />
      </ZoomableLabel>
    );
  }

  return (
    <PracticeFlow
      questions={getPanelQuestions(labelPanelId)}
      renderPinnedLabel={isSplitView ? renderPinnedLabel : undefined}
    />
  );
}
