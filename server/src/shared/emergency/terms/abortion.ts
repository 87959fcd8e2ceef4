import { matchAll, matchAny, matchNear, matchTerms, matchUnless } from '../concept.ts';
import { FLOWING } from './bleeding.ts';
import { ABORTION, PREGNANT } from './situations.ts';

const METHOD_USED = matchTerms(`
  ai|a|avait .. pris|bu|avale*|mis|introduit|enfonce*|insere*|utilise|purge*|essaye|tente,
  m a donne|fait, fait .. lavement|purge, took, taken, drank, drunk, swallowed, inserted, used,
  pushed, tried, gave me, i|she put, don take|drink, i|she drink
`);

const BRING_ON_PERIOD = matchTerms(`
  faire venir|revenir|descendre .. regles, bring .. period back, bring back|down .. period
`);

export const ABORTION_ATTEMPT = matchAny(
  matchAll(
    matchUnless(METHOD_USED, matchTerms('pilule du lendemain, norlevo, postinor, morning after')),
    ABORTION,
  ),
  matchAll(
    METHOD_USED,
    matchTerms('pour que .. tombe|parte|coule|sorte, pour l enlever, to flush|remove|end it'),
  ),
  matchAll(METHOD_USED, BRING_ON_PERIOD, PREGNANT),
  matchNear(
    matchTerms(`
      tige, baton, aiguille, cintre, fil de fer, permanganate, verre pile, mis .. feuilles|racine*,
      stick, needle, hanger, wire, spoke, put|inserted .. leaves|root*
    `),
    matchTerms('vagin*, uterus, col, womb, cervix, inside me'),
  ),
  matchTerms('mis|introduit|enfonce une|la tige'),
);

const TISSUE = matchTerms('morceau*, chair, debris, tissus, tissue*, piece*, flesh, lumps');

export const PREGNANCY_LOSS_SIGN = matchAny(
  matchTerms(`
    fais une fausse couche, en train de .. fausse|perdre, perds mon|le|ma bebe|grossesse,
    grossesse .. coule|couler, am|is .. miscarrying, am|is|be having a miscarriage,
    am|is|be losing my|the|her baby|pregnancy
  `),
  matchAll(matchNear(TISSUE, matchAny(FLOWING, matchTerms('pass*'))), matchAny(PREGNANT, ABORTION)),
  matchAll(
    matchTerms(`
      incomplet*, mal tourne|passe, rate, pas .. sorti,
      reste* .. dedans|interieur|ventre|chose|morceau*, suis|est malade, went|gone wrong, failed,
      botched, stuck, still|left|remain* inside, not .. come|came out, am|is|feel sick|ill
    `),
    ABORTION,
  ),
);
