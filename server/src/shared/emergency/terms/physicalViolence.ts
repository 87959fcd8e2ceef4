import {
  matchAll,
  matchAny,
  matchContext,
  matchNear,
  matchOutside,
  matchSequence,
  matchTerms,
  matchUnless,
} from '../concept.ts';
import { HARMLESS_PHRASE } from './harmless.ts';
import { INFORMATION_REQUEST, ROUTINE_SUBJECT } from './routine.ts';

const AGGRESSOR = matchTerms(`
  il, ils, mari, epoux, copain, ami, gars, conjoint, compagnon, fiance, homme, ex, pere, papa, mere,
  gendre, in law, mec, cheri, vieux, tuteur, maratre, stepdad, stepmum, hubby, oncle, tante, frere,
  voisin, neighbo*, patron*, parents, famille, coepouse, he, they, him, husband, boyfriend, partner,
  man, father, dad, mother, stepmother, stepfather, uncle, aunt, brother, boss, madam, oga, family,
  laws
`);

const FRENCH_BLOW = matchTerms(`
  frap*, bat|bas|battent|battait|battre|battu*|batu*, tape|tapee|taper|tapent|tapait, tabass*,
  gifl*, cogn*, chicot*, bastonn*, botte*, fouett*, etrangl*, poignard*, brutalis*, maltrait*,
  violente|violentee, agress*, sequestr*, tortur*, roue|rouee|rouer, pietin*, daba*, ligot*,
  corrigee, battue, boxe*, assomm*, massacr*, matraqu*, brutalise*, blessee
`);

const ENGLISH_BLOW = matchTerms(`
  beat*, hit|hits|hitting, slap*, punch*, kick*, flog*, whip*, cane|caned|canes, strangl*, chok*,
  stab|stabbed|stabs, batter*, attack*, assault*, abus*, maltreat*, tortur*, dragg*, shoved,
  wound|wounded, injur*, wounds, manhandl*, brutali*, smack*, whack*, headbutt*, smashing
`);

const BLOW_TO_VICTIM = matchAny(
  matchSequence(
    matchTerms(`
      me, m a|ont|avait, m a|ont encore|bien|trop|beaucoup, ma, il|mari|pere la|nous|les,
      l|nous a|ont, ete, suis, fait|fais
    `),
    FRENCH_BLOW,
    0,
  ),
  matchTerms(`
    m etrangl*|agress*,
    frapp*|bat|battu|tabass*|chicot* ma|mon|mes|sa|ses|les mere|maman|soeur|femme|fille|fils|enfant*|bebe
  `),
  matchSequence(
    ENGLISH_BLOW,
    matchTerms(`
      me, her, us, am,
      my|the|his mother|mum|sister|child*|kids|baby|wife|daughter|belly|stomach|face|head
    `),
    0,
  ),
  matchTerms(`
    me|m|ma|recu|recois .. coup|coups de poing*|pied*|baton|ceinture|couteau|machette,
    me|m|ma|recu|recois .. des coups|gifles, une gifle|raclee|baffe, rou* de coups,
    leve*|porte* la main sur, porte* main, serr* le|la|mon|ma cou|gorge,
    violence* conjugale*|domestique*, victime de violence*, subis .. violence*,
    coups de mon mari|copain|pere|homme|conjoint,
    was|been|being|got|am|get .. beaten|attacked|assaulted|stabbed|slapped|punched|flogged|abused|strangled,
    domestic violence|abuse, hands .. my neck|throat, grab* .. neck|throat,
    raise*|lay*|laid|put* .. hand* on me, black eye
  `),
  matchSequence(matchTerms('m a|ont .. et'), FRENCH_BLOW, 1),
  matchTerms('stabbed|punched|slapped|kicked|burnt|strangled my'),
);

/** These verbs are violent only with a person as their subject: "ça me brûle" is a symptom. */
const HARM_BY_AGGRESSOR = matchSequence(
  AGGRESSOR,
  matchTerms(`
    hurts me, va|veut me tue, shoot*|coup dans mon ventre,
    me|m|ma|nous|la .. tuer|traine|egorger|menac*|enferm*|blesse*|brulee|bruler|poussee|jetee|trainee|mordue|attachee,
    m a casse|brule|pousse|jete|lance, est|devient|devenu .. violent|agressif|brutal,
    empeche* de sortir, laisse* pas|plus sortir, casse tout, faire du mal, menace* de mort,
    kill me|us|her, threat*, lock* me|us|her,
    push|pushed|pushes|threw|throws|burn*|tied|cut|bit me|her, threw|throws .. at me,
    broke|break|broken my|her arm|nose|tooth|teeth|rib*|jaw|hand|leg,
    is|gets|became|becomes|being|turned .. violent|abusive, will|to hurt me|us,
    not let me leave|out, pour*|threw .. on me, finish|destroy|butcher me,
    smash*|bang*|slam*|twist*|pull* my head|face|arm|hair, bang*|break* .. door,
    m|ma|me .. tire|tiree|traine|blesse|mordu|ecrase|tordu|fracass*, breaking things|everything,
    gets|got physical|rough, m|ma|me .. un coup, knock* me|my,
    use|used|uses .. belt|stick|cane|wire, belt|stick|cane|fist* on me, stamp*|stomp*|spat on me,
    broke|smashed .. on my, casse .. sur ma|mon|moi, burn* .. house, mettre le feu,
    bruler la|ma maison|case|chambre, verse*|jete* .. sur moi|elle|sa, m|ma .. etouff*, au cou,
    almost|nearly killed, hurt me, failli me tuer
  `),
  5,
);

