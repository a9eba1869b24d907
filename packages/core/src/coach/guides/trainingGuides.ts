import type { GuideTemplate } from './types';

export const TRAINING_GUIDES = {
  method: name => ({
    title: 'How the training works',
    summary: `${name} learns that being alone is safe through absences that end before worry starts. This is called gradual desensitization.`,
    sections: [
      {
        heading: 'Stay under the limit',
        text: 'Every dog has a length of time they can manage, even if it’s a few seconds. We practice just inside it, and it slowly grows. A good session looks boring: you leave, nothing happens, you come back.',
      },
      {
        heading: `Let ${name} set the pace`,
        text: 'A calm session brings a small step up. Mild signs repeat the step, and distress brings an easier one. Watch on a camera, and come back at the first sign of worry.',
      },
      {
        heading: 'Little and often',
        text: `Aim for about five days a week. Short, varied warm-ups keep ${name} from guessing which exit is the long one, and rest days do you both good.`,
      },
      {
        heading: 'What to expect',
        text: 'Progress takes weeks to months and is rarely a straight line. Never scold: punishment adds to the fear. Even a relaxed adult dog shouldn’t be left for more than four hours.',
      },
    ],
  }),

  readingSigns: name => ({
    title: 'Early signs to watch for',
    summary: `Worry starts quietly, well before any barking. Spotting ${name}’s first sign tells you when to come back.`,
    sections: [
      {
        heading: 'Calm',
        text: `${name} lies down, sniffs around, chews a toy or dozes. Walking to the door or watching it is fine too, as long as their body stays loose and they settle.`,
      },
      {
        heading: 'Mild signs',
        text: 'Look for a soft whine, lip licking, repeated yawning, panting in a cool room, a stiff stare at the door or a little pacing. Early whining is easy to miss, so keep the sound on. Come back calmly and note the time.',
      },
      {
        heading: 'Distress',
        text: 'Barking or howling that builds, nonstop pacing, drooling, scratching at the door or toileting means it’s too much. Go straight back in and finish for the day. Returning doesn’t reward fear.',
      },
      {
        heading: 'Quiet isn’t always calm',
        text: `Some dogs freeze, or ignore a favorite treat until you’re home. If you can’t decide between two results for ${name}, log the more worried one.`,
      },
    ],
  }),

  departureCues: name => ({
    title: 'Keys, shoes and the door',
    summary: `Keys and shoes can tell ${name} that you’re about to leave. Door practice repeats those moments until they stop meaning much.`,
    sections: [
      {
        heading: 'One step at a time',
        text: 'Pick up your keys, put them down, and go back to what you were doing. Once that gets no reaction, add your shoes, then the handle, then the open door, then a step outside.',
      },
      {
        heading: 'Wait between repetitions',
        text: `Let ${name} settle fully before you go again. If each repetition makes them more watchful, stop for the day. A few easy ones teach more than many tense ones.`,
      },
      {
        heading: 'Make it smaller',
        text: 'If a step is too much, split it. Touch the keys without lifting them, put on one shoe, or open the door an inch.',
      },
      {
        heading: 'On real departures',
        text: `When you do have to go out, keep the hardest cues out of it if you can. Leave your bag in the car or put your shoes on outside, while someone stays with ${name}.`,
      },
    ],
  }),

  setbacks: name => ({
    title: 'Why setbacks happen',
    summary: `Nearly every dog has dips. A hard day doesn’t erase what ${name} has learned, and it doesn’t mean you did anything wrong.`,
    sections: [
      {
        heading: 'Some days are harder',
        text: 'What a dog can manage changes with sleep, noise, visitors, the time of day and how they feel. A move, a new routine or a long real absence can knock confidence too. Often there’s no clear reason.',
      },
      {
        heading: 'What to do today',
        text: 'Finish the session, keep the rest of the day quiet, and add a note about anything unusual. Don’t try again to end on a good one.',
      },
      {
        heading: 'Building back',
        text: `The plan steps back on its own. Take the easier target, even if it feels too easy, and let ${name} collect a few calm sessions before you think about the old best.`,
      },
      {
        heading: 'When it’s more than a dip',
        text: 'Three hard days in a row, or a sudden change after weeks of calm, is worth a call to your vet. Pain and illness make being alone harder.',
      },
    ],
  }),

  plateau: name => ({
    title: 'When progress stalls',
    summary: `Staying at the same step for a week or two is common. The way forward is usually to make things easier for ${name} for a while.`,
    sections: [
      {
        heading: 'Go back to easy',
        text: `Give ${name} a few sessions well below the sticking point, then approach it in smaller steps. When the coach suggests an easier target, take it. A couple of rest days can help too.`,
      },
      {
        heading: 'Look for the cause',
        text: `Watch a recording for the moment worry starts. It may be a sound, like the lock, the elevator or your car, that needs practice of its own. Check whether ${name} is ever left for longer outside training.`,
      },
      {
        heading: 'Change one thing',
        text: 'Try another time of day, a relaxed walk beforehand, or longer rests between warm-ups. Keep each change for several sessions so you can tell what helped.',
      },
      {
        heading: 'Ask for help',
        text: 'If nothing shifts after a few weeks, talk to your vet. Discomfort can hold a dog back, and some dogs need treatment alongside training.',
      },
    ],
  }),
} satisfies Record<string, GuideTemplate>;
