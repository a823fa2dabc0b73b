import type { ReactElement } from 'react';

import { SecondaryText } from '../layout/SecondaryText';

/** `entryCount` exceeds `limit` after a subscription lapses or a backup is restored. */
export function FreeLimitNotice({ entryCount, limit }: { entryCount: number; limit: number }): ReactElement {
  const isWithinLimit = limit > 0 && entryCount <= limit;
  return (
    <SecondaryText>
      {isWithinLimit
        ? `${entryCount} of ${limit} free entries used`
        : 'You can still read and edit your entries. Adding more needs the full version.'}
    </SecondaryText>
  );
}
