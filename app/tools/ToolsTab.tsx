import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { Section } from '@/src/components/layout/Section';
import { getChecklist } from '@/src/data/checklists';
import { useStudyRoute } from '@/src/hooks/useStudyRoute';
import { CHECKLIST_KINDS, type ChecklistKind } from '@/src/models/logs/checklist';

import { CpdLogRow } from '../logs/cpd/CpdLogRow';
import { useRootNavigation } from '../navigation/rootStack';
import { useFeatureGate } from '../navigation/useFeatureGate';

const CHECKLIST_ICONS: Record<ChecklistKind, string> = {
  preuse: 'clipboard-check-outline',
  ppe: 'safety-goggles',
  clean: 'water-outline',
};

function SprayingSection(): ReactElement {
  const navigation = useRootNavigation();
  const calculatorGate = useFeatureGate('calculators');
  return (
    <Section title="Spraying">
      <ListRow
        title="Application records"
        description="Log and export spray jobs"
        icon="clipboard-text-outline"
        onPress={() => navigation.navigate('RecordList')}
      />
      <ListRow
        title="Spray calculators"
        description="Doses, mixes and volumes"
        icon="calculator-variant-outline"
        isLocked={calculatorGate.isLocked}
        onPress={() => calculatorGate.openScreenIfUnlocked(() => navigation.navigate('CalculatorList'))}
      />
      <ListRow
        title="Calibration log"
        description="Your sprayers’ jug tests"
        icon="beaker-outline"
        onPress={() => navigation.navigate('CalibrationLog')}
      />
    </Section>
  );
}

function ChecklistSection(): ReactElement {
  const navigation = useRootNavigation();
  const checklistGate = useFeatureGate('checklists');
  return (
    <Section title="Checklists">
      {CHECKLIST_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={getChecklist(kind).title}
          description={getChecklist(kind).description}
          icon={CHECKLIST_ICONS[kind]}
          isLocked={checklistGate.isLocked}
          onPress={() => checklistGate.openScreenIfUnlocked(() => navigation.navigate('Checklist', { kind }))}
        />
      ))}
    </Section>
  );
}

function ReferenceSection(): ReactElement {
  const navigation = useRootNavigation();
  const referenceGate = useFeatureGate('referenceCards');
  return (
    <Section title="Reference and CPD">
      <ListRow
        title="Reference cards"
        description="Spills, buffers, PPE and more"
        icon="cards-outline"
        isLocked={referenceGate.isLocked}
        onPress={() => referenceGate.openScreenIfUnlocked(() => navigation.navigate('ReferenceCardList'))}
      />
      <CpdLogRow />
    </Section>
  );
}

export function ToolsTab(): ReactElement {
  const isRodentRoute = useStudyRoute() === 'rodent';
  return (
    <ScrollScreen>
      {isRodentRoute && <ReferenceSection />}
      <SprayingSection />
      <ChecklistSection />
      {!isRodentRoute && <ReferenceSection />}
    </ScrollScreen>
  );
}
