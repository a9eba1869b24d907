import type { GuideId } from '@doorstep/core';
import type { AccountStore } from './accountStore';

export function dismissGuide(
  store: AccountStore,
  dogId: string,
  guideId: GuideId,
): void {
  const { dismissedGuideIds = [] } = store.dogs.getRecord(dogId);
  store.dogs.updateRecord(dogId, {
    dismissedGuideIds: [...new Set([...dismissedGuideIds, guideId])],
  });
}
