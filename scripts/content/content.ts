import { labelPanels } from '@/src/data/labelPanels';
import { allTopics } from '@/src/data/questionBank';
import { allQuestions } from '@/src/data/questions';
import { referenceCards } from '@/src/data/referenceCards';
import sources from '@/src/data/sources.json';
import type { LabelPanel } from '@/src/models/content/labelPanel';
import type { Question, Source, Topic } from '@/src/models/content/question';
import type { ReferenceCard } from '@/src/models/content/referenceCard';

export interface Content {
  topics: readonly Topic[];
  sources: readonly Source[];
  questions: readonly Question[];
  labelPanels: readonly LabelPanel[];
  referenceCards: readonly ReferenceCard[];
}

export const bundledContent: Content = {
  topics: allTopics,
  sources,
  questions: allQuestions,
  labelPanels,
  referenceCards,
};

export function selectQuestions(
  { topics, questions }: Content,
  isTopicIncluded: (topic: Topic) => boolean,
): Question[] {
  const topicIds = topics.filter(isTopicIncluded).map(({ id }) => id);
  return questions.filter(({ topicId }) => topicIds.includes(topicId));
}
