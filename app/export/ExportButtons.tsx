import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { ConfirmDialog } from '@/src/components/dialogs/ConfirmDialog';
import { type ExportFormat, useRecordExport } from '@/src/hooks/export/useRecordExport';
import { canPrintRecordCount } from '@/src/models/export/pdf/recordsHtml';
import type { RecordSelection } from '@/src/models/export/recordSelection';

import { useRootNavigation } from '../navigation/rootStack';
import { useFeatureGate } from '../navigation/useFeatureGate';

interface ExportButtonsProps {
  /** `undefined` disables both buttons. */
  selection: RecordSelection | undefined;
  /** Asks for confirmation first, because an unreadable page may hold records that belong in `selection`. */
  mayBeIncomplete?: boolean;
}

export function ExportButtons({ selection, mayBeIncomplete = false }: ExportButtonsProps): ReactElement {
  const navigation = useRootNavigation();
  const { isLocked: isCsvLocked } = useFeatureGate('csvExport');
  const { exportRecords, pendingFormat } = useRecordExport(() => navigation.navigate('Paywall'));
  const [formatToConfirm, setFormatToConfirm] = useState<ExportFormat | null>(null);
  const recordCount = selection?.records.length ?? 0;

  function startExport(format: ExportFormat): void {
    setFormatToConfirm(null);
    if (selection) {
      void exportRecords(format, selection);
    }
  }

  const requestExport = mayBeIncomplete ? setFormatToConfirm : startExport;

  return (
    <ButtonRow>
      <ActionButton
        label="CSV"
        accessibilityLabel="Export CSV"
        icon={isCsvLocked ? 'lock-outline' : 'table'}
        variant="secondary"
        isDisabled={isCsvLocked || recordCount === 0 || pendingFormat === 'pdf'}
        isLoading={pendingFormat === 'csv'}
        onPress={() => requestExport('csv')}
        style={rowButtonStyle}
      />
      <ActionButton
        label="Export PDF"
        icon="file-document-outline"
        isDisabled={!canPrintRecordCount(recordCount) || pendingFormat === 'csv'}
        isLoading={pendingFormat === 'pdf'}
        onPress={() => requestExport('pdf')}
        style={rowButtonStyle}
      />
      {formatToConfirm !== null && (
        <ConfirmDialog
          title="Export without some records?"
          message="Records that could not be read will be missing from the file."
          confirmLabel="Export anyway"
          onConfirm={() => startExport(formatToConfirm)}
          onCancel={() => setFormatToConfirm(null)}
        />
      )}
    </ButtonRow>
  );
}
