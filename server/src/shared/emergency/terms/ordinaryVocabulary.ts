// Classes of words that lower the score of `riskScore.ts`. They never override a named sign.
import { matchOutside, matchSequence, matchTerms } from '../concept.ts';
import { NEGATION } from './qualifiers.ts';

const POSITIVE_WORD = matchTerms(`
  bien, mieux, content*, heureu*, joie, ravi*, fier|fiere, hate, soulag*, rassur*, super, genial,
  cool, parfait*, beau, joli*, mignon*, drole, marrant*, amus*, negatif*, negative,
  comme d habitude, like|as always|usual, rire, ri, rigol*, souri|sourit|sourire*, en forme,
  bonne sante|nouvelle, gueri*, propre, regulier*, comme prevu, gentil*, aime*, adore*, plait,
  utile, bravo, felicit*, mdr, lol, haha*, fine, good, great, better, happy, glad, excit*, proud,
  reliev*, joy, calmement, sleeps well, nice*, lovely, nothing is wrong, beautiful, cute, funny,
  laugh*, smil*, healthy, healed, recover*, clean, regular, kind, love*, enjoy*, helpful, useful,
  perfect*, congrat*, is|was|are|went|doing|feeds|feeding|well well, was|are normal,
  etait|sont normal*, tout est normal, went away, est passe|passee ., ca va|passe, i|we like
`);

export const REASSURANCE = matchOutside(POSITIVE_WORD, matchSequence(NEGATION, POSITIVE_WORD, 2));

export const SMALL_TALK = matchTerms(`
  bonne nuit|journee|soiree|annee|fete|semaine, a demain|bientot, au revoir, d accord, daccord, ok,
  okay, compris, benisse, amen, qui es|etes, . moi c est, m appelle, my name, mon numero, my number,
  bye, see you, good night, alright, understood, noted, got it, bless*, welcome, are you,
  no wahala|problem
`);

export const DAILY_LIFE = matchTerms(`
  au|du|le marche, pluie, pleut, soleil, chaleur, harmattan, poussiere, recolte, fete, bapteme,
  mariage, anniversaire, eglise, messe, mosquee, priere, careme, ramadan, cours, maths, lecture,
  tiktok, whatsapp, facebook, examen*, devoirs, bac, bepc, vacances, boutique, commerce, couture,
  coiff*, tress*, cuisin*, menage, achet*, vend*, cadeau*, match, foot*, sport, musique, chant*,
  danse*, film, serie, radio, tele, demenag*, repos*, promen*, bonnet, layette, berceau, chaussure*,
  market, rain*, sun, weather, harvest, party, ceremony, wedding, birthday, church, mosque, fasting,
  class*, exam|exams, homework, holiday*, shop*, business, sew*, braid*, cook*, buy*, bought, sell*,
  gift*, team, exercis*, music, sing*, danc*, movie, tv, rest|resting, hat, shoes, cot
`);

export const FOOD = matchTerms(`
  riz, pate, attieke, alloco, foutou, igname, gari, haricot*, arachide*, sauce, soupe, poisson,
  viande, poulet, oeuf*, fruit*, mangue*, banane*, ananas, papaye, orange*, legume*, piment, sucre,
  sel, pain, jus, bissap, gingembre, moringa, yaourt, miel, repas, rice, yam, fufu, beans,
  groundnut*, soup, fish, meat, chicken, egg*, mango*, banana*, plantain, pineapple, pawpaw,
  vegetable*, pepper, sugar, salt, bread, juice, ginger, honey, meal*, lunch, dinner, breakfast,
  chocolat*
`);

export const APP_OR_SERVICE = matchTerms(`
  appli*, lappli*, app, telephone, reseau, connexion, code, compte, mot de passe, rappel|rappels,
  notification*, article*, video*, lecon*, en francais|anglais, prix, coute*, gratuit*, payer,
  horaire*, reserver, annuler, inscri*, papiers, acte de, pesee*, depistage, apprendre, lire,
  question*, phone, network, account, password, reminder*, lesson*, language, button, price, cost*,
  free, pay, book*, cancel*, regist*, certificate, antenatal, check up, checkup, learn*,
  read|reading
`);

export const FAMILY_PLANNING = matchTerms(`
  veux|veut .. un|d bebe|enfant*, contracepti*, planning, implant, sterilet, preservatif*, capote*,
  oubli*|saute|rate .. comprime*|pilule*, est retire, ovul*, fertil*,
  want|wants .. a|another baby|child, no more children|kids, iud, condom*,
  missed|forgot|skipped .. pill*|tablet*, pulled out, conceive
`);

export const PAST_OR_PLANNED = matchTerms(`
  an|annee|mois dernier*|passe*, il y a # ans, prochain*, un jour, plus tard, bientot, a l avance,
  au cas ou, en general, prevoi*, compte faire, espere*, voudrais, aimerais, last year|month,
  years ago, next week|month|year|time, one day, later, soon, ahead, in case, in general, planning,
  hoping, would like, curious, wonder*
`);
