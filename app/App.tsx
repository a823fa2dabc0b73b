import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogBackground } from '@/src/components/dialogs/DialogBackground';
import { MessageBar } from '@/src/components/feedback/MessageBar';
import { screenStyles } from '@/src/components/layout/screenStyles';
import { ServicesContext } from '@/src/contexts/ServicesContext';
import { StoresContext } from '@/src/contexts/StoresContext';
import type { Services } from '@/src/services/services';
import { createStores } from '@/src/stores/createStores';
import { darkTheme, lightTheme } from '@/src/themes/theme';

import { ErrorBoundary } from './launch/ErrorBoundary';
import { LaunchBoundary } from './launch/LaunchBoundary';
import { RootNavigator } from './navigation/RootNavigator';

// LaunchBoundary hides the splash screen once there is something to show.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView style={[screenStyles.fill, { backgroundColor: theme.colors.background }]}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={theme}>
                <StatusBar style="light" />
                <ErrorBoundary>
                  <LaunchBoundary>
                    <DialogBackground>
                      <RootNavigator />
                    </DialogBackground>
                  </LaunchBoundary>
                </ErrorBoundary>
                <MessageBar />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
