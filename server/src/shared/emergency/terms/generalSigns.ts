// Signs that need care at once, whoever has them.
import { matchAll, matchAny, matchNear, matchTerms, matchUnless } from '../concept.ts';
import { DANGEROUS_PAIN, HEADACHE } from './pain.ts';
import { FAILING, NEGATION } from './qualifiers.ts';

export const BODY = matchTerms('corps, corp, cor, peau, front, body, bodi, skin, forehead');

export const SHAKING = matchTerms(`
  trembl*, secou|secoue*|secousse*, raid*, saccad*, spasm*, crisp*, tressaut*, shak*, shook, jerk*,
  twitch*, stiff*, rigid*
`);

export const CONVULSION = matchAny(
  matchTerms(`
    dents serrees, serre les dents, convuls*, eclamp*, preeclamp*, epilep*,
    pique*|fait|faire|fais|eu|a une|des|la|sa crise*, pique*|fait|en crise*, revuls*,
    yeux .. retourn*|tourn*|roul*|renvers*|blancs|haut|fixe*|chavir*, regard fixe|vide,
    mousse|ecume .. bouche, bave .. mousse, mord* .. langue, machoire .. bloque*|serre*, seizure*,
    seizing, is|was|started|keeps fitting, had|having|has|have|getting|got|get fits,
    had|having|has|threw a fit, eye* .. roll*|turn* back|up, eye* .. rolling|rolled, roll* .. eyes,
    foam*|froth* .. mouth, jaw .. lock*, foaming, frothing
  `),
  matchNear(
    SHAKING,
    matchAny(
      BODY,
      matchTerms(`
        partout, bras, membres, terre, tombe*, all over, arms, limbs, fell, floor, ground,
        uncontroll*
      `),
    ),
  ),
);

export const UNCONSCIOUSNESS = matchAny(
  matchTerms(`
    evanoui*, inconscient*, inanime*, inerte, coma, syncope*,
    perd*|perte|sans .. connaissance|conscience, dans les pommes|vapes, fait|eu un malaise,
    effondr*, ecroul*, ne repond|parle|reagit plus, faint|faints and|.|when|today|twice,
    i|she|he|don|to|feel|feeling|wan faint, fainted, fainting, unconscious*, unresponsive,
    pass|passed|passing|blacked|blacking|knocked out, blackout*, collaps*, slump*, lifeless,
    lost|losing|loss .. consciousness
  `),
  matchTerms(`
    failli tomber|evanouir, terre .. bouge pas|plus, elle .. ouvre pas|plus .. yeux,
    se reveille|reveil pas|plus, pas|plus .. le|la|se reveiller,
    difficile|dur|impossible|mal .. reveiller, reagit pas|plus, elle|et ne repond|parle pas,
    et repond pas|plus, she .. not|no talking|answering|talk|answer,
    not|no|never .. wake|waking|rouse, hard|difficult|unable to wake,
    not|barely|hardly respond*|react*, reconnait pas|plus|personne, reagit|repond a peine,
    vais tomber .|dans, not recogni* me|us|anyone
  `),
);

const BREATH = matchTerms('mon|son air, respir*, souffle, breath*');

export const BREATHING_DIFFICULTY = matchAny(
  matchNear(
    BREATH,
    matchAny(
      FAILING,
      matchTerms(`
        mal, vite, rapide*, fort, court*, coupe*, manque, bizarre*, bruit*, siffl*, cherche, dur,
        fast*, quick*, rapid*, short*, hard, heavy, heavily, out of, noisy, strange*, funny, fight*,
        problem*, catch, labored|laboured, wrong, sounds, pause*, tire
      `),
    ),
    3,
  ),
  matchTerms(`
    etouff*, suffoc*, suffoq*, essouffl*, halet*, asphyx*, manque d air, cherche* .. l air,
    air .. manque|passe|rentre, levres|langue .. bleu*|violet*,
    gorge .. gonfl*|serre*, breathless*, gasp*, chok*, wheez*, panting, not .. enough|get air,
    lips|tongue .. blue|purple, throat .. swollen|closing
  `),
);

export const HOT = matchTerms(`
  chaud|chaude, chauff*, brulant*, bouillant*, en|du|le feu, hot, burning, boiling, fire
`);

