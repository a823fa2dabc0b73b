import type { ReactElement } from 'react';

import { CALCULATOR_FIELDS, type CalculatorFieldName } from '@/src/forms/calculators/calculatorFields';

import { NumberField } from '../form/NumberField';
import { QuantityField } from '../form/QuantityField';

export function CalculatorFieldList({ names }: { names: readonly CalculatorFieldName[] }): ReactElement[] {
  return names.map((name) => {
    const { range, ...textProps } = CALCULATOR_FIELDS[name];
    return 'units' in range ? (
      <QuantityField key={name} name={name} range={range} {...textProps} />
    ) : (
      <NumberField key={name} name={name} unit={range.unit} {...textProps} />
    );
  });
}
