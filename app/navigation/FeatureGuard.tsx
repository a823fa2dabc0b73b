import type { ReactNode } from 'react';

import type { Feature } from '@/src/models/access';

import { LockedState } from './LockedState';
import { useFeatureGate } from './useFeatureGate';

/** The `screenLayout` of paid screens. It locks a screen that is open when the subscription lapses. */
export function FeatureGuard({ feature, children }: { feature: Feature; children: ReactNode }): ReactNode {
  return useFeatureGate(feature).isLocked ? <LockedState /> : children;
}
