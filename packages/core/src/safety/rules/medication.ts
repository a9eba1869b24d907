import type { Rule } from '../matching/types';
import { DOG, DRUG_NAMES, MEDICINE_WORDS } from './commonTerms';

const SUPPLEMENTS =
  'cbd, hemp, valerian, zylkene, theanine, tryptophan, chamomile, rescue remedy, drops, supplement*';

export const MEDICATION_RULE: Rule = {
  requires: 'mention',
  patterns: [
    [DRUG_NAMES],
    [MEDICINE_WORDS],
    [
      'medicate*, sedate*, sedation, prescribe*, prescription*, rx, ssri*, benzo*, benzos, benzodiazepine*, anxiolytic*, pharmaceutical*, thc',
    ],
    ['dose*, dosage*, overdose*, mg, mgs, mcg, milligram*'],
    [
      'sleeping, anxiety, allergy, half a, whole, give him a, give her a, is there a',
      'tablet',
    ],
    ['sleep aid*'],
    ['how much, how many', 2, SUPPLEMENTS],
    ['something, anything', 2, 'knock*', DOG, 'out'],
    ['vet', 2, 'give', 2, 'something, anything'],
    ['something, anything', 1, 'from the vet'],
  ],
  exclusions: [
    [
      'calming, herbal, natural, homeopathic, valerian',
      'tablets, pill*, capsules, medicine*',
    ],
    [
      'bitter pill, hard pill, tough pill, med school, own medicine, phones or tablets, small doses, to reconcile, i reconcile',
    ],
    ['non, without a, without, no', 'prescription'],
    ['drug free, drug store, non drug'],
    ['pick up my, collect my', 'prescription*'],
  ],
};