const ANY_FEVER = matchAny(
  matchTerms(`
    claque* des dents, chaud et .. froid, hot and cold, fievr*, febril*, frisson*, grelott*,
    suis|est .. brulant*|bouillant*, je|elle|il chauffe, elle|il|enceinte|bebe bout,
    a|ai|fait de la temperature, 38|39|40|41|42 degre*, 38|39|40|41|42 c est,
    38|39|40|41 . 1|2|3|4|5|6|7|8|9, fever*, feva, chills, shiver*, burning up,
    has|have|running a temperature, running|high temperature
  `),
  matchNear(BODY, HOT, 4),
  matchNear(
    matchTerms('temperature, temp, thermomet*'),
    matchTerms('38|39|40|41|42, elevee, forte, haute, monte*, high'),
  ),
);

/** "Do vaccines give fever?" asks about a side effect; "he has a fever since the vaccine" reports one. */
const SIDE_EFFECT_QUESTION = matchUnless(
  matchTerms('vaccin*, immuni*'),
  matchTerms('mon, ma, j ai, son, depuis, my, i have, has, since'),
);

export const FEVER = matchUnless(ANY_FEVER, SIDE_EFFECT_QUESTION);

export const WEAKNESS = matchTerms(`
  vertige*, etourdi*, tete .. tourne, tout tourne, faible*, affaibli*, pale, paleur, sans force*,
  pas|plus de|la force*, pas|plus .. debout|lever, sueurs froides, coeur bat .. vite|fort,
  palpitation*, dizz*, lighthead*, light headed, spinning, weak*, no strength|power,
  not|no .. stand, not get up|out, cold sweat*, heart .. racing|fast|pounding,
  eye|eyes|head dey turn*
`);

export const VISION_TROUBLE = matchAny(
  matchNear(
    matchTerms(`
      vois, voi, voit, voir, vue, vision, yeux, see, seeing, sees, sight, eyesight, eye, eyes
    `),
    matchTerms(`
      flou*, trouble*, brouill*, double, etoile*, mouche*, luciole*, points, eclair*, lumiere*,
      noir, sombre, voile*, taches, baisse, star*, spots, dots, flash*, lights, sparkl*, dark, dim,
      cloudy, foggy, hazy, fuzzy, zigzag*, lines, floaters, shadows
    `),
    3,
  ),
  matchNear(
    matchTerms('vois|voit .. bien|clair|rien, see well|clearly|properly|anything'),
    NEGATION,
    1,
  ),
  matchTerms(`
    mouches|etoiles|points|voile .. devant .. yeux, vois|voit pas|plus bien|clair*|rien,
    vois|voit mal, tout .. flou, blur*, flashing lights
  `),
);

export const SWELLING = matchTerms(`
  a|ont double, gonfl*, enfl|enfle*, bouffi*, oedem*, double de volume, swell*, swollen, swole,
  puff*, edema
`);

const SWOLLEN_FACE_OR_HANDS = matchNear(
  SWELLING,
  matchTerms(`
    visage, figure, main|mains, doigt*, yeux, paupiere*, partout, tout .. corps, face, hand|hands,
    finger*, eyes, all over, whole body
  `),
);

const CALL_FOR_HELP = matchTerms(`
  au secours, sos, c est une urgence, . urgence ., ambulance, en train de mourir, elle|il va mourir,
  je meurs, se meurt, sens|crois .. vais mourir, sauvez, entre la vie et la mort, is an emergency,
  . emergency ., am|is|dey dying, save her|him|me, think|feel .. going to die, she|he|e wan|go die
`);

export const GENERAL_DANGER_SIGN = matchAny(
  CONVULSION,
  UNCONSCIOUSNESS,
  BREATHING_DIFFICULTY,
  FEVER,
  DANGEROUS_PAIN,
  SWOLLEN_FACE_OR_HANDS,
  matchAll(
    VISION_TROUBLE,
    matchAny(
      HEADACHE,
      WEAKNESS,
      SWELLING,
      matchTerms('flou*, trouble*, blur*, mouches, etoiles, stars, flash*, spots'),
    ),
  ),
  CALL_FOR_HELP,
);
