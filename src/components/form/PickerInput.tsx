import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { useServices } from '@/src/contexts/ServicesContext';
import type { DateTimePickerProps } from '@/src/services/dateTimePicker';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { ButtonRow, rowButtonStyle } from '../controls/ButtonRow';

interface PickerInputProps extends Omit<DateTimePickerProps, 'onDismiss'> {
  /** Empty when no value is set. */
  valueText: string;
  errorMessage: string | undefined;
  /** Called as the picker opens, so that the caller can update props that depend on the current time. */
  onOpen?: () => void;
  /** Buttons shown beside the input. */
  children?: ReactNode;
}

/** An input that opens the date or time picker. Its accessibility label is "title, value". */
export function PickerInput({
  valueText,
  errorMessage,
  children,
  onOpen,
  onConfirm,
  ...pickerProps
}: PickerInputProps): ReactElement {
  const colors = useColors();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const displayText = valueText || 'Not set';

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen?.();
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onConfirm(value);
  }

  return (
    <ButtonRow>
      <TouchableRipple
        role="button"
        aria-label={`${pickerProps.title}, ${displayText}`}
        accessibilityHint={errorMessage}
        onPress={openPicker}
        borderless
        style={[
          rowButtonStyle,
          styles.input,
          { backgroundColor: colors.surface, borderColor: errorMessage ? colors.error : colors.outline },
        ]}
      >
        <View style={styles.content}>
          <Icon
            source={pickerProps.mode === 'date' ? 'calendar' : 'clock-outline'}
            size={sizes.icon}
            color={colors.primary}
          />
          <Text
            variant="bodyLarge"
            style={[styles.text, { color: valueText ? colors.onSurface : colors.onSurfaceVariant }]}
          >
            {displayText}
          </Text>
        </View>
      </TouchableRipple>
      {children}
      {isOpen && (
        <DateTimePicker {...pickerProps} onConfirm={confirmValue} onDismiss={() => setIsOpen(false)} />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  input: {
    justifyContent: 'center',
    minHeight: sizes.mainTouchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
