import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceChips } from '../controls/ChoiceChips';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MONTH_CHOICES = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

/** The form value is a month number, where January is 1. */
export function MonthField({ name, label, hint }: FieldProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint}>
      <ChoiceChips label={label} choices={MONTH_CHOICES} selectedValue={value} onSelect={onChange} />
    </FieldFrame>
  );
}
