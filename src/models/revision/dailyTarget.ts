import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import type { Question } from '../content/question';
import { calendarDateSchema } from '../dates';
import { type Attempt, progressGroupSchema } from './attempt';

/** The date of the user's real test in each progress group. */
export const testDatesSchema = z.partialRecord(progressGroupSchema, calendarDateSchema.optional());
export type TestDates = z.infer<typeof testDatesSchema>;

export interface StudyState {
  /** The unlocked questions of the user's route. */
  questions: readonly Question[];
  attempts: readonly Attempt[];
  testDate?: string;
  now: Date;
}

export interface DailyTarget {
  targetCount: number;
  /** The number of questions first answered today. */
  completedCount: number;
}

/** Returns 0 on the day of the test, and `null` if `testDate` is absent or has passed. */
export function getDaysLeft(testDate: string | undefined, now: Date): number | null {
  if (testDate === undefined) {
    return null;
  }
  const daysLeft = differenceInCalendarDays(parseISO(testDate), now);
  return daysLeft < 0 ? null : daysLeft;
}

/** The target is the questions unseen at the start of today ÷ days left, rounded up. It needs a day left. */
export function calculateDailyTarget({ questions, attempts, testDate, now }: StudyState): DailyTarget | null {
  const daysLeft = getDaysLeft(testDate, now);
  if (daysLeft === null || daysLeft === 0) {
    return null;
  }
  const startOfToday = startOfDay(now).toISOString();
  const idsSeenBeforeToday = new Set<string>();
  const idsSeenToday = new Set<string>();
  for (const { questionId, answeredAt } of attempts) {
    const seenIds = answeredAt < startOfToday ? idsSeenBeforeToday : idsSeenToday;
    seenIds.add(questionId);
  }
  const newQuestions = questions.filter(({ id }) => !idsSeenBeforeToday.has(id));
  return {
    targetCount: Math.ceil(newQuestions.length / daysLeft),
    completedCount: newQuestions.filter(({ id }) => idsSeenToday.has(id)).length,
  };
}
