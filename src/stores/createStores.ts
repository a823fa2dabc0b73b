import { instantSchema } from '@/src/models/dates';
import { type Profile, profileSchema } from '@/src/models/profile';
import { type TestDates, testDatesSchema } from '@/src/models/revision/dailyTarget';
import type { Services } from '@/src/services/services';

import { type CalculatorInputStore, createCalculatorInputStore } from './calculatorInputStore';
import { createDialogStore, type DialogStore } from './dialogStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createFieldLogStores, type FieldLogStores } from './logs/fieldLogStores';
import { createMessageStore, type MessageStore } from './messageStore';
import { createRecordStores, type RecordStores } from './records/recordStores';
import { type AttemptStore, createAttemptStore } from './revision/attemptStore';
import { createMockTestStore, type MockTestStore } from './revision/mockTestStore';
import { createValueStore, type ValueStore } from './storage/valueStore';
import type { StoreDependencies } from './storeDependencies';

/** The name of a persisted store is also its storage key, or the prefix of its page keys. */
export interface Stores extends RecordStores, FieldLogStores {
  profile: ValueStore<Profile>;
  entitlement: EntitlementStore;
  attempts: AttemptStore;
  mockTests: MockTestStore;
  testDates: ValueStore<TestDates>;
  lastBackupAt: ValueStore<string>;
  calculatorInputs: CalculatorInputStore;
  messages: MessageStore;
  dialogs: DialogStore;
}

export function createStores({
  storage,
  clock,
  billing,
}: Pick<Services, 'storage' | 'clock' | 'billing'>): Stores {
  const entitlement = createEntitlementStore({ storage, clock, billing });
  const dependencies: StoreDependencies = {
    storage,
    clock,
    getIsPro: () => entitlement.getState().getIsPro(),
  };
  const attempts = createAttemptStore(dependencies);

  return {
    profile: createValueStore(storage, 'profile', profileSchema),
    entitlement,
    attempts,
    mockTests: createMockTestStore(dependencies, attempts),
    testDates: createValueStore(storage, 'testDates', testDatesSchema),
    lastBackupAt: createValueStore(storage, 'lastBackupAt', instantSchema),
    calculatorInputs: createCalculatorInputStore(),
    messages: createMessageStore(),
    dialogs: createDialogStore(),
    ...createRecordStores(dependencies),
    ...createFieldLogStores(dependencies),
  };
}
