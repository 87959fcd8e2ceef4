// Classes of words that prove nothing alone. `riskScore.ts` gives each class one weight, so a word
// listed here counts even when no training message contains it.
import { matchTerms } from '../concept.ts';

export const DISTRESS = matchTerms(`
  aidez|aide moi|nous, a l aide, urgent*, urgence, vite ., faites vite, panique*, pitie, venez,
  quelque chose .. va pas, quelque chose cloche, va|vais|sens|sent|porte pas|plus bien,
  va|vais|sens|sent pas du tout, va|vais|sens|sent .. mal, ca ne va pas, ca va pas, pas normal*,
  anormal*, bizarre*, etrange*, est|suis .. malade, help me|us|o|oo, please help, . help .,
  help please, emergency, hurry, panick*, something .. wrong, come quick*|now|fast,
  send help|someone, not right|normal|well|okay|fine|himself|herself, no well, unwell,
  not feel* .. right|well|good, strange*, weird*, somehow, is|am|looks|dey .. sick|ill,
  feel* .. terrible|awful
`);

export const RECENT_ONSET = matchTerms(`
  depuis hier|ce|cette|minuit|midi|matin|avant|tout|l, depuis la|le nuit|matin,
  depuis #|une|des h|heure*|minutes, depuis # jours, tout a coup, d un coup, soudain*, brusque*,
  en train de|d, vient|viens de|d, since yesterday|morning|last|this|midnight|afternoon|dawn|noon,
  for hours, for|past|last|in # hours|hrs, sudden*, right now, at once, hour|hours|minutes ago
`);

export const VITAL_BODY_PART = matchTerms(`
  ventre, reins, tete, yeux, vue, poitrine, coeur, cotes, mollet*, nuque, respir*, souffle, air,
  gorge, crane, thorax, fontanel*, narines, belly, tummy, stomach, womb, head, eye|eyes, sight,
  vision, chest, heart, ribs, calf, breath*, throat, skull
`);

export const BODY_PART = matchTerms(`
  visage, front, forehead, paume*, palms, figure, cote, jambe*, cuisse*, corps, peau, levre*,
  bouche, langue, cou, en bas, bras, main|mains, oeil, oreille*, epaule, poignet*, nombril, cordon,
  face, leg|legs, thigh*, body, skin, lip|lips, mouth, tongue, neck, down there|below, arm|arms,
  hand|hands, ear|ears, shoulder, wrist*, navel, cord, jaw, machoire, privates, private part*,
  partie* intime*
`);

export const CHANGE_OR_SENSATION = matchTerms(`
  devenu*, devient, impression, on dirait, comme si|un|une|du|de, ne fait que, de plus en plus,
  turned, turning, became, become, looks, seems, feels like, keep|keeps, like a|an|say, as if
`);

export const ABNORMAL_COLOR_WORD = matchTerms(`
  rouge*, noir*, bleu*, violet*, gris*, jaun*, vert|verte|verts|verdatre, pale, toute blanche, red,
  black, blue, purple, grey, gray, yellow*, green*, ashen
`);

export const ALTERED_STATE = matchTerms(`
  bave*, mousse*, ecume*, ronfle*, rale*, delir*, divag*, titub*, n importe quoi, par|a terre,
  au sol, mou, molle, inerte, immobile, paralys*, engourdi*, transpir*, sueur*, glace*, somnol*,
  agit*, agoni*, gemi*, hurl*, allongee,
  reveill*|leve|lever|parle|bouge|repond*|reagi*|tient pas|plus,
  pas|plus .. lever|parler|marcher|tenir|reveiller|avaler|asseoir|ouvrir, plus la|de force, drool*,
  foam*, froth*, snor*, gurgl*, confus*, stagger*, slur*, nonsense, on the floor|ground, for ground,
  limp, floppy, numb, sweat*, clammy, drows*, groan*, moan*, scream*,
  not|no .. stand|walk|talk|speak|wake|move|answer|swallow|sit|lift|open, not|no .. get|getting up,
  not moving|talking|answering|waking|responding, no strength|power
`);

