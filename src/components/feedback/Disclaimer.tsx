import type { ReactElement } from 'react';

import { FOLLOW_LABEL_NOTICE, INDEPENDENCE_NOTICE } from '@/src/models/content/notices';

import { StatusCard } from './StatusCard';

export function Disclaimer(): ReactElement {
  return <StatusCard tone="info" title={FOLLOW_LABEL_NOTICE} message={INDEPENDENCE_NOTICE} />;
}
