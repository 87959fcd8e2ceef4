export const reminders = {
  title: 'Mes rappels',
  notification: 'Vous avez un rappel',
  next: 'Prochain rappel',
  due: 'En ce moment',
  upcoming: 'À venir',
  firesAt: 'Rappel : {{time}}',
  everyDay: 'Chaque jour à {{time}}',
  neutralHint: 'Hors de l’application, un rappel dit seulement\n« Vous avez un rappel ».',
  titles: {
    period: 'Vos règles approchent',
    fertile: 'Début des jours fertiles',
    booking: 'Votre rendez-vous',
  },
  empty: {
    title: 'Aucun rappel pour le moment',
    message: 'Notez vos règles ou prenez un rendez-vous : vos rappels s’afficheront ici.',
  },
  permission: {
    title: 'Les notifications sont coupées',
    message: 'Vos rappels s’affichent seulement dans l’application.',
    undetermined: 'Activer les notifications',
    denied: 'Ouvrir les réglages du téléphone',
  },
};
