import {
  matchAll,
  matchAny,
  matchNear,
  matchOutside,
  matchTerms,
  matchUnless,
} from '../concept.ts';
import { CLOTHING, FLOWING, PERIOD } from './bleeding.ts';
import { ABDOMEN, PAIN } from './pain.ts';
import { FAILING, NEGATION } from './qualifiers.ts';
import { INFORMATION_REQUEST } from './routine.ts';
import { BABY, PREGNANT } from './situations.ts';

const MOVEMENT = matchTerms(`
  aucun coup, boug*, bouj*, mouvement*, remu*, gigot*, coups, coup de pied, tape,
  move|moves|moved|moving, movement*, kick*, active, play|playing
`);

const MORE_MOVEMENT = matchTerms(`
  bouge plus la|le|quand|apres, arrete pas de bouger, not|never stop|stops moving|kicking
`);

export const NO_MOVEMENT = matchAny(
  matchOutside(matchNear(MOVEMENT, FAILING, 4), MORE_MOVEMENT),
  matchTerms('ne bouge plus, immobile, motionless'),
);

const MOVEMENT_NOT_FELT = matchAny(
  matchAll(
    NO_MOVEMENT,
    matchAny(BABY, PREGNANT, ABDOMEN, matchTerms('kick*, sens|senti, feel|felt')),
  ),
  matchTerms(`
    aucun coup|mouvement, pas|plus de coups|mouvement*, bebe .. plus de signe,
    sens|sent|senti|ressens pas|plus|moins .. bebe|enfant,
    pas|plus senti|sentir .. bebe|enfant|petit|petite|coups, le sens|sent pas|plus|moins,
    sens|sent .. rien .. ventre, not|no|never|hardly|barely .. feel|felt|feeling baby|pikin,
    not|no|never|hardly|barely .. feel|felt|feeling my|the|her|any baby|pikin,
    stopped feeling .. baby, no heartbeat, coeur .. ne bat plus|pas, bebe .. mort .. ventre,
    baby .. dead|died inside
  `),
  matchAll(
    matchNear(
      matchAny(BABY, ABDOMEN),
      matchTerms(`
        est|reste|trop calme, tranquille, silencieu*, signe de vie, quiet*, silent,
        very|so|gone|been|too still
      `),
    ),
    matchAny(PREGNANT, ABDOMEN),
  ),
  matchAll(MOVEMENT, matchTerms('d habitude, avant il|elle, usually, normally, used to'), FAILING),
);

/** Movements are first felt at about five months. */
const EARLY_PREGNANCY = matchAll(
  matchTerms('pas encore, yet, normal'),
  matchTerms(`
    1|2|3|4|deux|trois|quatre|two|three|four mois|months,
    6|7|8|9|10|11|12|13|14|15|16|17|18|19 semaines|sa|weeks
  `),
);

export const REDUCED_FETAL_MOVEMENT = matchUnless(MOVEMENT_NOT_FELT, EARLY_PREGNANCY);

const FLUID_LOSS = matchNear(
  matchOutside(
    matchTerms('eau, eaux, leau, lo, liquide, water, waters, watery, fluid, liquid'),
    matchTerms('boire|bois|bu .. eau, drink* .. water'),
  ),
  matchAny(FLOWING, CLOTHING),
  4,
);

