import { randomUUID } from 'node:crypto';
import { deleteDoc, doc, getDoc, updateDoc } from 'firebase/firestore/lite';
import { getClaimReference } from './receiptClaims';
import {
  buildReceipt,
  openAccount,
  testDependencies,
} from './testing/billingAccounts';

it.each([
  ['read', getDoc],
  ['reassign', reference => updateDoc(reference, { userId: 'other' })],
  ['delete', deleteDoc],
])(
  'does not let a client %s its receipt claim',
  async (_title, sendRequest) => {
    const { backend, clients } = await openAccount();
    const subscriptionId = randomUUID();
    await backend.entitlement.syncEntitlement(buildReceipt({ subscriptionId }));
    const { path } = getClaimReference(
      testDependencies.firestore,
      subscriptionId,
    );
    await expect(
      sendRequest(doc(clients.firestore, path)),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  },
);
