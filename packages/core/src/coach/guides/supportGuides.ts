import type { GuideTemplate } from './types';

export const SUPPORT_GUIDES = {
  realAbsences: name => ({
    title: 'When you have to go out',
    summary: `Training tells ${name} that you always come back before it gets scary. That’s hard to learn while longer absences still end in panic.`,
    sections: [
      {
        heading: 'Build a small team',
        text: `${name} usually just needs company. Ask family, friends, neighbors or a student who wants a quiet desk. Try a sitter, daycare, or trading days with another owner.`,
      },
      {
        heading: 'Plan the week',
        text: `Look ahead for anything longer than ${name} can manage, and cover those hours first. Deliveries, dog-friendly errands and staggered schedules fill many gaps. Never leave a dog in a warm or freezing car.`,
      },
      {
        heading: 'If there’s no other way',
        text: 'Keep it as short as you can. Offer a walk and a potty break first, and leave water in a safe, familiar room. Don’t shut a panicking dog in a crate, where they can be badly hurt.',
      },
      {
        heading: 'Afterward',
        text: `Greet ${name} calmly and don’t scold, whatever you find. Take a rest day, then make the next session an easy one.`,
      },
    ],
  }),

  camera: name => ({
    title: 'Setting up a camera',
    summary: `You can’t see pacing or panting through a closed door. Any camera shows you how ${name} really feels, and when to come back.`,
    sections: [
      {
        heading: 'Use what you have',
        text: 'A spare phone signed in to Doorstep can be your monitor and record each absence. A pet camera, a baby monitor or a video call to a laptop works too.',
      },
      {
        heading: 'Where to put it',
        text: `Stand it somewhere steady and out of reach, with a wide view of the door and ${name}’s usual resting spot. Plug it in, leave a light on, and avoid pointing it at a bright window.`,
      },
      {
        heading: 'Listen, but don’t talk',
        text: 'Keep the sound on, since a soft whine is often the first sign. Mute your own end: your voice coming from an empty room can be unsettling.',
      },
      {
        heading: 'Watch it back',
        text: `Look at what ${name} did just before any barking or pacing. That’s your cue to return next time. Recordings also help your vet see what you see.`,
      },
    ],
  }),

  neighbors: name => ({
    title: 'Talking to your neighbors',
    summary: `Noise is easier to live with when people know it’s being dealt with. A friendly word early on buys ${name} time to learn.`,
    sections: [
      {
        heading: 'What to say',
        text: `Thank them for their patience. Explain that ${name} is frightened when alone, that you’re following a daily training plan, and that it takes weeks to months. Don’t promise a date.`,
      },
      {
        heading: 'Make it easy to reach you',
        text: 'Share your number and ask them to text you the time if they hear anything. Mention that they may see you stepping in and out. Some neighbors even offer to sit.',
      },
      {
        heading: 'Cut the noise now',
        text: 'Company during real absences is the quickest fix. Closed blinds, soft background sound and a room away from shared walls can help a little. Skip bark collars of any kind: they punish fear and make it worse.',
      },
      {
        heading: 'Keep a record',
        text: `If a landlord gets involved, reply in writing. ${name}’s training history and a letter from your vet show that you’re taking it seriously.`,
      },
    ],
  }),

  professionalHelp: name => ({
    title: 'Getting professional help',
    summary: `Your vet is a good first call for any sign of separation distress. They can check whether pain or illness is making things harder for ${name}.`,
    sections: [
      {
        heading: 'When not to wait',
        text: `Call promptly if ${name} gets hurt, refuses meals or water, shows aggression or keeps getting worse. Collapse, trouble breathing or swallowing something harmful is an emergency: call a vet now.`,
      },
      {
        heading: 'Who can help',
        text: 'A veterinary behaviorist is a vet who specializes in behavior. A certified separation anxiety trainer can coach you, often by video. Choose someone who uses reward-based methods, and walk away from punishment or a guaranteed cure.',
      },
      {
        heading: 'About medication',
        text: 'Some dogs learn more easily with medication alongside training. That’s a decision for your vet, and it can take weeks to judge. Never give human medicine or change a dose on your own.',
      },
      {
        heading: 'What to bring',
        text: `Take ${name}’s session history, a short video, and a list of recent changes and anything they already take.`,
      },
    ],
  }),

  ownerWellbeing: name => ({
    title: 'Looking after yourself',
    summary: `Planning your life around a dog who can’t be left is exhausting. You can love ${name} and still feel trapped, guilty or fed up.`,
    sections: [
      {
        heading: 'This isn’t your fault',
        text: `Separation anxiety turns up in all kinds of dogs and homes. You didn’t cause it with cuddles or a spot on the bed, and comforting ${name} won’t make it worse.`,
      },
      {
        heading: 'Take days off',
        text: 'About five sessions a week is plenty, and a rest day or two won’t break your streak. Book a sitter now and then for something you enjoy, not only for work and errands.',
      },
      {
        heading: 'Look at the month',
        text: 'Single days go up and down. When one gets to you, compare this month with the last, and tell someone who understands why a calm minute is big news.',
      },
      {
        heading: 'Share the load',
        text: 'Ask for specific help, like one afternoon a week. If your sleep, mood or work is suffering, talk to your doctor or a counselor. You matter here too.',
      },
    ],
  }),
} satisfies Record<string, GuideTemplate>;
