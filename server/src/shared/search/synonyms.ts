/**
 * Search terms, and the normalized French and English phrases that stand for each. Both languages
 * share a term, so a question in one finds an article in the other. Endings are stemmed.
 */
export const SYNONYMS: Record<string, string> = {
  // Periods and puberty
  regles:
    'menstrues, menstruation, menstruel, menstruelle, ragnagna, indisposee, period, menses, menstrual',
  'retard regles': `vois pas mes regles, vois plus mes regles, pas vu mes regles, pas eu mes regles, pas mes regles, plus mes regles,
    regles ne viennent pas, regles ne sont pas venues, regles tardent, missed period, missed my period, not seen my period, not seen my menses,
    no see my period, period has not come, period did not come`,
  retard: 'late, delay, overdue',
  irregulier: 'irreguliere, irregular, pas regulier, pas reguliere, not regular',
  'ovulation fertile': `periode feconde, jours feconds, periode de fecondite, jours dangereux, jours a risque, jours sans risque,
    safe days, safe period, unsafe days, fertile window, ovuler, ovulate`,
  serviette: 'garniture, pad, sanitary towel',
  tissu: 'pagne, chiffon, cloth, rag, wrapper',
  puberte: 'puberty, adolescence',
  acne: 'pimple',
  sein: 'breast, boob, nichon',
  mamelon: 'teton, bout de sein, bout des seins, nipple',
  penis: 'zizi, verge, manhood',
  vagin: 'vagina, vaginal, vulve, vulva, partie intime, private part, down there',

  // Sex and contraception
  rapport: `rapport sexuel, relation sexuelle, faire l amour, fait l amour, coucher avec, sex, intercourse, make love, sleep with, slept with`,
  'sans protection':
    'non protege, pas protege, sans preservatif, sans capote, sans se proteger, sans nous proteger, unprotected, without protection, without a condom, without condom, no condom',
  preservatif: 'capote, condom, rubber',
  dechire: 'craque, eclate, perce, pete, troue, burst, broke, broken, tore, torn, split, ripped',
  contraception:
    'contraceptif, contraceptive, planning familial, planification familiale, pf, espacer les naissances, family planning, birth control, child spacing',
  'eviter grossesse':
    'pas tomber enceinte, not get pregnant, not to get pregnant, not want to get pregnant',
  pilule: 'pillule, pill',
  'pilule lendemain': 'norlevo, postinor, pregnon, lydia, plan b, morning after',
  implant: 'jadelle, implanon, nexplanon, norplant, batonnet, rod',
  injection: 'piqure, injectable, depo, provera, sayana, shot, jab',
  sterilet: 'diu, iud, coil',
  retrait: 'se retire, withdrawal, pull out, pulled out, withdraw',
  oubli: 'oublie, saute, forgot, forget, forgotten, missed, skipped, skip',
  sterile: 'sterilite, infertile, infertilite, infertility, barren',
  'difficulte concevoir': `arrive pas a tomber enceinte, arrive pas a avoir, arrivons pas a avoir, ne tombe pas enceinte, cherche un enfant,
    can not get pregnant, not getting pregnant, trying for a baby, trying to get pregnant`,
  concevoir: 'conceive',
  poids: 'grossir, grossit, grossi, maigrir, weight, fat',
  'effet secondaire': 'side effect, effet indesirable',

  // Infections
  ist: 'mst, sti, std, infection sexuellement transmissible, maladie sexuelle, sexually transmitted',
  gonorrhee: 'chaude pisse, gono, gonococcie, gonorrhoea, gonorrhea',
  vih: 'sida, hiv, aids',
  'vih positif': 'seropositif, seropositive, hiv positive',
  arv: 'antiretroviral, antiretroviraux',
  papillomavirus: 'hpv, vph',
  test: 'depistage, depister, screening',
  transmission: 'transmet, transmettre, attraper, contaminer, transmit, transmitted, catch, spread',
  demangeaison: 'gratte, demange, itch',
  mycose: 'candidose, thrush, yeast, candida',
  odeur: 'sent mauvais, sentent mauvais, smell, odour, odor',
  urine: 'pipi, pisser, urinaire, pee, peeing, wee, urinate, urinating, urinary',
  brulure: 'brule, burn, sting',
  paludisme: 'palu, malaria',
  fievre: 'corps chaud, corps est chaud, corps chauffe, fever, body is hot, hot body',
  vaccin: 'vaccinate, vaccinated, immunisation, immunization',

  // Pregnancy and birth
  grossesse: 'enceinte, tomber enceinte, pregnant, pregnancy, get belle',
  prenatal: 'cpn, pesee, antenatal, anc',
  consultation: 'visite, checkup, check up',
  echographie: 'echo, ultrasound, scan',
  nausee: 'envie de vomir, nausea, nauseous, morning sickness',
  vomir: 'vomis, vomit, vomi, vomissement, throw up',
  bouge: 'mouvement, coup de pied, move, moving, moved, movement, kick',
  accouchement: 'give birth, giving birth, gave birth, childbirth, delivery, deliver, put to bed',
  cesarienne: 'caesarean, cesarean, c est section',
  terme: 'date prevue, due date',
  avortement: `avorter, ivg, faire partir la grossesse, faire partir ma grossesse, faire partir une grossesse, gater la grossesse, gater ma grossesse, enlever la grossesse, abortion, abort`,
  'fausse couche': 'perdu ma grossesse, miscarriage, miscarry, miscarried, lost my pregnancy',
  'grossesse prevue': 'grossesse non desiree, unwanted pregnancy, unplanned pregnancy',
  anemie: 'manque de sang, anaemia, anemia',
  saignement: 'sang, bleed, bled, blood',
  convulsion: 'piquer une crise, seizure',
  alcool: 'biere, vin, sodabi, dolo, tchoukoutou, koutoukou, alcohol, beer, wine',
  tisane: 'decoction, plante, indigenat, herb, herbal',
  medicament: 'comprime, cachet, medicine, medication, drug, tablet',
  manger: 'aliment, alimentation, nourriture, repas, eat, eating, food, diet, meal',

  // Babies
  bebe: 'nourrisson, baby, infant, pikin',
  'bebe nouveau': 'nouveau ne, newborn, new born',
  allaitement:
    'donner le sein, teter, tetee, lait maternel, breastfeed, breastfeeding, breast feed, breast milk',
  bouillie: 'porridge, pap',
  cordon: 'nombril, ombilical, cord, navel, umbilical, belly button',

  // Feelings, rights and general words
  douleur: 'mal, maux, douloureux, douloureuse, crampe, pain, painful, hurt, ache, sore',
  soulager: 'calmer, relieve, relief, ease',
  triste: 'tristesse, deprime, depression, blues, sad, sadness, depressed',
  deuil: 'chagrin, grief, grieve, mourn',
  mort: 'decede, deces, died, dead, death',
  viol: 'rape, raped, agression sexuelle, sexual assault',
  consentement: 'dire non, say no, saying no',
  excision: 'excise, mutilation genitale, mgf, fgm, genital cutting, female circumcision',
  mariage: 'marier, marie, epouser, marriage, marry, married',
  confidentiel: 'confidentialite, secret, discret, confidential, secretly',
  laver: 'lave, nettoyer, baigner, bain, wash, clean, bath',
  eviter: 'prevenir, empecher, prevent, avoid',
  signe: 'symptome, symptom',
  duree: 'combien de temps, dure, durent, how long',
  prix: 'coute, cout, payer, price, cost, pay',
  choisir: 'meilleur, choose, best',
};
