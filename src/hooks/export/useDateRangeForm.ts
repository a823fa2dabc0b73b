import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useServices } from '@/src/contexts/ServicesContext';
import { dateRangeSchema } from '@/src/forms/export/dateRangeForm';
import { type DateRange, getPresetRange, type RangePreset } from '@/src/models/export/dateRange';

interface DateRangeForm {
  form: UseFormReturn<DateRange>;
  /** `undefined` while the form is invalid. */
  range: DateRange | undefined;
  /** The last preset applied, or `undefined` if the dates differ from it. */
  activePreset: RangePreset | undefined;
  applyPreset: (preset: RangePreset) => void;
}

/** Starts at the last three years, the period for which the law requires records. */
export function useDateRangeForm(): DateRangeForm {
  const { clock } = useServices();
  const [lastPreset, setLastPreset] = useState<RangePreset>('lastThreeYears');
  const presetRange = getPresetRange(lastPreset, clock.getNow());
  const form = useForm({ defaultValues: presetRange, resolver: zodResolver(dateRangeSchema) });
  const { control, trigger } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  // The rule spans both fields, and `mode: 'onChange'` updates only the error of the changed field.
  useEffect(() => {
    void trigger();
  }, [trigger, startDate, endDate]);

  function applyPreset(preset: RangePreset): void {
    setLastPreset(preset);
    form.reset(getPresetRange(preset, clock.getNow()));
  }

  const matchesPreset = startDate === presetRange.startDate && endDate === presetRange.endDate;
  return {
    form,
    range: dateRangeSchema.safeParse({ startDate, endDate }).data,
    activePreset: matchesPreset ? lastPreset : undefined,
    applyPreset,
  };
}
