import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import type { Bank } from '@/src/models/content/question';
import { STUDY_ROUTE_DEFINITIONS, type StudyRoute } from '@/src/models/profile';

/** For screens that are mounted only after onboarding. */
export function useStudyRoute(): StudyRoute {
  const route = useStore(useStores().profile, (state) => state.value?.route);
  if (!route) {
    throw new Error('useStudyRoute was called before a profile was saved.');
  }
  return route;
}

export function useRouteBanks(): readonly Bank[] {
  return STUDY_ROUTE_DEFINITIONS[useStudyRoute()].banks;
}
