import type { ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { TextInput } from 'react-native-paper';

import { useColors } from '@/src/themes/theme';

interface NumberInputProps {
  label: string;
  unit: string;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  ref: RefCallBack;
}

export function NumberInput({
  label,
  unit,
  text,
  isInvalid,
  onChangeText,
  ref,
}: NumberInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      ref={ref}
      mode="outlined"
      inputMode="decimal"
      accessibilityLabel={label}
      accessibilityHint={`In ${unit}`}
      value={text}
      onChangeText={onChangeText}
      error={isInvalid}
      right={<TextInput.Affix text={unit} />}
      style={{ backgroundColor: colors.surface }}
    />
  );
}
