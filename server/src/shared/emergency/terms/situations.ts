// Who a message is about. A sign that is harmless for one person is an emergency for another.
import {
  matchAny,
  matchContext,
  matchOutside,
  matchSequence,
  matchTerms,
  type Concept,
} from '../concept.ts';

const POSSIBLE_PREGNANCY = matchTerms(`
  tomber|etre enceinte, eviter .. grossesse, risque de grossesse, get|getting|become|fall pregnant,
  avoid|prevent .. pregnancy
`);

export const PREGNANT = matchContext(
  matchAny(
    matchOutside(matchTerms('enceinte, grossesse, pregnan*'), POSSIBLE_PREGNANCY),
    matchTerms(`
      suis|est tomber enceinte, pense|crois|peut etre enceinte, trimest*, foetus, foetal*, gestante,
      a|du|le|mon terme, en etat, # sa, suis|est|qu a|au .. mois|semaine*, grosse de #,
      ventre de # mois, # e|eme|ieme|em mois|semaine,
      troisieme|quatrieme|cinquieme|sixieme|septieme|huitieme|neuvieme|dernier mois,
      attend* un|des bebe|enfant|jumeaux, bebe|enfant .. dans mon|le|son ventre, test .. positi*,
      positive test, at # weeks, na # months, . # mois|semaines|months|weeks et|and|n|.|je|j|i|my,
      20|21|22|23|24|25|26|27|28|29|30 semaine*|weeks,
      31|32|33|34|35|36|37|38|39|40|41|42 semaine*|weeks, expectant,
      . a|at # mois|semaines|months|weeks, only # weeks|months .|and, expecting, fetus, fetal,
      unborn, due date, am due, is due next|in|this|soon,
      am|is # weeks|months and|.|now|today|with|but, am # weeks|months, am only|just # weeks|months,
      weeks|months gone|along, # th|rd|nd month|week, get|carry|with belle,
      in|inside my|the|her womb, baby|pikin in|inside|for my belly|belle|stomach|tummy, with child,
      one|baby inside, j ai # mois, am # months, not due, belle .. # months, month|months belle
    `),
  ),
);

export const TRACKED_PREGNANCY: Concept = ({ isPregnant }) =>
  isPregnant ? [{ start: 0, end: 0 }] : [];

export const POSTPARTUM = matchContext(
  matchTerms(`
    a|ai fait bebe, after baby, born pikin, eu le bebe, accouche|accouchee|accouchement,
    ai|a|d accoucher, cesari*, cesa, post partum, postpartum, postnatal*, donne naissance,
    mis au monde, apres|depuis la naissance, eu mon|un|son bebe, episio*, lochi*,
    jeune|nouvelle maman|mere, suites de couches, apres|depuis les|mes|ses couches,
    sortie de .. maternite, ai|a fait l|un|mon enfant, baby came|arrived, nourrice,
    gave|given|giving|give|after|since birth, after|since the birth, childbirth, deliver*, caesar*,
    cesar*, c est section, csection, cs, had my|a|her|the baby, had twins, new mother|mum|mom,
    put to bed, i|she|wife|just|don born
  `),
);

export const ABORTION = matchContext(
  matchTerms(`
    pour faire descendre .|et|j, pour faire descendre la|ma grossesse,
    essaye|tente|voulu .. enlever|gater ., wash* my|her womb, remove the|my|her baby,
    ai|a fait partir|passer, pour enlever|gater .|et|mais|ca, d c est, avort*, ivg, curet*,
    fausse|fause|fosse couche*, misoprostol, cytotec, miso, mifepristone,
    partir|passer|couler|tomber|sauter la|ma|sa|cette|une grossesse,
    faire|fait partir|passer|couler|tomber le|l|ca,
    gat*|enlev*|interromp*|interruption|perdu|perdre|evacu*|debarrass*|arreter|supprim* .. grossesse,
    gate|gater|enleve|enlever le|mon|son ventre, grossesse .. gate*|coule|partie,
    perdu le|mon|son bebe, abort*, miscarr*, termination, to terminate, lost|losing the|my|her baby,
    get rid of it, d and c est,
    terminat*|end|ended|ending|remov*|flush*|spoil*|lost|rid|commot|comot .. pregnancy|belle,
    rid of the|this|my baby
  `),
);

