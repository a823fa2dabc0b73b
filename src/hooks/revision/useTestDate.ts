import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import { getProgressGroup } from '@/src/models/revision/attempt';

import { useAsyncAction } from '../useAsyncAction';
import { useStudyRoute } from '../useStudyRoute';

interface TestDateSetting {
  testDate: string | undefined;
  saveTestDate: (testDate: string | undefined) => Promise<void>;
}

/** Returns the test date of the current route's progress group. */
export function useTestDate(): TestDateSetting {
  const progressGroup = getProgressGroup(useStudyRoute());
  const { value: testDates, updateValue } = useStore(useStores().testDates);
  const { runAction: saveTestDate } = useAsyncAction((testDate: string | undefined) =>
    updateValue((current) => ({ ...current, [progressGroup]: testDate })),
  );
  return { testDate: testDates?.[progressGroup], saveTestDate };
}
