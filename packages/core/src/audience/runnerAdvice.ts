import type { Dog, LocalDate } from '../model/records';
import type { SessionTarget } from '../session/repetitions';
import { getLifeStageGuideIds, type LifeStageGuideId } from './guideSelection';

const LONG_ABSENCE_SEC = 30 * 60;

interface RunnerTip {
  guideId: LifeStageGuideId;
  title: string;
  text: string;
}

interface TipVariants {
  title: string;
  predeparture: string;
  absence: string;
  /** Replaces `absence` from `LONG_ABSENCE_SEC`. */
  longAbsence?: string;
}

const TIP_TEMPLATES: Record<LifeStageGuideId, (name: string) => TipVariants> = {
  puppy: name => ({
    title: 'Catch a sleepy moment',
    predeparture: `If ${name} turns your keys or shoes into a game, pause and try again after some play.`,
    absence: `Puppies do best after a meal and some play. If ${name} cries, go back in rather than waiting it out.`,
    longAbsence: `This is a long time for a puppy’s bladder. Take ${name} out just before and right after, and never go past two hours.`,
  }),
  senior: name => ({
    title: 'Comfort comes first',
    predeparture: `Let ${name} watch from a soft bed, with no need to get up. Rest today if they seem sore.`,
    absence: `Leave a soft bed and a light on. If ${name} seems sore or confused today, rest instead and tell your vet.`,
    longAbsence: `Older dogs need more potty breaks, so take ${name} out just before and right after. Leave a soft bed and a light on.`,
  }),
  rescueFirstDays: name => ({
    title: 'It’s fine to wait a few days',
    predeparture: `Everything here is new to ${name}. Move slowly, and practice only if they’re eating and resting well.`,
    absence: `Everything here is new to ${name}. Step out only if they’re eating and resting well.`,
  }),
  rescueFirstWeeks: name => ({
    title: 'Quiet isn’t always calm',
    predeparture: `You’re still learning ${name}’s signs. Freezing, lip licking or shadowing you means it’s time to pause.`,
    absence: `Some new dogs go still when they’re worried. If ${name} freezes or stares at the door, come back in.`,
  }),
  rescueFirstMonths: name => ({
    title: 'Still settling in',
    predeparture: `${name} may seem at home by now, but trust takes months. Stick to today’s steps, even if they look easy.`,
    absence: `${name} may seem at home by now, but trust takes months. Come back on time, even if it’s going well.`,
  }),
};

/** Returns one tip for each guide that applies, dismissed guides included. */
export function getRunnerTips(
  dog: Dog,
  target: SessionTarget,
  currentDate: LocalDate,
): RunnerTip[] {
  return getLifeStageGuideIds(dog, currentDate).map(guideId => {
    const variants = TIP_TEMPLATES[guideId](dog.name);
    const text =
      target.plannedSec >= LONG_ABSENCE_SEC
        ? (variants.longAbsence ?? variants.absence)
        : variants[target.type];
    return { guideId, title: variants.title, text };
  });
}
