import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { SearchField } from '@/src/components/controls/SearchField';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { SurfaceCard } from '@/src/components/layout/SurfaceCard';
import { AnswerSummary } from '@/src/components/question/AnswerSummary';
import { useUnlockedQuestions } from '@/src/hooks/revision/useUnlockedQuestions';
import { createQuestionSearch } from '@/src/models/revision/questionSearch';
import { formatCount } from '@/src/utils/formatCount';

import { LabelPreview } from '../labels/LabelPreview';

export function QuestionSearchScreen(): ReactElement {
  const questions = useUnlockedQuestions();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchQuestions = useMemo(() => createQuestionSearch(questions), [questions]);
  const results = useMemo(() => searchQuestions(deferredQuery), [searchQuestions, deferredQuery]);

  const emptyState = deferredQuery.trim() ? (
    <EmptyState
      icon="magnify-close"
      title="No questions match"
      message="Search covers the unlocked topics on your route. Try the start of one word."
    />
  ) : (
    <EmptyState
      icon="magnify"
      title="Check a fact"
      message={`Type a word to search your ${questions.length} questions and their answers.`}
    />
  );

  return (
    <ListScreen
      hasSearchField
      items={results}
      getKey={(question) => question.id}
      renderItem={(question) => (
        <SurfaceCard>
          <AnswerSummary question={question} />
          <LabelPreview question={question} />
        </SurfaceCard>
      )}
      header={
        <>
          <SearchField label="Search by word" query={query} onChangeQuery={setQuery} autoFocus />
          {results.length > 0 && (
            <SecondaryText>{formatCount(results.length, 'question')} found</SecondaryText>
          )}
        </>
      }
      emptyState={emptyState}
    />
  );
}
