import { z } from 'zod';

import { calendarDateSchema } from '@/src/models/dates';

export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['startDate'],
    message: 'The start date cannot be after the end date',
  });
