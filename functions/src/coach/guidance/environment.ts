import type { GuidanceByTopic } from './types';

export const ENVIRONMENT_GUIDANCE = {
  crate: {
    question: 'Should I use a crate?',
    relatedTopics: ['destruction', 'camera-setup', 'background-noise'],
    answers: {
      escaping: {
        pattern:
          /broke|break(s|ing)? out|escap|bent|bend|bars|panic|hates|freak|got out|scream|goes (nuts|crazy)|messes|drools|soils|stronger|heavy duty|metal/,
        lead: 'Please stop shutting {name} in the crate when you leave. Fighting to get out is panic, and a stronger crate only raises the risk of broken teeth and nails.',
        detail:
          'Check their mouth and paws, and see a vet if anything looks sore.',
        step: 'Try the next session in a dog-proofed room, with the crate door open, and keep it short.',
      },
      comparison: {
        pattern: /(crate|cage)d? (or|vs)|or (a |the )?crate/,
        lead: 'I’d give {name} the extra space. Many worried dogs do better in a roomy pen or a dog-proofed room, and a panicking dog can get badly hurt in a crate.',
        detail:
          '[isPuppy] For a puppy, a pen with a bed, water and a wipeable floor works well.',
        step: 'Leave the crate there with its door open, and see what they choose.',
      },
      setup: {
        pattern: /cover|how big|size|bigger/,
        lead: 'If you use a crate, {name} should have room to stand, turn and stretch out, with the door left open. Skip the cover, which a worried dog can pull in and chew.',
        step: 'Watch where they choose to settle in the next session, and go with that.',
      },
      outdoors: {
        pattern: /yard|garden|outside|outdoors|balcony|garage/,
        lead: 'Keep {name} indoors. Being outside is still being alone, and a frightened dog can dig, climb or jump their way into real danger.',
        step: 'Use the room where they usually nap, with the windows shut.',
      },
      likesCrate: {
        pattern: /loves|likes|sleeps in|at night|door open|happy in|fine in/,
        lead: 'If {name} likes the crate, keep it as a bed with the door open. Sleeping there while you’re home is very different from being shut in while you’re gone.',
        step: 'Watch where they choose to settle in the next session, and go with that.',
      },
      room: {
        pattern:
          /(bath)?room|where|loose|roam|free|space|gate|pen\b|playpen|kitchen|run of|bedroom|access|whole (flat|house|apartment)/,
        question: 'Which room should I leave my dog in?',
        lead: 'Choose where {name} already relaxes when you’re home, often the living room or bedroom. Many dogs do better with more space, and a baby gate is easier to accept than a closed door.',
        detail: [
          '[isPuppy] For a puppy, a roomy pen with a bed, water and a wipeable floor works well.',
          '[isDestructive] Clear away cords and anything that could be swallowed.',
          '[isVocal] A spot away from the street and shared walls helps with noise.',
        ],
        step: 'Keep the same setup for a week, so you can tell whether it helps.',
      },
      general: {
        lead: 'I’d leave {name} uncrated unless they already choose the crate and relax in it with the door shut. Confinement makes many anxious dogs worse, and a panicking dog can get badly hurt in one.',
        detail: [
          '[hasSelfInjury] Since they’ve hurt themselves before, please don’t risk it.',
          '[hasPanic] You’ve seen panic already, so I wouldn’t risk it.',
          '[isPuppy] A roomy pen keeps a puppy safe without the tight space.',
          '[isDestructive] It would protect your home, but the fear behind the damage would still be there.',
        ],
        step: 'Try the next session in a dog-proofed room, and compare on camera.',
      },
    },
    detail: [
      'Let the {mainSign} be your guide: less of it means the setup suits them.',
    ],
    reason:
      'A crate limits what {name} can do, but doesn’t change how they feel. Many dogs who fear being alone also fear being trapped, so you’d be working on two fears at once.',
    more: 'To dog-proof for {name}, put away cords, trash, medicines and food bags, shut the windows, and take off any collar that could snag. Leave water and a favorite bed.',
    fallback:
      'If {name} gets into trouble when loose, use a gate or a large pen, and shorten the absence. Anxious damage stops when you’re back before the worry starts.',
  },

  'food-toys': {
    question: 'Should I leave a chew toy?',
    relatedTopics: ['reading-signs', 'exercise', 'background-noise'],
    answers: {
      ignoresFood: {
        pattern:
          /ignor|(wont|doesnt|didnt|not|never) (even )?(touch|eat|interest|take)|untouched|until i (get|come|m)|refus|wont (even )?(go near|look|sniff)/,
        question: 'What if the Kong is ignored until I get back?',
        lead: 'Leaving a favorite treat until you’re back usually means {name} was too worried to eat. A tastier one won’t fix that, but a shorter absence will.',
        detail:
          'Skipping regular meals or water is different, and needs a vet.',
        step: 'Log a session like that as mild signs, even if it was quiet.',
      },
      runsOut: {
        pattern: /empty|runs? out|finish|(is|its) gone|as soon as|once the/,
        lead: 'That tells us the food is distracting {name}, and the worry is still there underneath. The real calm time is what they can do without it.',
        step: 'Practice without food, and be ready to come back much sooner at first.',
      },
      becameCue: {
        pattern: /(sees|see) the|worried when|knows im|predict|hides/,
        lead: 'The food has become a warning to {name} that you’re about to leave. That’s common when it only ever appears at the door.',
        step: 'Leave it out of sessions, and offer it at quiet times when you’re staying home.',
      },
      reward: {
        pattern: /reward|(treat|food)s? .{0,12}(back|home|after)/,
        lead: 'There’s no need to reward {name} when you come back. A treat makes your return something to wait up for, and we want it to feel ordinary.',
        step: 'Say a quiet hello, and save the treats for once they’ve settled.',
      },
      safety: {
        pattern: /safe|chok|bones?\b|rawhide|antler|bully|pigs ear/,
        lead: 'I wouldn’t leave {name} alone with a bone, rawhide or anything that can break into pieces. A worried dog may gulp, and you won’t be there if they choke.',
        step: 'Keep those for when you can watch, and run sessions without food.',
      },
      fillings: {
        pattern:
          /fill|stuff it|(put|go(es)?) (in|on)\b|peanut|yogh?urt|carrot|recipe/,
        lead: 'Some of {name}’s usual food, soaked or wet, is the safest filling, and freezing makes it last. Check that any peanut butter has no xylitol, which is poisonous to dogs.',
        step: 'Offer it while you’re home, and run the sessions without it.',
      },
      general: {
        lead: 'I’d run {name}’s sessions without food or chews. They can help in mild cases, but often the worry just starts when the food runs out, and the toy can become a sign that you’re leaving.',
        detail: [
          '[hasCueOnset] That’s a real risk for a dog who already watches you get ready.',
          '[isPuppy] A puppy does need to chew, so a safe toy that’s always lying around is fine.',
          '[hasChewing] With a chewer, never leave bones, rawhide or anything that could be swallowed.',
          'Without it, you’ll know that {comfortableTime} is real comfort.',
        ],
        step: 'Give food toys while you’re home, at times that have nothing to do with leaving.',
      },
    },
    reason:
      'We want {name} to notice you’ve gone and find that it’s fine. A dog with their head in a toy may not notice until it’s empty, and then they’re suddenly alone.',
    more: 'Food toys can come back once {name} is relaxed for long stretches, as something to do. Choose a sturdy rubber one in the right size, and try it several times while you watch.',
    fallback:
      'If {name} clearly does better with food, and stays settled after it’s gone, it’s fine to keep it. Offer it at other times too, so it doesn’t predict your leaving.',
  },

  exercise: {
    question: 'Should we walk before a session?',
    relatedTopics: ['session-frequency', 'food-toys', 'next-session'],
    answers: {
      meals: {
        pattern: /feed|meal|breakfast|dinner|hungry/,
        lead: 'Feed {name} first. A hungry dog finds it harder to settle, and most get sleepy after a meal.',
        step: 'Try a meal, a potty break and about 20 minutes of quiet, then start.',
      },
      windDown: {
        pattern:
          /how (long|soon) (before|after)|chill|wind down|cool (down|off)|just (got |came )?back/,
        lead: 'Give {name} about 20 minutes to wind down between exercise and the session. You’re waiting for the panting to stop and for them to lie down by choice.',
        step: 'Offer water, do something dull, and start once they’ve settled.',
      },
      naps: {
        pattern: /nap|sleep/,
        lead: 'Drowsy but awake is ideal. Let {name} see you leave, because waking up to find you gone can be a fright, and an overtired dog copes worse.',
        step: 'Start as they wind down, just before a usual nap.',
      },
      intensity: {
        pattern:
          /fetch|tug|hyper|energy|run\b|dog park|tire|exhaust|wear|more exercise|need more|enough/,
        lead: 'You can’t tire the fear out of {name}. Normal exercise helps a dog settle, but hard play right before you leave can leave them wound up.',
        detail: [
          '[isPuppy] An overtired puppy usually copes worse.',
          '[isSenior] In an older dog, soreness afterward can make it harder still.',
        ],
        step: 'Keep fast games for another time of day, and try a slow, sniffy walk before the session.',
      },
      general: {
        lead: 'A relaxed, sniffy walk beforehand gives {name} the best chance of settling. It won’t cure the fear, and a missed walk needn’t cancel a session.',
        detail: [
          '[isPuppy] For a puppy, a short play and a potty break is plenty.',
          '[isSenior] Keep it gentle at this age, and tell your vet about any stiffness.',
          '[isNewRescue] If walks are still a bit much for a new rescue, a sniffing game indoors does the job.',
        ],
        step: 'Leave about 20 minutes to wind down before {when}’s session.',
      },
    },
    detail: [
      'If the {mainSign} tends to follow busy days, put that in your notes.',
    ],
    reason:
      'Tired and calm are different things. Sniffing and chewing bring {name}’s arousal down, while chasing pushes it up, and worry takes hold faster in a dog who is already keyed up.',
    more: 'Scatter feeding, a snuffle mat or a few minutes of easy tricks are all good for {name}. Note what you did before each session, and see which days go best.',
    fallback:
      'If exercise makes no difference to {name}, that’s common. Keep the walks for their own sake, and rely on small steps for the anxiety.',
  },

  'background-noise': {
    question: 'Does leaving the radio on help?',
    relatedTopics: ['pattern', 'crate', 'camera-setup'],
    answers: {
      windows: {
        pattern: /window|curtain|blind|lights?\b|dark/,
        lead: 'If {name} barks at things going by, close the blinds or use frosted film. If they just gaze out and doze, leave the view. Keep a lamp on if it will get dark.',
        step: 'Try each way for a few sessions, and compare on camera.',
      },
      volume: {
        pattern: /how loud|volume|all day|all the time|where (do|should) i put/,
        lead: 'Keep it at conversation volume, between {name}’s resting spot and the door, with room to move away from it.',
        step: 'Have it on at other times too, so it doesn’t become a sign that you’re leaving.',
      },
      outsideSounds: {
        pattern:
          /hall|elevator|lift\b|ups\b|fedex|package|parcel|knock|bell\b|builder|drill|bin m|blower|interrupt|deliver|truck|van\b|doorbell|outside|street|thunder|firework|construction|hears|mail|car doors|people|startle|corridor|road|every sound|amazon|courier|postman/,
        lead: 'Sudden sounds can tip {name} over when they’re already a little on edge. Mask them with a fan or white noise near the door, and ask for deliveries without the bell.',
        detail: '{noiseNote}',
        step: 'Train at quiet times for now, and skip storm or firework days. If noises scare them when you’re home too, tell your vet.',
      },
      general: {
        lead: 'Steady sound can help {name} a little by masking noises outside, though it won’t replace you. Soft music, talk radio or a fan are all fine. Avoid TV with doorbells and barking.',
        detail: 'It’s worth a try in your case. {noiseNote}',
        step: 'Play it when you’re home too, so it doesn’t become a sign that you’re leaving.',
      },
    },
    detail: [
      '[isVocal] Softening outside sounds may also mean less noise for the neighbors.',
      '[hasCueOnset] With a dog who watches you get ready, make any change well before you head for the door.',
    ],
    reason:
      'In a silent home every footstep stands out, and {name} may think each one is you. Steady sound smooths that over. It doesn’t touch the fear itself, so expect a small effect.',
    more: 'Keep it at conversation volume, and switch it on well before you leave. Make sure {name} can move away from it.',
    fallback:
      'If sound makes no difference to {name} after a week, drop it. If they tense up when it goes on, it has become a leaving cue, so play it only while you’re home for a while.',
  },

  'camera-setup': {
    question: 'How do I set up a camera?',
    relatedTopics: ['reading-signs', 'distress-during-session', 'next-session'],
    guideId: 'camera',
    answers: {
      talking: {
        pattern:
          /talk|speak|voice|two way|toss|dispens|through the (furbo|ring|camera)/,
        question: 'Should I talk through the camera?',
        lead: 'I’d keep your microphone muted. Hearing you without finding you confuses many dogs, and can start {name} searching just as they were settling.',
        step: 'If they need reassurance, go back in. That’s the sign to end the absence.',
      },
      checkingOften: {
        pattern: /(stop|keep|constantly|obsessively) (check|watch)/,
        lead: 'Watching {name} struggle is hard, and many owners end up glued to the screen. The camera has one job, which is telling you when to end a session.',
        step: 'When someone else is with them, turn it off and ask for one reassuring text instead.',
      },
      clipReading: {
        pattern: /ai\b|reading|suggest|accurate|app says|trust/,
        lead: 'The clip reading listens for barking, howling and whining, and looks for restless movement. It can miss quiet signs in {name}, like lip licking or freezing, so it’s only a suggestion.',
        step: 'If it disagrees with what you saw, log your own answer.',
      },
      troubleshooting: {
        pattern:
          /upload|wi ?fi|froze|freez|wont (pair|connect|link)|not (work|connect|show)|didnt (record|save)|lost/,
        lead: 'Check that both phones are online and signed in to the same account, with the monitor screen open and camera access allowed. A clip of {name} that didn’t upload stays on that phone and is retried.',
        step: 'You can log the session without waiting for it.',
      },
      placement: {
        pattern: /where|point|angle|position|place|more than one/,
        lead: 'Aim it at the door you leave by, wide enough to include where {name} usually rests. Put it out of reach, plugged in, with the sound on, since a quiet whine is often the first sign.',
        step: 'Set it up well before the session, so it doesn’t become a leaving cue.',
      },
      necessity: {
        pattern:
          /need|have to|without|(dont|do not) have|no camera|every session|dont own/,
        lead: 'You need some way to see {name}, because the earliest signs are silent. It needn’t cost anything: a laptop on a muted video call to your phone works well.',
        detail:
          '[isDoorPractice] During door practice you can mostly watch in person, so you have time to set one up.',
        step: 'Test it once while you’re home, with the door and their bed in view.',
      },
      otherCameras: {
        pattern:
          /zoom|facetime|laptop|wyze|nest|furbo|ring\b|webcam|baby monitor|tablet|ipad/,
        lead: 'Any camera works, as long as you can see and hear {name} live. Mute your end. The session timer keeps running while you switch apps.',
        step: 'For clips saved with each session, sign in on a spare phone and choose “Use this phone as a monitor” in Settings.',
      },
      general: {
        lead: 'Sign in to the same account on a spare phone, open Settings and choose “Use this phone as a monitor.” Link it when you start an absence, and it records {name} and suggests a result afterward. Any pet camera or muted video call works too.',
        step: 'Plug the phone in and aim it at the door, with their resting spot in view.',
      },
    },
    detail: ['The main thing to catch is how the {mainSign} begins.'],
    reason:
      'From outside the door you’d only hear the loud signs. A camera shows the quiet ones, like pacing and lip licking, so you can be back before {name} is really upset.',
    more: 'Rewatch the moments before {name}’s first sign, and you’ll learn their early tells. Clips are also the most useful thing you can show a vet or trainer.',
    fallback:
      'If the monitor won’t connect, check that both phones are online and on the same account, and that camera access is allowed. {name}’s session still works without it.',
  },
} satisfies GuidanceByTopic;
