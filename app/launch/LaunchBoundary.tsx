import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { type LaunchResult, loadLaunchState } from '@/src/stores/loadLaunchState';
import { fontAssets } from '@/src/themes/fonts';

import { RecoveryScreen } from './RecoveryScreen';

const FAILURE_TEXTS = {
  failed: {
    title: 'Could not open your saved data',
    message: 'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
  },
  newerFormat: {
    title: 'Update Field Ticket',
    message: 'Your data was saved by a newer version of the app. It is safe, and will open after you update.',
  },
};

/** Keeps the splash screen up until the fonts and the launch state have loaded. */
export function LaunchBoundary({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const isLoading = launchResult === null || (!areFontsLoaded && !fontError);

  const loadState = useCallback(() => {
    void loadLaunchState(storage, stores).then(setLaunchResult);
  }, [storage, stores]);

  useEffect(() => loadState(), [loadState]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return launchResult === 'ready' ? (
    children
  ) : (
    <RecoveryScreen {...FAILURE_TEXTS[launchResult]} onRetry={loadState} />
  );
}
