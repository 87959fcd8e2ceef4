import { matchAny, matchTerms } from '../concept.ts';

export const NEGATION = matchTerms(`
  pas, plus, jamais, rien, aucun*, impossible, incapable, not, no, never, nothing, unable, neva
`);

/** A function that has stopped or weakened. */
export const FAILING = matchAny(
  NEGATION,
  matchTerms(`
    refus*, rejet*, arrete|arretee, a arreter, cesse*, moins, a peine, peine a|pour, du mal,
    difficil*, difficult*, diminu*, ralenti*, absence, tres peu, trop faible*, rarement, stopped,
    stop, stops, stoped, ceased, reject*, less, fewer, hardly, barely, scarcely, trouble, struggl*,
    poor, poorly, reduc*, decreas*, slow*, too weak, very little, lack, too tired|sleepy to,
    trop fatigue* pour
  `),
);

export const PERSISTENT = matchTerms(`
  sans arret|cesse, sans s arreter,
  arrete|arret|cesse|passe|passent|finissent|arretent|cessent|quitte|finit|fini|calme|part|baisse pas|plus,
  pas|plus .. arreter|passer|finir|cesser|calmer, en continu, continuel*, persist*, de plus en plus,
  toute la journee|nuit, tout le temps, empire*, augmente*, aggrave*, malgre, non stop, nonstop,
  not|no|never|refuse* .. stop*|ending|ease|easing, not go|going, constant*, continuous*,
  all day|night, all the time, worse*, increas*, heavier,
  keep|keeps bleeding|vomiting|throwing|flowing|coming
`);

export const EXTREME = matchTerms(`
  plie, violent*, violemment, intense*, atroce*, terribl*, horribl*, insupportable*, insoutenable*,
  severe*, extreme*, affreu*, brutal*, brusque*, soudain*, aigu|aigue|aigues, a mourir, tord*,
  pliee, hurle*, poignard*, couteau*, explos*, eclat*, fend*, dechir*, supporte pas|plus, d un coup,
  jamais eu, pas|plus .. marcher|lever|debout|tenir, pire, unbearabl*, excruciating, awful, agony,
  agoni*, worst, sharp, sudden*, stabbing, splitting, pounding, throbbing, blinding, explod*,
  burst*, tearing, scream*, doubled, knife, not|no .. walk|stand|bear
`);

export const SEVERE = matchAny(
  EXTREME,
  PERSISTENT,
  matchTerms(`
    beaucoup, trop, tres, tellement, vraiment, fort|forte|forts|fortes|fortement, grave*, serieu*,
    enorm*, abond*, gros|grosse|grosses, plein, mal mal, a flot*, comme .. eau|robinet, tape, cogne,
    heavy, heavily, lot, lots, alot, so|too much, plenty, bad, badly, very, really, so, strong*,
    serious*, big, large, huge, massive*, profuse*, excessive*, killing, kill, well well,
    like .. water|tap
  `),
);

export const MILD = matchTerms(`
  leger*, un peu, petit|petite|petits|petites douleur*|crampe*|mal|maux|tiraillement*, parfois,
  de temps en temps, mild*, slight*, a little|bit, sometimes, occasional*
`);
