import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { Disclaimer } from '@/src/components/feedback/Disclaimer';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { useStores } from '@/src/contexts/StoresContext';

import { RouteOptions } from './RouteOptions';
import type { ScreenProps } from '../navigation/rootStack';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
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
      <ActionButton
        label="Restore from a backup"
        icon="backup-restore"
        variant="text"
        onPress={() => navigation.navigate('Restore')}
      />
    </ScrollScreen>
  );
}
