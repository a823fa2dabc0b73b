import type { ReactElement } from 'react';

import { LoadBoundary } from '@/src/components/feedback/LoadBoundary';
import { useStores } from '@/src/contexts/StoresContext';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';

import { RangeExport } from './RangeExport';
import { SingleRecordExport } from './SingleRecordExport';
import type { ScreenProps } from '../navigation/rootStack';

export function ExportRecordsScreen({ route }: ScreenProps<'ExportRecords'>): ReactElement {
  const { recordId, holdingKey } = route.params ?? {};
  const collection = useLoadedStore(useStores().applicationRecords);
  return (
    <LoadBoundary states={[collection]} subject="records">
      {recordId === undefined ? (
        <RangeExport collection={collection} holdingKey={holdingKey} />
      ) : (
        <SingleRecordExport record={collection.items.find(({ id }) => id === recordId)} />
      )}
    </LoadBoundary>
  );
}
