export const cardLookup = {
  title: 'Lire une carte',
  introduction: {
    title: 'Avec l’accord de la personne',
    message: 'Demandez-lui d’ouvrir sa carte et de toucher « Partager ma carte ».',
  },
  code: {
    label: 'Code de la carte',
    hint: '{{length}} lettres et chiffres, avec ou sans espaces.',
    empty: 'Saisissez le code écrit sur la carte.',
    invalidCharacter: 'Un code ne contient jamais « {{character}} ». Vérifiez ce caractère.',
    wrongLength: 'Le code a {{expected}} caractères. Vous en avez saisi {{actual}}.',
  },
  readTag: 'Lire un badge NFC',
  submit: 'Voir la carte',
  result: {
    title: 'Carte de santé partagée',
    selfReported:
      'La personne a noté ces informations elle-même. Vérifiez le groupe sanguin avant tout acte.',
    accessRecorded: 'Elle voit votre nom et l’heure de cette lecture.',
    next: 'Lire une autre carte',
  },
};

export const cardLookupErrors = {
  card_not_shared:
    'Aucune carte partagée n’a ce code. Sur le téléphone de la personne, vérifiez le code et le partage.',
  card_code_outdated: 'Votre code a changé sur un autre téléphone. Réessayez avec le nouveau.',
  card_code_duplicated:
    'Un autre compte a utilisé ce code. Touchez « Changer de code », puis partagez à nouveau.',
};
