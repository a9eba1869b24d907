import { boolean, object, string, type ObjectSchema } from 'yup';
import type { Session } from '../model/records';
import { idSchema, timestampSchema } from '../model/schemas';

export const PRODUCT_IDS = ['monthly', 'threeMonth'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** Written only by the server. */
export interface Entitlement {
  userId: string;
  active: boolean;
  productId?: ProductId;
  expiresAt?: number;
  freeSessionUsed: boolean;
  /** The session that used the free allowance. Its clip is still uploaded and read. */
  freeSessionId?: string;
}

export const entitlementSchema: ObjectSchema<Entitlement> = object({
  userId: idSchema.required(),
  active: boolean().required(),
  productId: string().oneOf(PRODUCT_IDS),
  expiresAt: timestampSchema,
  freeSessionUsed: boolean().required(),
  freeSessionId: idSchema,
});

/** A subscription as the store that sold it reports it. */
export interface StoreSubscription {
  /** The same in every receipt of one subscription, across renewals. */
  subscriptionId: string;
  productId: ProductId;
  /** In the past once the subscription has lapsed or was refunded. */
  expiresAt: number;
}

export function createEmptyEntitlement(userId: string): Entitlement {
  return { userId, active: false, freeSessionUsed: false };
}

export function isSubscriptionActive(
  entitlement: Entitlement,
  now: number,
): boolean {
  return entitlement.active && now < (entitlement.expiresAt ?? Infinity);
}

export function hasPaidAccess(entitlement: Entitlement, now: number): boolean {
  return isSubscriptionActive(entitlement, now) || !entitlement.freeSessionUsed;
}

/** A deleted session still counts; an imported or abandoned one does not. */
export function usesFreeSession(session: Session): boolean {
  return session.status === 'completed' && session.importedAt === undefined;
}
