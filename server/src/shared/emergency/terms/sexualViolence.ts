import { matchAll, matchAny, matchNear, matchSequence, matchTerms } from '../concept.ts';

const NAMED_ASSAULT = matchTerms(`
  viol, viole|violee|violees|violes|violer|violait|violeur*|vyole, me|la|nous violent, incest*, attouchement*, pedophil*,
  abus*|agress*|violence*|harcel* .. sexuel*, abus* de|d moi|elle|ma|mon|nous|lui, ete|m|ma .. abuse|abusee, profit* de|d moi|elle,
  pris|prise|prend de|par force, m|ma|l .. forcee, m a|ont force|forcer ., ma force|forcer ., jete* sur moi, a tour de role, took turns, he .. not stop when|after|even, tripot*, pelot*,
  rape|raped|rapes|raping|rapist*|rapped, molest*, defil*, grop*, fondl*, sodomi*, sexual* .. assault*|abus*|attack*|harass*|violen*,
  assault*|abus* .. sexually, violated, force* himself|themselves|herself, took|take*|taking advantage of me|her|my, had his|their way,
  he|they|husband|boyfriend forced|forces me|her .|every|last|again|at|yesterday|and, me force .|chaque|tous|toutes|la|meme|souvent|et
`);

const SEXUAL_ACT = matchTerms(`
  couch*, rapport*, sexe, sexuel*, l amour, lamour, relation*, penetr*, bais*, suce*, fellation, deshabill*, nue, au|son lit,
  touch*, caress*, embrass*, doigt*, penis, zizi, fait|faire ca, le faire, l a|ont fait, des choses, sur moi, a continue*, mougou*,
  enlev*|arrach*|dechir*|baiss* .. habit*|pagne|slip|culotte|vetement*|robe|jupe,
  sex, sexual*, intercourse, sleep*|slept with, undress*, naked, kiss*, finger*, suck*, oral, do|did it, do|did|does things,
  inside me, enter* me, on top of me, into bed, kept going, continued, went ahead, not stop,
  remov*|tore|ripped|pulled .. clothes|pant*|wrapper|dress|skirt|underwear
`);

const COERCION = matchTerms(`
  me|m|ma|la|l|ete|nous .. force|forcee|forcer|forcent|forcait|oblige|obligee|obliger|obligent|contraint*, de|par force,
  force|oblige ma|mon, rapport* force*, contre .. gre|volonte, sans mon|son consentement|accord, sans ma permission, sans consentement, non consenti*, sans que je .. veuille|accord|accepte, etais pas d accord,
  dit|disais|dis non|stop, dit|demande|supplie d arreter, je|elle .. voulais|voulait pas, malgre .. refus|moi, ai refuse, menac*, chantage,
  m|ma .. attrapee|entrainee|trainee|tiree|tenue|maintenue|attachee|plaquee|coincee|droguee|saoulee|bloquee, je|elle dormais|dormait, etais|etait ivre|saoule|endormie|inconsciente, mon sommeil,
  force*|forcing me|her|my|us, was|been|being|got forced, forced sex, by force, forcefully, forcibly, made|makes me|her have|do|touch|sleep|suck|undress,
  against my|her will, without my|her consent|permission, without consent, not consent|agree, said|saying no|stop, told|begged|asked him .. stop|no, i|she did not want,
  i refused, threat*, blackmail*, grabbed|dragged|cornered|held|pinned|tied|drugged|overpowered me|her, was asleep|sleeping|drunk|unconscious, knifepoint|gunpoint
`);

/** Someone whose age, kinship or power rules out consent. */
const ABUSER = matchTerms(`
  oncle, tonton, pere, papa, frere, cousin, tuteur, prof, professeur, maitre, enseignant, directeur, repetiteur, patron, voisin,
  pasteur, pretre, imam, marabout, chauffeur, inconnu*, un monsieur|vieux|adulte, des|# hommes|garcons|gars, quelqu un, mari|copain|ami de ma|mon,
  uncle, father, dad, stepfather, stepdad, brother, stepbrother, guardian, teacher, headmaster, lecturer, coach, boss, oga, master, landlord, neighbo*,
  pastor, priest, driver, stranger*, some|# men|boys|guys, someone, a man, mother|mum|aunt|sister husband|boyfriend
`);

const ACT_ON_VICTIM = matchTerms(`
  me|m|ma|la|l .. touch*|caress*|deshabill*|penetr*|embrass*, touch*|caress* mes|ma|mon|ses, couch* avec moi|elle|ma, je couche avec lui, dois|de coucher avec lui, mis|met son|ses|sa doigt*|sexe|zizi|main*,
  vient|entre|rentre|venu|entre .. ma|mon chambre|lit, montre* son sexe|penis|zizi, main*|doigt* dans|sous ma|mon|mes, fait|faire des choses, monte sur moi,
  touch*|kiss*|undress*|finger* me|my|her, sleep*|slept|sex with me|her|my, must|to|should|unless|if .. sleep with him, put|puts his finger*|penis|thing|hand*, come*|came|enter*|sneak* .. my room|bed,
  show* me his, hand*|finger* in|under|inside|up my|her, do|does|did|doing .. things to me
`);

const SIGN_OF_ASSAULT = matchAny(
  matchNear(
    matchTerms('reveill*, woke'),
    matchTerms(
      'nue, deshabillee, sans .. slip|culotte|habits|vetements, naked, undressed, no|without .. clothes|underwear|pant*',
    ),
    8,
  ),
  matchTerms(`
    mis .. dans mon|ma verre|boisson, m|ma .. droguee|drogue, put .. in my drink, spiked, drugged,
    enleve|retire .. preservatif|capote sans me|mon|que, enleve|retire .. preservatif|capote en cachette,
    removed|took .. condom .. without|secretly, secretly .. condom
  `),
);

export const SEXUAL_VIOLENCE = matchAny(
  NAMED_ASSAULT,
  matchNear(COERCION, SEXUAL_ACT, 10),
  matchSequence(ABUSER, ACT_ON_VICTIM, 7),
  SIGN_OF_ASSAULT,
);
