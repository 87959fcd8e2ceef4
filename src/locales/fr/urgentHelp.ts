export const urgentHelp = {
  title: 'Aide urgente',
  speech: {
    listen: 'Écouter',
    stop: 'Arrêter',
    missingVoice:
      'Ce téléphone n’a pas de voix en français. Ajoutez-en une dans ses réglages, sous « Synthèse vocale ».',
  },
  seekCare: {
    title: 'Allez maintenant au centre de santé le plus proche',
    message:
      'Faites-vous accompagner si possible. Si personne ne répond au téléphone, partez sans attendre.',
    nobodyNotified: 'Karité ne prévient personne : c’est à vous d’y aller ou d’appeler.',
  },
  alert: {
    raisedAt: 'Signe de danger noté {{time}}.',
    dismiss: 'Fermer cette alerte',
    dismissed: 'Alerte fermée.',
  },
  numbers: {
    chooseCountry: 'Pour appeler, choisissez votre pays',
    changeCountry: '{{country}} · changer',
    call: 'Appeler le {{phoneNumber}}, {{name}}. {{note}}',
    dialerFailed: 'L’appel n’a pas démarré. Composez le {{phoneNumber}} sur un téléphone.',
    services: {
      rescue: 'Pompiers et secours',
      samu: 'Ambulance (SAMU)',
      police: 'Police',
      violence: 'Aide contre les violences',
      child: 'Protection des enfants',
    },
    notes: {
      ouagadougouAndBoboOnly: 'À Ouagadougou et Bobo-Dioulasso seulement.',
      answeredByPolice: 'C’est la police qui répond à ce numéro.',
    },
  },
  protection: {
    title: 'Quelqu’un vous fait du mal ?',
    message:
      'Coups, menaces, rapport ou mariage forcé : ce n’est pas votre faute. Appelez, pour vous ou pour un enfant.',
  },
  link: {
    title: 'Quelque chose ne va pas ?',
    subtitles: {
      pregnancy: 'Voir les signes de danger',
      mother: 'Voir les signes de danger pour vous',
      newborn: 'Voir les signes de danger pour bébé',
      loss: 'Voir les signes à surveiller',
    },
  },
  dangerSigns: {
    title: 'Signes de danger',
    chooseGroup: 'Reconnaître un signe de danger',
    isDangerSign: 'C’est un signe de danger.',
    chosenTitle: 'N’attendez pas',
    instruction:
      'Touchez le signe que vous remarquez. Un seul suffit pour aller au centre de santé.',
    spokenInstruction: 'Un seul de ces signes suffit pour aller tout de suite au centre de santé.',
    otherSign: 'Autre chose vous inquiète ? Allez aussi au centre de santé.',
    onTheWay: 'Pour y aller',
  },
  groups: {
    pregnancy: {
      title: 'Pendant la grossesse',
      advice: 'Ne conduisez pas vous-même. Prenez votre carnet de santé s’il est à portée de main.',
    },
    mother: {
      title: 'Maman, après la naissance',
      advice: 'Ne conduisez pas vous-même. Dites aux soignants quel jour vous avez accouché.',
    },
    newborn: {
      title: 'Nouveau-né',
      advice: 'Gardez bébé contre vous. Prenez son carnet de santé s’il est à portée de main.',
    },
    loss: {
      title: 'Après une perte ou un avortement',
      advice: 'Ne conduisez pas vous-même. Quoi qu’il se soit passé, vous méritez des soins.',
    },
  },
  signs: {
    bleeding: { title: 'Je perds du sang', detail: 'Par le vagin, même un peu' },
    headache: { title: 'J’ai très mal à la tête', detail: 'Une douleur forte, qui ne passe pas' },
    reducedMovement: { title: 'Bébé bouge moins', detail: 'Ou je ne le sens plus bouger' },
    convulsions: {
      title: 'Je fais une crise',
      detail: 'Convulsions : le corps se raidit et tremble',
    },
    fever: { title: 'J’ai de la fièvre', detail: 'Le corps chaud, des frissons' },
    blurredVision: { title: 'Je vois flou', detail: 'Ma vue se trouble ou je vois double' },
    abdominalPain: { title: 'J’ai très mal au ventre', detail: 'Une douleur forte ou soudaine' },
    vomiting: { title: 'Je vomis beaucoup', detail: 'Je ne garde ni eau ni repas' },
    fainting: { title: 'Je m’évanouis', detail: 'Je tombe ou je perds connaissance' },
    swelling: {
      title: 'Mon visage ou mes mains gonflent',
      detail: 'Paupières enflées, doigts serrés',
    },
    earlyContractions: {
      title: 'J’ai des contractions trop tôt',
      detail: 'Le ventre durcit encore et encore, avant le terme',
    },
    watersBreaking: {
      title: 'Je perds les eaux',
      detail: 'Un liquide coule, d’un coup ou peu à peu',
    },
    breathingDifficulty: { title: 'Je respire mal', detail: 'L’air me manque, même au repos' },
    heavyBleeding: { title: 'Je saigne beaucoup', detail: 'Ou de plus en plus' },
    feverWithWeakness: {
      title: 'J’ai de la fièvre et je suis faible',
      detail: 'Le corps chaud, du mal à me lever',
    },
    headacheWithBlurredVision: {
      title: 'J’ai très mal à la tête et je vois flou',
      detail: 'La douleur ne passe pas',
    },
    calfPain: { title: 'J’ai mal au mollet', detail: 'Il peut être chaud ou gonflé' },
    chestPain: { title: 'J’ai mal à la poitrine', detail: 'Ça serre, ou ça fait mal en respirant' },
    pelvicPain: {
      title: 'J’ai très mal au bas du ventre',
      detail: 'Une douleur forte ou qui augmente',
    },
    foulDischarge: { title: 'Mes pertes sentent mauvais', detail: 'Une odeur forte, inhabituelle' },
    newbornNotFeeding: { title: 'Bébé ne tète pas', detail: 'Il refuse le sein ou tète mal' },
    newbornConvulsions: {
      title: 'Bébé fait une crise',
      detail: 'Convulsions : il se raidit et tremble',
    },
    newbornFastBreathing: { title: 'Bébé respire vite', detail: 'Ou sa poitrine se creuse' },
    newbornNotMoving: { title: 'Bébé ne bouge pas', detail: 'Il est mou, difficile à réveiller' },
    newbornFever: { title: 'Bébé a de la fièvre', detail: 'Son corps est chaud' },
    newbornColdBody: { title: 'Bébé est froid', detail: 'Son corps est froid au toucher' },
    newbornJaundice: {
      title: 'Bébé est jaune dès le premier jour',
      detail: 'Sa peau ou le blanc de ses yeux',
    },
    newbornYellowPalms: {
      title: 'Ses mains ou ses pieds sont jaunes',
      detail: 'Les paumes ou la plante des pieds, à tout âge',
    },
  },
};
