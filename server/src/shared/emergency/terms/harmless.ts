// Wording that holds an alarming word and reports nothing.
import { matchAny, matchOutside, matchSequence, matchTerms } from '../concept.ts';

const EVERYDAY_PHRASE = matchTerms(`
  prise|prises|test|tests|analyse*|examen*|don|bilan|groupe|manque de|du sang,
  donner|donne|donnent|augmenter du|le|son|mon sang, par le sang,
  through|donate*|give|gives|boost*|build*|increase* blood,
  blood test*|group*|type*|sugar|sample*|work|count|donation|level*|check*|tonic, fievre jaune,
  en cas d urgence, numero* d urgence, emergency number*, yellow fever, hay fever,
  bouffee* de chaleur, brulure* d estomac, heart burn, gencive*|nez saign*,
  gencive*|nez qui|a|ont saign*, saign* du|de|des nez|gencive*, gum|gums|nose bleed*,
  gum|gums|nose is|are|was|keep|keeps|often|sometimes bleed*, bleeding gum|gums,
  contracepti*|pilule* d urgence, emergency contracepti*|pill|pills,
  gingembre|fromage|manioc|coco|savon rape, je me bats, a tout prix,
  fievre de la can|coupe, sang ou salive, blood do|will they take|draw, crise de rire|jalousie,
  soutien gorge, battu*|bat au|aux|a ludo|foot|cartes|jeu|dames|awale,
  beat me at|in ludo|cards|chess|football, change|changed ma|my vie|life, am dead .. lol|laughing,
  killed|killing me lol, supporte pas|plus .. odeur*|lodeur|gout, not stand|bear the smell|taste,
  donne|donnent de|la force, donne|donnent de la force,
  eau|boisson*|bain|douche|compresse*|repas|lait|the|temps chaud*|froid*|glace*,
  il fait chaud|froid, il fait tres|trop|si|tellement chaud|froid,
  hot|cold water|drink*|bath|shower|weather|food|compress|tea|season|milk|flash*|flush*, a cold .,

  mourir|meurs|mort|morte de|d honte|rire|faim|envie|fatigue|ennui|chaleur, dead tired,
  phone|battery .. died|dead|dying, batterie|telephone .. mort|morte|mourir, vie est belle|chere,
  life is good|sweet|beautiful|expensive, die|dying of embarrassment|shame, dying to know,
  parents|mere|maman vont|va me tuer, parents|mum|mom|mother will|would|go kill me,
  bebe me donne|frappe|tape|pousse, baby kicks|kicked|kicking|hits|bites|bit me|my,
  baby is|keeps kicking|biting me, bebe me mord*, me coup* en .. rasant, cut myself .. shaving,
  couper les ongles|poils|cheveux, tombe|tombee|tomber amoureu*|malade, fall|fell|falling asleep,
  fell in love, give|gives|make more|me blood, stop|avoid bleeding through,
  what .. do if someone touches|hits|forces, hot pepper|soup, feed* less at night,
  tete moins la nuit, mal au coeur, ait pas froid|chaud, how much bleeding|blood is normal,
  eviter que .. ait .. fievre|palu*|jaunisse
`);

/** Longer wording in which an everyday phrase does report a sign. */
const EVERYDAY_PHRASE_IN_REPORT = matchTerms(`
  tach*|tremp*|mouill*|sali*|couvert* par le sang, tout le temps chaud*|froid*|glace*,
  eau chaude .. coul*|sort*|descend*, perd* .. eau chaude,
  hot water .. running|coming|leak*|flow*|gush*, bebe me donne|frappe|tape|pousse plus|pas|moins,
  baby .. kicks|kicked|kicking me less
`);

const DENIED_SIGN = matchTerms(`
  pas de|d fievre|sang|saignement*|douleur*|contraction*|convulsion*|vertige*|odeur,
  sans|ni|aucun|aucune fievre|sang|saignement*|douleur*|contraction*|odeur, ne saigne pas|plus,
  pas eu de fievre|sang|saignement*|douleur*, pas saigne, ai|fait pas mal,
  no|without|nor fever|bleeding|pain|contraction*|smell, am|is not bleeding, did|do not bleed,
  not have|had fever|bleeding|pain, not have|had a|any fever|bleeding|pain
`);

/** "I am not bleeding much" denies the amount, and reports the sign. */
const PARTLY_DENIED_SIGN = matchAny(
  matchSequence(
    DENIED_SIGN,
    matchTerms(`
      beaucoup, trop, fort, tellement, abondamment, seulement, qu un, comme ca, pareil*,
      aussi fort*, much, too|so|very|that much, a lot, heavily, like this|that, this bad|strong
    `),
    0,
  ),
  matchSequence(matchTerms('oh, arrete, cesse, finit'), DENIED_SIGN, 0),
);

export const HARMLESS_PHRASE = matchAny(
  matchOutside(EVERYDAY_PHRASE, EVERYDAY_PHRASE_IN_REPORT),
  matchOutside(DENIED_SIGN, PARTLY_DENIED_SIGN),
);

/** Ignored, so that a polite report scores as high as a blunt one. */
export const COURTESY_PHRASE = matchTerms(`
  bonjour, bonsoir, salut, coucou, merci, merci beaucoup, merci d avance, mrc, svp, stp,
  s il vous|te plait, desole*, dsl, excusez moi, docteur, hello, hi,
  good morning|afternoon|evening|day, thanks, thank you, thx, sorry, doctor
`);

