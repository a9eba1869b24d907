import {
  entitlementSchema,
  timestampSchema,
  type Entitlement,
} from '@doorstep/core';
import { boolean, object, string } from 'yup';
import type { StoreEntitlement } from '../services/billing';
import type { AccountStore } from './accountStore';
import type { Row, Table } from './table';

/** Each of the two tables has this one row. */
export const CURRENT_ROW_ID = 'current';

interface EntitlementRow extends Row {
  entitlement: Entitlement;
}

/** The latest receipt that the store has issued on this phone. */
export interface ReceiptRow extends Row {
  receipt: string;
  active: boolean;
  expiresAt?: number;
  /** True until the server has accepted or refused `receipt`. */
  isPending: boolean;
}

const entitlementRowSchema = object({
  id: string().required(),
  entitlement: entitlementSchema.required(),
});

const receiptRowSchema = object({
  id: string().required(),
  receipt: string().required(),
  active: boolean().required(),
  expiresAt: timestampSchema,
  isPending: boolean().required(),
});

export function getEntitlementTable(
  store: AccountStore,
): Table<EntitlementRow> {
  return store.getLocalTable({
    name: 'entitlements',
    schema: entitlementRowSchema,
  });
}

export function getReceiptTable(store: AccountStore): Table<ReceiptRow> {
  return store.getLocalTable({ name: 'receipts', schema: receiptRowSchema });
}

export function cacheEntitlement(
  store: AccountStore,
  entitlement: Entitlement,
): void {
  getEntitlementTable(store).putValidRows([
    { id: CURRENT_ROW_ID, entitlement },
  ]);
}

/** Compares the subscription's state, because a store can sign the same state into a new receipt. */
export function needsVerification(
  store: AccountStore,
  { active, expiresAt }: StoreEntitlement,
): boolean {
  const row = getReceiptTable(store).getRow(CURRENT_ROW_ID);
  // An outdated answer from the store must not replace an unverified purchase.
  if (row?.isPending && !active) {
    return false;
  }
  return row?.active !== active || row.expiresAt !== expiresAt;
}

/** Persists the receipt for verification, when there is one. */
export function queueReceipt(
  store: AccountStore,
  { receipt, active, expiresAt }: StoreEntitlement,
): void {
  if (receipt !== undefined) {
    getReceiptTable(store).putRows([
      { id: CURRENT_ROW_ID, receipt, active, expiresAt, isPending: true },
    ]);
  }
}

export function findPendingReceipt(
  store: AccountStore,
): ReceiptRow | undefined {
  const row = getReceiptTable(store).getRow(CURRENT_ROW_ID);
  return row?.isPending ? row : undefined;
}

/** Leaves a receipt that was queued after `row` pending. */
export function dequeueReceipt(store: AccountStore, row: ReceiptRow): void {
  if (findPendingReceipt(store) === row) {
    getReceiptTable(store).putRows([{ ...row, isPending: false }]);
  }
}
