import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/src/components/controls/ListRow';
import { Section } from '@/src/components/layout/Section';
import { ValueList } from '@/src/components/layout/ValueList';
import { CpdYearCard } from '@/src/components/logs/CpdYearCard';
import { useStores } from '@/src/contexts/StoresContext';
import { useToday } from '@/src/hooks/useToday';
import { calculateYearTotals, formatSchemeYear } from '@/src/models/logs/cpdPoints';
import type { CpdSchemeSettings } from '@/src/models/logs/cpdScheme';
import { formatCount } from '@/src/utils/formatCount';

import { useRootNavigation } from '../../navigation/rootStack';
import { useFeatureGate } from '../../navigation/useFeatureGate';

/** The part of the CPD log above its entries: the totals by scheme year, and the link to the scheme. */
export function CpdSummary({ scheme }: { scheme: CpdSchemeSettings }): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const entries = useStore(useStores().cpdEntries, (state) => state.items);
  const { isLocked, openScreenIfUnlocked } = useFeatureGate('cpdLog');
  const { currentTotal, earlierTotals } = calculateYearTotals(entries, scheme.startMonth, today);

  return (
    <>
      <CpdYearCard total={currentTotal} scheme={scheme} />
      <ListRow
        title="Your scheme"
        description={scheme.name ?? 'Set its name, year and target'}
        isLocked={isLocked}
        onPress={() => openScreenIfUnlocked(() => navigation.navigate('CpdScheme'))}
      />
      {earlierTotals.length > 0 && (
        <Section title="Earlier years">
          <ValueList
            rows={earlierTotals.map(({ schemeYear, points }) => ({
              label: formatSchemeYear(schemeYear, scheme.startMonth),
              value: formatCount(points, 'point'),
            }))}
          />
        </Section>
      )}
      {entries.length > 0 && <Section title="History" />}
    </>
  );
}
