import { canOpenTopic } from '@/src/models/access';
import type { Bank, Question, Topic } from '@/src/models/content/question';
import { groupItems } from '@/src/utils/groupItems';

import { allQuestions } from './questions';
import topicsJson from './topics.json';

/** The calendar date on which the content was last checked against its sources. */
export const CONTENT_CHECKED_DATE = '2027-01-08';

// `npm run check:content` validates the JSON at build time, so launch does not.
export const allTopics = topicsJson as readonly Topic[];

const topicsById = new Map(allTopics.map((topic) => [topic.id, topic]));
const questionsById = new Map(allQuestions.map((question) => [question.id, question]));
const questionsByTopicId = groupItems(allQuestions, (question) => question.topicId);

export function getTopic(topicId: string): Topic {
  const topic = topicsById.get(topicId);
  if (!topic) {
    throw new Error(`Unknown topicId "${topicId}".`);
  }
  return topic;
}

export function getBankTopics(bank: Bank): Topic[] {
  return allTopics.filter((topic) => topic.bank === bank);
}

export function getTopicQuestions(topicId: string): readonly Question[] {
  return questionsByTopicId.get(topicId) ?? [];
}

/** Returns `undefined` for a stored `questionId` whose question has been withdrawn. */
export function findQuestion(questionId: string): Question | undefined {
  return questionsById.get(questionId);
}

export function canOpenQuestion(question: Question, isPro: boolean): boolean {
  return canOpenTopic(getTopic(question.topicId), isPro);
}

export function getBankQuestions(bank: Bank): Question[] {
  return getBankTopics(bank).flatMap((topic) => getTopicQuestions(topic.id));
}

export function getUnlockedQuestions(banks: readonly Bank[], isPro: boolean): Question[] {
  return banks.flatMap(getBankQuestions).filter((question) => canOpenQuestion(question, isPro));
}

export function getPanelQuestions(labelPanelId: string): Question[] {
  return allQuestions.filter((question) => question.labelPanelId === labelPanelId);
}

export function canOpenPanel(labelPanelId: string, isPro: boolean): boolean {
  return getPanelQuestions(labelPanelId).every((question) => canOpenQuestion(question, isPro));
}
