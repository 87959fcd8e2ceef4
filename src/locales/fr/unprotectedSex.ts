export const unprotectedSex = {
  title: 'Après un rapport',
  planTitle: 'Que faire ?',
  link: {
    title: 'Après un rapport non protégé ou forcé',
    detail: 'Il y a des solutions. Chaque heure compte.',
  },
  question: 'C’était quand ?',
  reassurance: 'Quoi qu’il se soit passé, vous méritez de l’aide, sans jugement.',
  nothingStored: 'Votre réponse n’est ni enregistrée ni envoyée.',
  answers: {
    within24Hours: { title: 'Il y a moins d’un jour', detail: 'Moins de 24 heures' },
    within72Hours: { title: 'Il y a 1 à 3 jours', detail: 'Entre 24 et 72 heures' },
    within120Hours: { title: 'Il y a 4 ou 5 jours', detail: 'Entre 72 et 120 heures' },
    over120Hours: { title: 'Il y a plus de 5 jours', detail: 'Même si c’est ancien' },
    unknown: { title: 'Je ne sais pas', detail: 'Ou c’est arrivé plusieurs fois' },
  },
  destinations: {
    hivProphylaxis: {
      title: 'Allez maintenant au centre de santé ou à l’hôpital',
      message:
        'N’attendez pas un rendez-vous, même la nuit. Si c’est difficile à dire, montrez cet écran.',
    },
    emergencyContraception: {
      title: 'Allez maintenant à la pharmacie ou au centre de santé',
      message:
        'N’attendez pas un rendez-vous. Dites quel jour c’était : cela compte pour choisir la méthode.',
    },
    testing: {
      title: 'Allez au centre de santé dès aujourd’hui',
      message: 'Il n’est jamais trop tard pour faire des tests, recevoir des soins et en parler.',
    },
  },
  availability: {
    available: 'Encore possible',
    expiring: 'Possible, faites vite',
    unknown: 'Peut-être encore possible',
    expired: 'Le délai est passé',
  },
  treatments: {
    hivProphylaxis: {
      title: 'Éviter le VIH',
      message:
        'Au centre de santé, demandez le traitement d’urgence contre le VIH (PPE). Plus il commence tôt, mieux il protège : l’idéal est dans les 24 heures.',
      expiredMessage:
        'Passé ce délai, le traitement d’urgence n’est plus proposé. Cela ne veut pas dire que vous avez le VIH : seul un test peut le dire, et le VIH se traite.',
      timeLimit: 'Au plus tard 72 heures (3 jours) après le rapport',
    },
    emergencyContraception: {
      title: 'Éviter une grossesse',
      message:
        'Demandez la contraception d’urgence (« pilule du lendemain ») à la pharmacie ou au centre de santé. Plus tôt elle est prise, mieux elle marche. Ce n’est pas un avortement.',
      expiredMessage:
        'Cela ne veut pas dire que vous êtes enceinte. Une sage-femme peut faire le point avec vous et répondre à vos questions.',
      timeLimit: 'Au plus tard 120 heures (5 jours) après le rapport',
    },
  },
  testing: {
    title: 'Faire des tests',
    message:
      'Demandez un test pour le VIH et les autres infections, même sans aucun signe. On vous dira quand le refaire. Si vos règles sont en retard, faites un test de grossesse.',
  },
  support: {
    title: 'Si c’était forcé, ce n’est pas votre faute',
    message:
      'Vous pouvez demander des soins, même sans porter plainte. Parlez-en à une personne de confiance, ou appelez un de ces numéros. En cas de blessure ou de danger, appelez tout de suite.',
  },
};
