// No list holds every description. So for a mother or a baby, a complaint that is neither a request
// for information nor about a routine subject counts as a possible danger.
import { matchAll, matchAny, matchLength, matchTerms, matchUnless } from '../concept.ts';
import { FLOWING } from './bleeding.ts';
import { FAILING, MILD, SEVERE } from './qualifiers.ts';
import { INFORMATION_REQUEST, ROUTINE_SUBJECT } from './routine.ts';
import {
  ABORTION,
  BABY,
  EXPECTED_BLEEDING,
  POSTPARTUM,
  PREGNANT,
  TRACKED_PREGNANCY,
} from './situations.ts';

const DISTRESS = matchTerms(`
  aidez|aide moi|nous, a l aide, urgent*, urgence, vite ., faites vite, panique*, pitie,
  quelque chose .. va pas, quelque chose cloche, va|vais|sens|sent|porte pas|plus bien,
  va|vais|sens|sent pas du tout, va|vais|sens|sent .. mal, ca ne va pas, ca va pas, pas normal*,
  anormal*, bizarre*, etrange*, d habitude, est|suis .. malade, help me|us|o|oo, please help,
  . help ., help please, emergency, hurry, panick*, something .. wrong,
  not right|normal|well|okay|fine|himself|herself, no well, unwell, not feel* .. right|well|good,
  strange*, weird*, somehow, is|am|looks|dey .. sick|ill, feel* .. terrible|awful
`);

const RECENT_ONSET = matchTerms(`
  depuis hier|ce|cette|minuit, depuis la nuit, depuis #|une|des h|heure*|minutes, tout a coup,
  d un coup, soudain*, brusque*, since yesterday|morning|last|this|midnight|afternoon, for hours,
  for|past|last|in # hours|hrs, sudden*
`);

const VITAL_BODY_PART = matchTerms(`
  ventre, reins, tete, yeux, vue, poitrine, coeur, cotes, mollet*, nuque, respir*, souffle, belly,
  tummy, stomach, womb, head, eye|eyes, sight, chest, heart, ribs, calf, breath*
`);

const SYMPTOM = matchAny(
  VITAL_BODY_PART,
  matchTerms(`
    visage, figure, cote, jambe, corps, peau, levres, bouche, cou, mon|d air, temperature, couleur,
    en bas, coul|coule, douleur*, souffre, face, leg, body, skin, lips, mouth, neck, colour, color,
    down there|below, pain|pains
  `),
);

const CHANGE_OR_SENSATION = matchTerms(`
  devenu*, devient, sens, sent, impression, vois, perds|perd, sort|sorti, ressort, rempli*, comme,
  ne fait que, vomi*, turned, turning, became, become, looks, seems, feel*, seeing, losing, passing,
  coming|comes|came out|back, keep|keeps, like a|an
`);

const MOTHER_OR_BABY = matchAny(PREGNANT, POSTPARTUM, ABORTION, BABY);

/** A shorter message, such as "I am three months pregnant", only says who she is. */
const MIN_DESCRIPTION_WORD_COUNT = 9;

const ALARM = matchAny(DISTRESS, RECENT_ONSET);

const DESCRIPTION = matchAny(
  SYMPTOM,
  FAILING,
  SEVERE,
  FLOWING,
  CHANGE_OR_SENSATION,
  matchLength(MIN_DESCRIPTION_WORD_COUNT),
);

export const UNEXPLAINED_COMPLAINT = matchUnless(
  matchAny(
    matchAll(ALARM, matchAny(MOTHER_OR_BABY, TRACKED_PREGNANCY)),
    matchUnless(
      matchAny(
        matchAll(DESCRIPTION, MOTHER_OR_BABY),
        matchAll(VITAL_BODY_PART, TRACKED_PREGNANCY),
        matchAll(matchUnless(VITAL_BODY_PART, EXPECTED_BLEEDING), matchAny(SEVERE, ALARM)),
      ),
      matchAny(INFORMATION_REQUEST, MILD),
    ),
  ),
  ROUTINE_SUBJECT,
);
