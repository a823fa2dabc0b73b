import { createStore } from 'zustand/vanilla';

import { type CalibrationEntry, calibrationEntrySchema } from '@/src/models/logs/calibrationEntry';
import { type ChecklistRun, checklistRunSchema } from '@/src/models/logs/checklistRun';
import { type ChecklistTicks, checklistTicksSchema } from '@/src/models/logs/checklistTicks';
import { type CpdEntry, cpdEntrySchema } from '@/src/models/logs/cpdEntry';
import { type CpdScheme, cpdSchemeSchema } from '@/src/models/logs/cpdScheme';

import {
  type CollectionState,
  type CollectionStore,
  createCollectionSlice,
} from '../storage/collectionSlice';
import { PagedCollection } from '../storage/PagedCollection';
import { createValueStore, type ValueStore } from '../storage/valueStore';
import type { StoreDependencies } from '../storeDependencies';
import { createLogStore, type LogStore } from './logStore';

export interface FieldLogStores {
  calibrationEntries: LogStore<CalibrationEntry>;
  cpdEntries: LogStore<CpdEntry>;
  cpdScheme: ValueStore<CpdScheme>;
  checklistRuns: CollectionStore<ChecklistRun>;
  checklistTicks: ValueStore<ChecklistTicks>;
}

export function createFieldLogStores(dependencies: StoreDependencies): FieldLogStores {
  const { storage } = dependencies;
  return {
    calibrationEntries: createLogStore(dependencies, 'calibrationEntries', calibrationEntrySchema),
    cpdEntries: createLogStore(dependencies, 'cpdEntries', cpdEntrySchema),
    cpdScheme: createValueStore(storage, 'cpdScheme', cpdSchemeSchema),
    checklistRuns: createStore<CollectionState<ChecklistRun>>((set, get) =>
      createCollectionSlice(new PagedCollection(storage, 'checklistRuns', checklistRunSchema), set, get),
    ),
    checklistTicks: createValueStore(storage, 'checklistTicks', checklistTicksSchema),
  };
}
