import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { WIND_DIRECTIONS } from '@/src/models/records/applicationRecord';

import { ChoiceChips } from '../controls/ChoiceChips';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';

const CHOICES = [
  ...WIND_DIRECTIONS.map((direction) => ({ value: direction, label: direction })),
  { value: null, label: 'Not set' },
];

/** The form value is a compass point, or `null`. */
export function WindDirectionField({ name, label }: FieldProps): ReactElement {
  const { field } = useController({ name });
  return (
    <FieldFrame label={label}>
      <ChoiceChips label={label} choices={CHOICES} selectedValue={field.value} onSelect={field.onChange} />
    </FieldFrame>
  );
}
