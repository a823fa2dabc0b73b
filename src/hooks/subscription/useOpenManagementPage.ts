import { openURL } from 'expo-linking';

import { useStores } from '@/src/contexts/StoresContext';
import { getManagementUrl, STORE_NAME } from '@/src/services/billing/storefront';

import { useAsyncAction } from '../useAsyncAction';

/** Returns a function that opens the store's page for changing or cancelling the subscription. */
export function useOpenManagementPage(): () => Promise<void> {
  const store = useStores().entitlement;
  const { runAction } = useAsyncAction(async () => {
    const { entitlement } = store.getState();
    await openURL(getManagementUrl(entitlement?.active ? entitlement.productId : undefined));
  }, `Could not open ${STORE_NAME}.`);
  return runAction;
}
