import { startTransition, useCallback, useOptimistic, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { getChecklist } from '@/src/data/checklists';
import { toCalendarDate } from '@/src/models/dates';
import type { ChecklistKind } from '@/src/models/logs/checklist';
import { partitionItemIds } from '@/src/models/logs/checklistRun';
import { applyTickChange, getTickedItemIds, type TickChange } from '@/src/models/logs/checklistTicks';
import { createId } from '@/src/utils/createId';

import { SAVE_FAILED_MESSAGE } from '../useAsyncAction';
import { useShowMessage } from '../useShowMessage';

interface CurrentRun {
  /** Includes changes whose writes are pending. */
  tickedItemIds: readonly string[];
  /** The date of the first tick, or `undefined` if nothing is ticked. */
  startDate: string | undefined;
  /** Applies at once. If the write fails, the change is reverted and the snackbar reports it. */
  setTicks: (itemIds: readonly string[], isTicked: boolean) => void;
  /** Stores the run and starts an empty one. Rejects, and keeps the ticks, if the run was not stored. */
  saveRun: () => Promise<void>;
}

/** Returns the unsaved run of `kind`. `checklistRuns` and `checklistTicks` must be loaded before mount. */
export function useCurrentRun(kind: ChecklistKind): CurrentRun {
  const { clock } = useServices();
  const { checklistRuns, checklistTicks } = useStores();
  const showMessage = useShowMessage();
  const { value: storedTicks, updateValue } = useStore(checklistTicks);
  const [ticks, applyOptimisticChange] = useOptimistic(storedTicks, applyTickChange);

  const [runId, setRunId] = useState(() => {
    const storedRunId = storedTicks?.[kind]?.runId;
    // A kill between the two writes of `saveRun` leaves the ticks of a run that is already saved.
    const isSaved = checklistRuns.getState().items.some((run) => run.id === storedRunId);
    return storedRunId === undefined || isSaved ? createId() : storedRunId;
  });
  const runItemIds = partitionItemIds(getChecklist(kind), getTickedItemIds(ticks, kind, runId));

  const setTicks = useCallback(
    (itemIds: readonly string[], isTicked: boolean) => {
      const change: TickChange = { kind, runId, itemIds, isTicked, date: toCalendarDate(clock.getNow()) };
      startTransition(async () => {
        applyOptimisticChange(change);
        try {
          await updateValue((value) => applyTickChange(value, change));
        } catch {
          showMessage(SAVE_FAILED_MESSAGE);
        }
      });
    },
    [applyOptimisticChange, clock, kind, runId, showMessage, updateValue],
  );

  async function saveRun(): Promise<void> {
    const completedAt = clock.getNow().toISOString();
    await checklistRuns.getState().upsertItems([{ id: runId, kind, ...runItemIds, completedAt }]);
    const nextRunId = createId();
    setRunId(nextRunId);
    // The ticks of a saved run are ignored, so the save has succeeded even if this write fails.
    await updateValue((value) => ({ ...value, [kind]: { runId: nextRunId, tickedItemIds: [] } })).catch(
      () => undefined,
    );
  }

  const { tickedItemIds } = runItemIds;
  const startDate = tickedItemIds.length > 0 ? ticks?.[kind]?.startDate : undefined;
  return { tickedItemIds, startDate, setTicks, saveRun };
}
