export const settings = {
  title: 'Réglages',
  signOut: {
    member: {
      action: 'Me déconnecter',
      title: 'Vous déconnecter ?',
      message:
        'Vos données seront effacées de ce téléphone. Ce qui est sauvegardé dans votre compte y reste.',
      confirm: 'Oui, me déconnecter',
    },
    guest: {
      action: 'Effacer mes données',
      title: 'Tout effacer ?',
      message:
        'Sans compte, votre suivi existe seulement sur ce téléphone. Il sera perdu pour de bon.',
      confirm: 'Oui, tout effacer',
    },
    unsynced_one: '{{count}} changement n’est pas encore sauvegardé en ligne. Il sera perdu.',
    unsynced_other:
      '{{count}} changements ne sont pas encore sauvegardés en ligne. Ils seront perdus.',
  },
};