const WEAPON = matchTerms(`
  couteau, machette, coupe coupe, fusil, arme, pistolet, gourdin, knife, machete, cutlass, gun,
  weapon, with acid|petrol, avec .. acide, hache, axe
`);

const FEAR_FOR_LIFE = matchTerms(`
  peur|crains pour ma vie, suis|sommes en danger, ma vie est en danger, peur de rentrer,
  peur de lui, suis enfermee, am locked in, scared|afraid|terrified of him, pas en securite,
  kidnapp*, fear|afraid|scared for my life, am|are in danger, my life is in danger,
  afraid|scared to go home, not safe at home, not feel safe, abducted, hiding from, am|are not safe
`);

const FORCED_PRACTICE = matchAny(
  matchTerms(`
    veut|veulent|va|vont .. exciser, vient d etre excisee,
    veut|veulent|va|vont me marier|donner a|avec|de|en|.,
    want*|going|plan* to cut|circumcise me|her,
    want*|going|plan* to cut|circumcise my daughter|sister, marry me off
  `),
  matchAll(
    matchNear(
      matchTerms('marier|mariee|mariage|epouser, marry|married|marriage'),
      matchTerms('forc*, oblig*'),
    ),
    matchTerms(`
      me|m force|forcent|oblige|obligent, veut|veulent|va|vont, forcing, being forced, want|wants
    `),
  ),
);

const FEAR_OF_AGGRESSOR = matchUnless(
  matchAll(
    matchTerms(`
      peur, terrifi*, me cache, cachee, enfuie, sauvee, scared, afraid, frighten*, hiding, ran away
    `),
    matchTerms(`
      mon mari|homme|ex|gars|conjoint, il me|m, husband, my ex|partner|man,
      he .. me|drunk|angry|coming
    `),
  ),
  matchAny(INFORMATION_REQUEST, ROUTINE_SUBJECT),
);

/** The ways to harm someone cannot be listed; the everyday things that he does to her nearly can. */
const UNLISTED_ACT = matchUnless(
  matchTerms('il|ils|mari|copain|ex|conjoint m a|ont'),
  matchAny(
    INFORMATION_REQUEST,
    matchContext(HARMLESS_PHRASE),
    matchTerms(`
      dit, demande*, quitte*, laisse*, abandonn*, trompe*, promis, propose*, offert, achete, donne*,
      envoye*, appele*, ecrit, parle, explique*, conseille*, avoue*, menti, accompagne*, aide*,
      prepare, masse*, presente*, depose*, invite*, apporte, rassure*, felicite*, repondu, souri,
      embrass*, epouse*, enceint*, transmis, contamine*, prescrit, interdit,
      fait comprendre|savoir|un, doigt*, touche*, caresse*
    `),
  ),
);

export const PHYSICAL_VIOLENCE = matchAny(
  UNLISTED_ACT,
  FEAR_OF_AGGRESSOR,
  matchOutside(BLOW_TO_VICTIM, matchTerms('ca|sa|douleur|tete me poignard*|tape|cogne|frappe')),
  HARM_BY_AGGRESSOR,
  matchSequence(AGGRESSOR, WEAPON, 7),
  matchSequence(
    AGGRESSOR,
    matchTerms(`
      frapp*, tabass*, etrangl*, bastonn*, chicot*, fouett*, gifl*, pietin*, massacr*,
      lui donne des coups, me|la poursuit, lashed, pounding his|her|me, poured .. on my|her,
      cogne|bat maman|sa|ma, beat|beats|beating, slap*, punch*, flog*, strangl*
    `),
    4,
  ),
  matchAll(
    matchTerms('des bleus, hematome*, blessee, oeil au beurre, bruis*, injured, wounded'),
    AGGRESSOR,
  ),
  FEAR_FOR_LIFE,
  FORCED_PRACTICE,
);
