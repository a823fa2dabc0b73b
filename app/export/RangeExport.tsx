import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { ListRow } from '@/src/components/controls/ListRow';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { useDateRangeForm } from '@/src/hooks/export/useDateRangeForm';
import { useHoldings } from '@/src/hooks/export/useHoldings';
import { selectRecordsInRange } from '@/src/models/export/recordSelection';
import type { ApplicationRecord } from '@/src/models/records/applicationRecord';
import { type CollectionState, isFullyLoaded } from '@/src/stores/storage/collectionSlice';

import { DateRangeErrorSummary, DateRangeFields } from './DateRangeFields';
import { ExportButtons } from './ExportButtons';
import { FormatGuide } from './FormatGuide';
import { RecordCountStatus } from './RecordCountStatus';
import { useRootNavigation } from '../navigation/rootStack';

interface RangeExportProps {
  collection: CollectionState<ApplicationRecord>;
  holdingKey: string | undefined;
}

export function RangeExport({ collection, holdingKey }: RangeExportProps): ReactElement {
  const navigation = useRootNavigation();
  const { form, range, activePreset, applyPreset } = useDateRangeForm();
  const holding = useHoldings().find(({ key }) => key === holdingKey);
  const selection = range && selectRecordsInRange(collection.items, range, holding);

  return (
    <FormProvider {...form}>
      <ScrollScreen
        footer={
          <>
            {selection ? (
              <RecordCountStatus recordCount={selection.records.length} />
            ) : (
              <DateRangeErrorSummary />
            )}
            <ExportButtons selection={selection} mayBeIncomplete={!isFullyLoaded(collection)} />
          </>
        }
      >
        <UnreadableDataWarning collection={collection} subject="records" />
        <DateRangeFields activePreset={activePreset} onSelectPreset={applyPreset} />
        <ListRow
          title="Holding"
          description={holding?.name ?? 'All holdings'}
          icon="map-marker-outline"
          onPress={() => navigation.navigate('ChooseHolding')}
        />
        <FormatGuide />
      </ScrollScreen>
    </FormProvider>
  );
}
