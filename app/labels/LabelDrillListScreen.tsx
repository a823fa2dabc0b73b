import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { labelPanels } from '@/src/data/labelPanels';
import { canOpenPanel, getPanelQuestions } from '@/src/data/questionBank';
import { useLatestAttempts } from '@/src/hooks/revision/useAttempts';
import { useIsPro } from '@/src/hooks/useIsPro';
import { useRouteBanks } from '@/src/hooks/useStudyRoute';
import type { LabelPanel } from '@/src/models/content/labelPanel';
import { BANK_TITLES } from '@/src/models/content/question';
import { calculateProgress } from '@/src/models/revision/progress';

import type { ScreenProps } from '../navigation/rootStack';

export function LabelDrillListScreen({ navigation }: ScreenProps<'LabelDrillList'>): ReactElement {
  const banks = useRouteBanks();
  const isPro = useIsPro();
  const latestAttempts = useLatestAttempts();

  function renderDrill({ id, tradeName, productType }: LabelPanel): ReactElement {
    const { correctCount, questionCount } = calculateProgress(getPanelQuestions(id), latestAttempts);
    const isLocked = !canOpenPanel(id, isPro);
    return (
      <ListRow
        key={id}
        title={tradeName}
        description={`${productType}\n${correctCount}/${questionCount} correct`}
        icon="label-outline"
        isLocked={isLocked}
        onPress={() =>
          isLocked ? navigation.navigate('Paywall') : navigation.navigate('LabelDrill', { labelPanelId: id })
        }
      />
    );
  }

  return (
    <ScrollScreen>
      <SecondaryText>Find each answer on a full-size label. The products are fictional.</SecondaryText>
      {banks.map((bank) => (
        <Section key={bank} title={`${BANK_TITLES[bank]} labels`}>
          {labelPanels.filter((labelPanel) => labelPanel.bank === bank).map(renderDrill)}
        </Section>
      ))}
    </ScrollScreen>
  );
}
