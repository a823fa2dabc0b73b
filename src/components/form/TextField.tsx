import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_INPUT_FONT_SCALE } from '@/src/themes/fonts';
import { useColors } from '@/src/themes/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps = FieldProps & Pick<TextInputProps, 'autoCapitalize' | 'multiline' | 'placeholder'>;

export function TextField({
  name,
  label,
  hint,
  multiline = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextInput
        ref={ref}
        mode="outlined"
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        accessibilityLabel={label}
        accessibilityHint={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        multiline={multiline}
        // Autocorrect rewrites product and place names, so it is on only for free-form notes.
        autoCorrect={multiline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
