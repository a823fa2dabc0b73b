import { useIsPro } from '@/src/hooks/useIsPro';
import { canUseFeature, type Feature } from '@/src/models/access';

import { useRootNavigation } from './rootStack';

interface FeatureGate {
  isLocked: boolean;
  /** Calls `openScreen`, or opens the Paywall if the feature is locked. */
  openScreenIfUnlocked: (openScreen: () => void) => void;
}

/** Every control that leads to a paid screen goes through this gate. */
export function useFeatureGate(feature: Feature): FeatureGate {
  const navigation = useRootNavigation();
  const isLocked = !canUseFeature(feature, useIsPro());
  return {
    isLocked,
    openScreenIfUnlocked: (openScreen) => (isLocked ? navigation.navigate('Paywall') : openScreen()),
  };
}