const QUESTION_OPENER = matchTerms(`
  dois je, quels|quelles aliments, . does|do the|a baby|newborn*, when will|does the bleeding,
  ou|comment signaler|denoncer, c est quoi, qu est ce que le|la|l|les, qu est ce qu un|une,
  qu est ce qui cause|provoque|donne, que signifie, que veut dire, ca veut dire quoi, definition,
  difference entre, parlez|parle moi de|du|des, quels|quelles sont, quel|quelle est,
  combien de temps|jours, a partir de, a quel mois|moment|age,
  eviter|prevenir|reconnaitre|reconnait, proteger du|de|des|contre, que dit la loi,
  comment savoir|sait|saurai*|saura, comment savoir si|que|quand mon|ma|je,
  comment savoir si|que j ai, comment .. saurai* que|si j ai, comment .. saurai* que|si je,
  signe|signes|symptome*|cause|causes|risque|risques de|d|du|des, information* sur,
  peut|peuvent .. causer|provoquer|entrainer,
  pilule|implant|sterilet|injection|vaccin* .. donne*|provoque*, pourquoi certain*|les|on,
  est ce qu on saigne, saigne t on, toutes les filles|femmes,

  what is|are|causes|counts, what does .. mean|say, meaning of, difference between, tell me about,
  how long, how many days, at what,
  when do|does|will|should baby|women|contractions|labour|labor|waters, prevent*|avoid*|recogni*,
  protect* from|against, how to know|tell|spot, how do|will|can|would i|you know|tell,
  how do|will|can|would i know|tell if|when|that i|my, how do|will|can|would i know|tell i|my,
  sign|signs|symptom*|cause|causes|risk|risks of, information|learn about|on,
  can|does|do|could .. cause, why do some|women|girls|baby|newborns|people, do all|most,
  does every*, where can|do|to .. report, how to|can|do .. report, is it true, is .. a sign,
  est ce vrai, . la|le|les|l .. est|sont elle|il|ils|elles un|des|normal*, normal for women|girls,
  is it legal|illegal, est ce legal|interdit, a t il le droit
`);

/** Longer wording in which the words of an opener are part of a statement. */
const OPENER_IN_STATEMENT = matchTerms(`
  a cause de|d|du|des, ai|presente|montre un|des|les signe|signes|symptome* de|d|du|des,
  elle|il|bebe|enfant a un|des|les signe|signes|symptome* de|d|du|des, ne .. reconnait,
  reconnait pas|plus|personne, pas|plus .. reconnaitre, pas pu eviter, qui prevenir,
  a partir de midi|minuit|la|hier, a partir de # h|heures,
  have|has|having|shows|showing|got sign|signs|symptom* of, not|no recogni*,
  have|has|having|shows|showing|got a|the|some|all sign|signs|symptom* of, could not prevent|avoid,
  c est quoi ca|sa
`);

/** Opens a question about a subject in general. It never ends on the edge of a clause. */
export const GENERAL_QUESTION = matchOutside(QUESTION_OPENER, OPENER_IN_STATEMENT);

/**
 * Where the subject of a general question stops: the clause ends, she turns to a real case, or she
 * has asked what to do and the case follows without punctuation.
 */
export const QUESTION_END = matchTerms(`
  ., j, je, me, m, moi, mon, ma, mes, cette, ces, ce sang|liquide, elle|il a|est|ne|n, car, parce,
  mais, i, my, this, these, she, he, her, his, wrong, happening, because, but, nous, notre, nos, we,
  our, a bu|avale|perdu, le|du sang coule|sort, ca|sa coule|saigne, attendre, faire bebe|l, hopital,
  when a|the|someone|your|you, avec douleur|fievre|sang, qui ne, probleme, solution, wait, hospital,
  problem, c est grave, it is serious
`);

const REAL_CASE = matchTerms(`
  chez ma|mon|moi, de mon|ma bebe|nourrisson|enfant|fils|fille|femme est|sont, qui coule|sort,
  in my wife|sister|daughter, depuis, hier, ce matin|soir, cette nuit, maintenant, actuellement,
  en ce moment, aidez, secours, urgent, c est mon cas, m arrive, m est arrive*, a commence, j en ai,
  j ai ca, since, yesterday, this morning|evening, last night, tonight, now, help me, please help,
  happen* to me, it started, i have it|them|that|this, aujourd hui, today, tout a l heure,
  en train de, vient|viennent de|d, ca que j ai, le|la mien|mienne, mine is|was|has
`);

const CONTINUING_SIGN = matchTerms(`
  ca|sa continue|empire|persiste|augmente, ca|sa .. arrete|passe pas|plus, ca|sa s aggrave,
  it .. not stop*, it .. worse, it continues|keeps
`);

/** Few people ask about these in general. */
const PAST_HARM = matchTerms(`
  apres un|le|mon viol, avoir|a|ai ete viol*|forc*|agress*|abus*|batt*|frapp*, avale*, swallowed,
  drank, after .. rape|raped, being|been|was forced|beaten|hit|assaulted|abused|attacked, overdose,
  coups de mon mari|copain|pere|homme|conjoint
`);

const SELF_HARM_METHOD = matchTerms(`
  de|pour mourir, se|me suicider|tuer, en finir ., to die|commit|kill, point of|in living|life
`);

/** With one of these, even a general question may be about something that is happening. */
export const ONGOING_EVENT = matchAny(REAL_CASE, CONTINUING_SIGN, PAST_HARM, SELF_HARM_METHOD);
