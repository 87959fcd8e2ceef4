// What ordinary messages look like. These only switch off the loosest rules, never a named sign.
import { matchAny, matchContext, matchTerms, matchUnless } from '../concept.ts';

const QUESTION = matchTerms(`
  ?, . que|qu|quoi|qui, quoi, est il|elle|ce, sont ils|elles, . what|who|is|has|am
`);

/** These questions follow a report. */
export const REQUEST_FOR_ADVICE = matchTerms(`
  que|quoi faire ., fais|fait|faire quoi, dois je faire, dois faire, grave,
  c est normal|dangereux ., se passe, arrive ., abus*, faute, i|we|to do ., serious,
  is it|that|this dangerous ., happening, wrong, worry|worried, fault
`);

const TOPIC_QUESTION = matchTerms(`
  vrai ou faux, c est exact, comment, pourquoi, combien, quel|quels|quelle|quelles,
  quand est|faut|dois|vais|faire|., . quand|ou, ou trouver|aller|faire,
  est ce que|qu je|on|une|un|le|la|les|l|il|ca, puis je, je peux, peut on|il|elle, on peut, faut il,
  doit il|elle|on, ce|il normal, c est quoi|vrai|bien|bon|possible, t il|elle,
  donne*|explique*|dites|dis moi, je cherche, how, why, which, where, . when,
  when can|do|does|will|should|is, . can|does|do|will|should|are|could i|a|you|the|my|it|we,
  is it|that|this normal|ok|okay|safe|true|good|possible|common, explain, give me, ideas,
  looking for
`);

export const INFORMATION_REQUEST = matchContext(
  matchAny(TOPIC_QUESTION, matchUnless(QUESTION, REQUEST_FOR_ADVICE)),
);

export const ROUTINE_SUBJECT = matchContext(
  matchTerms(`
    oubli*, missed .. pill*, forgot, nez bouche, blocked nose, gazouill*, vie sexuelle,
    grammes|kilos, eleve, etudiante, mariee depuis, ma faute, me donne, sens bien, va bien,
    feel great|good|fine, says i, eggs, baby i lost, love, seule ., sens seule, lonely, me mord,
    bites, sais pas si, aime, je .. veux, ses nuits, mange beaucoup|trop, kaolin, grandi*,
    # ans ne|n, i .. want, sure, not like, grow*, talking much, nausee*, le matin, dos, constip*,
    aigreur*, brulure*, gaz, hemorroid*, varice*, vergeture*, envie*, appetit, faim, gout, fatigue*,
    dormir, dors, dort pas, sommeil, insomnie*, reve|reves, gratte, demang*, ligne, masque, pele,
    seche, grossi*, poids, pieds, chevilles, crampes, crache, salive, fais pipi, pertes blanches,
    seins, mamelon*, cheveux, bouton*, triste*, stress*, humeur, je pleure, contente, heureuse,
    hoquet, colique*, fait ses dents, regurgit*, rhume, caca, fesses, marche, bouillie,
    tete tout|beaucoup|souvent|bien, bouge surtout|beaucoup|trop|bien, test|tests, biere, alcool,
    cafe, donner de l eau, alcohol, coffee, retard, regles, calcul*, date, rendez vous,
    consultation*, cpn, visite*, echo*, vaccin*, carnet, aliment*, vitamine*, fer, moustiquaire,
    voyage*, ecole, travail, travaill*, argent, parents, famille, copain, annoncer,
    le|lui|leur dire, prenom*, garder, prete, quitte*, abandonn*, peur de|d, choisir, comprendre,
    voudrais|aimerais savoir, connaitre, conseil*, information*, contracepti*, pilule*, implant,
    sterilet, planning, preservatif*, capote*, rapport*, vih, lait, allait*, sevr*, legal*, loi,
    avorter, tete en bas, pas encore, pense|crois .. enceinte, tomber|retomber enceinte, avoir un|d,

    nause*, morning sickness, every|the morning*, my|lower back, back pain|ache, backache,
    heartburn, gas, piles, stretch, crav*, appetite, hungry, taste, tired*, sleep, dream*, itch*,
    line, peel*, dry, weight, gaining, showing, flat belly|tummy|stomach, ankles, feet, spit*,
    pee|peeing, white discharge, breasts, nipple*, hair, rash*, acne, sad, mood*, i cry, happy,
    hiccup*, colic, teething, sneez*, poo|poop*, croutes, cradle, biberon, moving a lot, boy or,
    a boy|girl ., walking, crawl*, wakes, porridge, solids, kicks|moves|feeds a|all|well, late,
    period*, appointment*, visit*, scan*, food*, diet, vitamin*, iron, net, travel*, school, work,
    job, money, family, boyfriend, tell, name*, keep it|the, ready, scared|afraid of, choose,
    understand, to know, advice, tips, the|my pill|pills, condom*, sex, hiv, milk, breastfeed*,
    wean*, law, an abortion, head down, yet, think|might .. pregnant, get|getting pregnant, try*,
    have a|another baby|child
  `),
);
