import type { RedFlag } from '../model/enums';

const RED_FLAG_TEMPLATES: Record<RedFlag, (name: string) => string> = {
  selfInjury: name =>
    `An injury needs a vet’s care, even a small one. It can also mean ${name} is more frightened than training alone can help with.`,
  refusesFoodOrWater: name =>
    `Refusing meals or water can be a sign of illness or pain as well as stress, so ${name} needs a vet’s check. Call today if it has lasted a day, or sooner for a puppy.`,
  aggression: name =>
    `Growling, snapping and biting often come from fear or pain. A vet or veterinary behaviorist can find out what is troubling ${name} and help keep everyone safe.`,
  worsening: name =>
    `When things keep getting worse, pain or illness may be part of it. A vet can check ${name} over and talk with you about extra help.`,
};

export const OWNER_CRISIS_TEXT = [
  'I’m so sorry it feels this heavy. You matter, and you deserve help from a person right now.',
  'In the US or Canada, call or text 988. In the UK or Ireland, call Samaritans at 116\u00A0123. Elsewhere, findahelpline.com lists free helplines. If anyone is in danger, call your emergency number.',
  'If you’re afraid you might hurt your dog, step into another room and ask a friend, your vet or a shelter to take over for a while. Training can wait.',
].join('\n\n');

/** Explains to the owner why `redFlag` needs a vet. */
export function describeRedFlag(redFlag: RedFlag, dogName: string): string {
  return RED_FLAG_TEMPLATES[redFlag](dogName);
}

export function describeEmergency(dogName: string): string {
  return `This could be an emergency, so please call a vet now, or the nearest emergency clinic if yours is closed. Don’t wait to see if it passes, and don’t give ${dogName} anything or try to cause vomiting unless the vet tells you to.`;
}
