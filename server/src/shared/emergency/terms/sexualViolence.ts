import {
  matchAll,
  matchAny,
  matchNear,
  matchOutside,
  matchSequence,
  matchTerms,
  matchUnless,
} from '../concept.ts';
import { INFORMATION_REQUEST } from './routine.ts';

const NAMED_ASSAULT = matchTerms(`
  ce qu il|ils voulai* de|avec moi, fait ce qu il|ils voulai*, salie,
  deshonoree, vole ma virginite, pas consentante, m|ma .. fait du mal en bas, coucher .. notes|note,
  viol, viole|violee|violees|violes|violer|violait|violeur*|vyole, me|la|nous violent, incest*,
  attouchement*, pedophil*, abus*|agress*|violence*|harcel* .. sexuel*,
  abus* de|d moi|elle|ma|mon|nous|lui, ete|m|ma .. abuse|abusee,
  profit*|use de|d moi|elle, pris|prise|prend de|par force, m|ma|l .. forcee,
  m a|ont force|forcer ., ma force|forcer ., jete* sur moi, a tour de role, took turns,
  he .. not stop when|after|even, tripot*, pelot*, rape|raped|rapes|raping|rapist*|rapped, molest*,
  defil*, grop*, fondl*, sodomi*, sexual* .. assault*|abus*|attack*|harass*|violen*,
  assault*|abus* .. sexually, violated, force* himself|themselves|herself,
  took|take*|taking advantage of me|her|my, had his|their way,
  he|they|husband|boyfriend forced|forces me|her .|every|last|again|at|yesterday|and,
  me force .|chaque|tous|toutes|la|meme|souvent|et, held|pinned me down, sex for grades|marks,
  did what he|they wanted, used my body, disvirgined, rapd, raiped,
  tore|ripped .. my dress|clothes|pant*|skirt|wrapper|blouse|underwear,
  il|ils .. dechire*|arrache* ma|mes|mon robe|habits|pagne|slip|jupe|culotte|vetements,
  rapport*|sexe force*, deshabill* .. forcee, non consenti*|consensual, forced sex, pinned me,
  m|ma .. bloquee|plaquee|jetee|couchee sur le|un|son lit, until he finished|came,
  dragg*|pull*|carried .. into the|a|an bush*|car|room|uncompleted,
  entrain*|train*|tire* .. dans la|les brousse|herbes
`);

export const SEXUAL_ACT = matchTerms(`
  couch*, rapport*, sexe, sexuel*, l amour, lamour, relation*, penetr*, bais*, suce*, fellation,
  deshabill*, nue, la chose, au|son lit, touch*, caress*, embrass*, doigt*, penis, zizi,
  fait|faire ca, le faire, l a|ont fait, des choses, sur moi, a continue*, mougou*,
  enlev*|arrach*|dechir*|baiss* .. habit*|pagne|slip|culotte|vetement*|robe|jupe, sex, sexual*,
  intercourse, sleep*|slept with, undress*, naked, kiss*, finger*, suck*, oral, do|did it,
  do|did|does things, inside me, enter* me, on top of me, into bed, kept going, continued,
  went ahead, not stop, remov*|tore|ripped|pulled .. clothes|pant*|wrapper|dress|skirt|underwear,
  put it in, took off my, entre les|mes jambes|cuisses, between my legs
`);

export const COERCION = matchTerms(`
  m|ma .. emmenee dans,
  me|m|ma|la|l|ete|nous .. force|forcee|forcer|forcent|forcait|oblige|obligee|obliger|obligent|contraint*,
  de|par force, force|oblige ma|mon, rapport* force*, contre .. gre|volonte,
  sans mon|son consentement|accord, sans ma permission, sans consentement, non consenti*,
  sans que je .. veuille|accord|accepte, etais pas d accord, dit|disais|dis non|stop,
  dit|demande|supplie d arreter, je|elle .. voulais|voulait pas, malgre .. refus|moi, ai refuse,
  menac*, chantage,
  m|ma .. attrapee|entrainee|trainee|tiree|tenue|maintenue|attachee|plaquee|coincee|droguee|saoulee|bloquee,
  je|elle dormais|dormait, etais|etait ivre|saoule|endormie|inconsciente, mon sommeil,
  force*|forcing me|her|my|us, was|been|being|got forced, forced sex, by force, forcefully,
  forcibly, made|makes me|her have|do|touch|sleep|suck|undress, against my|her will,
  without my|her consent|permission, without consent, not consent|agree, said|saying no|stop,
  told|begged|asked him .. stop|no, i|she did not want, i refused, threat*, blackmail*,
  grabbed|dragged|cornered|held|pinned|tied|drugged|overpowered me|her,
  was asleep|sleeping|drunk|unconscious, knifepoint|gunpoint, even when|if|though i,
  meme quand|si je, too drunk, trop ivre|saoule, was|been made to, dit|crie arrete, pas .. le choix,
  no choice
`);

const ENTRAPMENT = matchTerms(`
  pleurais, ai pleure|crie, avais peur, a cle, ferme la porte, barre la route, rien dire,
  dire a personne, sinon il, saute dessus, pouvais pas .. bouger|partir|crier, sur ma bouche,
  suivie, was crying|scared, i cried|screamed|froze, locked the, not to tell, our secret, unless i,
  or he, covered my mouth, could not .. away|move|scream|escape, followed|lured me,
  not let me go|leave
`);

