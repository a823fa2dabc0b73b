import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import type { ChecklistKind } from '@/src/models/logs/checklist';
import { type ChecklistRun, selectRunHistory } from '@/src/models/logs/checklistRun';

/** Returns the loaded runs of `kind`, newest first. */
export function useRunHistory(kind: ChecklistKind): ChecklistRun[] {
  const runs = useStore(useStores().checklistRuns, (state) => state.items);
  return useMemo(() => selectRunHistory(runs, kind), [runs, kind]);
}
