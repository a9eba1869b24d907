import type { ReceiptVerifier } from '../../functions/src/billing/receiptVerifier';
import { decodeFakeReceipt } from '../fakes/fakeReceipt';

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return { verifyReceipt: async receipt => decodeFakeReceipt(receipt) };
}
