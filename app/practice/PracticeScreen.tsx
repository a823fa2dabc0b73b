import type { ReactElement } from 'react';

import { findQuestion } from '@/src/data/questionBank';

import { PracticeFlow } from './PracticeFlow';
import type { ScreenProps } from '../navigation/rootStack';

export function PracticeScreen({ route }: ScreenProps<'Practice'>): ReactElement {
  const { title, questionIds } = route.params;
  const questions = questionIds.map(findQuestion).filter((question) => question !== undefined);
  // Two rows tapped in quick succession replace the params of one screen, so the key restarts the session.
  return <PracticeFlow key={title} questions={questions} />;
}
