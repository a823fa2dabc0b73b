import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type KeyboardAwareScrollViewRef, KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from '@/src/themes/spacing';

import { ErrorSummary, getInvalidLabels } from './ErrorSummary';
import { FieldViewsContext } from './FieldFrame';
import { FormScreen } from '../layout/FormScreen';

interface LongFormScreenProps {
  /** Unique field labels by field name, in form order. */
  fieldLabels: Record<string, string>;
  /** Shown under the error summary. */
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A `FormScreen` that scrolls to the first invalid field after each submit. Use it with
 * `shouldFocusError: false`: react-hook-form's focus skips date and time fields, and follows mount order.
 */
export function LongFormScreen({ fieldLabels, footer, children }: LongFormScreenProps): ReactElement {
  const { errors, submitCount } = useFormState();
  const [fieldViews] = useState(() => new Map<string, View | null>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToFirstError = useEffectEvent(async () => {
    const [firstInvalidLabel] = getInvalidLabels(fieldLabels, errors);
    const fieldView = fieldViews.get(firstInvalidLabel);
    const contentView = contentRef.current;
    if (fieldView && contentView) {
      // While the keyboard is open, the scroll view returns to the focused input.
      await KeyboardController.dismiss();
      fieldView.measureLayout(contentView, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  });
  useEffect(() => {
    void scrollToFirstError();
  }, [submitCount]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      footer={
        <>
          {/* The key repeats the announcement on a submit with the same errors. */}
          <ErrorSummary key={submitCount} fieldLabels={fieldLabels} />
          {footer}
        </>
      }
    >
      <FieldViewsContext value={fieldViews}>
        <View ref={contentRef} style={styles.content}>
          {children}
        </View>
      </FieldViewsContext>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
