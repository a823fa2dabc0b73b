import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { SecondaryText } from '@/src/components/layout/SecondaryText';

import { useRootNavigation } from '../navigation/rootStack';
import { useFeatureGate } from '../navigation/useFeatureGate';

/** Describes the two formats, or for a free user their restrictions. */
export function FormatGuide(): ReactElement {
  const navigation = useRootNavigation();
  const { isLocked } = useFeatureGate('csvExport');
  if (!isLocked) {
    return (
      <SecondaryText>
        The PDF is an Annex F record sheet to print or send. The CSV opens in a spreadsheet.
      </SecondaryText>
    );
  }
  return (
    <StatusCard
      tone="info"
      icon="lock-outline"
      title="CSV needs the full version"
      message="The full version also removes the watermark from PDFs."
    >
      <ActionButton
        label="See the full version"
        variant="secondary"
        onPress={() => navigation.navigate('Paywall')}
      />
    </StatusCard>
  );
}
