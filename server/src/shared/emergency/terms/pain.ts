import { matchAll, matchAny, matchNear, matchTerms, matchUnless } from '../concept.ts';
import { EXTREME, MILD, SEVERE } from './qualifiers.ts';
import { EXPECTED_BLEEDING } from './situations.ts';

export const PAIN = matchTerms(`
  mal, maux, douleur*, douloureu*, souffr*, crampe*, tord*, lance|lancinant*, pain, pains, painful,
  paining, hurt*, ache*, aching, cramp*, sore, tender, agony, killing me
`);

export const ABDOMEN = matchTerms(`
  ventre, abdom*, estomac, uterus, pelvi*, sous les cotes, d un .. cote, cote droit|gauche, belly,
  belle, stomach, tummy, womb, under .. ribs, one|right|left side
`);

const HEAD = matchTerms('tete, crane, head');

const ANY_ABDOMINAL_PAIN = matchAny(
  matchNear(ABDOMEN, matchAny(PAIN, EXTREME)),
  matchTerms('stomachache, bellyache'),
  matchUnless(
    matchNear(matchTerms('cramp*'), SEVERE),
    matchTerms('jambe*, pied*, leg, legs, feet'),
  ),
);

export const ABDOMINAL_PAIN = matchUnless(ANY_ABDOMINAL_PAIN, matchUnless(MILD, SEVERE));

export const HEADACHE = matchAny(
  matchNear(HEAD, PAIN, 4),
  matchTerms('migraine*, cephalee*, headache*'),
);

export const SEVERE_HEADACHE = matchAny(
  matchNear(HEADACHE, matchAny(SEVERE, matchTerms('depuis, since, for # days'))),
  matchNear(
    HEAD,
    matchAny(EXTREME, matchTerms('tape, cogne, casse*, chauffe, bang*, break*, split*')),
    4,
  ),
);

const CHEST_PAIN = matchUnless(
  matchNear(
    matchTerms('poitrine, thora*, chest'),
    matchAny(
      PAIN,
      matchTerms(`
        point, pique*, barre, serre*, oppress*, poids, ecras*, tight*, pressure, heavy, crush*
      `),
    ),
  ),
  // In French, "poitrine" also means breasts.
  matchAny(EXPECTED_BLEEDING, matchTerms('pousse*, grossi*, soutien gorge')),
);

const LATE_PERIOD = matchTerms('retard, pas|plus .. mes regles, late, missed');

/** Pain that is an emergency for anyone. With a late period, the pregnancy may be ectopic. */
export const DANGEROUS_PAIN = matchAny(
  CHEST_PAIN,
  matchTerms('se|me tord|tords|roule .. terre|douleur, writhing, rolling on .. floor|ground'),
  matchUnless(
    matchAny(SEVERE_HEADACHE, matchAll(ANY_ABDOMINAL_PAIN, SEVERE), matchNear(PAIN, EXTREME, 2)),
    EXPECTED_BLEEDING,
  ),
  matchAll(ANY_ABDOMINAL_PAIN, LATE_PERIOD, SEVERE),
  matchAll(matchAny(ANY_ABDOMINAL_PAIN, HEADACHE), EXTREME),
);
