import { useMemo } from 'react';

import { getUnlockedQuestions } from '@/src/data/questionBank';
import type { Question } from '@/src/models/content/question';

import { useIsPro } from '../useIsPro';
import { useRouteBanks } from '../useStudyRoute';

/** Returns the questions of the user's route that the user can open. */
export function useUnlockedQuestions(): readonly Question[] {
  const banks = useRouteBanks();
  const isPro = useIsPro();
  return useMemo(() => getUnlockedQuestions(banks, isPro), [banks, isPro]);
}
