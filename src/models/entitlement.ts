import { z } from 'zod';

import { instantSchema } from './dates';

/** The subscription identifiers in both App Store Connect and Play Console. */
export const productIdSchema = z.enum(['full_monthly', 'full_yearly']);

export type ProductId = z.infer<typeof productIdSchema>;

export const ENTITLEMENT_KEY = 'entitlement';

/** The cached result of the last verification that the store answered. */
export const entitlementSchema = z.object({
  productId: productIdSchema,
  active: z.boolean(),
  /** The end of access if no later verification succeeds. It is not the renewal date. */
  expiresAt: instantSchema.optional(),
  lastVerifiedAt: instantSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export interface ActiveVerification {
  status: 'active';
  productId: ProductId;
  expiresAt: string;
}

/** `'unknown'` means that the store gave no reliable answer, for example offline. */
export type Verification = ActiveVerification | { status: 'inactive' } | { status: 'unknown' };

/** Returns the milliseconds of access that `entitlement` grants after `now`, or 0 if it grants none. */
export function getRemainingAccessMs(entitlement: Entitlement | null, now: Date): number {
  if (!entitlement?.active || !entitlement.expiresAt) {
    return 0;
  }
  return Math.max(0, Date.parse(entitlement.expiresAt) - now.getTime());
}

export function hasFullAccess(entitlement: Entitlement | null, now: Date): boolean {
  return getRemainingAccessMs(entitlement, now) > 0;
}

/** Returns the cache after `verification`. It stays `null` for a user who has never subscribed. */
export function applyVerification(
  entitlement: Entitlement | null,
  verification: Verification,
  now: Date,
): Entitlement | null {
  const lastVerifiedAt = now.toISOString();
  if (verification.status === 'active') {
    const { productId, expiresAt } = verification;
    return { productId, active: true, expiresAt, lastVerifiedAt };
  }
  if (verification.status === 'inactive' && entitlement) {
    return { productId: entitlement.productId, active: false, lastVerifiedAt };
  }
  return entitlement;
}
