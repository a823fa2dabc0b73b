import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';

import { useRootNavigation } from '../navigation/rootStack';
import { useFeatureGate } from '../navigation/useFeatureGate';

export function ToolsTab(): ReactElement {
  const navigation = useRootNavigation();
  const calculatorGate = useFeatureGate('calculators');
  const referenceGate = useFeatureGate('referenceCards');
  return (
    <ScrollScreen>
      <ListRow
        title="Application records"
        icon="clipboard-text-outline"
        onPress={() => navigation.navigate('RecordList')}
      />
      <ListRow
        title="Spray calculators"
        icon="calculator-variant-outline"
        isLocked={calculatorGate.isLocked}
        onPress={() => calculatorGate.openIfUnlocked(() => navigation.navigate('CalculatorList'))}
      />
      <ListRow
        title="Reference cards"
        icon="cards-outline"
        isLocked={referenceGate.isLocked}
        onPress={() => referenceGate.openIfUnlocked(() => navigation.navigate('ReferenceCardList'))}
      />
    </ScrollScreen>
  );
}