export const INJURY = matchTerms(`
  bless*, plaie*, casse|cassee|casser, fractur*, fendu*, ouvert|ouverte, brulee, bruler,
  ebouillant*, dechir*, entaill*, coupure*, marques, bleus, mordu*, morsure, accident*, chute,
  renvers*, percut*, noye*, electrocut*, serpent, scorpion, injur*, wound*, broke, broken, break,
  burn|burnt|burned, scald*, torn, tore, gash, cut|cuts, bruis*, bitten, bit, crash*, drown*, snake,
  knocked, fell
`);

export const VIOLENT_ACT = matchTerms(`
  frap*, bat|battu*|battre|battent, tabass*, baston*, cogn*, gifl*, chicot*, fouett*, etrangl*,
  egorg*, tuer, menac*, jure, agress*, attaqu*, enferm*, attachee, ligot*, trainee, poussee, jetee,
  arrach*, attrap*, plaquee, coincee, forcee, obligee, de force, abus*, violen*, brutal*, coups,
  chassee, prive* de, beat*, hit|hits|hitting, slap*, punch*, flog*, whip*, strangl*, kill*,
  threat*, swore, attack*, lock*, tied, dragg*, pushed, threw me|her, grabb*, pinned, forc*, starv*,
  chas*, smash*
`);

export const HOSTILE_SCENE = matchTerms(`
  couteau*, machette, coupe coupe, fusil, arme, baton, gourdin, ceinture, pilon, hache, lame*,
  acide, ivre, saoul*, soul, colere, furieux, enerve, jaloux, la porte, a cle, police, gendarm*,
  inconnu*, brousse, knife, machete, cutlass, gun, stick, belt, pestle, axe, blade*, razor, drunk,
  angry, furious, rage, jealous, the door, stranger*, bush
`);

export const FEAR_OR_SECRECY = matchTerms(`
  peur, terrifi*, cachee, me cache, enfui*, fuir, fui, crie|crier|criais, ai pleure, pleurais,
  honte, sale, secret, a personne, rien dire, me taire, ose pas, rappelle|souviens .. rien|pas,
  scared, afraid, terrified, fear, hiding, escape*, ran, shout*, cried, ashamed, dirty, not .. tell,
  keep quiet, not remember, froze, begged, supplie*
`);

export const HOPELESSNESS = matchTerms(`
  mourir, meure, mort|morte, vivre, vivant*, la|ma|cette vie, ce monde, disparai*, en finir, fini .,
  sera termine|fini, plus personne|rien|jamais, personne ne|n|me|m, sans moi, inutile, fardeau,
  a bout, vide, souffrance, espoir, peux plus, supporte plus, die, dead, death, alive, live, living,
  life, this world, disappear*, nobody, no one, without me, useless, burden, empty, suffering,
  anymore, any more, is|be over, be gone, am done, give up, had enough
`);

export const FAREWELL = matchTerms(`
  pardonn*, pardon a, adieu, dernier|derniere message|fois|nuit|jour|lettre, une lettre,
  prenez|prends|prendra soin, occupez vous, occupera de, trouverez, trouveront, verrez plus,
  rejoindre, apres moi, mes affaires, ma decision, pour de bon, en paix, enterr*, forgive me,
  my last message|night|day, a letter|note, take care of my, look after my, find me|my,
  join my|him|her, giv*|gave away, my decision, made up my mind, for good, at peace, bury, buried
`);

export const LETHAL_MEANS = matchTerms(`
  corde, pont, puits, lagune, fleuve, barrage, rails, camion, toit, sauter, me jeter, pendre,
  pendu*, rope, noose, bridge, the|a well, lagoon, river, tracks, truck, lorry, roof, jump*,
  hang|hanged
`);

export const HAZARDOUS_PRODUCT = matchTerms(`
  produit*, poudre, liquide, bidon, flacon, bouteille, decoction, potion, melange, breuvage,
  racines, ecorce*, graines, semences, champignon*, baies, guerisseu*, frelat*, perime*, charbon,
  fumee, groupe electrogene, rat|rats, souris, insecte*, cafard*, pulveris*,
  traite|traitee|traitees, product*, powder, liquid, bottle, concoction, mixture, herbs, herbal*,
  seeds, mushroom*, berries, healer, expired, charcoal, smoke, fumes, generator, bait, pellets,
  insect*, spray*
`);

export const INGESTION = matchTerms(`
  bu, avale*, pris, croque*, goute, leche, ingere*, respire, a|ont mange, drank, drunk, swallow*,
  took, taken, ate, eaten, chewed, licked, tasted, inhaled, don drink|chop|take
`);
