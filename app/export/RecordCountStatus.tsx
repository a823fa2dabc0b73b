import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { canPrintRecordCount, MAX_PDF_RECORD_COUNT } from '@/src/models/export/pdf/recordsHtml';
import { useColors } from '@/src/themes/theme';
import { formatCount } from '@/src/utils/formatCount';

function formatStatus(recordCount: number): string {
  if (recordCount === 0) {
    return 'No records in this period';
  }
  return canPrintRecordCount(recordCount)
    ? `${formatCount(recordCount, 'record')} to export`
    : `Over ${MAX_PDF_RECORD_COUNT} records. For a PDF, choose a shorter period.`;
}

export function RecordCountStatus({ recordCount }: { recordCount: number }): ReactElement {
  const colors = useColors();
  const status = formatStatus(recordCount);
  useAnnouncement(status);
  return (
    <Text
      variant="titleSmall"
      style={{ color: canPrintRecordCount(recordCount) ? colors.onSurface : colors.warning }}
    >
      {status}
    </Text>
  );
}
