import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';

import { screenStyles } from '../layout/screenStyles';

/** Hides `children` from screen readers while a dialog is open, which Paper's `Modal` does not do. */
export function DialogBackground({ children }: { children: ReactNode }): ReactElement {
  const isDialogOpen = useStore(useStores().dialogs, (state) => state.openDialogCount > 0);
  return (
    <View aria-hidden={isDialogOpen} collapsable={false} style={screenStyles.fill}>
      {children}
    </View>
  );
}
