import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/src/themes/spacing';

import { ScreenFooter } from './ScreenFooter';
import { screenStyles, useContentPadding } from './screenStyles';

interface FormScreenProps {
  children: ReactNode;
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/**
 * The body of a screen with text inputs. The footer stays above the keyboard, because the iOS number pad has
 * no return key, and the focused input scrolls clear of both.
 */
export function FormScreen({ children, footer, scrollRef }: FormScreenProps): ReactElement {
  const contentPadding = useContentPadding(true);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={screenStyles.fill}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + sizes.touchTarget}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentPadding, { gap: spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </View>
  );
}
