export const visits = {
  kinds: {
    prenatal: {
      name: 'Visite prénatale',
      title: 'Mes visites',
      next: 'Prochaine visite',
      upcoming: 'à planifier',
      showAll: 'Voir toutes les visites',
      lateStart:
        'Il n’est jamais trop tard pour commencer. À votre première visite, on fera aussi les examens du début.',
      footnote:
        'Huit visites sont conseillées. Si votre sage-femme donne d’autres dates, suivez les siennes.',
    },
    postnatal: {
      name: 'Visite après la naissance',
      title: 'Après la naissance',
      next: 'Prochaine visite',
      upcoming: 'à venir',
      showAll: 'Voir toutes les visites',
      lateStart: 'Pas encore vus par un soignant, bébé et vous ? Allez-y dès que vous le pouvez.',
      footnote: 'Quatre visites sont conseillées, pour vous et pour bébé, même si tout va bien.',
    },
    vaccination: {
      name: 'Vaccination',
      title: 'Vaccinations',
      next: 'Prochaine vaccination',
      upcoming: 'à venir',
      showAll: 'Voir toutes les vaccinations',
      lateStart:
        'Il manque un vaccin ? La plupart se rattrapent. Montrez le carnet au centre de santé.',
      footnote:
        'Ces dates sont des suggestions : suivez celles du carnet de santé de l’enfant. Dans certains districts, le vaccin contre le paludisme ajoute des visites.',
    },
  },
  additional: 'Autre visite',
  add: 'Ajouter une autre visite',
  progress: '{{doneCount}} sur {{totalCount}}',
  markDone: 'J’y suis allée',
  markedDone: 'Visite notée comme faite',
  catchUpReminder: 'Une vaccination à rattraper ?',
  bookletDecides: 'Suivez les dates du carnet de santé.',
  checkBooklet: 'Des vaccinations passées ne sont pas notées. Vérifiez le carnet de santé.',
  elapsed: { title: 'Des visites déjà faites ?', subtitle: 'Notez celles de votre carnet.' },
  status: {
    done: 'faite',
    today: 'aujourd’hui',
    planned_one: 'demain',
    planned_other: 'dans {{count}} jours',
    unconfirmed: 'à confirmer',
    due: 'à faire',
  },
  dates: {
    planned: '{{day}} à {{time}}',
    target: 'Vers le {{day}}',
    deadline: 'Avant le {{day}}',
    due: 'Dès que possible',
  },
  form: {
    description: 'À cette visite',
    date: 'Date',
    time: 'Heure',
    remindersOn: 'Un rappel 24 h avant, puis 2 h avant.',
    remindersOff: 'Les rappels de visite sont coupés dans vos réglages.',
    done: 'Cette visite est faite',
    place: 'Lieu (facultatif)',
    placePlaceholder: 'Nom du centre de santé',
    note: 'Note (facultative)',
    notePlaceholder: 'Une question à poser, un conseil reçu…',
    delete: 'Supprimer cette visite',
    deleted: 'Visite supprimée',
    errors: {
      beforeStart: 'Choisissez une date à partir du {{date}}.',
      doneInFuture: 'Cette date n’est pas encore arrivée : la visite ne peut pas être déjà faite.',
      tooFar: 'Cette date est trop lointaine. Vérifiez le mois et l’année.',
    },
  },
  contacts: {
    prenatalWeek12: {
      title: 'Visite 1',
      description:
        'Avant 12 semaines. Groupe sanguin, anémie, urines, tests du VIH, de la syphilis et de l’hépatite B. Fer, acide folique, moustiquaire et vaccin contre le tétanos.',
    },
    prenatalWeek20: {
      title: 'Visite 2',
      description:
        'À 20 semaines. Échographie, à faire avant 24 semaines, et protection contre le paludisme.',
    },
    prenatalWeek26: {
      title: 'Visite 3',
      description:
        'À 26 semaines. Contrôle de l’anémie et des urines, protection contre le paludisme.',
    },
    prenatalWeek30: {
      title: 'Visite 4',
      description: 'À 30 semaines. Tension, croissance de bébé et protection contre le paludisme.',
    },
    prenatalWeek34: {
      title: 'Visite 5',
      description:
        'À 34 semaines. Tension et urines. Vous préparez l’accouchement avec la sage-femme.',
    },
    prenatalWeek36: {
      title: 'Visite 6',
      description: 'À 36 semaines. Contrôle de l’anémie et de la position de bébé.',
    },
    prenatalWeek38: {
      title: 'Visite 7',
      description:
        'À 38 semaines. Tension et cœur de bébé. On vous explique les signes du travail.',
    },
    prenatalWeek40: {
      title: 'Visite 8',
      description:
        'À 40 semaines. Dernier contrôle. Si bébé n’est pas né, il faut revenir à 41\u00a0semaines.',
    },
    postnatalDay1: {
      title: 'Visite 1',
      description:
        'Dans les 24 heures. Vos saignements et votre tension. La respiration, la chaleur et les tétées de bébé.',
    },
    postnatalDay3: {
      title: 'Visite 2',
      description:
        '2 à 3 jours après la naissance. Le cordon, la couleur de la peau et les tétées de bébé. Vos saignements et votre température.',
    },
    postnatalWeek1: {
      title: 'Visite 3',
      description:
        '7 à 14 jours après la naissance. Le poids de bébé, l’allaitement, votre cicatrisation et votre moral.',
    },
    postnatalWeek6: {
      title: 'Visite 4',
      description:
        'À 6 semaines. Un examen pour vous et pour bébé. Vous pouvez parler de contraception.',
    },
    vaccinationBirth: {
      title: 'À la naissance',
      description: 'Les premiers vaccins, à la maternité ou dans les jours qui suivent.',
    },
    vaccinationWeek6: {
      title: 'À 6 semaines',
      description: 'La première de trois visites. Emportez le carnet de bébé.',
    },
    vaccinationWeek10: {
      title: 'À 10 semaines',
      description: 'La deuxième des trois visites. Demandez la date de la suivante.',
    },
    vaccinationWeek14: {
      title: 'À 14 semaines',
      description: 'La dernière des trois visites. Faites vérifier qu’il ne manque aucune dose.',
    },
    vaccinationMonth2: {
      title: 'À 2 mois',
      description: 'La première de trois visites. Emportez le carnet de bébé.',
    },
    vaccinationMonth3: {
      title: 'À 3 mois',
      description: 'La deuxième des trois visites. Demandez la date de la suivante.',
    },
    vaccinationMonth4: {
      title: 'À 4 mois',
      description: 'La dernière des trois visites. Faites vérifier qu’il ne manque aucune dose.',
    },
    vaccinationMonth9: {
      title: 'À 9 mois',
      description: 'De nouveaux vaccins. Profitez-en pour faire peser bébé.',
    },
    vaccinationMonth15: {
      title: 'À 15 mois',
      description: 'Les vaccins de la deuxième année. Faites vérifier qu’il n’en manque aucun.',
    },
  },
};
