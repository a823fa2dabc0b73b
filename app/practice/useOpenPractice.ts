import { canOpenQuestion } from '@/src/data/questionBank';
import { useIsPro } from '@/src/hooks/useIsPro';
import type { Question } from '@/src/models/content/question';

import { useRootNavigation } from '../navigation/rootStack';

/** Returns a function that starts practice on `questions`, or opens the Paywall if any of them is locked. */
export function useOpenPractice(): (title: string, questions: readonly Question[]) => void {
  const navigation = useRootNavigation();
  const isPro = useIsPro();
  return (title, questions) => {
    if (questions.every((question) => canOpenQuestion(question, isPro))) {
      navigation.navigate('Practice', { title, questionIds: questions.map(({ id }) => id) });
    } else {
      navigation.navigate('Paywall');
    }
  };
}
