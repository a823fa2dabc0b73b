import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { compareStrings } from '@/src/utils/compareStrings';

import type { Attempt } from './attempt';

/** The interval after correct answers on 1, 2, 3, and 4 or more separate days in succession. */
const REVIEW_INTERVAL_DAYS = [1, 3, 7, 14];

/**
 * Returns the start of the day on which the question of `questionAttempts` is due again, or `null` if it is
 * unanswered or its latest attempt is incorrect.
 */
export function getDueDate(questionAttempts: readonly Attempt[]): Date | null {
  // Reversing a stable sort puts the later of two simultaneous attempts first, as in `indexLatestAttempts`.
  const newestFirst = [...questionAttempts]
    .sort((first, second) => compareStrings(first.answeredAt, second.answeredAt))
    .reverse();
  const streakDays: number[] = [];
  for (const attempt of newestFirst) {
    if (!attempt.correct || streakDays.length === REVIEW_INTERVAL_DAYS.length) {
      break;
    }
    const day = startOfDay(attempt.answeredAt).getTime();
    if (!streakDays.includes(day)) {
      streakDays.push(day);
    }
  }
  return streakDays.length === 0 ? null : addDays(streakDays[0], REVIEW_INTERVAL_DAYS[streakDays.length - 1]);
}
