// PLACEHOLDER
import type { GuideId } from '@doorstep/core';
import type { SheetController } from '../ui';

export function GuideSheet(_props: {
  controller: SheetController;
  guideId: GuideId;
  dogName: string;
}): null {
  return null;
}
