export const cycle = {
  logPeriod: 'Noter mes règles',
  editPeriod: 'Compléter ces règles',
  estimate: 'estimation',
  notContraception: 'Ce suivi n’est pas une contraception.',
  ring: {
    periodIn: 'Règles dans',
    around: 'vers le {{date}}',
    period: 'Règles',
    day: 'Jour {{day}}',
    nextAround: 'les prochaines vers le\u00a0{{date}}',
    expected: 'Règles prévues',
    today: 'aujourd’hui',
    expectedOn: 'Prévues le {{date}}',
    daysLate_one: '{{count}} jour de\u00a0retard',
    daysLate_other: '{{count}} jours de\u00a0retard',
    fertileToday: 'Jour probablement fertile',
  },
  noPrediction: {
    noEntries: {
      title: 'Commencez à suivre votre cycle ou votre grossesse',
      message: 'Une seule date suffit, même sans réseau.',
    },
    noEntriesUnder15: {
      title: 'Commencez à suivre votre cycle',
      message: 'Notez le premier jour de vos règles pour savoir quand elles reviendront.',
    },
    pregnant: {
      title: 'Prévisions en pause',
      message:
        'Il n’y a pas de règles pendant la grossesse. Si vous saignez, allez tout de suite au centre de santé.',
    },
    afterPregnancy: {
      title: 'Prévisions en pause',
      message: 'Elles reprendront quand vous noterez vos prochaines règles.',
    },
    lastPeriodTooOld: {
      title: 'Pas de prévision pour le moment',
      message:
        'Vos dernières règles notées ont plus de 90 jours. Notez les plus récentes. Si elles ne sont pas revenues, parlez à un soignant.',
    },
  },
  advice: {
    book: 'Parler à un soignant',
    late: {
      title: 'Un retard d’une semaine ou plus',
      message:
        'Cela arrive. Si vous avez eu un rapport, faites un test de grossesse ou demandez conseil.',
    },
    lateUnder15: {
      title: 'Un retard d’une semaine ou plus',
      message:
        'Les premières années, les règles sont souvent irrégulières. Un soignant peut vous répondre, sans vous juger.',
    },
    long: {
      title: 'Vos cycles sont longs',
      message:
        'Ils durent plus de 45 jours. Les prévisions en tiennent compte, mais il vaut mieux consulter.',
    },
    short: {
      title: 'Vos cycles sont courts',
      message:
        'Ils durent moins de 21 jours. Les prévisions en tiennent compte, mais il vaut mieux consulter.',
    },
  },
  missedEntry: {
    title: 'Des règles non notées ?',
    message:
      'Beaucoup de temps a passé entre vos règles du {{start}} et celles du {{end}}. Cet écart ne compte pas dans les prévisions.',
    add: 'Ajouter ces règles',
    dismiss: 'Non, rien ne manque',
  },
  calendar: {
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    notContraception:
      'Une grossesse reste possible les autres jours. Ce calendrier n’est pas une contraception.',
  },
  marks: {
    logged: { legend: 'Règles', description: 'règles' },
    predicted: { legend: 'Prévues', description: 'règles prévues' },
    fertile: { legend: 'Fertile', description: 'jour fertile' },
    ovulation: { legend: 'Ovulation', description: 'jour fertile, ovulation' },
  },
  hygiene: { title: 'Hygiène des règles', subtitle: 'Se lit même sans réseau' },
  flows: { light: 'Léger', medium: 'Moyen', heavy: 'Abondant' },
  symptoms: {
    cramps: 'Mal au ventre',
    headache: 'Mal à la tête',
    backPain: 'Mal au dos',
    fatigue: 'Fatigue',
    nausea: 'Nausées',
    tenderBreasts: 'Seins sensibles',
    moodChanges: 'Humeur changeante',
    acne: 'Boutons',
  },
  form: {
    title: 'Mes règles',
    startDate: 'Premier jour',
    endDate: 'Dernier jour',
    noEndHint: 'Pas encore finies ? Vous le noterez plus tard.',
    longPeriodHint: '{{count}} jours. Au-delà de 8 jours, parlez-en à un soignant.',
    clearEndDate: 'Elles ne sont pas finies',
    flow: 'Saignement',
    heavyFlowHint: 'Si votre protection est trempée en quelques heures, parlez-en à un soignant.',
    symptoms: 'Ce que vous ressentez',
    delete: 'Supprimer ces règles',
    deleted: 'Règles supprimées.',
    errors: {
      futureStart: 'Le premier jour ne peut pas être dans le futur.',
      endBeforeStart: 'Le dernier jour ne peut pas être avant le premier.',
      tooLong:
        'Cela fait plus de 20 jours. Vérifiez les dates. Si vous saignez aussi longtemps, allez au centre de santé.',
      overlap:
        'Des règles sont déjà notées à ces dates. Touchez-les dans le calendrier pour les modifier.',
    },
  },
  extension: {
    title: 'Les mêmes règles ?',
    message:
      'Vos dernières règles ont commencé le {{date}}, peu de jours avant. Le saignement s’arrête parfois, puis reprend.',
    extend: 'Oui, ce sont les mêmes',
    keepSeparate: 'Non, de nouvelles règles',
  },
  history: {
    title: 'Mon historique',
    subtitle: 'Vos cycles, mois après mois',
    nextPeriod: 'Prochaines règles',
    expectedPeriod: 'Règles attendues',
    likelyRange: 'Entre le {{start}} et le {{end}}',
    cycleLength: 'Cycle d’environ {{count}} jours',
    chartTitle: 'Durée de vos cycles, en jours',
    chartEmpty: 'Le graphique apparaîtra quand vous aurez noté vos règles deux fois.',
    excludedHint: 'En pointillé : un écart inhabituel, qui ne compte pas dans les prévisions.',
    loggedPeriods: 'Règles notées',
    noEndDate: 'Fin non notée',
    empty: {
      title: 'Rien de noté pour le moment',
      message: 'Vos règles et la durée de vos cycles s’afficheront ici.',
    },
  },
  settings: {
    title: 'Réglages du cycle',
    cycleLength: 'Durée habituelle du cycle',
    cycleLengthHint: 'Du premier jour des règles au premier jour des suivantes.',
    periodLength: 'Durée habituelle des règles',
    explanation:
      'Ces durées servent au début. Ensuite, Karité calcule avec vos trois derniers cycles.',
    remindPeriod: 'Rappel des règles',
    remindPeriodHint: '2 jours avant, à 8 h',
    remindFertile: 'Rappel des jours fertiles',
    remindFertileHint: 'Le premier jour, à 8 h',
  },
};
