import type { GuidanceByTopic } from './types';

const VET_SUMMARY_STEP =
  'Bring a video and the summary for the vet from Settings.';

export const HEALTH_GUIDANCE = {
  'urgent-safety': {
    question: 'What if my dog gets injured while alone?',
    relatedTopics: ['professional-help', 'sitters-and-daycare', 'must-leave'],
    guideId: 'professionalHelp',
    isRepeatable: true,
    answers: {
      emergency: {
        lead: '[reportsEmergency] Please call a vet now, or an emergency clinic if yours is closed. This can’t wait, and {name} needs more than I can give from here.',
        step: 'Tell them what happened and when, and keep the packaging of anything swallowed. Stay with {name}, and give nothing unless the vet says to.',
      },
      injury: {
        lead: '[reportsInjury] I’m sorry, that’s frightening. Please have a vet see {name} today, even if the injury looks small, and go right away if bleeding won’t stop.',
        detail:
          'If it happened while alone, that points to panic, which needs more help than training can give.',
        step: 'Until then, pause the sessions, and don’t leave them alone or shut in a crate.',
      },
      notEating: {
        lead: '[reportsNotEating] Please call your vet today about {name}. Going off food or water can mean illness or pain, so don’t put it down to anxiety.',
        detail: [
          '[isPuppy] Puppies can go downhill quickly, so call now.',
          'Treat it as an emergency if there’s also vomiting, weakness or a swollen belly.',
        ],
        step: 'Pause the sessions, keep fresh water nearby, and note when they last ate and drank.',
      },
      aggression: {
        lead: '[reportsAggression] Please talk to your vet or a veterinary behaviorist before you train again. This often comes from fear or pain, and {name} needs to be seen in person.',
        detail:
          'Give them space, keep children away, and don’t punish a growl. Get medical care for any bite that broke skin.',
        step: 'Call today, and describe what happened just before it.',
      },
      worsening: {
        verdict: [
          '[isImproving asksIfDeclining] Not going by the log.',
          '[isDeclining asksIfDeclining] Lately, yes.',
        ],
        lead: [
          '[reportsWorsening needsVet] {name} has shown signs in {latestSignShare}. Please call your vet, because pain or illness is often behind a slide like this.',
          '[reportsWorsening isImproving] If {name} seems to be getting worse, please check with your vet, since you see more than the log does. The sessions themselves still point upward. {trend}',
          '[reportsWorsening] If {name} is getting worse, please call your vet. Pain or illness can be behind it, and pushing on with training won’t help.',
        ],
        step: `Avoid real absences until you’ve had advice. ${VET_SUMMARY_STEP}`,
        attachments: ['chart'],
      },
      general: {
        lead: 'If {name} is hurt, unwell, off food or water, or acting aggressively, please call your vet today. For trouble breathing or peeing, collapse or something swallowed, call a vet now. I can’t judge any of those from here.',
        step: 'Pause the sessions, and keep them in company until you’ve had advice.',
      },
    },
    reason:
      'Training can’t treat pain, illness or full panic, and I can’t examine {name}. A vet can, and these things are easier to help when they’re caught early.',
    more: `Tell the vet what you saw, when it started, and any change in {name}’s eating, drinking or sleep. ${VET_SUMMARY_STEP}`,
    fallback:
      'If you can’t reach your vet, call an emergency clinic, which can tell you by phone how soon {name} should be seen. If cost is the obstacle, ask a local shelter about low-cost clinics.',
  },

  medication: {
    question: 'Should I ask my vet about medication?',
    relatedTopics: ['professional-help', 'calming-products', 'must-leave'],
    guideId: 'professionalHelp',
    isRepeatable: true,
    answers: {
      alreadyGiven: {
        pattern:
          /(i|we|ive|weve) (just |already |accidentally |have )*(gave|given)|(had|took|ate|got) too (much|many)|overdos/,
        lead: 'If {name} has had anything that wasn’t prescribed for them, or more than was prescribed, call your vet or an animal poison line now, even if they seem fine. For a prescribed medicine, your vet is still the one to ask.',
        step: 'Have the package with you, and don’t give any more until you’ve spoken to them.',
      },
      changes: {
        pattern:
          /stop|wean|taper|forgot|missed|double|combine|increase|come off|side effect|(is|seems|so|very) (drowsy|sleepy)|groggy|dopey|wobbly|sleeps all|zombie|halve|mix|give \w+ (more|less|another|extra)/,
        lead: 'Please call the vet who prescribed it before you change anything for {name}. Stopping suddenly, doubling up or mixing medicines can be harmful, and side effects are something they’ll want to hear about today.',
        step: 'Note what was given, when, and what you’ve seen, and have the label with you.',
      },
      dose: {
        pattern:
          /how (much|many)|dos(e|age|ing)|mg|half|human|my own|leftover|benadryl|xanax|valium|diazepam|sedat|can i give|amount|(could i|to) give|knock|antihistamine|safe/,
        lead: 'I can’t give a dose or say that a medicine is safe for {name}. That depends on their weight, health and other medicines, and some human products are poisonous to dogs.',
        step: 'Please don’t give anything until you’ve asked your vet. A phone call is often enough, and there are options made for this problem.',
      },
      duration: {
        pattern: /forever|for life|rest of (his|her) life|permanent/,
        lead: 'Not necessarily. Some dogs come off medication once training has taken hold, and others do best staying on it. Only {name}’s vet can judge that.',
        step: 'Ask about it at the visit, and never stop a medicine without their advice.',
      },
      alreadyPrescribed: {
        pattern:
          /(been|is|hes|shes) on|started|taking|prescribed|gave (us|him|her)|kick in|how long|not working/,
        lead: 'Some anxiety medicines take several weeks to judge, and only your vet can say what to expect from {name}’s. They work alongside training, so keep the steps just as small.',
        step: 'Give it exactly as prescribed, note the start date in a session note, and share the summary from Settings at your recheck.',
      },
      general: {
        lead: 'Medication is a decision for you and {name}’s vet, and it’s reasonable to ask early. It’s no failure or last resort. For many dogs it lowers the panic enough for training to work, though it can take weeks to judge.',
        detail: [
          '[needsVet] With signs in {latestSignShare}, I’d ask now.',
          '[hasPanic] Since you’ve seen real panic, I’d raise it soon.',
        ],
        step: `Don’t give anything on your own. ${VET_SUMMARY_STEP}`,
      },
    },
    reason:
      'The right medicine depends on an exam and on {name}’s health history, which only a vet has. The wrong one can be dangerous, or leave a dog just as frightened but too sleepy to show it.',
    more: 'Good questions for {name}’s vet: could pain be part of this, how long until we know it’s helping, which side effects matter, and what do we do on days I have to leave?',
    fallback:
      'If the first approach doesn’t suit {name}, go back to your vet before changing anything. It’s common to need adjustments, and they can consult a veterinary behaviorist.',
  },

  'calming-products': {
    question: 'Do calming products work?',
    relatedTopics: ['medication', 'background-noise', 'how-it-works'],
    answers: {
      supplements: {
        pattern:
          /cbd|hemp|supplement|chews|treats|zylkene|melatonin|valerian|chamomile|herbal|oil|lavender|theanine|drops/,
        lead: 'Check with your vet before giving {name} any supplement or using oils. The evidence for separation distress is thin, quality varies, and “natural” products can clash with medicines or be toxic to dogs.',
        detail: [
          '[isPuppy] That matters even more for a puppy.',
          '[isSenior] That matters even more for an older dog.',
        ],
        step: 'If you feel they need more than training, spend the money on a vet visit first.',
      },
      scent: {
        pattern:
          /worn|hoodie|sweater|smell|scent|my (old )?(t shirt|shirt|clothes)/,
        lead: 'Something that smells of you is free and harmless, and some dogs like to lie on it. Expect a little comfort for {name} at most.',
        detail:
          '[hasChewing] Skip it if there’s any chance they’d shred and swallow it.',
        step: 'Leave it in their bed all the time, so it doesn’t become a leaving cue.',
      },
      wraps: {
        pattern: /thunder ?(shirt|vest)|wrap|vest|shirt|pressure/,
        lead: 'A snug wrap seems to soothe some dogs, but the evidence is weak, and a dog who goes still in one isn’t always calm. Don’t leave {name} alone in it for long, because of heat and snagging.',
        step: 'If you try one, use it at relaxed times first, so it doesn’t become a leaving cue.',
      },
      general: {
        lead: 'Pheromone diffusers and similar products are low risk, but the evidence is mixed. At best they’ll take a slight edge off for {name}, and none replaces the training.',
        detail: '[isImproving] What you’re doing is already working. {trend}',
        step: 'If you try one, change nothing else for a few weeks, and see whether the log moves.',
      },
    },
    detail: [
      '[hasPanic] For real panic, no product like this will be enough.',
      '[needsVet] With signs in {latestSignShare}, a checkup is the better buy.',
    ],
    reason:
      'Most of these products have only small studies behind them, and dogs vary so much from day to day that it’s easy to see an effect that isn’t there. {name}’s log is a fairer test.',
    more: 'A worn T-shirt on {name}’s bed is free, and fine if they don’t shred fabric. Whatever you try, keep the steps the same size.',
    fallback:
      'If products make no difference to {name}, stop buying them and talk to your vet, who has options with much better evidence.',
  },

  'professional-help': {
    question: [
      '[needsVet] What should I ask the vet or behaviorist?',
      'When should we get professional help?',
    ],
    relatedTopics: ['medication', 'progress-summary', 'must-leave'],
    guideId: 'professionalHelp',
    answers: {
      cost: {
        pattern: /afford|too expensive|no money|money is tight/,
        lead: 'That’s hard, and it’s worth saying to the clinic. Many offer payment plans or a shorter first visit, and shelters and vet schools often run low-cost clinics that could see {name}.',
        detail:
          '[needsVet] Until then, keep them in company and let training rest.',
        step: 'Call your local humane society today and ask what’s nearby.',
      },
      healthy: {
        pattern:
          /vet (said|says|found) .{0,12}(fine|healthy|nothing)|all clear/,
        lead: 'That’s good news about {name}’s health. If the worry carries on, the next questions for your vet are whether the anxiety itself needs treating, and whether to bring in a veterinary behaviorist.',
        step: 'Restart with sessions that feel too easy, and come back at the first sign.',
      },
      pain: {
        pattern:
          /pain|sore|stiff|hips?\b|joints|arthritis|medical|(be|is s?he) (ill|sick)|(his|her) (teeth|back|stomach)/,
        lead: 'It could be, and only a vet can tell. Pain is a common reason for a dog to start struggling alone, and {name} may show no other sign of it.',
        detail: '[isSenior] At this age it’s the first thing I’d check.',
        step: 'Note any stiffness, restless nights or changes in appetite, and book a checkup this week.',
      },
      waiting: {
        pattern:
          /booked up|no appointments|cant (see|fit)|wait(ing)? ?list|meantime|(until|till?) then|while (i|we) wait/,
        lead: 'While you wait, keep {name} in company and the days quiet, and note any change in eating, sleep or movement. Tell the clinic what you’re seeing, and ask for a cancellation slot.',
        step: 'Don’t wait if they seem in pain, stop eating or hurt themselves. Call an emergency clinic.',
      },
      remote: {
        pattern: /online|remote|virtual|zoom|near (us|me)|in (my|our) area/,
        lead: 'Online works well for this. A specialist needs to see {name} alone, which a visitor would spoil, so most coach by video anyway.',
        step: 'Look for a certified separation anxiety trainer (CSAT), and keep your own vet for the physical checkup.',
      },
      boardAndTrain: {
        pattern: /board and train|boot ?camp|send (him|her|them) (away|to)/,
        lead: 'I’d avoid sending {name} away to be trained. This fear is about you leaving your own home, so that’s where it has to be worked on, and you couldn’t see the methods used.',
        step: 'Put the money toward a certified separation anxiety trainer, who coaches you by video.',
      },
      visit: {
        pattern:
          /what (should|do|will|would) (i|we) (ask|tell|say|bring|take)|what will (they|the vet) do|prepare|appointment|bring|booked|blood ?work|tests/,
        lead: 'Ask the vet to check {name} for pain and other medical causes, whether medication could help, and whether a veterinary behaviorist is worthwhile.',
        detail: [
          '[needsVet] Tell them {name} was calm for {best} {bestDay}, and has shown signs in {latestSignShare}, mostly {mainSign}.',
          'Be sure to mention {profileRedFlags}.',
          'Describe the {symptoms}, and when it starts.',
        ],
        step: VET_SUMMARY_STEP,
      },
      choosing: {
        pattern:
          /find|choose|pick|legit|qualif|certif|csat|differen|referral|what kind|worth|cost/,
        question: 'How do I find a qualified trainer?',
        lead: 'For {name}, look for a certified separation anxiety trainer (CSAT), who works by video, or a veterinary behaviorist, who can also diagnose and prescribe. Avoid anyone who guarantees a cure, talks about dominance or uses corrections.',
        step: 'Ask your vet for a referral, and ask any trainer what they do when a dog gets upset. The answer should be “make it easier.”',
      },
      trainer: {
        pattern: /trainer|specialist/,
        lead: [
          '[isFlat] A specialist could well help now, since {name}’s progress has leveled off. They can spot things on video that a log can’t show.',
          '[isImproving !profileRedFlags] {name} is improving, so a trainer is optional. One is most useful if you stall for a month, find the signs hard to read, or simply want the support.',
        ],
        detail: '{trend}',
        step: 'Choose someone who specializes in separation anxiety, and keep your vet informed.',
      },
      general: {
        lead: [
          '[needsVet] Now is the time. {name} has shown signs in {latestSignShare}, and a vet should look for pain or illness first.',
          '[hasFrequentSigns] It’s a good moment to get help. {name} has shown signs in {latestSignShare}. Start with your vet, who can rule out pain and refer you to a behaviorist.',
          'I’d see your vet now, because you reported {profileRedFlags} for {name}. That needs more than a training plan.',
          'It’s worth telling your vet about {name} at any stage. Go promptly for injury, refusing food or water, aggression or a steady slide, and get a specialist after a month without progress.',
        ],
        detail: [
          '[isSenior] At this age, a medical cause is more likely.',
          '{plateau}',
          '[isImproving !profileRedFlags] The sessions themselves look encouraging. {trend}',
        ],
        step: VET_SUMMARY_STEP,
      },
    },
    reason:
      'Pain and illness often show up as anxiety, and no amount of training fixes those. I can read {name}’s log, but a professional can examine them and watch them move.',
    more: 'Your vet checks {name}’s health and can prescribe. A separation anxiety trainer coaches the daily work. A veterinary behaviorist does both for harder cases. Many work remotely.',
    fallback:
      'If cost or waiting lists are in the way, start with {name}’s regular vet, who can consult a specialist for you. Shelters often run free behavior helplines, and it’s fine to seek a second opinion.',
  },
} satisfies GuidanceByTopic;
