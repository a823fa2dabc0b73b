import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import { type DailyQuestion, selectDailyQuestions } from '@/src/models/revision/dailyQuestions';
import { calculateDailyTarget, type DailyTarget, getDaysLeft } from '@/src/models/revision/dailyTarget';

import { useToday } from '../useToday';
import { useAttempts } from './useAttempts';
import { useTestDate } from './useTestDate';
import { useUnlockedQuestions } from './useUnlockedQuestions';

interface StudyPlan {
  dailyQuestions: DailyQuestion[];
  dailyTarget: DailyTarget | null;
  daysLeft: number | null;
}

export function useStudyPlan(): StudyPlan {
  const questions = useUnlockedQuestions();
  const attempts = useAttempts();
  const { testDate } = useTestDate();
  const today = useToday();

  return useMemo(() => {
    const studyState = { questions, attempts, testDate, now: parseISO(today) };
    return {
      dailyQuestions: selectDailyQuestions(studyState),
      dailyTarget: calculateDailyTarget(studyState),
      daysLeft: getDaysLeft(testDate, studyState.now),
    };
  }, [questions, attempts, testDate, today]);
}
