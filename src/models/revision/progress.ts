import type { Attempt } from './attempt';
import type { Question } from '../content/question';

/** The latest attempt at each question, by question id. */
export type LatestAttempts = ReadonlyMap<string, Attempt>;

export interface Progress {
  questionCount: number;
  answeredCount: number;
  correctCount: number;
  /** `correctCount` as a percentage of `answeredCount`. */
  correctPercent: number;
}

/** Of two attempts with equal `answeredAt`, the one later in `attempts` counts. */
export function indexLatestAttempts(attempts: readonly Attempt[]): LatestAttempts {
  const latestAttempts = new Map<string, Attempt>();
  for (const attempt of attempts) {
    const latest = latestAttempts.get(attempt.questionId);
    if (!latest || attempt.answeredAt >= latest.answeredAt) {
      latestAttempts.set(attempt.questionId, attempt);
    }
  }
  return latestAttempts;
}

/** Rounds down, so that a result below a pass mark never displays as the pass mark. 0 of 0 is 0. */
export function calculatePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((count * 100) / totalCount);
}

export function calculateProgress(questions: readonly Question[], latestAttempts: LatestAttempts): Progress {
  const answeredCount = questions.filter(({ id }) => latestAttempts.has(id)).length;
  const correctCount = questions.filter(({ id }) => latestAttempts.get(id)?.correct).length;
  return {
    questionCount: questions.length,
    answeredCount,
    correctCount,
    correctPercent: calculatePercent(correctCount, answeredCount),
  };
}
