import { OPEN_SESSION_STEPS } from './commonText';
import type { GuidanceByTopic } from './types';

const SCOPE_TEXT =
  'I can explain {name}’s plan, look back at any session, spot patterns, estimate when you’ll reach a time, and help with things like crates, sitters and neighbors.';

const NEXT_SESSION_REMINDERS = [
  '[followsCrisis] Please do reach out to someone today. You come first.',
  '[!canTrain] The most useful next step is still a word with your vet.',
  ...OPEN_SESSION_STEPS,
  'Next up is {target} {when}.',
];

export const APP_GUIDANCE = {
  'app-help': {
    question: 'How do I edit a session I logged?',
    relatedTopics: ['next-session', 'camera-setup', 'progress-summary'],
    isRepeatable: true,
    answers: {
      deleteAccount: {
        pattern:
          /(delete|remove|close|erase|wipe) .{0,12}(account|data|everything)/,
        lead: 'Open Settings and choose Delete account. It permanently removes {name}’s records and clips, so use Export as CSV first if you want a copy.',
        step: 'Cancel any subscription separately, in your phone’s app store.',
      },
      reminder: {
        pattern: /remind|notif|alert|pings/,
        lead: 'Open Settings and use Daily reminder to change the time or turn it off. Pick an hour when {name} is usually relaxed.',
        step: 'If reminders don’t arrive, allow notifications for Doorstep in your phone’s settings.',
      },
      importHistory: {
        pattern:
          /import|(my|old|existing) spreadsheet|excel|google sheet|upload/,
        lead: 'Save your spreadsheet as CSV, then choose Import a spreadsheet in Settings. You’ll see the rows, and the plan they give {name}, before anything is saved.',
      },
      shareSummary: {
        pattern: /summary|report/,
        lead: 'Open Settings and choose Summary for your vet. It’s filled in from {name}’s sessions, and you can send it by message or email from there.',
        step: 'If your vet wants every session, add Export as CSV.',
      },
      exportHistory: {
        pattern:
          /export|pdf|email|csv|download|print|vet|trainer|back ?up|data out/,
        lead: 'In Settings, Export as CSV shares {name}’s whole history as a spreadsheet. There’s also a short summary for the vet, which is easier to read at an appointment.',
      },
      goal: {
        pattern: /goal/,
        lead: 'You can set or change {name}’s goal in Settings, with a length of time and an optional date. Progress then shows how far there is to go.',
        detail: 'It’s {goal} at the moment.',
      },
      otherDevice: {
        pattern:
          /partner|husband|wife|(another|new|their|second|two) phones?|log ?in\b|sign in|sync|offline|internet|signal|unsynced/,
        lead: 'Sign in with the same Apple account on any phone, and {name}’s history appears there. Sessions and logs work offline and sync later. Only the coach and clips need a connection.',
      },
      cannotStart: {
        pattern: /(wont|cant|cannot) .{0,12}start|start button/,
        lead: [
          '[isDoneToday] {name} has already had today’s session, and the limit is one a day. Start will work again tomorrow.',
          'Start is on Today. It allows one session a day for {name}, and needs an active subscription after the first.',
        ],
      },
      malfunction: {
        pattern: /crash|froze|freez|bug|glitch/,
        lead: 'I’m sorry about that. Close and reopen the app. {name}’s sessions are saved on your phone as you go, and Today will offer to resume or log one that was interrupted.',
      },
      dogs: {
        pattern:
          /dogs|(another|other|second|new|add a|delete a|remove a) dog|name|age\b|profile|symptoms|switch|active dog/,
        lead: 'Your dogs are listed in Settings. From there you can edit {name}’s details, add another dog or switch between them. Each has a separate plan and history.',
      },
      editSession: {
        pattern:
          /edit|wrong|mistake|accident|correct|change|delete|remove|undo|fix|add a note|twice/,
        lead: 'Open Progress, tap the session under History, and choose Edit or Delete. {name}’s plan is worked out again right away from the corrected history.',
      },
      history: {
        pattern: /history|past|chart|graph|clip|video|dots/,
        lead: 'Progress has {name}’s chart, with one point per session and dips for the hard ones. Tap any session under History for its details, note and clip.',
      },
      general: {
        lead: 'Today has {name}’s session. Progress has the chart and History, where you can edit or delete a session. Settings has your dogs, goal, Daily reminder, monitor, import, export and subscription.',
        step: 'Tell me what you’re trying to do, and I’ll point you to it.',
      },
    },
    reason:
      'I can read {name}’s log, but I can’t change anything in the app for you. That stays in your hands.',
    more: 'Settings also has a note for a neighbor and a summary for the vet, both filled in from {name}’s real progress.',
    fallback:
      'If that doesn’t work, check your connection, then close and reopen the app. {name}’s sessions are saved on your phone, so nothing is lost.',
  },

  subscription: {
    question: 'What does the subscription include?',
    relatedTopics: ['next-session', 'progress-summary', 'forecast'],
    isRepeatable: true,
    answers: {
      restore: {
        pattern: /restor|new phone|already paid|paid but|locked/,
        lead: 'Open Settings and tap Restore purchases, while signed in to the store account you paid with. {name}’s history is safe either way.',
      },
      cancel: {
        pattern:
          /cancel|unsubscrib|refund|end my|stop (the )?(pay|charg)|renew|charged|bill|lose .{0,8}(history|data)/,
        lead: 'Renewals, cancellations and refunds are handled in your phone’s app store, under subscriptions. If you stop, you can still view, edit and export {name}’s history, and vet advice stays free.',
        step: 'Settings shows your current status.',
      },
      general: {
        lead: 'The first session is free. After that, a monthly or three-month subscription covers {name}’s daily sessions, the coach, the monitor and clip reading. History, export and vet advice are always free.',
        step: 'Open the subscription in Settings to see current prices for your country.',
      },
    },
    reason:
      'Prices and payments are handled by your phone’s app store, so I can’t see or change them. I see only {name}’s training.',
    more: 'One subscription covers {name} and any other dogs on your account, as well as a spare phone used as a monitor.',
    fallback:
      'If Restore purchases in Settings doesn’t sort it out, contact your app store’s support. {name}’s history stays available in the meantime.',
  },

  'small-talk': {
    question: 'What can you help me with?',
    relatedTopics: ['progress-summary', 'next-session', 'pattern'],
    isRepeatable: true,
    answers: {
      complaint: {
        pattern:
          /(not|isnt|wasnt) (very |that )?(helpful|helping|what i)|unhelpful|(doesnt|didnt) (help|answer)|useless|rubbish|stupid|(bad|wrong|terrible) (advice|answer)|dont understand|already said|no sense|not listening/,
        lead: 'I’m sorry, that missed the mark. Tell me what {name} did, or what you’re trying to decide, and I’ll try again.',
      },
      thanks: {
        pattern:
          /thank|thx|ty(sm)?\b|cheers|appreciate|very kind|helpful|helped|(big|great) help|bless|ta\b|the (best|greatest)|best coach|lifesaver|you rock|love (you|this)|great app|(youre|you are|ur) (great|amazing|awesome|a star)/,
        lead: 'You’re welcome. {name} is lucky to have someone who takes this much care.',
        step: NEXT_SESSION_REMINDERS,
      },
      identity: {
        pattern:
          /(?<!what |how )(are|r) (you|u\b)|who (are|is|am|made)|your name|robot|bot\b|human|a person|real person/,
        lead: 'I’m Doorstep’s automated coach, so I’m not a person or a vet. I work from {name}’s profile, the sessions you log, and established guidance on separation anxiety.',
        step: 'For anything medical, your vet is the one to ask.',
      },
      abilities: {
        pattern:
          /what (can|do|sort|kind)|how do you know|help|able to|remember/,
        lead: SCOPE_TEXT,
        detail:
          'It all comes from the profile and the {sessionCount} you’ve logged.',
      },
      celebration: {
        pattern:
          /yay|did it|proud|woo|so happy|nailed|smashed|aced|crushed|(did|went|was) (so well|great|amazing|perfect)|good session|thrilled/,
        lead: [
          '[isNewBest] That’s worth celebrating. {best} is {name}’s best yet.',
          'Enjoy it. Every calm moment is something you and {name} earned.',
        ],
        step: NEXT_SESSION_REMINDERS,
      },
      farewell: {
        pattern:
          /bye|goodbye|later\W*$|ttyl|cya|good night|speak soon|see (you|ya)|goodnight|night\b|tomorrow|gotta go/,
        lead: 'Take care, both of you. I’ll be here after {name}’s next session.',
      },
      greeting: {
        pattern:
          /hi\b|yo\b|sup\b|hiya|hello|hey|good (afternoon|evening)|morning\b|how are you/,
        lead: [
          'Hello! {lastSession}',
          'Hello! I’m here to help {name} learn that being home alone is safe.',
        ],
        step: 'What’s on your mind?',
      },
      general: {
        lead: 'I’m here whenever you and {name} need me.',
        step: NEXT_SESSION_REMINDERS,
      },
    },
    reason: SCOPE_TEXT,
    more: SCOPE_TEXT,
    fallback: SCOPE_TEXT,
  },

  'off-topic': {
    question: 'How do I stop pulling on the leash?',
    relatedTopics: ['progress-summary', 'next-session', 'reading-signs'],
    isRepeatable: true,
    answers: {
      health: {
        pattern:
          /vaccin|flea|tick|worm|diet|food|kibble|itch|limp|neuter|spay|teeth|weight|allerg|rash|cough|ears?\b|eat/,
        lead: 'That’s one for {name}’s vet, who can give you a proper answer. I stick to helping dogs feel safe at home alone.',
        detail:
          'If they seem unwell or sore, skip training until they’re better.',
      },
      training: {
        pattern:
          /leash|lead\b|recall|sit\b|trick|pull|jump|chas|lung|groom|bath|heel|other dogs|strangers/,
        lead: 'That’s outside what I know well, since I coach only time alone. A reward-based trainer would be a good person to help you and {name} with it.',
      },
      general: {
        lead: 'I’m afraid I can’t help with that one. My subject is helping {name} feel safe at home alone, and I’m glad to talk about any part of that.',
      },
    },
    reason:
      'I’d sooner say so than guess. What I know is {name}’s log and how to train time alone.',
    more: SCOPE_TEXT,
    fallback:
      'For anything else about {name}, your vet is a good first call, and can refer you on.',
  },
} satisfies GuidanceByTopic;
