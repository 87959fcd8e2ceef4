// Wording that holds an alarming word and reports nothing.
import { matchTerms } from '../concept.ts';

export const HARMLESS_PHRASE = matchTerms(`
  prise|prises|test|tests|analyse*|examen*|don|bilan|groupe|manque de|du sang,
  donner|donne|donnent|augmenter du|le|son|mon sang, par le sang,
  through|donate|give|boost|build blood,
  blood test*|group*|type*|sugar|sample*|work|count|donation|level*|check*|tonic, fievre jaune,
  en cas d urgence, numero* d urgence, emergency number*, yellow fever, hay fever,
  bouffee* de chaleur, brulure* d estomac, heart burn, gencive*|nez .. saign*,
  saign* du|de|des nez|gencive*, gum|gums|nose .. bleed*, bleeding gum|gums,
  contracepti*|pilule* d urgence, emergency contracepti*|pill|pills,
  gingembre|fromage|manioc|coco|savon rape, je me bats, a tout prix,
  eau|boisson*|bain|douche|compresse*|repas|lait|the|temps chaud*|froid*|glace*,
  il fait .. chaud|froid,
  hot|cold water|drink*|bath|shower|weather|food|compress|tea|season|milk|flash*|flush*, a cold .,

  pas de|d fievre|sang|saignement*|douleur*|contraction*|convulsion*|vertige*|odeur,
  sans|ni|aucun|aucune fievre|sang|saignement*|douleur*|contraction*|odeur, ne saigne pas|plus,
  pas saigne, ai|fait pas mal, no|without|nor fever|bleeding|pain|contraction*|smell,
  am|is not bleeding, did|do not bleed, not have|had fever|bleeding|pain,
  not have|had a|any fever|bleeding|pain,

  mourir|meurs|mort|morte de honte|rire|faim|envie, die|dying of embarrassment|shame, dying to know,
  parents|mere|maman vont|va me tuer, parents|mum|mom|mother will|would|go kill me,
  bebe me donne|frappe|tape|pousse, baby kicks|kicked|kicking|hits|bites|bit me,
  baby is|keeps kicking|biting me, bebe me mord*, me coup* en .. rasant, cut myself .. shaving,
  couper les ongles|poils|cheveux, tombe|tombee|tomber amoureu*|malade, fall|fell|falling asleep,
  fell in love, give|gives|make more|me blood, stop|avoid bleeding through,
  what .. do if someone touches|hits|forces, hot pepper|soup, feed* less at night,
  tete moins la nuit, mal au coeur, ait pas froid|chaud, how much bleeding|blood is normal,
  eviter que .. ait .. fievre|palu*|jaunisse
`);

/** Opens a question about a subject in general. It never ends on the edge of a clause. */
export const GENERAL_QUESTION = matchTerms(`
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

/** Where the subject of a general question stops: the clause ends, or she turns to a real case. */
export const QUESTION_END = matchTerms(`
  ., j, je, me, m, moi, mon, ma, mes, cette, ces, ce sang|liquide, elle|il a|est|ne|n, car, parce,
  mais, i, my, this, these, she, he, her, his, wrong, happening, because, but
`);

/** With one of these, even a general question may be about something that is happening. */
export const ONGOING_EVENT = matchTerms(`
  chez ma|mon|moi, qui coule|sort, in my wife|sister|daughter, depuis, hier, ce matin|soir,
  cette nuit, maintenant, actuellement, en ce moment, aidez, secours, urgent, c est mon cas,
  m arrive, m est arrive*, a commence, j en ai, j ai ca, since, yesterday, this morning|evening,
  last night, tonight, now, help me, please help, happen* to me, apres un|le|mon viol,
  after .. rape|raped, de|pour mourir, se|me suicider|tuer, to die|commit|kill, swallowed, drank,
  it started, i have it|them|that|this
`);
