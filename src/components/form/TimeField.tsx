import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '@/src/contexts/ServicesContext';
import { toCalendarDate, toTimeOfDay } from '@/src/models/dates';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerInput } from './PickerInput';
import { ActionButton } from '../controls/ActionButton';

interface TimeFieldProps extends FieldProps {
  /** The name of another field to validate again when this one changes. */
  dependentName?: string;
  hasNowButton?: boolean;
}

/** An optional time with Now and Clear buttons. The form value is `HH:mm`, or an empty string. */
export function TimeField({
  name,
  label,
  hint,
  dependentName,
  hasNowButton = true,
}: TimeFieldProps): ReactElement {
  const { clock } = useServices();
  const { field, fieldState } = useController({ name, rules: { deps: dependentName } });
  const timeOfDay: string = field.value;
  const [now, setNow] = useState(() => clock.getNow());
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerInput
        title={label}
        mode="time"
        valueText={timeOfDay}
        initialValue={timeOfDay ? parseISO(`${toCalendarDate(now)}T${timeOfDay}`) : now}
        errorMessage={fieldState.error?.message}
        onOpen={() => setNow(clock.getNow())}
        onConfirm={(date) => field.onChange(toTimeOfDay(date))}
      >
        {timeOfDay !== '' && (
          <ActionButton
            label="Clear"
            accessibilityLabel={`${label}: clear`}
            variant="text"
            onPress={() => field.onChange('')}
          />
        )}
        {hasNowButton && (
          <ActionButton
            label="Now"
            accessibilityLabel={`${label}: now`}
            variant="secondary"
            onPress={() => field.onChange(toTimeOfDay(clock.getNow()))}
          />
        )}
      </PickerInput>
    </FieldFrame>
  );
}