const RELATIVE = matchTerms(`
  fils, fille, garcon, enfant, neveu, niece, frere, soeur, cousin|cousine, filleul*, jumeau*,
  jumelle*, my|her|our son, daughter, nephew, brother, sister, grandson, granddaughter, grandchild,
  godson, twin*
`);

const NEWBORN_AGE = matchOutside(
  matchTerms(`
    a|ont|de|d #|un|une jour|jours, a|ont que|seulement # jours,
    a|ont|de|d 1|2|3|une|deux|trois semaine*, is|are|of|only|just #|one day|days,
    is|are|of|only|just 1|2|3|a|one|two|three week*
  `),
  matchTerms(`
    a|ont|de|d .. jour*|semaine* de|d retard|grossesse|regles,
    plus|moins|retard|cycle*|regles de # jours|semaines, il y a .. jour*|semaine*,
    is|are|of|only|just .. day*|week* late|pregnant|overdue|past|ago
  `),
);

/** Wording that only fits a child who is already born. */
export const BORN_BABY = matchContext(
  matchAny(
    matchSequence(RELATIVE, NEWBORN_AGE, 4),
    matchTerms(`
    nouveau|nouveaux|nouvo ne|nee|nes, nouveaune, nourrisson*, est ne|nee,
    ne|nee hier|ce|avant|aujourd, ne|nee il y a,
    ne|nee lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche, bebe|petit|petite|fils|fille nee,
    vient de naitre, bebe|enfant|fils|fille|garcon|petit|petite de|d|a #|un|une jour*|semaine*|mois,
    premature, tete|teter|tette pas|plus, de|a|pas|plus teter, fontanel*, newborn*, new born,
    neonat*, infant, day|days|week|weeks|month|months old, was born,
    baby|boy|girl|son|daughter|. born, elle|il|bebe a # jours|semaines,
    not|stopped feeding|sucking|breastfeeding, new baby, naissance il|elle, were born
  `),
  ),
);

export const NEW_MOTHER = matchAny(
  POSTPARTUM,
  matchContext(
    matchTerms(`
      depuis que bebe est ne, bebe a|de #|un|une jour*|semaine*, day|days|week|weeks old, j allaite,
      am breastfeeding
    `),
  ),
);

/** Tells a mother's own sign from her baby's, in a message that names both. */
export const OWN_COMPLAINT = matchTerms(`
  moi j|je, j ai .. mal|fievre|corps, je saigne, mon|ma mollet|jambe|tete|poitrine|ventre|corps,
  i .. breathe|bleeding, my calf|leg|head|chest|belly|body, new mum|mom|mother
`);

export const BABY = matchAny(
  BORN_BABY,
  matchContext(
    matchTerms(`
      bebe, enfant, lenfant, mon|son|notre fils|garcon, ma|sa|notre fille|fillette, jumeau*,
      jumelle*, du petit, de la petite,
      le|la|mon|ma petit|petite a|est|ne|n|respire|refuse|vomit|chauffe|tremble|dort|pleure, baby,
      child, pikin, pickin, my|her|our son|daughter|boy|girl, little one, twin*, toddler, kid,
      grandson, granddaughter, grandchild, petit fils, . le|la petit|petite
    `),
  ),
);

export const MOTHER_OR_BABY = matchAny(PREGNANT, POSTPARTUM, ABORTION, BABY);

const COMPARISON_TO_PERIOD = matchTerms('comme|dirait .. regles, like a|my|her period*|menses');

/** Situations in which some bleeding or cramping is expected. */
export const EXPECTED_BLEEDING = matchContext(
  matchOutside(
    matchTerms(`
    tache ma|mon|mes, normalement, regle*, menstru*, cycle*, ovul*, pilule*, implant*, sterilet,
    diu, inject*, piqure*, contracepti*, planning, depo, jadelle, sayana, norlevo, postinor,
    premiere fois, rapport*, vierge*, virgin*, hymen, period*, menses, pill, pills, iud, coil,
    first time, sex, intercourse, spotting, puberte, puberty, laver|enlever|nettoyer .. tache*,
    wash*|remov*|clean* .. stain*, stain* out
  `),
    COMPARISON_TO_PERIOD,
  ),
);