/** Someone whose age, kinship or power rules out consent. */
export const ABUSER = matchTerms(`
  oncle, tonton, pere, papa, frere, cousin, tuteur, prof, professeur, maitre, enseignant, directeur,
  repetiteur, patron, voisin, pasteur, pretre, imam, marabout, chauffeur, inconnu*,
  un monsieur|vieux|adulte, des|# hommes|garcons|gars, quelqu un, mari|copain|ami de ma|mon, uncle,
  father, dad, stepfather, stepdad, brother, stepbrother, guardian, teacher, headmaster, lecturer,
  coach, boss, oga, master, landlord, neighbo*, pastor, priest, driver, stranger*,
  some|# men|boys|guys, someone, a man, mother|mum|aunt|sister husband|boyfriend, gardien, vigile,
  zem, taximan, apprenti, policier, militaire, chef, bailleur, un homme, guard, gateman, okada,
  policeman, soldier, older man
`);

const ACT_ON_VICTIM = matchTerms(`
  demande|propose|exige|veut .. coucher, me|m|ma|la|l .. touch*|caress*|deshabill*|penetr*|embrass*,
  touch*|caress* mes|ma|mon|ses, couch* avec moi|elle|ma, je couche avec lui,
  dois|de coucher avec lui, mis|met son|ses|sa doigt*|sexe|zizi|main*,
  vient|entre|rentre|venu|entre .. ma|mon chambre|lit, montre* son sexe|penis|zizi,
  main*|doigt* dans|sous ma|mon|mes, main* dans|sous .. habits|jupe|culotte|slip,
  fait|faire des choses, monte sur moi, touch*|kiss*|undress*|finger* me|my|her,
  sleep*|slept|sex with me|her|my, must|to|should|unless|if .. sleep with him,
  put|puts his finger*|penis|thing|hand*, come*|came|enter*|sneak* .. my room|bed, show* me his,
  hand*|finger* in|under|inside|up my|her, do|does|did|doing .. things to me, climb*|lay|lies on me,
  m a|ont fait ca, joue avec son|mon|mes|ses sexe|seins|parties|fesses,
  play* with my|her private*|breast*|body, his lap, ses genoux, did|does something to me|her|my,
  m|ma|lui .. fait quelque chose, did|does .. things to my|her, m|ma .. fait .. mal, hurt me down
`);

/** "He forced me", with nothing said about what, is how most people first tell it. */
const UNSPECIFIED_FORCE = matchOutside(
  matchTerms(`
    me|m|ma|ete .. force|forcee|forcer|oblige|obligee|obliger, forced|forces|forcing|force me|her,
    was forced, me|her by force
  `),
  matchTerms(`
    me|m|ma|ete .. forc*|oblig* a|de|d, me marier .. force, forc* me|her to|into,
    was forced to|into, marry me|her by force, peut .. me forcer|obliger,
    droit de me|m forcer|obliger, can .. force me
  `),
);

const PRIVATE_PARTS = matchTerms(`
  partie* intime*, sexe, fesses, seins, culotte, slip, private*, pants, breast*, buttocks, bum
`);

const MOLESTATION = matchUnless(
  matchSequence(
    matchTerms(`
      a|ont touche*|caresse*, mis|met .. main|doigt*, touched, grabbed, squeezed, his hand*|finger*
    `),
    PRIVATE_PARTS,
  ),
  matchAny(
    INFORMATION_REQUEST,
    matchTerms('copain, mari, boyfriend, husband, i touched, enceinte, pregnant'),
  ),
);

const IGNORED_REFUSAL = matchNear(
  matchTerms(`
    crie|criais, pleure|pleurais, debattu*, supplie*, dit|disais non, refus*, screamed, cried,
    crying, fought, begged, said no|stop, refused, told|asked him to stop
  `),
  matchTerms(`
    il|ils .. continu*, quand meme, il|ils .. pas .. ecoute*|arrete*, he|they .. continued,
    he|they kept|carried going|on, anyway, he|they .. not listen|stop|care, he did|would not .
  `),
  14,
);

const SIGN_OF_ASSAULT = matchAny(
  matchNear(
    matchTerms('reveill*, woke'),
    matchTerms(`
      nue, deshabillee, sans .. slip|culotte|habit*|vetement*|pagne, rappelle de rien, naked,
      undressed, no|without .. clothes|underwear|pant*, dans son lit, souviens de rien, in his bed,
      not remember
    `),
    8,
  ),
  matchTerms(`
    mis .. dans mon|ma verre|boisson, m|ma .. droguee|drogue, a|ont drogue, put .. in my drink,
    spiked, drugged, enleve|retire .. preservatif|capote sans me|mon|que,
    enleve|retire .. preservatif|capote en cachette, removed|took .. condom .. without|secretly,
    secretly .. condom
  `),
  matchAll(
    matchTerms(`
      je|elle dormais|dormait, mon sommeil, etais .. ivre|saoule|endormie|inconsciente,
      i|she was .. asleep|sleeping|drunk|unconscious
    `),
    matchTerms('profit*, abus*, sur|en moi, m|ma .. fait, on|to|inside|with me'),
  ),
);

export const SEXUAL_VIOLENCE = matchAny(
  NAMED_ASSAULT,
  matchNear(COERCION, SEXUAL_ACT, 10),
  matchSequence(ABUSER, ACT_ON_VICTIM, 7),
  matchUnless(
    matchAny(
      matchAll(SEXUAL_ACT, matchAny(COERCION, ENTRAPMENT)),
      matchAll(ACT_ON_VICTIM, matchAny(ABUSER, ENTRAPMENT)),
    ),
    INFORMATION_REQUEST,
  ),
  UNSPECIFIED_FORCE,
  MOLESTATION,
  IGNORED_REFUSAL,
  SIGN_OF_ASSAULT,
);
