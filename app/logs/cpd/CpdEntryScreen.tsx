import type { ReactElement } from 'react';

import { Section } from '@/src/components/layout/Section';
import { ValueList } from '@/src/components/layout/ValueList';
import { useStores } from '@/src/contexts/StoresContext';
import { CPD_LABELS } from '@/src/forms/logs/cpdForm';
import { formatDecimal } from '@/src/models/amounts';
import { formatDate } from '@/src/models/dates';

import type { ScreenProps } from '../../navigation/rootStack';
import { EntryDetails } from '../EntryDetails';

export function CpdEntryScreen({ navigation, route }: ScreenProps<'CpdEntry'>): ReactElement {
  const { cpdEntries } = useStores();
  return (
    <EntryDetails
      store={cpdEntries}
      entryId={route.params.entryId}
      onEdit={() => navigation.navigate('CpdEditor', route.params)}
      renderEntry={(entry) => (
        <Section title={entry.activity}>
          <ValueList
            rows={[
              { label: CPD_LABELS.date, value: formatDate(entry.date) },
              { label: CPD_LABELS.points, value: formatDecimal(entry.points) },
              { label: CPD_LABELS.provider, value: entry.provider },
              { label: CPD_LABELS.notes, value: entry.notes },
            ]}
          />
        </Section>
      )}
    />
  );
}
