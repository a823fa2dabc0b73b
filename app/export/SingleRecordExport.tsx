import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { EmptyState } from '@/src/components/feedback/EmptyState';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { SurfaceCard } from '@/src/components/layout/SurfaceCard';
import { formatDate } from '@/src/models/dates';
import { selectSingleRecord } from '@/src/models/export/recordSelection';
import {
  type ApplicationRecord,
  formatProductNames,
  formatSite,
} from '@/src/models/records/applicationRecord';

import { ExportButtons } from './ExportButtons';
import { FormatGuide } from './FormatGuide';

export function SingleRecordExport({ record }: { record: ApplicationRecord | undefined }): ReactElement {
  if (!record) {
    return (
      <EmptyState
        icon="file-question-outline"
        title="Record not found"
        message="Go back and choose another record."
      />
    );
  }
  return (
    <ScrollScreen footer={<ExportButtons selection={selectSingleRecord(record)} />}>
      <SurfaceCard>
        <Text variant="titleMedium">
          {[formatDate(record.date), formatSite(record)].filter(Boolean).join(' · ')}
        </Text>
        <SecondaryText>{formatProductNames(record)}</SecondaryText>
      </SurfaceCard>
      <FormatGuide />
    </ScrollScreen>
  );
}
