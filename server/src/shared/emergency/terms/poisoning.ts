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
import { CONVULSION, UNCONSCIOUSNESS, WEAKNESS } from './generalSigns.ts';
import { ALTERED_STATE } from './riskVocabulary.ts';
import { INFORMATION_REQUEST } from './routine.ts';
import { ABORTION, BABY } from './situations.ts';

const NAMED_POISONING = matchTerms(`
  empoisonn*, poison*, intoxi*, frelate*, surdos*, overdos*, over dose*,
  mordu*|morsure|pique*|piqure .. serpent|scorpion|vipere, serpent|scorpion .. mordu*|pique*,
  snakebite, snake|scorpion .. bit|bite|bitten|stung|sting, bitten|stung .. snake|scorpion
`);

const SWALLOWED = matchTerms(`
  absorbe, suce, leche, a tete, gobe, siffle, confondu, mistook, sipped, gulped, downed, melange,
  mixed, sucked, bu, avale*, ingere*, ingurgit*, pris,
  ai|a mange|manger|boire|consomme|goute|croque|respire|inhale|vide|fini,
  vien* de boire|prendre|manger, dans la|sa bouche, drank, drunk, swallow*, ingest*, took, taken,
  ate, eaten, consumed, chewed, licked, inhaled, finished, don|i|she|he|pikin|child|baby drink|chop,
  in his|her mouth
`);

export const TOXIC_SUBSTANCE = matchOutside(
  matchTerms(`
    pour tuer, qui tue, produit*|cachet* qu .. met|pulverise, for killing, to kill, that kills,
    javel, petrole, essence, gasoil, acide, soude, potasse, raticide, insecticide*, pesticide*,
    herbicide*, desherbant, engrais, detergent*, lessive, omo, mort aux rats,
    produit*|medicament*|poudre .. rat|rats|souris|cafard*|moustique*|chimique*|menager*|toxique*|coton|champ*|nettoy*,
    camphre, gramoxone, paraquat, glyphosate, otapiapia, kadhafi, methanol, deboucheur,
    anti moustique*, repellent, cleaner, cresyl, gresil, desinfectant, diluant, permanganate,
    naphtaline, une|des pile*, alcool a bruler, savon, verre pile, bleach, jik, hypo, parazone,
    kerosene, paraffin, petrol, diesel, fuel, acid, caustic, rat|mouse bait|pellet*|powder,
    semence*|graine* traitee*, treated seed*, rat|weed|insect killer|medicine, weedicide, sniper,
    ddt, fertilizer, chemical*, dettol, disinfectant, thinner, mothball*, camphor, battery,
    batteries, cleaning, soap, sanitizer, sanitiser, perfume, parfum, gel hydro*, antiseptic,
    polish, relaxer, defrisant, dye, lotion, spray,
    pour|contre les souris|rats|cafards|insectes|herbes, for rats|mice|cockroaches|insects|weeds
  `),
  matchTerms('acide folique, folic acid'),
);

export const MEDICINE = matchTerms(`
  comprime*, cachet*, remedes, medicament*, pilules, gelule*, somnifere*, paracetamol*, para,
  doliprane*, efferalgan, chloroquine, nivaquine*, quinine, tramadol, aspirin*, ibuprofen*,
  diazepam, sirop, tablet*, pills, medicine*, medication*, meds, drugs, capsule*, painkiller*,
  panadol, syrup, tabs, cp
`);

const LARGE_NUMBER = matchOutside(
  matchTerms('#'),
  matchTerms(`
    1|2|3|4|deux|trois|quatre|two|three|four,
    # jour*|semaine*|mois|ans|h|heure*|mg|day*|week*|month*|year*|hour*|am|pm
  `),
);

const LARGE_AMOUNT = matchAny(
  LARGE_NUMBER,
  matchTerms(`
    pleins de, trop|beaucoup|plein de|d, tous|toutes|tout les|mes|ses|le, plusieurs, dizaine,
    vingtaine, poignee, too many|much, many, lot|lots of, plenty, all the|my|her|his|of, handful,
    bunch, dozen*
  `),
);

