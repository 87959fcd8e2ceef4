export const contraception = {
  title: 'Ma contraception',
  choose: 'Choisir ma méthode',
  change: 'Changer de méthode',
  stop: 'Je ne l’utilise plus',
  stopped: 'Méthode retirée, rappels arrêtés.',
  book: 'En parler à un soignant',
  missedPill: 'Un oubli ?',
  stiNote: 'Seul le préservatif protège aussi des\u00a0IST\u00a0et\u00a0du\u00a0VIH.',
  fertileWindowHidden:
    'Votre contraception contient des hormones, qui changent le cycle. Les jours fertiles ne peuvent donc pas être calculés.',
  empty: {
    title: 'Un rappel au bon moment',
    message:
      'Indiquez votre méthode. Karité vous rappelle, discrètement, quand la prendre ou la renouveler.',
  },
  pregnant: {
    title: 'En pause pendant la grossesse',
    message: 'Vous pouvez déjà choisir, avec un soignant, une méthode pour après.',
  },
  methods: {
    pill: {
      name: 'Pilule',
      advice: 'Lisez la notice, demandez conseil et utilisez un préservatif en attendant.',
    },
    injection: {
      name: 'Injection',
      advice: 'Elle vous protège tant que chaque injection est faite à temps.',
    },
    implant: {
      name: 'Implant',
      advice: 'Il vous protège plusieurs années. Un soignant peut le retirer quand vous voulez.',
    },
    copperIud: {
      name: 'Stérilet au\u00a0cuivre',
      advice:
        'Il vous protège plusieurs années, sans hormones. Un soignant peut le retirer quand vous voulez.',
    },
    hormonalIud: {
      name: 'Stérilet hormonal',
      advice: 'Il vous protège plusieurs années. Les règles deviennent souvent plus légères.',
    },
    condom: {
      name: 'Préservatif',
      advice: 'Utilisez-en un neuf à chaque rapport. Il n’y a pas de rappel à régler.',
    },
  },
  form: {
    title: 'Ma méthode',
    renewalDate: 'Date de renouvellement',
    renewalHint: 'C’est la date donnée par votre soignant, souvent écrite sur votre carnet.',
    errors: {
      required: 'Indiquez la date donnée par votre soignant.',
      tooFar: 'Cette date est trop lointaine pour cette méthode. Vérifiez votre carnet.',
    },
  },
  daily: {
    reminder: 'Rappel quotidien',
    enable: 'Me le rappeler chaque jour',
    off: 'Désactivé',
    offer: 'Activer un rappel chaque jour',
    time: 'Heure du rappel',
    timeHint: 'Choisissez un moment où vous avez le téléphone avec vous.',
    pill: {
      title: 'Ma pilule',
      question: 'Prise aujourd’hui ?',
      taken: 'Prise aujourd’hui, bravo !',
    },
    supplement: {
      title: 'Fer et acide folique',
      question: 'Pris aujourd’hui ?',
      taken: 'Pris aujourd’hui, bravo !',
    },
  },
  renewal: {
    reminder: 'Contraception à renouveler',
    dueOn: 'À renouveler\nle {{date}}',
    reminderHint: 'Un rappel 7 jours avant, puis la veille',
    done: 'Noter la prochaine date',
    soon: {
      title: 'Contraception à renouveler',
      message: 'Passez au centre de santé le {{date}} au plus tard.',
    },
    overdue: {
      title: 'La date de renouvellement est passée',
      message:
        'C’était le {{date}}. Vous n’êtes peut-être plus protégée : utilisez un préservatif et allez vite au centre de santé.',
    },
  },
};
