import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { screenStyles } from '@/src/components/layout/screenStyles';

import { useRootNavigation } from '../navigation/rootStack';

export function ReadAsTextButton({ labelPanelId }: { labelPanelId: string }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ActionButton
      label="Read as text"
      variant="secondary"
      onPress={() => navigation.navigate('LabelText', { labelPanelId })}
      style={screenStyles.fill}
    />
  );
}
