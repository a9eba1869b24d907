import type { Dog, DogProfile, Plan } from '@doorstep/core';
import type { AccountStore } from './accountStore';
import { createId } from './createId';

export function setActiveDog(store: AccountStore, dogId: string): void {
  store.users.updateRecord(store.uid, { activeDogId: dogId });
}

/** Creates the dog and makes it the active one. */
export function createDog(
  store: AccountStore,
  profile: DogProfile,
  now: number,
): Dog {
  const dog: Dog = {
    ...profile,
    id: createId(),
    userId: store.uid,
    vetAdviceAcknowledgedAt: [],
    createdAt: now,
  };
  store.dogs.saveRecords([dog]);
  setActiveDog(store, dog.id);
  return dog;
}

export function acknowledgeVetAdvice(
  store: AccountStore,
  plan: Plan,
  now: number,
): void {
  const { vetAdviceAcknowledgedAt } = store.dogs.getRecord(plan.dogId);
  // The last session's `startedAt` can be ahead of this device's clock.
  const acknowledgedAt = Math.max(now, plan.updatedAt);
  store.dogs.updateRecord(plan.dogId, {
    vetAdviceAcknowledgedAt: [...vetAdviceAcknowledgedAt, acknowledgedAt],
  });
}
