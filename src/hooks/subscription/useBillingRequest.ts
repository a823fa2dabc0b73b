import { useEffect, useRef, useState } from 'react';

import { useStores } from '@/src/contexts/StoresContext';
import type { ProductId } from '@/src/models/entitlement';
import type { PurchaseResult, RestoreResult } from '@/src/services/billing/billing';

type RequestType = 'buy' | 'restore';
type RequestResult = PurchaseResult | RestoreResult;

/** A result that leaves the app locked and needs an explanation. */
export type FailureStatus = Exclude<RequestResult['status'], 'active' | 'cancelled'>;

export interface BillingRequest {
  pendingType: RequestType | null;
  failureStatus: FailureStatus | null;
  buyProduct: (productId: ProductId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Ends the wait and ignores its result. */
  cancelRequest: () => void;
}

/** Runs one purchase or restore at a time. Unmounting cancels it. */
export function useBillingRequest(onUnlocked: (type: RequestType) => void): BillingRequest {
  const { buyProduct, restorePurchases } = useStores().entitlement.getState();
  const [pendingType, setPendingType] = useState<RequestType | null>(null);
  const [failureStatus, setFailureStatus] = useState<FailureStatus | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function clearRequest(): void {
    controllerRef.current = null;
    setPendingType(null);
  }

  async function runRequest(
    type: RequestType,
    sendRequest: (signal: AbortSignal) => Promise<RequestResult>,
  ): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setPendingType(type);
    setFailureStatus(null);

    const { status } = await sendRequest(controller.signal);
    if (controller.signal.aborted) {
      return;
    }
    clearRequest();
    if (status === 'active') {
      onUnlocked(type);
    } else if (status !== 'cancelled') {
      setFailureStatus(status);
    }
  }

  return {
    pendingType,
    failureStatus,
    buyProduct: (productId) => runRequest('buy', (signal) => buyProduct(productId, signal)),
    restorePurchases: () => runRequest('restore', restorePurchases),
    cancelRequest: () => {
      controllerRef.current?.abort();
      clearRequest();
    },
  };
}
