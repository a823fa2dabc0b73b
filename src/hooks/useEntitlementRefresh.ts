import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { getRemainingAccessMs } from '@/src/models/entitlement';

import { useForegroundEffect } from './useForegroundEffect';

/** A delay over 2^31 - 1 ms (24.8 days) overflows `setTimeout`, so a long wait is made in steps. */
const MAX_TIMER_DELAY_MS = millisecondsInDay;

/** Verifies the entitlement at launch, on foreground, on a store event and at expiry. Call it once. */
export function useEntitlementRefresh(): void {
  const { billing, clock } = useServices();
  const store = useStores().entitlement;
  const { refreshEntitlement } = store.getState();

  useForegroundEffect(refreshEntitlement);

  useEffect(() => {
    void refreshEntitlement();
    return billing.addPurchaseListener(refreshEntitlement);
  }, [billing, refreshEntitlement]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleRefresh(): void {
      clearTimeout(timer);
      const remainingMs = getRemainingAccessMs(store.getState().entitlement, clock.getNow());
      if (remainingMs > 0) {
        timer = setTimeout(refreshEntitlement, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
      }
    }
    scheduleRefresh();
    // Every refresh notifies subscribers, which schedules the next step.
    const unsubscribe = store.subscribe(scheduleRefresh);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [clock, store, refreshEntitlement]);
}
