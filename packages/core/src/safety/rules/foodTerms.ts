export const REFUSALS = `wont, not, didnt, doesnt, dont, hasnt, havent, hadnt,
  isnt, wasnt, wouldnt, cant, cannot, couldnt, refuse*, stopped, stops, quit,
  given up, barely, hardly, scarcely, without, no longer, neither`;
export const REJECTIONS = `refuse*, refusal, reject*, skip*, ignore*, snub*,
  avoid*, pick* at, walk* away from, turn* away from, turn* down, push* away,
  spit* out, spat out, just stare* at, just look* at, just sniff*,
  only sniff*, back* away from, indifferent to, no interest in,
  zero interest in, lost interest in, lost all interest in, uninterested in,
  nothing to do with, walk* past, straight past, right past, not fussed about,
  gives up on, abandon*, shun*`;

export const EATING = 'eat*, ate, eaten';
export const DRINKING = 'drink*, drank, drunk';
export const CONSUMING = `${EATING}, ${DRINKING}`;
export const ACCEPTING = `touch*, go near, gone near, been near, look* at,
  want*, take*, taken, took, have, having, had, finish*, sniff*, accept*,
  bother* with, bothered about, fancy, interest* in, keen on`;

export const MEALS = `food, foods, meal*, breakfast*, brekkie, dinner*,
  supper, lunch, his tea, her tea, kibble, water, bowl*, dish, fluids, grub,
  chow`;
export const SMALL_AMOUNTS = `mouthful*, a drink, a sip, a drop, a bite,
  a morsel, a crumb, few bites, few sips, few licks of water, single bite,
  single sip, single kibble`;
export const UNEATEN = `untouched, uneaten, still full, stays full,
  stayed full, as full as, same level, still sitting, sitting there,
  sits there, sat there, still there, still in the bowl, still in his bowl,
  still in her bowl, to waste, thrown away, thrown out, binned, not eaten,
  in the bin, in the trash, refusal, refused, ignored, rejected, skipped,
  hes left, shes left, been full, is full, was full, still untouched,
  going stale, gone stale, still in the dish, still in his dish,
  still in her dish`;
export const SINCE_THEN = `since, all day, all week, all weekend, days, hours,
  today, again, yesterday`;

/** Ignoring these while alone is a sign of distress, not a red flag. */
export const TREATS = `treat*, kong*, chew, chews, chewy, toy*, puzzle*,
  feeder, dispenser, lickimat, mat, toppl, bone*, stick, pizzle, biscuit*,
  cookie*, snack*, peanut butter, cheese, jerky, antler, pigs ear, paste,
  pate, sausage, hot dog, carrot`;
export const NON_FOOD = `poop, poo, grass, sofa, couch, shoe*, slipper*,
  sock*, carpet, rug, door*, wall*, furniture, cushion*, bed, blinds, plant*,
  mail, post, trash, rubbish, remote, homework`;
export const OWNER = 'i, im, ive, we, were, weve';

/** A meal that is reported over several days is nearly always a refused one. */
export const FOR_DAYS = `for days, # days, two days, three days, four days,
  few days, couple of days, # nights, two nights, three nights, second day,
  third day, fourth day, day #, day two, day three, days running, days now,
  since yesterday, since monday, since tuesday, since wednesday,
  since thursday, since friday, since saturday, since sunday,
  since the weekend`;
export const GOOD_INTAKE = `fine, normal, normally, well, great, happily,
  as usual, like a horse, like a pig, empty, licked clean, loads, new,
  switched, diet`;
