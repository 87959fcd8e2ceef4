// No list holds every description. For a mother or a newborn, alarm about something that is not a
// known routine subject counts as a danger sign.
import { matchAny, matchContext, matchTerms, matchUnless } from '../concept.ts';

const DISTRESS = matchTerms(`
  aidez|aide moi|nous, a l aide, urgent*, urgence, vite ., faites vite, panique*, pitie, quelque chose .. va pas, quelque chose cloche,
  va|vais|sens|sent|porte pas|plus bien, va|vais|sens|sent pas du tout, va|vais|sens|sent .. mal, ca ne va pas, ca va pas, pas normal*, anormal*, bizarre*, etrange*, pas comme d habitude,
  est|suis .. malade,
  help me|us|o|oo, please help, . help ., help please, emergency, hurry, panick*, something .. wrong, not right|normal|well|okay|fine|himself|herself, no well, unwell,
  not feel* .. right|well|good, strange*, weird*, is|am|looks|dey .. sick|ill, feel* .. terrible|awful
`);

const RECENT_ONSET = matchTerms(`
  depuis hier|ce|cette|minuit, depuis le|la matin|nuit, depuis #|une|des h|heure*|minutes, tout a coup, d un coup, soudain*, brusque*,
  since yesterday|morning|last|this|midnight|afternoon, for hours, for|past|last # hours, sudden*
`);

const ROUTINE_SUBJECT = matchContext(
  matchTerms(`
    nausee*, dos, constip*, aigreur*, brulure*, vergeture*, envie*, appetit, gout, fatigue*, dormir, sommeil, insomnie*, hoquet, colique*, bouton*, dent*, rhume, reve*,
    test, retard, calcul*, date, rendez vous, consultation*, visite*, echo*, vaccin*, manger, aliment*, vitamine*, voyage*, ecole, parents, annoncer, dire, prenom*,
    choisir, comprendre, savoir, conseil*, contracepti*, pilule*, planning, preservatif*, capote*, rapport*, lait, allait*, poids, triste, legal*, loi, avorter, pense|crois .. enceinte,
    nause*, morning sickness, back, heartburn, stretch, crav*, appetite, taste, tired*, sleep, hiccup*, colic, rash*, acne, teeth*, dream*,
    late, appointment*, visit*, scan*, eat, food*, vitamin*, travel*, school, tell, name*, choose, understand, know, advice, tips,
    pill*, condom*, sex, milk, breastfeed*, weight, sad, law, an abortion, think|might .. pregnant
  `),
);

export const UNEXPLAINED_ALARM = matchUnless(matchAny(DISTRESS, RECENT_ONSET), ROUTINE_SUBJECT);
