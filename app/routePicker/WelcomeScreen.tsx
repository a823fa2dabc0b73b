import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { Disclaimer } from '@/src/components/feedback/Disclaimer';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { useStores } from '@/src/contexts/StoresContext';

import { RouteOptions } from './RouteOptions';

export function WelcomeScreen(): ReactElement {
  const wasProfileReset = useStore(useStores().profile, (state) => state.wasReset);
  return (
    <ScrollScreen>
      {wasProfileReset && (
        <StatusCard
          tone="warning"
          title="Your saved route could not be read"
          message="Choose it again. Your progress and records are not affected."
        />
      )}
      <Text accessibilityRole="header" variant="headlineSmall">
        Which certificate are you working on?
      </Text>
      <RouteOptions />
      <SecondaryText>You can change this later in Settings.</SecondaryText>
      <Disclaimer />
    </ScrollScreen>
  );
}
