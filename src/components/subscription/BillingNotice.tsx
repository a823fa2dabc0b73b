import type { ReactElement } from 'react';

import type { FailureStatus } from '@/src/hooks/subscription/useBillingRequest';
import { useOpenManagementPage } from '@/src/hooks/subscription/useOpenManagementPage';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { STORE_NAME } from '@/src/services/billing/storefront';
import type { Tone } from '@/src/themes/colors';

import { ActionButton } from '../controls/ActionButton';
import { StatusCard } from '../feedback/StatusCard';

const NOTICES: Record<FailureStatus, { tone: Tone; title: string; message: string }> = {
  pending: {
    tone: 'info',
    title: 'Waiting for approval or payment',
    message: `The full version unlocks when ${STORE_NAME} confirms it. You do not need to buy again.`,
  },
  nothingFound: {
    tone: 'info',
    title: 'No purchases found',
    message: `If you have a subscription, sign in to ${STORE_NAME} with the account that bought it.`,
  },
  interrupted: {
    tone: 'warning',
    title: 'Restore did not finish',
    message: 'Nothing has changed. Restoring needs a signal or Wi-Fi, and may ask you to sign in.',
  },
  alreadyOwned: {
    tone: 'warning',
    title: 'You already have a subscription',
    message: `It may be paused or waiting for a payment. Check it in ${STORE_NAME}.`,
  },
  unverified: {
    tone: 'error',
    title: 'Could not confirm your purchase',
    message: 'If you were charged, tap Restore purchases.',
  },
  unavailable: {
    tone: 'error',
    title: 'Purchases are unavailable',
    message: `Check that you are signed in to ${STORE_NAME} and that this phone allows purchases.`,
  },
  failed: {
    tone: 'error',
    title: `Could not reach ${STORE_NAME}`,
    message: 'Check your signal or Wi-Fi, then try again.',
  },
};

export function BillingNotice({ status }: { status: FailureStatus }): ReactElement {
  const openManagementPage = useOpenManagementPage();
  const notice = NOTICES[status];
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return (
    <StatusCard {...notice}>
      {status === 'alreadyOwned' && (
        <ActionButton
          label="Manage subscription"
          icon="open-in-new"
          variant="secondary"
          onPress={openManagementPage}
        />
      )}
    </StatusCard>
  );
}
