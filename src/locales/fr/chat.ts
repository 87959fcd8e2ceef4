export const chat = {
  messages: 'Messages',
  input: 'Votre message',
  send: 'Envoyer',
  ownAuthor: 'Vous',
  showLatest: 'Aller au dernier message',
  remaining_one: 'Encore {{count}} caractère',
  remaining_other: 'Encore {{count}} caractères',
  excess_one: '{{count}} caractère de trop',
  excess_other: '{{count}} caractères de trop',
  delivery: { pending: 'En attente', sent: 'Envoyé', failed: 'Non remis' },
};
