import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { formatSchemeYearRange, type YearTotal } from '@/src/models/logs/cpdPoints';
import type { CpdSchemeSettings } from '@/src/models/logs/cpdScheme';
import { formatCount } from '@/src/utils/formatCount';

import { ProgressMeter } from '../feedback/ProgressMeter';
import { StatusCard } from '../feedback/StatusCard';

interface CpdYearCardProps {
  total: YearTotal;
  scheme: CpdSchemeSettings;
}

/** Shows the points of the current scheme year, and the progress to the target if there is one. */
export function CpdYearCard({ total, scheme }: CpdYearCardProps): ReactElement {
  const { pointsTarget, startMonth } = scheme;
  const isTargetMet = pointsTarget !== undefined && total.points >= pointsTarget;
  const tone = isTargetMet ? 'success' : 'info';
  return (
    <StatusCard
      tone={tone}
      icon={isTargetMet ? 'check-circle' : 'calendar'}
      title={isTargetMet ? 'This year: target met' : 'This year'}
      message={formatSchemeYearRange(total.schemeYear, startMonth)}
    >
      {pointsTarget === undefined ? (
        <Text variant="headlineMedium">{formatCount(total.points, 'point')}</Text>
      ) : (
        <>
          <Text variant="headlineMedium">{`${total.points} of ${formatCount(pointsTarget, 'point')}`}</Text>
          <ProgressMeter fraction={total.points / pointsTarget} tone={tone} />
        </>
      )}
    </StatusCard>
  );
}
