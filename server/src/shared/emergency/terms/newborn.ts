import {
  matchAll,
  matchAny,
  matchNear,
  matchOutside,
  matchSequence,
  matchTerms,
  matchUnless,
} from '../concept.ts';
import { BLEEDING } from './bleeding.ts';
import {
  BODY,
  BREATHING_DIFFICULTY,
  CONVULSION,
  FEVER,
  HOT,
  SHAKING,
  SWELLING,
  UNCONSCIOUSNESS,
} from './generalSigns.ts';
import { INFECTION, SEVERE_VOMITING, VOMITING } from './maternalSigns.ts';
import { ABDOMEN } from './pain.ts';
import { NO_MOVEMENT } from './pregnancy.ts';
import { FAILING, PERSISTENT } from './qualifiers.ts';
import { BABY, BORN_BABY, POSTPARTUM } from './situations.ts';

const CHILD = matchAny(matchOutside(BABY, POSTPARTUM), matchTerms('il, he, his'));
const CHILD_OR_BODY = matchAny(
  CHILD,
  BODY,
  matchTerms(`
    elle, she, yeux, visage, main*, pied*, paume*, plante*, levres, eye*, face, hands, feet, palm*,
    sole*, lips, touch*, one is
  `),
);

const FEEDING = matchTerms(`
  prend|prendre .. lait, tire|tirer le sein, tete|teter|tette|tetter|tetee|tetait, suce*,
  le|mon|au|du sein, prend .. sein, boit, boire, mange|manger, nourrir, avale*, rien prendre|pris,
  prend rien, feed*, fed, breastfeed*, breastfed, suck*, latch*, nurse, nursing,
  eat|eats|eating|eaten, drink*, the|my|take|taking breast, take*|taking .. milk, chop
`);

/** The mother's own choices and milk supply, as opposed to a baby who cannot feed. */
const FEEDING_CHOICE = matchTerms(`
  je|on .. pas|plus .. manger|boire, pas assez de lait, sevr*, arrete d allaiter,
  ne pas manger|boire, en plus du, i|to|should stop .. breastfeed*|feed*|nursing, i stopped,
  i not eat|drink, i .. not .. eat|drink, enough milk, wean*, legume*, bouillie, puree, solid*,
  vegetable*, porridge
`);

const NOT_FEEDING = matchAny(
  matchUnless(
    matchAny(
      matchSequence(FAILING, FEEDING, 3),
      matchSequence(FEEDING, FAILING, 0),
      matchTerms('rien prendre|pris, prend .. rien, tete presque|mal|peu'),
    ),
    FEEDING_CHOICE,
  ),
  matchTerms(`
    prend|veut plus|pas .. lait|sein, ne tete plus|pas,
    refus*|reject*|rejet* .. sein|lait|teter|breast|milk,
    is|has not|stopped feeding|sucking|breastfeeding, only fed, une seule tetee
  `),
);

const ABNORMAL_COLOR = matchAny(
  matchTerms('jaunisse, ictere, jaundice*'),
  matchNear(
    CHILD_OR_BODY,
    matchOutside(
      matchTerms(`
        jaun*, bleu*, violet*, violace*, gris*, pale, citron, curry, yolk, yellow*, orange, blue,
        bluish, purple, grey, gray
      `),
      matchNear(matchTerms('selles, caca, lait, poo*, stool*, milk'), matchTerms('jaun*, yellow*')),
    ),
  ),
);

const ABNORMAL_TEMPERATURE = matchNear(
  CHILD_OR_BODY,
  matchOutside(
    matchAny(
      HOT,
      matchTerms(`
        frais|fraiche, froid|froide|froids|froides, glace*, gele*, refroidi*, hypotherm*,
        34|35 degre*, temperature|thermomet* .. 34|35, cold, freezing, ice, icy
      `),
    ),
    matchTerms('au chaud, du|le froid, a|the cold, it is|gets cold|hot'),
  ),
);

const LETHARGY = matchNear(
  CHILD_OR_BODY,
  matchTerms(`
    mou, molle, flasque, faible, amorphe, somnolent*, letharg*, sans force*, chiffon,
    ne pleure|crie plus|pas, pas crie|pleure, ne fait que dormir, dort trop, just lies|lying|lays,
    only sleep*, sleep* too much, floppy, limp, weak, drowsy, listless, too|very|unusually sleepy,
    rag doll, not|no cry|crying|cried|active
  `),
);

const LABOURED_BREATHING = matchAny(
  matchNear(
    matchTerms('poitrine, cotes, thorax, chest, ribs'),
    matchTerms(`
      creus*, rentre*, enfonc*, tire*, pull*, sink*, suck*, draw*, cav*,
      go|goes|going in|inside|inward*
    `),
  ),
  matchTerms(`
    tirage, geint, geign*, gemi*, narines .. batt*, indrawing, grunt*, nostrils .. flar*
  `),
);

const DEHYDRATION = matchAny(
  matchNear(
    matchTerms('fontanel*, soft spot'),
    matchAny(SWELLING, matchTerms('bomb*, creus*, enfonc*, bulg*, sunk*')),
  ),
  matchAll(
    matchNear(ABDOMEN, matchAny(SWELLING, matchTerms('dur, ballonne, hard'))),
    matchAny(VOMITING, BORN_BABY),
  ),
  matchNear(VOMITING, matchTerms('chie*, selles liquides, vert*, jet, green, projectile')),
  matchTerms(`
    diarr*, diare*, pas|plus .. pipi|urine, urine pas|plus, no wet, not .. urinat*|peed|urine,
    watery stool*, purging
  `),
);

export const CORD_INFECTION = matchNear(
  matchTerms('cordon, nombril, ombili*, cord, navel, umbili*, belly button, stump'),
  matchAny(INFECTION, SWELLING, BLEEDING, matchTerms('rouge*, coule, red, redness, discharge')),
  7,
);

/** A sign in a child. Signs that a mother can have too count only when they follow the child's name. */
export const NEWBORN_SIGN = matchAny(
  NOT_FEEDING,
  ABNORMAL_COLOR,
  ABNORMAL_TEMPERATURE,
  LETHARGY,
  LABOURED_BREATHING,
  DEHYDRATION,
  matchAll(NO_MOVEMENT, matchAny(BORN_BABY, POSTPARTUM)),
  matchAll(
    matchNear(matchTerms('pleur*, crie, hurle, cry*, cries, scream*'), PERSISTENT),
    matchTerms('depuis, since, hours'),
  ),
  matchSequence(
    CHILD,
    matchAny(
      FEVER,
      CONVULSION,
      SHAKING,
      BREATHING_DIFFICULTY,
      UNCONSCIOUSNESS,
      SEVERE_VOMITING,
      matchOutside(BLEEDING, matchTerms('je saigne, i .. bleed*')),
    ),
    7,
  ),
  matchAll(matchAny(FEVER, CONVULSION, BREATHING_DIFFICULTY), BORN_BABY),
  matchUnless(UNCONSCIOUSNESS, POSTPARTUM),
  matchSequence(
    CHILD,
    matchTerms(`
      est tombe|tombee, fell, dropped, pus, brule, ebouillante, burnt, burned, scalded
    `),
    7,
  ),
);
