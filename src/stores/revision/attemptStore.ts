import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTopic } from '@/src/data/questionBank';
import type { Question } from '@/src/models/content/question';
import { type Attempt, attemptSchema, createAttempt } from '@/src/models/revision/attempt';

import { type CollectionState, createCollectionSlice } from '../storage/collectionSlice';
import { PagedCollection } from '../storage/PagedCollection';
import type { StoreDependencies } from '../storeDependencies';

interface AttemptState extends CollectionState<Attempt> {
  savePracticeAnswer(sessionId: string, question: Question, chosenIndex: number): Promise<void>;
}

export type AttemptStore = StoreApi<AttemptState>;

export function createAttemptStore({ storage, clock }: StoreDependencies): AttemptStore {
  return createStore<AttemptState>((set, get) => ({
    ...createCollectionSlice(new PagedCollection(storage, 'attempts', attemptSchema), set, get),

    savePracticeAnswer(sessionId, question, chosenIndex) {
      const attempt = createAttempt({
        sessionId,
        question,
        bank: getTopic(question.topicId).bank,
        chosenIndex,
        mode: 'practice',
        answeredAt: clock.getNow().toISOString(),
      });
      return get().upsertItems([attempt]);
    },
  }));
}
