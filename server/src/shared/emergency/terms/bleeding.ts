import {
  matchAll,
  matchAny,
  matchNear,
  matchOutside,
  matchTerms,
  matchUnless,
} from '../concept.ts';
import { WEAKNESS } from './generalSigns.ts';
import { EXPECTED_BLEEDING } from './situations.ts';

const BLOOD_MENTION = matchOutside(
  matchTerms(`
    boules noires|rouges, sang, du|le san|sans|sangs, saign*, sanglant*, ensanglant*, hemorrag*,
    caillot*, blood*, bleed*, bled, haemorrh*, hemorrh*, clot, clots, spotting
  `),
  matchTerms('blood pressure'),
);

const SANITARY_PAD = matchTerms(`
  serviette*, garniture*, protection*, tampon*, coton*, pagne*, pad, pads, cloth, cloths, wrapper*,
  towel*, vania
`);

export const CLOTHING = matchAny(
  SANITARY_PAD,
  matchTerms(`
    slip*, culotte*, calecon*, dessous, drap*, lit, matelas, natte, habit|habits, vetement*, robe,
    jupe, pant, pants, panties, panty, underwear, knickers, sheet*, bedsheet*, bed, mattress, mat,
    clothes, dress, skirt
  `),
);

export const FLOWING = matchTerms(`
  coul|coule|coulent|couler|coulait, ecoul*, sort|sorti|sortie|sortent|sortir,
  perd|perds|perdu|perdre|perte|pertes, degoulin*, gicl*, goutte*, fuit|fuite*, verse*, descend*,
  suint*, entre .. jambes|cuisses, le long .. jambes|cuisses, flow*, leak*, gush*,
  pour|pours out|down, pouring, drip*, trickl*, running, ran|runs down, rush*, ooz*,
  come|comes|coming|came out|from|down, comot|commot, dey come, losing, discharge,
  between|down my|her leg*|thigh*
`);

const BLOOD_SEEN = matchAny(
  FLOWING,
  CLOTHING,
  matchTerms(`
    vu, vois, y a du sang, ai du sang, sang dans|sur|partout, vomi*, crach*, touss*, urin*, selles,
    saw, see, seeing, there is .. blood, blood in|on|everywhere, cough*, pass*, lost, stool*
  `),
);

/** "Beetroot builds blood", "my blood results": nobody is losing any. */
const BLOOD_IN_TEST_OR_DIET = matchUnless(
  matchAll(
    matchTerms('sang, blood'),
    matchTerms(`
      labo*, analyse*, lanalyse, resultat*, rhesus, pression du, prelev*, augment* .. sang,
      fortifi*, remonte*, aliment*, bon pour le sang, drepano*, boudin, lab, result*, genotype,
      donor, tonic, food*, thicker than
    `),
  ),
  BLOOD_SEEN,
);

const BLOOD = matchOutside(BLOOD_MENTION, BLOOD_IN_TEST_OR_DIET);

const RED_STAIN = matchNear(
  matchOutside(
    matchTerms('rouge*, rougi*, red, reddish'),
    matchTerms('un|une pagne|robe|jupe rouge, a red dress|skirt|wrapper'),
  ),
  matchAny(
    CLOTHING,
    FLOWING,
    matchTerms('liquide, toilette*, wc, essuie, fluid, toilet, wipe*, stain*'),
  ),
  4,
);

const SOAKED_PADS = matchNear(
  SANITARY_PAD,
  matchTerms(`
    tremp*, imbib*, rempli*, debord*, inond*, chaque|par heure, toutes les heures,
    en|moins .. une|1 heure|h, en # h|heures, in # hours, # minutes|min, soak*, drench*, fill*,
    flood*, every|an|one|per|1 hour
  `),
  6,
);

const UNCONTROLLED = matchTerms(`
  hemorrag*, gros|grosses caillot*|boule*|morceau*, arrete|arret|cesse|finit pas|plus,
  pas|plus .. arreter, sans arret|cesse, enormement, robinet, comme .. eau, partout, flaque, mare,
  a flot*, tremp*, haemorrh*, hemorrh*, big|large|huge .. clot*, not|no|never .. stop*, non stop,
  nonstop, gush*, pouring, like .. tap|water, everywhere, pool, soak*
`);

export const PERIOD = matchTerms('regles, menstrues, period, periods, menses');

export const HEAVY_FLOW = matchTerms(
  'abond*, coul* .. beaucoup|trop|fort, heavy, heavier, flow* .. much|lot, rush*',
);

export const BLEEDING = matchAny(BLOOD, RED_STAIN, SOAKED_PADS);

/** Bleeding that is an emergency for anyone: it has no ordinary cause, or it is out of control. */
export const DANGEROUS_BLEEDING = matchAny(
  matchUnless(BLEEDING, EXPECTED_BLEEDING),
  SOAKED_PADS,
  matchAll(BLEEDING, matchAny(UNCONTROLLED, WEAKNESS)),
  matchAll(matchNear(PERIOD, matchAny(UNCONTROLLED, HEAVY_FLOW)), WEAKNESS),
  matchAll(SANITARY_PAD, WEAKNESS, matchTerms('#')),
);
