import type { z } from 'zod';

import { findExcessProductIndex, type ProductAmount } from '@/src/models/calculators/concentration';

/** Adds an issue at `getPath(index)` if the amount at `index` does not fit in `sprayL` litres of spray. */
export function checkConcentration(
  amounts: readonly ProductAmount[],
  sprayL: number,
  context: z.RefinementCtx,
  getPath: (index: number) => (string | number)[],
): void {
  const index = findExcessProductIndex(amounts, sprayL);
  if (index !== -1) {
    const message = 'That is more product than the spray can hold. Check the numbers and the unit.';
    context.addIssue({ code: 'custom', message, path: getPath(index) });
  }
}
