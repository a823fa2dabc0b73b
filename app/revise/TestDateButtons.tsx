import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { useServices } from '@/src/contexts/ServicesContext';
import { useTestDate } from '@/src/hooks/revision/useTestDate';
import { formatDate, toCalendarDate } from '@/src/models/dates';

/** Sets, changes or clears the test date. A date that has passed is shown as no date. */
export function TestDateButtons({ hasUpcomingTest }: { hasUpcomingTest: boolean }): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const { testDate, saveTestDate } = useTestDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const upcomingDate = hasUpcomingTest ? testDate : undefined;

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    void saveTestDate(toCalendarDate(date));
  }

  return (
    <ButtonRow>
      <ActionButton
        label={upcomingDate ? `Test: ${formatDate(upcomingDate)}` : 'Add your test date'}
        variant="text"
        onPress={() => setIsPickerOpen(true)}
        style={rowButtonStyle}
      />
      {hasUpcomingTest && (
        <ActionButton
          label="Clear"
          accessibilityLabel="Clear test date"
          variant="text"
          onPress={() => saveTestDate(undefined)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          title="Test date"
          mode="date"
          initialValue={upcomingDate ? parseISO(upcomingDate) : clock.getNow()}
          minimumDate={startOfDay(clock.getNow())}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ButtonRow>
  );
}
