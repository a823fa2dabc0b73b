import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { IconText } from '@/src/components/layout/IconText';
import { SurfaceCard } from '@/src/components/layout/SurfaceCard';
import { AnswerSummary } from '@/src/components/question/AnswerSummary';
import { canOpenQuestion } from '@/src/data/questionBank';
import { useIsPro } from '@/src/hooks/useIsPro';
import type { ScoredAnswer } from '@/src/models/mockTests/scoring';
import { useColors } from '@/src/themes/theme';

import { LabelPreview } from '../labels/LabelPreview';
import { useRootNavigation } from '../navigation/rootStack';

function formatHeading({ questionNumber, chosenIndex, isCorrect, isFlagged }: ScoredAnswer): string {
  const mark = isCorrect ? 'Correct' : 'Incorrect';
  return `${questionNumber}. ${chosenIndex === null ? 'Not answered' : mark}${isFlagged ? ' · Flagged' : ''}`;
}

export function ReviewRow({ scoredAnswer }: { scoredAnswer: ScoredAnswer }): ReactElement {
  const colors = useColors();
  const navigation = useRootNavigation();
  const isPro = useIsPro();
  const { question, questionNumber, chosenIndex, isCorrect } = scoredAnswer;

  if (!question) {
    return (
      <SurfaceCard>
        <IconText icon="minus-circle-outline" color={colors.onSurfaceVariant}>
          {questionNumber}. Question withdrawn
        </IconText>
      </SurfaceCard>
    );
  }
  if (!canOpenQuestion(question, isPro)) {
    return (
      <ListRow
        title={formatHeading(scoredAnswer)}
        description="This question is in the full version"
        isLocked
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <SurfaceCard>
      <IconText
        icon={isCorrect ? 'check-circle' : 'close-circle'}
        color={isCorrect ? colors.success : colors.error}
      >
        {formatHeading(scoredAnswer)}
      </IconText>
      <AnswerSummary question={question} chosenIndex={chosenIndex} />
      <LabelPreview question={question} />
    </SurfaceCard>
  );
}
