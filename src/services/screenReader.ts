import { AccessibilityInfo, type View } from 'react-native';

export interface ScreenReader {
  announceText(text: string): void;
  focusView(view: View): void;
}

export const deviceScreenReader: ScreenReader = {
  // Without `queue`, VoiceOver's speech for the pressed control interrupts the announcement.
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
