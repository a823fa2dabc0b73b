import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { RecordDetails } from '@/src/components/records/RecordDetails';
import { useStores } from '@/src/contexts/StoresContext';
import { useLogEntry } from '@/src/hooks/logs/useLogEntry';

import { DeleteRecordButton } from './DeleteRecordButton';
import { DraftResumePrompt } from './DraftResumePrompt';
import { useOpenNewRecord } from './useOpenNewRecord';
import type { ScreenProps } from '../navigation/rootStack';

export function RecordDetailsScreen({ route, navigation }: ScreenProps<'RecordDetails'>): ReactElement {
  const { recordId } = route.params;
  const record = useLogEntry(useStores().applicationRecords, recordId);
  const openNewRecord = useOpenNewRecord();
  if (!record) {
    return <EmptyState icon="delete-outline" title="This record has been deleted" />;
  }
  return (
    <ScrollScreen
      footer={
        <ButtonRow>
          <ActionButton
            label="Edit"
            icon="pencil-outline"
            variant="secondary"
            onPress={() => navigation.navigate('RecordEditor', { kind: 'edit', recordId })}
            style={rowButtonStyle}
          />
          <ActionButton
            label="Repeat job"
            icon="repeat"
            onPress={() => openNewRecord({ kind: 'repeat', recordId })}
            style={rowButtonStyle}
          />
        </ButtonRow>
      }
    >
      <DraftResumePrompt
        recordId={recordId}
        onResume={() => navigation.navigate('RecordEditor', { kind: 'draft' })}
      />
      <RecordDetails record={record} />
      <ActionButton
        label="Export this record"
        icon="export-variant"
        variant="secondary"
        onPress={() => navigation.navigate('ExportRecords', { recordId })}
      />
      <DeleteRecordButton recordId={recordId} />
    </ScrollScreen>
  );
}
