import { z } from 'zod';

import type { Bank, Question } from '../content/question';
import { instantSchema } from '../dates';
import { idSchema } from '../entity';
import type { StudyRoute } from '../profile';

export const optionIndexSchema = z.int().min(0).max(3);

export const progressGroupSchema = z.enum(['pesticide', 'rodent']);
export type ProgressGroup = z.infer<typeof progressGroupSchema>;

export const attemptSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  chosenIndex: optionIndexSchema,
  correct: z.boolean(),
  mode: z.enum(['practice', 'mock']),
  answeredAt: instantSchema,
  progressGroup: progressGroupSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

export function getProgressGroup(bankOrRoute: Bank | StudyRoute): ProgressGroup {
  return bankOrRoute === 'rodent' ? 'rodent' : 'pesticide';
}

interface AttemptInput extends Pick<Attempt, 'chosenIndex' | 'mode' | 'answeredAt'> {
  /** The id of the practice session or mock test. */
  sessionId: string;
  question: Question;
  bank: Bank;
}

/** The id is `<sessionId>:<questionId>`, so a repeated save cannot store a second attempt. */
export function createAttempt({
  sessionId,
  question,
  bank,
  chosenIndex,
  mode,
  answeredAt,
}: AttemptInput): Attempt {
  return {
    id: `${sessionId}:${question.id}`,
    questionId: question.id,
    chosenIndex,
    correct: chosenIndex === question.correctIndex,
    mode,
    answeredAt,
    progressGroup: getProgressGroup(bank),
  };
}
