import type { Clock } from '@/src/services/clock';
import type { KeyValueStorage } from '@/src/services/storage';

export interface StoreDependencies {
  storage: KeyValueStorage;
  clock: Clock;
  getIsPro: () => boolean;
}
