/** Key words that are also recognized when spelled by ear or with one wrong letter. */
export const CORRECTABLE_WORDS = `
  enceinte grossesse accouche accouchement cesarienne avortement avorte nourrisson semaines
  saigne saigner saignement hemorragie caillots beaucoup abondant douleur insupportable ventre
  fievre temperature chaud chauffe brulant frissons convulsion convulse evanouie connaissance
  inconsciente vertiges respire respirer respiration etouffe essoufflee poitrine mollet
  vomis vomissements gonfle enfle visage contractions liquide placenta nombril cordon jaune
  jaunisse bouge mouvements migraine frappe violee agressee etrangle menace suicide suicider mourir
  empoisonne comprimes medicaments javel insecticide pesticide petrole avale

  pregnant pregnancy abortion miscarriage delivery newborn bleeding bleed blood haemorrhage heavy
  heavily severe terrible headache stomach abdominal fever seizure fainted unconscious dizzy
  breathe breathing vomiting swollen swelling blurry blurred movement moving yellow jaundice
  breastfeeding umbilical assaulted threatened strangled myself suicidal poisoned overdose swallowed
  tablets bleach kerosene
`;

/** Words that are also recognized without their silent last letter. */
export const TRUNCATABLE_WORDS = `
  pris prend perds sens vois viens fais vais dors repond reagit froid chaud yeux debout partout
  dedans moins jamais comprimes cachets produit serpent accident rapport nuit petit raide molle
  rouge coule tombe tremble brule force vite arrive
`;

/** Starts of French words that follow an elided word ("d'", "m'", "qu'"), often typed joined to it. */
export const STEMS_AFTER_APOSTROPHE = `
  abus accident accouch acide adieu agress arrach arret arriv assomm attach attaqu attend attrap
  aube avale avort ecroul effondr egorg empech empoisonn enferm enfant enterr enfonc enlev envie
  essence etais etait etouff etrangl evanoui epouse excis habitude hemorr herbicid hopital
  insecticid oblig ouvr urgence urine uterus
`;

/** Real words that would otherwise pass for a misspelling of a key word. */
export const LOOK_ALIKE_WORDS = `
  signe signes signer soigne soignes soignee soigner seigneur saine saines vendre vente ventes
  douceur chauffeur violet violets violent mouton bouger movie mowing blending blessing breeding
  painted fasted selling smelling spelling seller server several beach breach tables tablettes
  comprises compris comprise contraception contraceptions fissions poitiers mollo breaking fewer
  heaven cordons nourrissons nombre liquider village virage accroche accouchee attouchement
  attouchements absente absentes prennent semen brulent apporte apportez sweating adresse address
  addresses prenant saigon
`;
