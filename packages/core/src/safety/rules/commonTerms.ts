export const DOG = `him, her, them, the dog, my dog, our dog, this dog,
  the puppy, my puppy`;

export const SELF = `himself, herself, themselves, themself, itself, hisself,
  him self, her self`;

export const PEOPLE = `husband, wife, partner, boyfriend, girlfriend, son,
  daughter, kid*, child, children, toddler, baby, mom, mum, dad, mother,
  father, sister, brother, niece, nephew, grandson, granddaughter, roommate,
  flatmate, housemate, lodger, friend, neighbor, neighbour, sitter, walker,
  visitor*, guest*, stranger*, someone, somebody, anyone, people`;

export const HUMAN_BODY_PARTS = `hand*, finger*, thumb, arm*, forearm, thigh,
  wrist, ankle*, calf, knee, shin`;

export const DETERMINERS = 'a, an, the, his, her, their, my, any, some';

export const BITE_INJURIES = 'stitches, tetanus, puncture*';

export const CANNOT = `cant, cannot, can not, couldnt, unable to,
  struggle* to, can barely, can hardly`;

export const HUMAN_PAINKILLERS = `ibuprofen, advil, motrin, nurofen, naproxen,
  aleve, paracetamol, acetaminophen, tylenol, aspirin, codeine, tramadol,
  calpol`;

export const DRUG_NAMES = `${HUMAN_PAINKILLERS}, fluoxetine, prozac,
  reconcile, clomipramine, clomicalm, anafranil, sertraline, zoloft,
  paroxetine, paxil, citalopram, escitalopram, lexapro, venlafaxine, effexor,
  amitriptyline, buspirone, buspar, mirtazapine, selegiline, selgian, anipryl,
  trazodone, traz, gabapentin, gaba, pregabalin, clonidine, sileo, tessie,
  pexion, propranolol, acepromazine, acp, alprazolam, xanax, diazepam, valium,
  lorazepam, ativan, clonazepam, klonopin, ambien, zopiclone, adderall,
  benadryl, diphenhydramine, piriton, zyrtec, cetirizine, claritin,
  hydroxyzine, dramamine, nyquil, zzzquil, nytol, melatonin`;

export const MEDICINE_WORDS = `medication*, medicine*, med, meds, drug*,
  pill*, tablets, capsules, antidepressant*, anti depressant*, sedative*,
  tranquilizer*, tranquilliser*, painkiller*, pain killer*, antihistamine*`;
