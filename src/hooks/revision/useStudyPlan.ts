import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import { toCalendarDate } from '@/src/models/dates';
import { type DailyQuestion, selectDailyQuestions } from '@/src/models/revision/dailyQuestions';
import { calculateDailyTarget, type DailyTarget, getDaysLeft } from '@/src/models/revision/dailyTarget';

import { useClockTick } from '../useClockTick';
import { useAttempts } from './useAttempts';
import { useTestDate } from './useTestDate';
import { useUnlockedQuestions } from './useUnlockedQuestions';

const DATE_CHECK_INTERVAL_MS = 60_000;

interface StudyPlan {
  dailyQuestions: DailyQuestion[];
  dailyTarget: DailyTarget | null;
  daysLeft: number | null;
}

export function useStudyPlan(): StudyPlan {
  const { clock } = useServices();
  const questions = useUnlockedQuestions();
  const attempts = useAttempts();
  const { testDate } = useTestDate();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));
  useClockTick((now) => setToday(toCalendarDate(now)), DATE_CHECK_INTERVAL_MS);

  return useMemo(() => {
    const studyState = { questions, attempts, testDate, now: parseISO(today) };
    return {
      dailyQuestions: selectDailyQuestions(studyState),
      dailyTarget: calculateDailyTarget(studyState),
      daysLeft: getDaysLeft(testDate, studyState.now),
    };
  }, [questions, attempts, testDate, today]);
}
