import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { RECORD_LABELS } from '@/src/forms/records/recordLabels';
import type { RecordValues } from '@/src/forms/records/recordValues';
import { useToday } from '@/src/hooks/useToday';
import { formatJobDuration } from '@/src/models/records/jobDuration';

import { DateField } from '../form/DateField';
import { TimeField } from '../form/TimeField';
import { SecondaryText } from '../layout/SecondaryText';

/** The Now buttons are shown for today only, so that a resumed draft cannot pair today's time with its date. */
export function JobTimeFields(): ReactElement {
  const [date, startTime, endTime] = useWatch<RecordValues, ['date', 'startTime', 'endTime']>({
    name: ['date', 'startTime', 'endTime'],
  });
  const isToday = date === useToday();
  const duration = formatJobDuration(startTime, endTime);
  return (
    <>
      <DateField name="date" label={RECORD_LABELS.date} hint={isToday ? undefined : 'This is not today'} />
      <TimeField
        name="startTime"
        label={RECORD_LABELS.startTime}
        hasNowButton={isToday}
        dependentName="endTime"
      />
      <TimeField name="endTime" label={RECORD_LABELS.endTime} hasNowButton={isToday} />
      {duration !== undefined && <SecondaryText>Total hours: {duration}</SecondaryText>}
    </>
  );
}
