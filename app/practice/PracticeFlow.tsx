import { type ReactElement, useState } from 'react';

import { PracticeRound, type PracticeRoundProps } from './PracticeRound';

/** Asks `questions`, then the missed ones in further rounds for as long as the user chooses. */
export function PracticeFlow({
  questions,
  renderPinnedLabel,
}: Omit<PracticeRoundProps, 'onRepeat'>): ReactElement {
  const [round, setRound] = useState({ index: 0, questions });
  return (
    <PracticeRound
      key={round.index}
      questions={round.questions}
      renderPinnedLabel={renderPinnedLabel}
      onRepeat={(missedQuestions) => setRound({ index: round.index + 1, questions: missedQuestions })}
    />
  );
}
