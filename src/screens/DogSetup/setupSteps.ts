import type { ComponentType } from 'react';
import { BasicsFields } from '../../components/Dog/profile/BasicsFields';
import { CalmTimeField } from '../../components/Dog/profile/CalmTimeField';
import { OnsetField } from '../../components/Dog/profile/OnsetField';
import type {
  ProfileFieldProps,
  ProfileValues,
} from '../../components/Dog/profile/profileForm';
import { RedFlagsField } from '../../components/Dog/profile/RedFlagsField';
import { SymptomsField } from '../../components/Dog/profile/SymptomsField';

interface SetupStep {
  getTitle(dogName: string): string;
  description: string;
  fieldNames: (keyof ProfileValues)[];
  Fields: ComponentType<ProfileFieldProps>;
}

export const SETUP_STEPS: readonly [SetupStep, ...SetupStep[]] = [
  {
    getTitle: () => 'Who are we helping?',
    description: 'A few quick questions, and the first session is ready.',
    fieldNames: ['name', 'ageBand'],
    Fields: BasicsFields,
  },
  {
    getTitle: name => `What does ${name} do when left alone?`,
    description: 'Choose everything you have seen or heard about.',
    fieldNames: ['symptoms'],
    Fields: SymptomsField,
  },
  {
    getTitle: name => `When does ${name} start to worry?`,
    description:
      'This decides whether we begin at the door or with a short absence.',
    fieldNames: ['onsetTiming'],
    Fields: OnsetField,
  },
  {
    getTitle: name => `How long can ${name} stay calm alone?`,
    description:
      'The longest recent time with no signs at all. A few seconds is a normal start.',
    fieldNames: ['baselineCalmSec'],
    Fields: CalmTimeField,
  },
  {
    getTitle: () => 'Have you noticed any of these?',
    description:
      'These need a vet as well as training. If none apply, just go on.',
    fieldNames: ['redFlags'],
    Fields: RedFlagsField,
  },
];
