import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '@/src/contexts/ServicesContext';
import { formatDate, toCalendarDate } from '@/src/models/dates';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

/** A date up to today. The form value is a calendar date, or an empty string. */
export function DateField({ name, label, hint }: FieldProps): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const { field, fieldState } = useController({ name });
  const calendarDate: string = field.value;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerInput
        title={label}
        mode="date"
        valueText={calendarDate ? formatDate(calendarDate) : ''}
        initialValue={calendarDate ? parseISO(calendarDate) : now}
        maximumDate={endOfDay(now)}
        errorMessage={fieldState.error?.message}
        onOpen={() => setNow(clock.getNow())}
        onConfirm={(date) => field.onChange(toCalendarDate(date))}
      />
    </FieldFrame>
  );
}
