import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/src/components/controls/ListRow';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { Section } from '@/src/components/layout/Section';
import { useStores } from '@/src/contexts/StoresContext';
import { useOpenManagementPage } from '@/src/hooks/subscription/useOpenManagementPage';
import { useIsPro } from '@/src/hooks/useIsPro';
import { formatDate } from '@/src/models/dates';
import type { Entitlement } from '@/src/models/entitlement';
import { SUBSCRIPTION_NAMES } from '@/src/models/subscriptionProduct';
import { STORE_NAME } from '@/src/services/billing/storefront';

import { useRootNavigation } from '../navigation/rootStack';

function getStatusMessage(entitlement: Entitlement | null, isPro: boolean): string | undefined {
  if (!entitlement) {
    return undefined;
  }
  if (isPro) {
    return `${SUBSCRIPTION_NAMES[entitlement.productId]} plan. Last checked on ${formatDate(entitlement.lastVerifiedAt)}.`;
  }
  return entitlement.active
    ? 'Could not check your subscription. Open the app again when you have a signal. Your entries are still here.'
    : 'Your subscription is no longer active. Your entries are still here.';
}

export function SubscriptionSection(): ReactElement {
  const navigation = useRootNavigation();
  const openManagementPage = useOpenManagementPage();
  const entitlement = useStore(useStores().entitlement, (state) => state.entitlement);
  const isPro = useIsPro();
  return (
    <Section title="Subscription">
      <StatusCard
        tone={isPro ? 'success' : 'info'}
        title={isPro ? 'Full version' : 'Free version'}
        message={getStatusMessage(entitlement, isPro)}
      />
      {!isPro && (
        <ListRow
          title="See the full version"
          description="Buy or restore"
          icon="lock-open-outline"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ListRow
        title="Manage subscription"
        description={`Opens ${STORE_NAME}`}
        icon="open-in-new"
        onPress={openManagementPage}
      />
      <ListRow
        title="Terms of use"
        icon="file-document-outline"
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        title="Privacy policy"
        icon="shield-lock-outline"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Section>
  );
}
