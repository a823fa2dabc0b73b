import type { ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_INPUT_FONT_SCALE } from '@/src/themes/fonts';
import { spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { SecondaryText } from '../layout/SecondaryText';

interface NumberInputProps {
  label: string;
  unit: string;
  text: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  ref: RefCallBack;
}

export function NumberInput({
  label,
  unit,
  text,
  errorMessage,
  onChangeText,
  ref,
}: NumberInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      ref={ref}
      mode="outlined"
      maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
      inputMode="decimal"
      accessibilityLabel={label}
      accessibilityHint={errorMessage ?? `In ${unit}`}
      value={text}
      onChangeText={onChangeText}
      error={errorMessage !== undefined}
      // Paper's `TextInput.Affix` is invisible while the input is empty and unfocused.
      render={(inputProps) => (
        <View style={styles.row}>
          <NativeTextInput {...inputProps} style={[inputProps.style, styles.input]} />
          <SecondaryText>{unit}</SecondaryText>
        </View>
      )}
      style={{ backgroundColor: colors.surface }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  input: { flex: 1, minWidth: 0 },
});
