import type { GuideId } from '../guideIds';
import { LIFE_STAGE_GUIDES } from './lifeStageGuides';
import { SUPPORT_GUIDES } from './supportGuides';
import { TRAINING_GUIDES } from './trainingGuides';
import type { GuideTemplate } from './types';

export type { Guide } from './types';

export const GUIDES: Record<GuideId, GuideTemplate> = {
  ...TRAINING_GUIDES,
  ...SUPPORT_GUIDES,
  ...LIFE_STAGE_GUIDES,
};