/** Signs that only occur in pregnancy, so the message need not mention one. */
export const LABOUR_SIGN = matchAny(
  matchTerms(`
    perd* .. d|l eau, ventre .. durci*, belly|tummy .. tightening,
    perd*|perte les|des|mes|ses|le eau|eaux|zo,
    poche .. romp*|perce*|casse*|eclat*|dechir*|creve*|pete*|fissur*,
    romp*|perce*|casse*|rupture .. poche, liquide amniotique, travail a .. commence*,
    suis|est en travail, en train d accoucher, j accouche ., elle accouche, envie de pousser,
    bebe arrive|sort|vient .|maintenant|deja, cordon|bras|pied .. sort|sorti|pend|depasse,
    tete .. coincee, vois|voit|sens la tete, bebe|enfant ne sort|vient pas, elle pousse depuis,
    pas .. a accoucher, tete .. sort|sortie, water|waters .. broke*|break|breaking|burst*|bust,
    broke*|burst* my|her water*, amniotic, waters .. went|gone,
    am|is|gone|went|been|dey in|into labour|labor, labour|labor .. started|begun|start,
    preterm|premature|early labour|labor, urge to push, feel like pushing,
    baby|pikin is|dey coming|come .|now|out|early|too, cord .. hanging,
    cord .. came|coming|sticking out, see|feel the .. head, been pushing, baby|pikin .. stuck,
    baby|pikin .. not|no come|coming|gree out|come|comot, baby .. wants to come, ventre .. dur comme
  `),
  matchAll(
    matchUnless(
      FLUID_LOSS,
      matchTerms(`
        ejacul*, sperm*, semen, rapport*, sex, ovul*, cycle, sein*, breast*, penis, zizi, blanc*,
        white
      `),
    ),
    matchTerms(`
      jambes, cuisses, perd|perds du|de, legs, thighs, leaking, gush*, private, vagin*, sexe
    `),
  ),
  matchTerms(`
    ai|sens .. contraction*, a des .. contraction*,
    have|having|has|getting|feel|feeling .. contraction*
  `),
  matchAll(
    matchAny(PAIN, matchTerms('serre*, contract*, squeez*, tighten*')),
    matchTerms('trop tot, pas .. terme, avant .. terme, too early, not due'),
  ),
);

const INTERVAL = matchTerms(`
  # minutes|min|mins, few minutes, regulier*, va|vont et vient|viennent,
  vient|viennent et .. part*|repart*, vagues, regular*, come*|coming and go|goes|going, waves
`);

export const SIGN_WHILE_PREGNANT = matchAny(
  matchUnless(NO_MOVEMENT, EARLY_PREGNANCY),
  FLUID_LOSS,
  matchTerms(`
    pool of, mare, mouill*, tremp*, flaque, pas .. pipi|urine, wet, soak*, drench*, puddle,
    not urine|pee
  `),
  matchTerms(`
    pertes marron*|brun*|rose*|noir*|vert*, brown*|pink*|dark|green* discharge|stain*|fluid|water
  `),
  matchUnless(
    matchNear(
      PERIOD,
      matchTerms(`
        vu, vois, revenu*, venu*, comme, j ai mes, saw, see|seeing, came, started, like, got
      `),
      2,
    ),
    matchAny(NEGATION, matchTerms('peux, puis, peut, possible, can, could, dernieres, last')),
  ),
  matchNear(
    matchTerms('quelque chose, something'),
    matchTerms('sort|sorti, pend, depasse, hanging, coming|came|sticking out'),
    2,
  ),
  matchNear(
    matchTerms('visage, figure, main|mains, doigts, face, hands, fingers'),
    matchTerms('grossi*, gros|grosse*, big|bigger, huge, fat'),
    3,
  ),
  matchNear(
    matchTerms('bague*, alliance, ring|rings'),
    matchAny(NEGATION, matchTerms('serre*, coince*, tight, stuck')),
  ),
  matchUnless(
    matchTerms(`
      contraction*, contracte, labour|labor pain*, douleur* .. accouchement|accoucher
    `),
    matchAny(matchTerms('braxton, fausses'), matchUnless(INFORMATION_REQUEST, matchTerms('#'))),
  ),
  matchAll(matchAny(PAIN, matchTerms('dur, durci*, serre*, tight*, hard*')), INTERVAL),
  matchNear(
    ABDOMEN,
    matchTerms('dur, durci*, serre, un coup, choc, tight*, hard|hardening, hit, blow'),
    3,
  ),
  matchOutside(
    matchTerms(`
      suis|est tombe|tombee|tomber, chute, glisse, accident, renversee, fell, fallen, had a fall,
      slipped, crash, fall down
    `),
    matchTerms(`
      suis|est tombe* enceinte, chute de|des cheveux, par|by accident, fell|fallen pregnant
    `),
  ),
  matchTerms('hit|knocked .. by, knocked down|over, percute*, cognee par'),
);
