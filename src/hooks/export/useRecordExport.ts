import { useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { canUseFeature } from '@/src/models/access';
import { PDF_PAGE_SIZE } from '@/src/models/export/pdf/pageLayout';
import { buildRecordsHtml } from '@/src/models/export/pdf/recordsHtml';
import { buildRecordsCsv } from '@/src/models/export/recordsCsv';
import type { RecordSelection } from '@/src/models/export/recordSelection';
import { waitForPaint } from '@/src/utils/waitForPaint';

import { useAsyncAction } from '../useAsyncAction';

const EXPORT_FAILED_MESSAGE = 'Could not export. Check that your phone has free space, then try again.';

export type ExportFormat = 'pdf' | 'csv';

interface RecordExport {
  /** Builds the file and opens the share sheet. Never rejects. */
  exportRecords: (format: ExportFormat, selection: RecordSelection) => Promise<void>;
  /** The format of the export in progress. */
  pendingFormat: ExportFormat | null;
}

/** `onAccessDenied` is called if the user cannot export CSV at the time of the export. */
export function useRecordExport(onAccessDenied: () => void): RecordExport {
  const { fileSystem } = useServices();
  const { entitlement } = useStores();
  const [requestedFormat, setRequestedFormat] = useState<ExportFormat | null>(null);

  const { runAction, isPending } = useAsyncAction(
    async (format: ExportFormat, selection: RecordSelection) => {
      setRequestedFormat(format);
      await waitForPaint();

      const isPro = entitlement.getState().getIsPro();
      const fileName = `${selection.baseName}.${format}`;
      if (format === 'pdf') {
        const html = buildRecordsHtml(selection, {
          hasWatermark: !canUseFeature('pdfWithoutWatermark', isPro),
        });
        await fileSystem.sharePdf({ fileName, html, pageSize: PDF_PAGE_SIZE });
      } else if (canUseFeature('csvExport', isPro)) {
        await fileSystem.shareTextFile({
          fileName,
          mimeType: 'text/csv',
          text: buildRecordsCsv(selection.records),
        });
      } else {
        onAccessDenied();
      }
    },
    EXPORT_FAILED_MESSAGE,
  );

  return { exportRecords: runAction, pendingFormat: isPending ? requestedFormat : null };
}
