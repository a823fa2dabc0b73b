import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';

import { useForegroundEffect } from './useForegroundEffect';

/** Calls `onTick` at once, then every `intervalMs` and on foreground. A `null` interval stops the calls. */
export function useClockTick(onTick: (now: Date) => void, intervalMs: number | null): void {
  const { clock } = useServices();
  const handleTick = useEffectEvent(() => onTick(clock.getNow()));

  useEffect(() => {
    if (intervalMs === null) {
      return;
    }
    handleTick();
    const intervalId = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  // Timers do not run while the app is in the background.
  useForegroundEffect(() => {
    if (intervalMs !== null) {
      onTick(clock.getNow());
    }
  });
}
