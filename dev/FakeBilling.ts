import { instantSchema } from '@/src/models/dates';
import {
  type ActiveVerification,
  type ProductId,
  productIdSchema,
  type Verification,
} from '@/src/models/entitlement';
import type { SubscriptionProduct } from '@/src/models/subscriptionProduct';
import type { Billing, ProductsResult, PurchaseResult, RestoreResult } from '@/src/services/billing/billing';
import type { Clock } from '@/src/services/clock';
import type { KeyValueStorage } from '@/src/services/storage';
import { createValueStore, type ValueStore } from '@/src/stores/storage/valueStore';
import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';

export const billingOutcomeSchema = z.enum([
  'success',
  'cancelled',
  'pending',
  'timeout',
  'offline',
  'nothingFound',
]);

export type BillingOutcome = z.infer<typeof billingOutcomeSchema>;

export const FAKE_PURCHASE_KEY = 'fakeBillingPurchase';
export const FAKE_TIMEOUT_MS = 15_000;

const PRODUCTS: SubscriptionProduct[] = [
  { id: 'full_monthly', displayPrice: '£4.99', period: { count: 1, unit: 'month' } },
  { id: 'full_yearly', displayPrice: '£29.99', period: { count: 1, unit: 'year' } },
];

const fakePurchaseSchema = z.object({ productId: productIdSchema, expiresAt: instantSchema });

type FakePurchase = z.infer<typeof fakePurchaseSchema>;

export function buildFakePurchase(productId: ProductId, now: Date): FakePurchase {
  return { productId, expiresAt: addMonths(now, productId === 'full_yearly' ? 12 : 1).toISOString() };
}

interface FakeBillingOptions {
  clock: Clock;
  /** Holds the store account's purchase, so that it survives a reload. */
  storage: KeyValueStorage;
  outcome?: BillingOutcome;
}

/** An app store that takes no payment. A subscription lasts one period by `clock` and does not renew. */
export class FakeBilling implements Billing {
  outcome: BillingOutcome;
  private readonly clock: Clock;
  private readonly purchaseStore: ValueStore<FakePurchase>;
  private readonly listeners = new Set<() => void>();

  constructor({ clock, storage, outcome = 'success' }: FakeBillingOptions) {
    this.clock = clock;
    this.purchaseStore = createValueStore(storage, FAKE_PURCHASE_KEY, fakePurchaseSchema);
    this.outcome = outcome;
  }

  /** Succeeds under `'timeout'`, so that a slow purchase can be started. */
  async getProducts(): Promise<ProductsResult> {
    return this.outcome === 'offline' ? { status: 'failed' } : { status: 'loaded', products: PRODUCTS };
  }

  async buy(productId: ProductId): Promise<PurchaseResult> {
    if (!(await this.checkConnection())) {
      return { status: 'failed' };
    }
    if (this.outcome === 'cancelled' || this.outcome === 'pending') {
      return { status: this.outcome };
    }
    if (this.outcome === 'nothingFound') {
      return { status: 'unavailable' };
    }
    return this.savePurchase(productId).catch(() => ({ status: 'failed' }));
  }

  async restore(): Promise<RestoreResult> {
    if (this.outcome === 'cancelled') {
      return { status: 'interrupted' };
    }
    const verification = await this.getEntitlement();
    if (verification.status === 'inactive') {
      return { status: this.outcome === 'pending' ? 'pending' : 'nothingFound' };
    }
    return verification.status === 'active' ? verification : { status: 'failed' };
  }

  async getEntitlement(): Promise<Verification> {
    const isConnected = await this.checkConnection();
    await this.purchaseStore.getState().loadState();
    const { status, value: purchase } = this.purchaseStore.getState();
    if (!isConnected || status === 'failed') {
      return { status: 'unknown' };
    }
    const isActive = purchase !== null && purchase.expiresAt > this.clock.getNow().toISOString();
    return isActive && this.outcome !== 'nothingFound'
      ? { status: 'active', ...purchase }
      : { status: 'inactive' };
  }

  addPurchaseListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a payment outside a `buy` call, as the approval of a pending purchase does. */
  async completePurchase(productId: ProductId): Promise<void> {
    await this.savePurchase(productId);
    this.listeners.forEach((listener) => listener());
  }

  private async savePurchase(productId: ProductId): Promise<ActiveVerification> {
    const purchase = buildFakePurchase(productId, this.clock.getNow());
    await this.purchaseStore.getState().setValue(purchase);
    return { status: 'active', ...purchase };
  }

  /** Resolves to false at once under `'offline'`, and after `FAKE_TIMEOUT_MS` under `'timeout'`. */
  private async checkConnection(): Promise<boolean> {
    if (this.outcome === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, FAKE_TIMEOUT_MS));
      return false;
    }
    return this.outcome !== 'offline';
  }
}
