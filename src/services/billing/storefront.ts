import { Platform } from 'react-native';

import appConfig from '@/app.json';
import type { ProductId } from '@/src/models/entitlement';

/** For use within a sentence. App Review rejects text that names another platform's store. */
export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';

/** Returns the store's page for the subscription `productId`, or its list of all subscriptions. */
export function getManagementUrl(productId?: ProductId): string {
  if (Platform.OS !== 'android') {
    return 'https://apps.apple.com/account/subscriptions';
  }
  const query = productId ? `?sku=${productId}&package=${appConfig.expo.android.package}` : '';
  return `https://play.google.com/store/account/subscriptions${query}`;
}
