// Signs that are an emergency in pregnancy, after a birth or after an abortion.
import { matchAll, matchAny, matchNear, matchTerms, matchUnless } from '../concept.ts';
import { FLOWING, HEAVY_FLOW } from './bleeding.ts';
import { HOT, SHAKING, SWELLING, VISION_TROUBLE, WEAKNESS } from './generalSigns.ts';
import { ABDOMINAL_PAIN, HEADACHE, PAIN, SEVERE_HEADACHE } from './pain.ts';
import { EXTREME, NEGATION, SEVERE } from './qualifiers.ts';

export const VOMITING = matchTerms(
  'vomi*, gerbe*, degueul*, rend|rends|rejette tout, throw*|threw up, puk*, being sick',
);

export const SEVERE_VOMITING = matchAny(
  matchNear(
    VOMITING,
    matchAny(
      SEVERE,
      matchTerms(`
        tout, meme .. eau, # fois|foi|times, depuis # jours, everything, even water, for #|days,
        since # days
      `),
    ),
    4,
  ),
  matchTerms(`
    garde|garder|retiens .. rien, rien .. garder|avaler, rien ne reste|passe, meme l eau,
    rend|rends|rejette tout, deshydrat*, not|unable|nothing .. keep*|hold*|stay* .. down,
    nothing stays, dehydrat*, comes|coming back up|out, tout ressort, fais|fait que vomir
  `),
);

export const INFECTION = matchTerms(`
  pus, purulent*, pue|puent|puant*, sent|sentent .. mauvais|fort, mauvaise* odeur*,
  odeur .. forte|bizarre|mauvaise, malodorant*, nauseabond*, pourri*, infecte*, suint*, smell*,
  stink*, foul, offensive, bad odour|odor, rotten, infected, ooz*, septic, sepsis
`);

export const WOMB_INFECTION = matchAny(
  INFECTION,
  WEAKNESS,
  matchUnless(matchAll(HEAVY_FLOW, FLOWING), matchTerms('lait, sein*, milk, breast*')),
);

const LEG_CLOT = matchNear(
  matchTerms('mollet, jambe, calf, leg'),
  matchAny(
    matchUnless(PAIN, matchTerms('cramp*')),
    SWELLING,
    HOT,
    matchTerms('rouge, dur|dure, red, hard'),
  ),
);

const HIGH_BLOOD_PRESSURE = matchAny(
  matchNear(
    matchTerms('tension, blood pressure, bp'),
    matchTerms(`
      elevee, haute, forte, monte*, 14|15|16|17|18|19|140|150|160|170|180|190|200, high, up
    `),
    3,
  ),
  matchTerms('bourdonn*, oreilles .. siffl*, ears .. ringing, ringing .. ears'),
);

export const MATERNAL_DANGER_SIGN = matchAny(
  SHAKING,
  SEVERE_HEADACHE,
  VISION_TROUBLE,
  SEVERE_VOMITING,
  LEG_CLOT,
  HIGH_BLOOD_PRESSURE,
  matchAll(ABDOMINAL_PAIN, SEVERE),
  matchAll(HEADACHE, matchAny(SWELLING, WEAKNESS, VOMITING)),
  matchNear(matchAny(PAIN, SWELLING), EXTREME),
  matchNear(WEAKNESS, SEVERE, 2),
  matchTerms(`
    tout tourne, room .. spinning, pas|plus .. debout|lever, tres|gravement malade,
    sens|va tres mal, ai|a|fais le|un palu*, extra uterine, est|suis toute froide|pale|blanche,
    cold and sweaty|pale|clammy, ectopi*, delir*, parle aux morts, entend* des voix, hearing voices,
    confus|confuse, n importe quoi, not|no .. stand, not get up|out, very|seriously sick|ill|unwell,
    have|has|got malaria, she .. confused, talking nonsense, soak* through,
    traverse* .. pagne*|matelas
  `),
);

/** Signs that only follow a birth, so the message need not mention one. */
export const POSTPARTUM_SIGN = matchAny(
  matchNear(
    matchTerms('placenta, delivrance, le delivre, afterbirth'),
    matchAny(
      NEGATION,
      matchTerms('reste*, coince*, bloque*, dedans, morceau*, stuck, inside, retained, piece*'),
    ),
    4,
  ),
  matchNear(
    matchTerms(`
      plaie, cicatrice, suture*, les|mes points, couture, episio*, wound, scar, stitch*, incision,
      the cut, operation
    `),
    matchAny(
      INFECTION,
      SWELLING,
      matchTerms(`
        ouvert*, ouvr*, rouvert*, lache*, saute*, coule, rouge, open*, burst*, apart, leak*, red
      `),
    ),
    7,
  ),
  matchAll(matchTerms('reste .. pas sorti*'), matchTerms('bebe, accouch*')),
);
