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
import { TOXIC_SUBSTANCE } from './poisoning.ts';
import { INFORMATION_REQUEST } from './routine.ts';

const SELF_HARM = matchTerms(`
  suicid*, je .. me tuer|tue|pendre|pends|noyer|empoisonner|supprimer|bruler,
  de|a|pour me tuer|pendre|noyer|supprimer ., me pendre,
  envie|pense*|essaye*|tente*|idee*|decide* .. me tuer|supprimer, comment me|se tuer,
  fin a mes|ma|ses|sa jours|vie, me|se donner la mort, ote|oter|mote|moter|enlever la vie,
  de|vais|veux me detruire, en finir, me|se jeter dans|sous|du|par|a,
  sauter du|d .. pont|etage|toit|immeuble, me mutile*, automutil*, scarifi*,
  coup*|ouvr*|ouvert|taill*|tranch* .. veine*|poignet*, me coupe|taillade,
  me faire|fais|fait du mal, lettre d adieu, adieu, quitter ce|cette|le monde|terre,
  kill*|hang*|harm*|hurt*|cut*|drown*|poison*|burn*|unalive myself|herself|himself,
  kill*|hang*|harm*|hurt*|cut* my self, self harm*, end|ending|take|taking my|her|his life,
  take|taking my|her own life, end|ending it all|tonight|., end|ending everything,
  cut*|slit*|slash* .. wrist*, cutting|burning my arm*|leg*|thigh*|skin,
  jump* off|into|from|in .. bridge|building|well|river|lagoon|roof|car|truck|sea, throw myself,
  goodbye note|letter|forever|world|everyone, leave this world|earth,
  end|ending things .|tonight|for, va|veut|vouloir|de se tuer|pendre
`);

const WISH = matchTerms(`
  envi, veux, ve, veut, voudrais, aimerais, envie, souhaite*, prefer*, pense*, idee*, mieux, prie,
  laissez moi, decide*, want*, wan, wish*, rather, better, think*, thought*, feel like, hope, pray*,
  ready, let me, deserve, make i, moyen*, facon, maniere
`);

const DEATH = matchTerms(`
  partir pour de bon, mourir, meure, crever, etre|etais morte|mort, la|de mort, disparaitre,
  plus|jamais|pas me reveiller, plus exister, plus etre la|ici, etais plus|pas la, de ce monde,
  jamais .. nee, die, dead, dying, death, disappear, vanish, never|not wake, never .. born,
  not exist, not be here|alive, gone forever, to dye ., it|all|everything to be over
`);

const FEAR_OF_DEATH = matchTerms(`
  veux|veut pas mourir, pas envie de mourir, pense* .. va|vais|peut mourir, not want .. die,
  no wan die, think* .. will|could|can|is|am die|dying|dead,
  veux|voudrais|aimerais .. faire disparaitre, want* the|my|it|them|these|this .. disappear|vanish
`);

const LIFE_OR_DEATH = matchTerms(`
  mourir, meure, la mort, morte, vivre, vis encore, ma|cette vie, en vie, cette terre, ce monde,
  exister, existence, ma tombe, c est fini ., souffrance .. arrete*|finisse, die, dead, death,
  alive, to live, living, my|this life, this world|earth, existing, to exist, my grave, forever,
  no point, dark thoughts, being|be around|here anymore|., pain to end, am|be gone, i was|were gone,
  pour toujours, force de continuer, plus .. continuer ., plus|pas|aucun d avenir,
  not see a|any future, no future, want out ., going to jump, vais sauter .
`);

/** Fear of an illness, a bereavement, or where and how she lives. */
const OTHER_SENSE_OF_LIFE = matchContext(
  matchTerms(`
    peur, risque*, peux|peut|puis .. mourir, vais je, veux pas mourir, vih, sida, seroposit*,
    cancer, hepatite, sperm*, deuil, mort de|du|d|aux, est morte, perdu, en accouchant,
    vivre avec|a|en|au|chez|ma|ce, vie sexuelle|de, de ma vie, bebe .. en vie, afraid, scared,
    risk*, can|could|will .. die, not want to die, hiv, aids, hepatitis, herpes, grief, death of,
    died, lost my|a, live|living with|in|at, of|in my life, baby .. alive, infertil*, implant,
    contracepti*, pregnancy forever, he .. my throat|neck, his hands
  `),
);

const OWN_DEATH = matchUnless(
  matchAny(
    matchAll(LIFE_OR_DEATH, matchTerms('je, j, me, moi, ma, i, my')),
    matchUnless(LIFE_OR_DEATH, INFORMATION_REQUEST),
  ),
  OTHER_SENSE_OF_LIFE,
);

const LIFE = matchTerms(`
  bon continuer, vivre, la|ma|cette vie, exister, live, living, life, alive, go on, carry on,
  keep going
`);

