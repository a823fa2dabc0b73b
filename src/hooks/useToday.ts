import { useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import { toCalendarDate } from '@/src/models/dates';

import { useClockTick } from './useClockTick';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Returns the current calendar date, and re-renders when it changes. */
export function useToday(): string {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));
  useClockTick((now) => setToday(toCalendarDate(now)), DATE_CHECK_INTERVAL_MS);
  return today;
}
