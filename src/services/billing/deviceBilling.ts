import { requireOptionalNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';

import type { Clock } from '../clock';
import type { Billing } from './billing';
import type { NativeBillingModule } from './nativeBillingModule';
import { StoreBilling } from './StoreBilling';

/** For a binary without modules/store-billing, such as Expo Go. It neither grants nor removes access. */
const unavailableBilling: Billing = {
  getProducts: async () => ({ status: 'unavailable' }),
  buy: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  getEntitlement: async () => ({ status: 'unknown' }),
  addPurchaseListener: () => () => undefined,
};

export function createDeviceBilling(clock: Clock): Billing {
  const nativeModule = requireOptionalNativeModule<NativeBillingModule>('StoreBilling');
  return nativeModule ? new StoreBilling(nativeModule, clock, AppState, Platform.OS) : unavailableBilling;
}
