import { CURRENT_ABILITY, SESSION_STEPS, VET_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

export const METHOD_GUIDANCE = {
  'how-it-works': {
    question: 'How does this training work?',
    relatedTopics: ['next-session', 'forecast', 'must-leave'],
    guideId: 'method',
    answers: {
      threshold: {
        pattern: /threshold/,
        lead: 'The threshold is the point where {name} tips from coping into worry. Staying under it means you’re back before that happens, which is when the learning takes place. It shifts from day to day.',
        detail: CURRENT_ABILITY,
        step: SESSION_STEPS,
      },
      evidence: {
        pattern:
          /eviden|scien|proven|research|stud(y|ies)|(really|actually|even) work|will (it|this) work|cur(e|able)|success|proof|going to work|actually help|be fixed|really (learn|be)|silly|nonsense|pointless|s[kc]eptic/,
        question: 'Is there evidence for this method?',
        lead: 'Gradual desensitization is what veterinary behaviorists and welfare groups recommend for dogs like {name}. The studies are small, but most dogs in them improved. No one can promise a cure or a date.',
        detail: '[isImproving] Your own log is the best evidence. {trend}',
        step: SESSION_STEPS,
      },
      barking: {
        pattern:
          /(stop|why does) .{0,20}(bark|howl|cry|whin)|(barks|howls|cries|whines|screams) when/,
        lead: 'The noise is how {name} shows fear, so it fades when the fear does. We get there by practicing departures so small that it never starts, then growing them slowly.',
        detail: '{askedSign}',
        step: SESSION_STEPS,
      },
      gettingStarted: {
        pattern:
          /(where|how) .{0,20}(start|begin)|do first|new to this|just downloaded/,
        lead: [
          '[canTrain] Start with one short session. For {name} {when}, that’s {target}, about {sessionLength} in all. Today walks you through it, you log how it went, and the plan sets the next step.',
          '[!canTrain] For {name}, the place to start is a word with your vet. Sessions can wait until then.',
        ],
        detail: '[canTrain] You already have {sessionCount} to build on.',
        step: 'Between sessions, arrange company for real absences.',
      },
      general: {
        lead: 'You leave for so short a time that {name} never gets worried, then add a little each day. With enough calm repetitions, your leaving stops predicting anything bad. You log each result, and the plan steps up, repeats or eases off.',
        detail: [
          '[isDoorPractice hasCueOnset] Because the worry starts while you get ready, we begin with keys, shoes and the door.',
          '[isImproving] You can see it in your own log. {trend}',
          '[!hasSessions !isDoorPractice] You told me {baseline} is manageable, so that’s where we begin.',
        ],
        step: SESSION_STEPS,
      },
    },
    reason:
      'A frightened dog can’t learn that they’re safe. Each absence that ends before {name} worries is a small piece of proof that you come back, and enough proof changes the feeling itself.',
    more: 'Three habits make it work for {name}: watch every session, come back at the first sign of worry, and arrange company for real absences in the meantime. The last is the hardest, and it matters most.',
    fallback:
      'If {name} hasn’t moved after a month of regular, easy sessions, talk to your vet. Pain or very high anxiety can block learning, and both can be treated.',
  },

  'is-it-separation-anxiety': {
    question: 'Is it really separation anxiety?',
    relatedTopics: ['reading-signs', 'camera-setup', 'professional-help'],
    guideId: 'readingSigns',
    answers: {
      boredom: {
        pattern: /bored|naughty|attention|fomo|frustrat|tantrum|brat|drama/,
        lead: 'Timing is the best clue with {name}. A bored dog settles first and finds mischief later, with a loose body. A distressed dog starts soon after you go, fixes on the exit and can’t settle. Only a vet can diagnose it.',
        detail: [
          '[hasCueOnset] Worry that begins while you’re still getting ready doesn’t fit boredom.',
          '[hasQuickOnset] Signs within a minute of your leaving don’t fit boredom.',
          'Compare that with your log: {lastHardSession}',
        ],
        step: 'Film the next session and show it to your vet.',
      },
      settlesLater: {
        pattern:
          /then (sleeps|settles|stops|calms)|only (barks|howls|cries|whines) for/,
        lead: 'If {name} truly relaxes after a short protest, it may be frustration or a mild case. Some dogs go quiet but stay tense, or start up again later, so it’s worth checking.',
        step: 'Watch a recording past the point where the noise stops, and show it to your vet.',
      },
      elsewhere: {
        pattern: /car\b|fine (in|at|when|with)/,
        lead: 'Being fine in one situation doesn’t rule it out for {name}. Many dogs cope in the car or at a certain hour, because those absences have always been short and predictable.',
        step: 'Film what happens when you leave home, and let your vet make the call.',
      },
      general: {
        lead: [
          'I can’t diagnose {name}, but the {symptoms} you described can be separation distress if it happens only when they’re alone. Noise fears, boredom and medical problems can look similar.',
          'I can’t diagnose {name}. Separation distress usually starts soon after you leave and happens only when a dog is alone. Noise fears, boredom and medical problems can look similar.',
        ],
        detail: [
          '[hasCueOnset] Worry that begins while you get ready is a typical sign.',
          '[hasQuickOnset] Starting within a minute of your leaving is typical.',
          '{recurringSign}',
        ],
        step: 'Film a session and show your vet, who can rule out other causes.',
      },
    },
    reason:
      'The same behavior can have different causes, and each needs different help. Video shows when {name} starts, what set it off and whether they can settle, which you can’t tell from what you find afterward.',
    more: 'Check whether {name} does the same things when you’re home, or when someone else stays with them. If company fixes it, being alone is the likely trouble.',
    fallback:
      'If it stays unclear, keep going. Gentle, gradual practice is safe for {name} whether the feeling is fear or frustration, and a veterinary behaviorist can settle the question.',
  },

  'causes-and-blame': {
    question: 'Did I cause this?',
    relatedTopics: ['how-it-works', 'owner-burnout', 'progress-summary'],
    answers: {
      spite: {
        pattern:
          /spite|revenge|on purpose|deliberate|back at|mad\b|angry|dominat|guilty|manipulat|punishing me|get even/,
        lead: '{name} isn’t getting back at you. This is closer to a panic attack than a choice, and the “guilty” look is a response to your face and voice.',
        detail: 'That fear is what’s behind the {symptoms} you described.',
        step: 'When you come home to trouble, say a calm hello and clean up without comment.',
      },
      affection: {
        pattern:
          /spoil|bed\b|cuddl|coddl|babied|too much (love|attention)|couch|sofa|furniture|loved/,
        more: 'Comfort can’t reward fear, because {name} isn’t choosing to feel it. A dog who trusts you to respond has less to worry about, and that makes learning to be alone easier.',
        lead: 'Loving {name} didn’t cause this. Plenty of dogs sleep on the bed and get endless attention, and are fine alone. Being cooler toward a worried dog doesn’t make them braver.',
        step: 'Keep the cuddles, and let the daily session do the teaching.',
      },
      blame: {
        pattern:
          /fault|blame|did (i|we)|have (i|we)|(i|we) did|because (i|we)|(i|we) (made|caused)|responsible|should i have/,
        lead: 'This isn’t your fault. Dogs raised just like {name} are often fine alone. Temperament, early life and upheavals all play a part, and usually no single cause is found.',
        detail: [
          '[isRescue] Losing a home can leave a dog more sensitive, and that happened before you met.',
          'What you have done is show up for {sessionCount}.',
        ],
        step: SESSION_STEPS,
      },
      history: {
        pattern: /(old|previous|last|former) (owner|home|family)|abus|mistreat/,
        lead: 'We can’t know, and it doesn’t take mistreatment. Simply losing a familiar home can leave a dog unsure that people come back. {name} can learn that you do, whatever the backstory.',
        step: SESSION_STEPS,
      },
      genetics: {
        pattern:
          /genetic|breed|born|wired|inherit|hereditary|littermate|brother|sister/,
        lead: 'Genes play a part in how easily a dog worries, but any breed can struggle, and littermates often differ. Being prone to it doesn’t mean {name} can’t learn to feel safe.',
        detail: '[isImproving] Your log shows that. {trend}',
        step: SESSION_STEPS,
      },
      general: {
        lead: 'There’s rarely one cause. Temperament, early life, a fright while alone or a big change can all contribute, and {name} can improve without our ever knowing which.',
        detail: [
          '[isSenior] When it starts late in life, pain or another medical change is often the trigger, so tell your vet.',
          '[isRescue] Changing homes is a common trigger in rescues.',
          '[isPuppy] For a puppy, being alone is also simply a skill that hasn’t been learned yet.',
        ],
        step: SESSION_STEPS,
      },
    },
    reason:
      'Dogs are social animals, and for some, being alone sets off a real alarm. {name} can’t switch that off by choice, and you didn’t install it. It does quiet down with safe practice.',
    more: 'Common triggers are a move, a new schedule, losing a person or pet, illness, or a long stretch of constant company. If one fits {name}, mention it to your vet. The training is the same either way.',
    fallback:
      'If the guilt keeps nagging, remember that you acted on what you knew then. What shapes {name}’s future is the calm practice you’re doing now.',
  },

  'reading-signs': {
    question: 'Which early signs should I watch for?',
    relatedTopics: ['distress-during-session', 'camera-setup', 'pattern'],
    guideId: 'readingSigns',
    answers: {
      watchingDoor: {
        pattern:
          /(star|watch|wait|sit|sat|lie|lay|lying|stand|stood)\w* .{0,16}(door|window)|wander|eyes off|upright/,
        lead: 'Quietly waiting counts as calm if {name}’s body is loose: sitting or lying down, breathing normally, able to look away. Frozen stiff with ears pinned and eyes locked on the door is worry, even in silence.',
        detail:
          'If it tends to turn into {mainSign}, treat it as the first sign.',
        step: 'Watch whether they soften or stiffen as time passes, and log stiffening as mild.',
      },
      briefSign: {
        pattern:
          /once|a (little|bit|few)|brief|then (settl|stop|lay|lie|calm|went)|and settl|one (bark|whine)|fail|couple of|single|squeak|then s?he (lay|settl)/,
        lead: 'A little worry that {name} settles from is “Mild signs.” It isn’t a failure. It tells us you found the edge, and the plan repeats that step. It’s “Distressed” when the worry keeps building or won’t stop.',
        step: 'Log when it began, so I can keep the next session under that point.',
      },
      rating: {
        pattern:
          /mild|log (it|that|as)|(should|do) i log|counts? as|(still|that|it) calm|differen|rate|mark|score|outcomes/,
        question: 'What counts as mild or distressed?',
        lead: 'Calm means {name} is relaxed, resting or just watching the door. Mild is a little worry that settles again, like a brief whine. Distressed is worry that keeps building or won’t stop.',
        detail:
          '[!hasPanic] So brief {mainSign} is mild, and nonstop {mainSign} is distress.',
        step: 'When you’re torn between two, log the worse one. An easier day costs very little.',
      },
      subtleSign: {
        pattern:
          /yawn|lip|pant|drool|shak|trembl|whale|paw|ears|tail|freez|lick|pacing/,
        lead: 'That can be an early stress signal, and context tells you. If {name} isn’t hot, sleepy or expecting food, and it repeats or comes with a stiff body as you leave, count it as worry.',
        detail: 'It may be your warning that {mainSign} is on the way.',
        step: 'End the step there and log mild signs, or distressed if it kept building.',
      },
      general: {
        lead: 'The early signs are quiet: lip licking, yawning, panting, a soft whine, or going stiff and fixed on the door. When {name} is truly calm, you’ll see a loose body that can lie down and look away.',
        detail: [
          '{recurringSign} Look at the moments just before it.',
          'You told me about {symptoms}, so look at what comes just before.',
        ],
        step: [
          '[!isDoorPractice] Tap “Mark first sign” when you see one, and head back in.',
          '[isDoorPractice] If you see one during door practice, pause until they settle.',
          ...VET_STEPS,
        ],
      },
    },
    detail: [
      '{recurringSign}',
      'You told me about {symptoms}, so watch for what leads up to that.',
    ],
    reason:
      'By the time a dog is barking or scratching, the fear is well under way. Catching the quiet signs lets you return while {name} is still coping, so the session stays a good experience.',
    more: 'Film {name} resting while you’re home, and use that as your picture of calm. Most dogs have their own sequence, such as head up, walk to the door, whine. Learn the first link.',
    fallback:
      'If you can’t tell how {name} felt, log mild signs and add a note. A trainer or your vet can go through a clip with you and point out what to look for.',
  },
} satisfies GuidanceByTopic;
