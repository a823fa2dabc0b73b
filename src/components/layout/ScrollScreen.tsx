import type { Key, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { spacing } from '@/src/themes/spacing';

import { ScreenFooter } from './ScreenFooter';
import { screenStyles, useContentPadding } from './screenStyles';

interface ScrollScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** A new value remounts `children` at the top. The footer stays mounted and keeps screen reader focus. */
  contentKey?: Key;
}

/** The body of a screen with short content and no text input. */
export function ScrollScreen({ children, footer, scrollRef, contentKey }: ScrollScreenProps): ReactElement {
  const contentPadding = useContentPadding(Boolean(footer));
  return (
    <View style={screenStyles.fill}>
      <ScrollView
        key={contentKey}
        ref={scrollRef}
        contentContainerStyle={[contentPadding, { gap: spacing.lg }]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
