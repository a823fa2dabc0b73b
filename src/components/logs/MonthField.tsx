import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceChips } from '../controls/ChoiceChips';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MONTH_CHOICES = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));
/** One group of twelve would wrap into rows of unequal length. */
const MONTH_ROWS = [MONTH_CHOICES.slice(0, 4), MONTH_CHOICES.slice(4, 8), MONTH_CHOICES.slice(8)];

/** The form value is a month number, where January is 1. */
export function MonthField({ name, label, hint }: FieldProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint}>
      {MONTH_ROWS.map((choices) => (
        <ChoiceChips
          key={choices[0].value}
          label={label}
          choices={choices}
          selectedValue={value}
          onSelect={onChange}
        />
      ))}
    </FieldFrame>
  );
}
