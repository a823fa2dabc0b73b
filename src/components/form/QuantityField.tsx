import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { QuantityRange, QuantityText } from '@/src/forms/numberRules';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { QuantityInput } from './QuantityInput';

interface QuantityFieldProps extends FieldProps {
  range: Pick<QuantityRange, 'units' | 'unitSuffix'>;
}

/** A number with a choice of unit. The form value is a `QuantityText`. */
export function QuantityField({ name, label, hint, range }: QuantityFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const quantity: QuantityText = value;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <QuantityInput
        ref={ref}
        label={label}
        text={quantity.text}
        unit={quantity.unit}
        units={range.units}
        unitSuffix={range.unitSuffix}
        errorMessage={fieldState.error?.message}
        onChangeText={(text) => onChange({ ...quantity, text })}
        onChangeUnit={(unit) => onChange({ ...quantity, unit })}
      />
    </FieldFrame>
  );
}
