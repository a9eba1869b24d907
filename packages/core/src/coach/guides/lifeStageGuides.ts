import type { GuideTemplate } from './types';

export const LIFE_STAGE_GUIDES = {
  puppy: name => ({
    title: 'Puppies and time alone',
    summary: `It’s natural for a puppy to want company. Being alone is a new skill for ${name}, best learned in tiny, easy pieces.`,
    sections: [
      {
        heading: 'Needs come first',
        text: `Practice after a potty break, a meal and some gentle play, when ${name} is ready to rest. An overtired puppy finds everything harder.`,
      },
      {
        heading: 'Keep it short',
        text: 'Young puppies need frequent potty breaks, so the coach never suggests more than two hours, and very young ones need far less. An accident or a chewed shoe may just be puppyhood. A camera shows whether worry came first.',
      },
      {
        heading: 'Make a safe space',
        text: 'Use a puppy-proofed room or pen with a bed, water and a safe toy. Spend relaxed time there together, so it doesn’t only mean that you’re leaving.',
      },
      {
        heading: 'Don’t wait out the crying',
        text: `Being left to cry can teach ${name} that alone is scary. Go back calmly and make the next try easier. Ups and downs are normal while they grow.`,
      },
    ],
  }),

  senior: name => ({
    title: 'Helping an older dog',
    summary: `When an older dog starts to struggle alone, there’s often a medical reason. A checkup is the best first step for ${name}.`,
    sections: [
      {
        heading: 'Start with your vet',
        text: 'Pain, fading sight or hearing, bladder trouble and changes in memory can all make a dog feel less safe. Many of these can be eased, and training goes better once they are.',
      },
      {
        heading: 'What to mention',
        text: 'Tell your vet about stiffness, restless nights, seeming lost at home, new accidents, or changes in thirst or appetite. Say when the worry began, and bring a video if you can.',
      },
      {
        heading: 'Make home easy',
        text: `Give ${name} a supportive bed, rugs on slippery floors, water close by and a light on after dark. Keep furniture and routines the same, and offer a potty break just before you practice.`,
      },
      {
        heading: 'Go gently',
        text: `Older dogs can still learn. Take the easier target when it’s offered, and rest on days when ${name} seems sore or tired.`,
      },
    ],
  }),

  rescueFirstDays: name => ({
    title: 'The first days home',
    summary: `Everything is new to ${name} right now. For the first few days, feeling safe with you matters more than making progress.`,
    sections: [
      {
        heading: 'What you may see',
        text: `A newly adopted dog may hide, sleep a lot, pace or follow you everywhere. That’s a normal response to a big change, and it doesn’t tell you yet how ${name} will be once settled.`,
      },
      {
        heading: 'Keep life small',
        text: `Offer a quiet resting spot, and keep meals, walks and bedtime regular. Save visitors and outings for later, and let ${name} come to you.`,
      },
      {
        heading: 'Go lightly on training',
        text: `Arrange company so ${name} isn’t left to panic. If they’re eating and resting well, try a short session and stop at the first sign of worry. It’s fine to wait a few days.`,
      },
      {
        heading: 'Book a checkup',
        text: `Register with a vet, and ask the shelter or foster home what they saw when ${name} was alone. Call the vet if ${name} refuses meals or water.`,
      },
    ],
  }),

  rescueFirstWeeks: name => ({
    title: 'The first weeks home',
    summary: `${name} is learning your routine and starting to trust it. A little easy practice and a predictable day are plenty for now.`,
    sections: [
      {
        heading: 'New behavior is normal',
        text: `As a dog relaxes, more of their personality shows, and sometimes more of their worries. If ${name} seems clingier than at first, you haven’t caused it by being kind.`,
      },
      {
        heading: 'Find a rhythm',
        text: `Practice about five days a week, at a time when ${name} is usually relaxed. Use a camera: you’re still learning their signs, and some new dogs go still instead of making noise.`,
      },
      {
        heading: 'Protect the trust',
        text: `Cover longer absences with a sitter, a friend or daycare. Introduce each new person while you’re there, so ${name} has more than one safe human.`,
      },
      {
        heading: 'One new thing at a time',
        text: 'After a big day, like a vet visit or a house full of guests, take a rest day. Settling often takes weeks, and every dog has their own timetable.',
      },
    ],
  }),

  rescueFirstMonths: name => ({
    title: 'The first months home',
    summary: `Many rescue dogs take a few months to feel at home, and some take longer. ${name} isn’t behind.`,
    sections: [
      {
        heading: 'Watch the trend',
        text: 'Compare this month with the last, not today with yesterday. Deeper sleep, more play and choosing to nap in another room all count as progress too.',
      },
      {
        heading: 'Add variety slowly',
        text: 'Once sessions are going smoothly, try another time of day or have someone else do the leaving. Change one thing at a time, and make that day’s absence shorter.',
      },
      {
        heading: 'Don’t skip ahead',
        text: `A dog who looks settled with you can still find a long absence frightening. Keep real outings within the time ${name} has managed calmly, and plan care ahead of any change in your schedule.`,
      },
      {
        heading: 'If it’s still very hard',
        text: `Fear of being left seldom fades by itself. If weeks of practice have brought little change, talk to your vet. You don’t need to know ${name}’s past to help.`,
      },
    ],
  }),
} satisfies Record<string, GuideTemplate>;
