export const sync = {
  offline: 'Vous êtes hors ligne.',
  failed: 'La sauvegarde en ligne n’a pas marché.',
  pending_one: '{{count}} changement attend sur ce téléphone.',
  pending_other: '{{count}} changements attendent sur ce téléphone.',
  rejected_one:
    '{{count}} changement n’a pas pu être sauvegardé en ligne. Il reste sur ce téléphone.',
  rejected_other:
    '{{count}} changements n’ont pas pu être sauvegardés en ligne. Ils restent sur ce téléphone.',
  rejectedTag: 'Non sauvegardé',
  clock: {
    title: 'Vérifiez la date du téléphone',
    message:
      'La date ou l’heure semble fausse. Corrigez-la pour avoir des prévisions et des rappels justes.',
  },
  damaged: {
    title: 'Une donnée est abîmée sur ce téléphone',
    member:
      'Ce qui était sauvegardé dans votre compte revient avec le réseau. Vérifiez vos dernières saisies.',
    guest: 'Le reste est intact. Vérifiez votre suivi et notez à nouveau ce qui manque.',
  },
  unreadable: {
    title: 'Vos données ne s’ouvrent pas',
    message:
      'Impossible de les déverrouiller. Rien n’a été effacé. Redémarrez le téléphone, puis réessayez.',
    erase: 'Effacer et recommencer',
    eraseWarning:
      'Ce qui est sauvegardé dans un compte reviendra à la connexion. Ce qui était seulement sur ce téléphone sera perdu.',
    confirmErase: 'Effacer',
  },
};
