import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { useStores } from '@/src/contexts/StoresContext';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import { formatDate } from '@/src/models/dates';
import { DEFAULT_CPD_SCHEME } from '@/src/models/logs/cpdScheme';
import { formatCount } from '@/src/utils/formatCount';

import type { ScreenProps } from '../../navigation/rootStack';
import { EntryList } from '../EntryList';
import { CpdSummary } from './CpdSummary';

export function CpdLogScreen({ navigation }: ScreenProps<'CpdLog'>): ReactElement {
  const { cpdEntries, cpdScheme } = useStores();
  const scheme = useLoadedStore(cpdScheme);
  return (
    <EntryList
      log="cpdEntries"
      store={cpdEntries}
      subject="CPD entries"
      emptyIcon="certificate-outline"
      emptyMessage="This is your own tally. You still need to claim your points from your scheme."
      addLabel="Add CPD entry"
      onAdd={() => navigation.navigate('CpdEditor', {})}
      header={
        scheme.status === 'loaded' ? (
          <CpdSummary scheme={scheme.value ?? DEFAULT_CPD_SCHEME} />
        ) : (
          <UnreadableDataWarning collection={scheme} subject="scheme details" />
        )
      }
      renderEntry={(entry) => (
        <ListRow
          title={entry.activity}
          description={`${formatDate(entry.date)} · ${formatCount(entry.points, 'point')}`}
          onPress={() => navigation.navigate('CpdEntry', { entryId: entry.id })}
        />
      )}
    />
  );
}
