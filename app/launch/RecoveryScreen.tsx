import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { ErrorState } from '@/src/components/feedback/ErrorState';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

/** Shown in place of the navigator when the app cannot continue. */
export function RecoveryScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  // An error in the first render would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);
  return (
    <>
      <ScreenHeader title="Field Ticket" />
      <ErrorState {...props} />
    </>
  );
}
