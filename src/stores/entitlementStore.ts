import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyVerification,
  type Entitlement,
  ENTITLEMENT_KEY,
  entitlementSchema,
  hasFullAccess,
  type ProductId,
  type Verification,
} from '@/src/models/entitlement';
import type { Billing, PurchaseResult, RestoreResult } from '@/src/services/billing/billing';
import type { Clock } from '@/src/services/clock';
import type { KeyValueStorage } from '@/src/services/storage';

import { createValueStore } from './storage/valueStore';

interface EntitlementDependencies {
  storage: KeyValueStorage;
  clock: Clock;
  billing: Billing;
}

/** No action rejects. */
interface EntitlementState {
  /** `null` for a user who has never subscribed on this device. */
  entitlement: Entitlement | null;
  /** Reads the cache, without a call to `billing`. */
  loadState(): Promise<void>;
  /** Evaluates `entitlement` at the time of the call. */
  getIsPro(): boolean;
  refreshEntitlement(): Promise<void>;
  /** A completed payment unlocks even if `signal` is aborted. */
  buyProduct(productId: ProductId, signal: AbortSignal): Promise<PurchaseResult>;
  /** Changes nothing if `signal` is aborted. */
  restorePurchases(signal: AbortSignal): Promise<RestoreResult>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({
  storage,
  clock,
  billing,
}: EntitlementDependencies): EntitlementStore {
  const cache = createValueStore(storage, ENTITLEMENT_KEY, entitlementSchema);
  // Verifications can finish out of order, so each has a sequence number.
  let lastIssuedSequence = 0;
  let lastAppliedSequence = 0;

  function getNextSequenceNumber(): number {
    lastIssuedSequence += 1;
    return lastIssuedSequence;
  }

  return createStore<EntitlementState>((set, get) => {
    /** Always notifies subscribers, so that selectors of `getIsPro` read the clock again. */
    async function loadState(): Promise<void> {
      await cache.getState().loadState();
      set(({ entitlement }) => ({
        entitlement: lastAppliedSequence > 0 ? entitlement : cache.getState().value,
      }));
    }

    async function saveVerification(verification: Verification, sequence: number): Promise<void> {
      if (verification.status === 'unknown' || sequence < lastAppliedSequence) {
        return;
      }
      lastAppliedSequence = sequence;
      const entitlement = applyVerification(get().entitlement, verification, clock.getNow());
      if (entitlement) {
        // State is set first, so a purchase unlocks even if the write fails. The next verification rewrites it.
        set({ entitlement });
        await cache
          .getState()
          .setValue(entitlement)
          .catch(() => undefined);
      }
    }

    return {
      entitlement: null,
      loadState,
      getIsPro: () => hasFullAccess(get().entitlement, clock.getNow()),
      refreshEntitlement: async () => {
        await loadState();
        const sequence = getNextSequenceNumber();
        await saveVerification(await billing.getEntitlement(), sequence);
      },
      // `buy` and `restore` verify as their last step, so their sequence numbers are issued on completion.
      buyProduct: async (productId, signal) => {
        const result = await billing.buy(productId, signal);
        if (result.status === 'active') {
          await saveVerification(result, getNextSequenceNumber());
        }
        return result;
      },
      restorePurchases: async (signal) => {
        const result = await billing.restore();
        if (signal.aborted) {
          return { status: 'interrupted' };
        }
        if (result.status === 'active') {
          await saveVerification(result, getNextSequenceNumber());
        } else if (result.status === 'nothingFound') {
          await saveVerification({ status: 'inactive' }, getNextSequenceNumber());
        }
        return result;
      },
    };
  });
}
