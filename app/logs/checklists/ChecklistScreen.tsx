import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { LoadBoundary } from '@/src/components/feedback/LoadBoundary';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { ChecklistFooter } from '@/src/components/logs/ChecklistFooter';
import { ChecklistRow } from '@/src/components/logs/ChecklistRow';
import { useStores } from '@/src/contexts/StoresContext';
import { getChecklist } from '@/src/data/checklists';
import { useCurrentRun } from '@/src/hooks/logs/useCurrentRun';
import { useRunHistory } from '@/src/hooks/logs/useRunHistory';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import { useToday } from '@/src/hooks/useToday';
import { FOLLOW_LABEL_NOTICE } from '@/src/models/content/notices';
import { formatDate, formatDateTime } from '@/src/models/dates';
import { type ChecklistKind, getCurrentItems } from '@/src/models/logs/checklist';

import { type ScreenProps, useRootNavigation } from '../../navigation/rootStack';

function LoadedChecklist({ kind }: { kind: ChecklistKind }): ReactElement {
  const navigation = useRootNavigation();
  const checklist = getChecklist(kind);
  const runs = useRunHistory(kind);
  const today = useToday();
  const { tickedItemIds, startDate, setTicks, saveRun } = useCurrentRun(kind);

  return (
    <ScrollScreen
      footer={
        <ChecklistFooter
          tickedCount={tickedItemIds.length}
          itemCount={getCurrentItems(checklist).length}
          onReset={() => setTicks(tickedItemIds, false)}
          onSave={saveRun}
        />
      }
    >
      {startDate !== undefined && startDate < today && (
        <StatusCard
          tone="warning"
          title={`Ticks left from ${formatDate(startDate)}`}
          message="If this is a new job, tap Reset and check everything again."
        />
      )}
      <ListRow
        title="History"
        description={
          runs.length > 0 ? `Last saved ${formatDateTime(runs[0].completedAt)}` : 'Checklists you have saved'
        }
        onPress={() => navigation.navigate('ChecklistHistory', { kind })}
      />
      {checklist.sections.map((section) => (
        <Section key={section.title} title={section.title}>
          {section.items.map((item) => (
            <ChecklistRow
              key={item.id}
              itemId={item.id}
              text={item.text}
              isTicked={tickedItemIds.includes(item.id)}
              onChange={setTicks}
            />
          ))}
        </Section>
      ))}
      <SecondaryText>This is a general list for hand-held spraying. {FOLLOW_LABEL_NOTICE}</SecondaryText>
    </ScrollScreen>
  );
}

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  const { checklistRuns, checklistTicks } = useStores();
  const runs = useLoadedStore(checklistRuns);
  const ticks = useLoadedStore(checklistTicks);
  return (
    <LoadBoundary states={[runs, ticks]} subject="checklist">
      <LoadedChecklist key={route.params.kind} kind={route.params.kind} />
    </LoadBoundary>
  );
}
