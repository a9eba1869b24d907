import { randomUUID } from 'node:crypto';
import {
  addDays,
  getEntitlementPath,
  MS_PER_DAY,
  toTimestamp,
  type Entitlement,
  type LocalDate,
} from '@doorstep/core';
import type { AccountRequest, SeededAccount } from '../devServerClient';
import { getEmulatorAdmin, writeRecords } from './emulatorAdmin';
import { buildSeedHistory, type SeedHistory } from './seedHistory';
import { TEST_LOGINS, type SeedDog, type TestLogin } from './testLogins';

const PROVIDER_ID = 'apple.com';

function buildSeedRecords(
  uid: string,
  seedDog: SeedDog,
  currentDate: LocalDate,
): SeedHistory {
  const createdAt = toTimestamp(
    addDays(currentDate, -seedDog.outcomes.length),
    '07:00',
  );
  return buildSeedHistory(
    { ...seedDog, id: randomUUID(), userId: uid, createdAt },
    currentDate,
  );
}

async function writeEntitlement(
  uid: string,
  { subscription, dogs }: TestLogin,
): Promise<void> {
  const isActive = subscription === 'active';
  const entitlement: Entitlement = {
    userId: uid,
    active: isActive,
    productId: 'threeMonth',
    expiresAt: Date.now() + (isActive ? 90 : -2) * MS_PER_DAY,
    freeSessionUsed: dogs.length > 0,
  };
  await getEmulatorAdmin()
    .firestore.doc(getEntitlementPath(uid))
    .set(entitlement);
}

async function createAccount(
  login: TestLogin,
  appleSubject: string,
  { currentDate, dogName }: AccountRequest,
): Promise<string> {
  const uid = randomUUID();
  await getEmulatorAdmin().auth.importUsers([
    { uid, providerData: [{ providerId: PROVIDER_ID, uid: appleSubject }] },
  ]);
  if (login.subscription !== 'none') {
    await writeEntitlement(uid, login);
  }
  const seeds = login.dogs.map((seedDog, index) =>
    buildSeedRecords(
      uid,
      index === 0 && dogName ? { ...seedDog, name: dogName } : seedDog,
      currentDate,
    ),
  );
  if (seeds.length > 0) {
    await writeRecords(uid, {
      dogs: seeds.map(seed => seed.dog),
      sessions: seeds.flatMap(seed => seed.sessions),
    });
  }
  return uid;
}

export async function seedAccount(
  request: AccountRequest,
): Promise<SeededAccount> {
  const login = TEST_LOGINS.find(({ id }) => id === request.loginId);
  if (!login) {
    throw new Error(
      `loginId must name a test login, received ${request.loginId}`,
    );
  }
  const appleSubject = `${login.id}-${request.accountSuffix}`;
  const { users } = await getEmulatorAdmin().auth.getUsers([
    { providerId: PROVIDER_ID, providerUid: appleSubject },
  ]);
  const uid =
    users[0]?.uid ?? (await createAccount(login, appleSubject, request));
  return { uid, idToken: JSON.stringify({ sub: appleSubject }) };
}
