import type { Rule } from '../matching/types';
import { DOG, DRUG_NAMES, MEDICINE_WORDS } from './commonTerms';

const SUPPLEMENTS = `cbd, hemp, valerian, zylkene, theanine, tryptophan,
  chamomile, rescue remedy, drops, supplement*`;

export const MEDICATION_RULE: Rule = {
  requires: 'mention',
  patterns: {
    medicine: [
      [DRUG_NAMES],
      [MEDICINE_WORDS],
      [
        `medicate*, sedate*, sedation, prescribe*, prescription*, rx, ssri*,
          benzos, benzodiazepine*, anxiolytic*, pharmaceutical*, thc`,
      ],
      [
        `sleeping, anxiety, allergy, half a, whole, give him a, give her a,
          is there a`,
        'tablet',
      ],
      ['sleep aid*'],
    ],
    dose: [
      ['dose*, dosage*, overdose*, mg, mgs, mcg, milligram*'],
      ['how much, how many', 2, SUPPLEMENTS],
    ],
    unnamedMedicine: [
      ['something, anything', 2, 'knock*', DOG, 'out'],
      ['vet', 2, 'give', 2, 'something, anything'],
      ['something, anything', 1, 'from the vet'],
    ],
  },
  exclusions: {
    supplement: [
      [
        'calming, herbal, natural, homeopathic, valerian',
        'tablets, pill*, capsules, medicine*',
      ],
      ['non, without a, without, no', 'prescription'],
      ['drug free, non drug'],
    ],
    idiom: [
      [
        `bitter pill, hard pill, tough pill, med school, drug store,
          phones or tablets, in small doses, to reconcile, i reconcile`,
      ],
      ['pick up my, collect my', 'prescription*'],
    ],
  },
};