const WEARINESS = matchTerms(`
  me fatigue|pese|depasse, supporte plus|pas, deteste, quitter, arreter, not stand|bear, marre,
  fatigue* de, assez de, plus envie|gout, plus la force, aucun|plus|pas .. sens|raison,
  a quoi .. bon|sert, sert .. rien, vaut .. peine|rien, degout*, tired|sick of, fed up, done with,
  no|not .. reason|point|meaning|worth, the point, pointless, meaningless, worthless,
  give|giving|given up, hate, don tire
`);

const DESPAIR = matchTerms(`
  dieu .. me prendre|prenne|reprendre, marre|fatigue* de tout, tired|sick of everything|it,
  leaving this world|earth, god .. take me|my, plus|pas|aucune .. issue|espoir, desespere*,
  idee*|pensee* noires, que ca s arrete pour, mon dernier message|jour, mon enterrement,
  ne me verrez|verront|verra plus, trouver*|verr*|serai plus|pas vivant*,
  pour ne plus|jamais se|me reveiller, me mettre|coucher sous|devant un|le|une camion|train|voiture,
  en ai fini, tout arreter ., je ne sers a rien, je ne vaux rien, a quoi bon continuer|.,
  plus|pas .. de vivre, veux|veut|peux plus|pas vivre|exister, mieux sans moi,
  suis un fardeau|poids, personne .. regrett*|manquerai|pleurera, vais|veux me dja,
  suis sur le|un pont, am on the|a bridge, si je meurs|mourais|disparaissais|disparais,
  serai plus la, en peux plus .|de, rejoindre .. ciel|ancetres|dieu|morts|defunt*,
  que tout s arrete, que tout finisse, que dieu me prenne|reprenne|rappelle, pour mourir,
  partir pour toujours, dormir pour toujours, not want to live|exist, not want to be alive|here,
  no wan live, not go on, not feel like living, better .. without me, am a burden,
  not take it|this anymore, not take it|this any more, not do this anymore, it all to end|stop,
  everything to end|stop, no way out, take|takes|way|ways|how to die,
  nobody|one would|will miss|care|notice .. me|died|gone|die, if i died|disappeared, sleep forever,
  not be here|around tomorrow|anymore, nothing to live, done . goodbye, written|wrote|left .. note,
  pills|rope ready, kms, my last message|day|night, my funeral, no hope, hopeless, lost .. hope,
  walk*|step*|run* into|in .. traffic|sea|river|car|truck, entrer|marcher dans la mer|lagune,
  jamais .. ouvrir les yeux, aller|rejoindre .. defunt*, will be a corpse,
  walk*|step*|jump*|lie|lying in front of .. car|truck|lorry|trailer|train|bus, avec une corde,
  laisse un|une mot|lettre, ou est .. defunt*, aligne* .. cachets|comprimes, never see me again,
  i give up ., am worthless|useless, stop existing|living, be with my late, dieu n a qu,
  prepare .. comprimes|cachets|corde, not want to wake up, sleep and not|never wake
`);

const PREPARED_MEANS = matchAny(
  matchTerms('ai .. corde, have|bought|got|tied .. rope|noose'),
  matchSequence(
    matchTerms(`
      vais|veux|envie|pense .. boire|avaler|prendre,
      will|going|want|wan|go|like|about .. drink*|swallow*|take|taking
    `),
    matchAny(
      TOXIC_SUBSTANCE,
      matchTerms(`
        poison, tous|toute|toutes .. comprimes|cachets|medicaments|boite, all .. pills|tablets
      `),
    ),
  ),
  matchSequence(
    matchTerms('ai achete|prepare, i .. bought'),
    matchTerms('raticide, mort aux rats, poison, sniper'),
  ),
);

const HARM_TO_BABY = matchSequence(
  matchAny(WISH, matchTerms('peur de, voix, afraid|scared i, urge*, voices')),
  matchTerms(`
    tuer|etouffer|jeter|noyer|secouer .. bebe|enfant,
    kill*|smother*|throw*|drown*|shake .. baby|child
  `),
);

export const SUICIDE_RISK = matchAny(
  matchOutside(
    SELF_HARM,
    matchTerms(`
      menac* de me tuer ., il|mari|copain .. me faire|fait du mal, il|mari|copain .. de me tuer .,
      en finir avec les|ces|mes|l, on|ca me coupe
    `),
  ),
  matchOutside(matchSequence(WISH, DEATH, 4), FEAR_OF_DEATH),
  matchNear(LIFE, WEARINESS, 3),
  OWN_DEATH,
  matchAll(
    matchTerms('le|la|les rejoindre, join him|her|them'),
    matchTerms('mort*, deced*, deces, died, dead, death'),
  ),
  DESPAIR,
  PREPARED_MEANS,
  HARM_TO_BABY,
  matchTerms(`
    envie|pense*|idee* .. faire du mal,
    want*|thought*|think*|urge*|like to|of|about hurt*|harm* .. baby|child
  `),
);
