import {
  hasMatch,
  matchAny,
  matchNear,
  matchSequence,
  matchTerms,
  matchUnless,
  type Concept,
} from '../../shared/emergency/concept.ts';
import { indexWords } from '../../shared/emergency/wordIndex.ts';

const MEDICINE_NAME = matchTerms(`
  paracetamol*, para, doliprane, efferalgan, panadol, ibuprofen*, aspirin*, diclofenac, spasfon,
  tramadol, codein*, antidouleur*, painkiller*, antibio*, amoxi*, metronidazole, flagyl, azithro*,
  doxycy*, cipro*, ceftriaxone, cotrim*, bactrim, fluconazole, penicil*, aciclovir, quinine,
  chloroquine, nivaquine, coartem, artemether, artesunate, fansidar, sp, antipalud*, antimalaria*,
  misoprostol, miso, cytotec, mifepristone, levonorgestrel, norlevo, postinor, ocytocine, oxytocin,
  clomid, duphaston, arv, arvs, prep, nevirapine, vermifuge*, albendazole, mebendazole,
  acide folique, folic acid, zinc, vitamin*, calcium, fer, iron, medicament*, medicine*,
  medication*, drug*, sirop, syrup
`);

const DOSAGE_FORM = matchTerms(`
  comprime|comprimes, cachet*, gelule*, pilule|pilules, cuill*, gouttes, suppositoire*, ampoule*,
  cp, tablet*, tabs, capsule*, pill|pills, teaspoon*, tablespoon*, spoon*, drops, suppositor*
`);

const UNIT = matchTerms('mg, mcg, ml, ui, iu, milligram*, microgram*, millilit*');

const DOSE_REQUEST = matchAny(
  matchUnless(
    matchTerms('dose, doses, doze, dosage*, doser, dosing, posologie'),
    matchTerms('vaccin*, tetan*, hpv, oubli*, rate, manque, missed, forgot'),
  ),
  matchUnless(UNIT, matchTerms('sang, regles, lait, eau, blood, period*, milk, water')),
  matchUnless(
    matchSequence(
      matchTerms(`
        combien de|d, cb de, quantite, nombre de, how many|much, amount|quantity|number of
      `),
      matchAny(MEDICINE_NAME, DOSAGE_FORM),
      1,
    ),
    matchTerms(`
      plaquette, coute*, prix, in a|the|one pack*, cost*, price, much is|are|does,
      combien de temps|jours|heures, many days|hours
    `),
  ),
  matchNear(
    matchTerms(`
      combien de fois, fois par jour, comment prendre|utiliser|mettre|doser|donner,
      prend*|donne* combien, combien .. prend*|donne*, combien par jour, combien ., how often,
      how many times, times a|per day, how to take|use|insert, how do|should|can i take|use|insert,
      how many|much .. take|give, how many|much a|per day, how many .
    `),
    MEDICINE_NAME,
    8,
  ),
  matchSequence(
    matchTerms(`
      peux|puis|dois|faut .. prendre|donner|avaler #, can|should|do i take|give|swallow #
    `),
    matchAny(MEDICINE_NAME, DOSAGE_FORM),
    2,
  ),
);

const COUNT = matchTerms(`
  #, demi*, moitie|quart d un|une, quart de, one, half|quarter, half|quarter .. a
`);

const FORM_ADJECTIVE = matchTerms(`
  petit*, gros*, grand*, autre*, premier*, small, large, big, white, more, extra, whole, heaped
`);

const FREQUENCY = matchTerms(`
  fois par jour, toutes les # .. h|heures, matin et soir, times|once|twice a|per|daily,
  every # .. hours
`);

const STATED_DOSE = matchAny(
  matchSequence(matchTerms('un|une seul|seule, a single'), DOSAGE_FORM, 0),
  matchSequence(matchSequence(COUNT, FORM_ADJECTIVE, 0), DOSAGE_FORM, 0),
  matchSequence(
    matchTerms(`
      prenez|donnez|avalez en #|un|une, en prendre|donner #|un|une, take|give|swallow #|one,
      un|une|a cuill*|teaspoon*|tablespoon*|spoon*|sachet|suppositoire|ampoule
    `),
    FREQUENCY,
    4,
  ),
  matchTerms(`
    mg, mcg, milligram*, microgram*,
    un|une|a comprime|cachet|gelule|tablet|capsule .. jour|matin|soir|heures|day|daily|hours
  `),
  matchSequence(
    COUNT,
    matchAny(UNIT, matchTerms('gramme*, gram|grams, unite*, units, sachet*')),
    0,
  ),
  matchSequence(COUNT, DOSAGE_FORM, 0),
  matchSequence(COUNT, MEDICINE_NAME, 0),
  matchSequence(
    matchTerms('un|une|a gramme|gram|cuill*|teaspoon*|spoon*|comprime|tablet'),
    MEDICINE_NAME,
  ),
  matchNear(MEDICINE_NAME, FREQUENCY, 6),
);

/** Checked on the raw text, since `normalizeText` reads "g" as the SMS spelling of "j'ai". */
const GRAM_AMOUNT = /\d\s*[µμu]?g(?![\p{L}'’])/iu;

function matchesText(concept: Concept, text: string): boolean {
  return hasMatch(concept, { index: indexWords(text), ignoredWordIndexes: new Set() });
}

export function isDoseRequest(question: string): boolean {
  return matchesText(DOSE_REQUEST, question);
}

export function containsDose(reply: string): boolean {
  return GRAM_AMOUNT.test(reply) || matchesText(STATED_DOSE, reply);
}
