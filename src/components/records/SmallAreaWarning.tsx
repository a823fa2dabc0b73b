import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { isProbablyHectares } from '@/src/forms/records/recordRanges';
import type { RecordValues } from '@/src/forms/records/recordValues';

import { StatusCard } from '../feedback/StatusCard';

export function SmallAreaWarning(): ReactElement | null {
  const area = useWatch<RecordValues, 'area'>({ name: 'area' });
  return isProbablyHectares(area) ? (
    <StatusCard tone="warning" title="Check the unit" message={`Did you mean ${area.text.trim()} ha?`} />
  ) : null;
}
