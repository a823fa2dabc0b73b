import type { ScreenReader } from '@/src/services/screenReader';

/** Does nothing, because react-native-web has no announcement or accessibility focus API. */
export const browserScreenReader: ScreenReader = {
  announceText: () => undefined,
  focusView: () => undefined,
};
