import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { NumberInput } from './NumberInput';

/** A number in a fixed unit. The form value is the typed text. */
export function NumberField({ name, label, hint, unit }: FieldProps & { unit: string }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <NumberInput
        ref={ref}
        label={label}
        unit={unit}
        text={value}
        errorMessage={fieldState.error?.message}
        onChangeText={onChange}
      />
    </FieldFrame>
  );
}