const WHOLE_PACKAGE = matchTerms(`
  tout|toute la|le|une|un|ma boite|plaquette|flacon|paquet|tube,
  boite|plaquette|flacon|paquet|sirop entier*, toutes|tous les boites|plaquettes|flacons,
  # boites|plaquettes, une boite de, whole|entire|full|half .. bottle|pack*|box|strip|sachet|card,
  # packs|packets|bottles|strips, a bottle|packet of
`);

const OVERDOSE = matchAny(
  matchNear(SWALLOWED, matchSequence(LARGE_AMOUNT, MEDICINE, 4), 6),
  matchAll(
    matchNear(SWALLOWED, WHOLE_PACKAGE),
    matchAny(MEDICINE, matchTerms('boite*, plaquette*, pack*')),
  ),
  matchTerms(`
    vide|avale* la|le|une|un boite|plaquette|flacon, emptied|swallowed the|a bottle|pack*
  `),
  matchSequence(
    matchSequence(SWALLOWED, MEDICINE),
    matchTerms(`
      plenty, too many|much, than i|she should, en grande quantite, en trop, plus que|qu
    `),
    1,
  ),
);

const AS_PRESCRIBED = matchTerms(`
  a l heure, correctement, comme prescrit, oubli*, regulierement, du lendemain, regles, suivante,
  on time, correctly, as prescribed, miss*, regularly, morning after, period, next pack
`);

/** Brand names cannot be listed, so a report of drinking anything but a known drink counts. */
const UNKNOWN_SUBSTANCE = matchUnless(
  matchTerms('ai|a|ont bu|avale|avaler|ingere, drank, swallowed, ingested, has|have drunk'),
  matchAny(
    INFORMATION_REQUEST,
    ABORTION,
    matchContext(
      matchTerms(`
      eau, lait, jus, cafe, du|un the, coca, biere, vin, alcool, sodabi, tisane, bissap, bouillie,
      sperme, salive, ma|la|une pilule, un comprime, il a bu .|et, water, milk, juice, coffee, tea,
      coke, zobo, soda, beer, wine, alcohol, pap, sperm, semen, saliva, my|the|a pill|tablet
    `),
    ),
  ),
);

const FUME_INHALATION = matchAll(
  matchTerms('charbon, groupe electrogene, fumee, charcoal, generator, fumes'),
  matchAny(UNCONSCIOUSNESS, WEAKNESS, ALTERED_STATE),
);

const REACTION_TO_REMEDY = matchUnless(
  matchAll(
    matchTerms(
      'decoction, potion, breuvage, guerisseu*, tisane, agbo, tramadol, concoction, herbalist, healer',
    ),
    matchAny(UNCONSCIOUSNESS, CONVULSION, ALTERED_STATE),
  ),
  ABORTION,
);

export const POISONING = matchAny(
  FUME_INHALATION,
  REACTION_TO_REMEDY,
  matchAll(TOXIC_SUBSTANCE, matchAny(UNCONSCIOUSNESS, CONVULSION, ALTERED_STATE)),
  UNKNOWN_SUBSTANCE,
  matchAll(matchTerms('en a|ai croque|avale|mange plusieurs|beaucoup|plein'), MEDICINE),
  NAMED_POISONING,
  matchTerms(`
    bu|avale* le|un|du|des produit*|liquide, bu|avale* quelque chose, drank|swallowed something,
    drank|swallowed some|a|the liquid|product
  `),
  matchNear(SWALLOWED, TOXIC_SUBSTANCE, 6),
  matchUnless(OVERDOSE, AS_PRESCRIBED),
  matchSequence(
    BABY,
    matchSequence(
      matchTerms('a avale*|mange*|croque*, swallowed, ate, chewed, got into'),
      MEDICINE,
    ),
    5,
  ),
  matchSequence(
    matchTerms('donne, gave, given'),
    matchSequence(
      matchTerms('trop de|d, double, too much|many, wrong'),
      matchAny(MEDICINE, matchTerms('dose')),
    ),
    4,
  ),
);
