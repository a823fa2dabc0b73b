import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { CalculatorFormValues } from '@/src/forms/calculators/calculatorFormValues';

import { CalculatorFieldList } from './CalculatorFieldList';
import { ChoiceChips } from '../controls/ChoiceChips';
import { FieldFrame } from '../form/FieldFrame';

const DOSE_BASIS_LABEL = 'The label gives the dose';

const DOSE_BASIS_CHOICES = [
  { value: 'perHectare', label: 'Per hectare' },
  { value: 'dilution', label: 'As a dilution' },
] as const;

const FIELD_NAMES = {
  perHectare: ['dose', 'fillL', 'volumeLHa'],
  dilution: ['dilutionProduct', 'dilutionWaterL', 'fillL'],
} as const;

export function ProductPerTankFields(): ReactElement {
  const { clearErrors } = useFormContext();
  const {
    field: { value: doseBasis, onChange },
  } = useController<CalculatorFormValues, 'doseBasis'>({ name: 'doseBasis' });
  return (
    <>
      <FieldFrame label={DOSE_BASIS_LABEL}>
        <ChoiceChips
          label={DOSE_BASIS_LABEL}
          choices={DOSE_BASIS_CHOICES}
          selectedValue={doseBasis}
          onSelect={(selectedBasis) => {
            // The error summary would otherwise name fields that are no longer shown.
            clearErrors();
            onChange(selectedBasis);
          }}
        />
      </FieldFrame>
      <CalculatorFieldList names={FIELD_NAMES[doseBasis]} />
    </>
  );
}
