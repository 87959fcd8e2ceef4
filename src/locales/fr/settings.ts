export const settings = {
  title: 'Réglages',
  sections: { privacy: 'Ma vie privée', preferences: 'Mes préférences', data: 'Mes données' },
  language: 'Langue',
  notice: 'Qui voit mes données ?',
  version: 'Karité, version {{appVersion}}',
  profile: {
    title: 'Mon profil',
    nickname: 'Surnom (facultatif)',
    nicknameHint: 'Les soignants le voient. Inutile de mettre votre vrai nom.',
    name: 'Nom',
    nameHint: 'Ce nom est vérifié. Pour le changer, contactez l’équipe Karité.',
    country: 'Pays',
    countryHint: 'Pour vous donner les bons numéros d’urgence.',
    ageBand: 'Âge',
  },
  tracking: {
    title: 'Afficher le suivi',
    enabled: 'Sur l’accueil et dans l’onglet Suivi.',
    disabled: 'Il est masqué. Rien n’est effacé.',
  },
  notifications: {
    title: 'Notifications',
    hint: 'Rappels et conseils',
    granted: 'Notifications autorisées',
    visits: 'Visites et vaccins',
    visitsHint: '24 h et 2 h avant',
    bookings: 'Consultations',
    bookingsHint: '24 h et 10 min avant',
    contraception: 'Contraception',
    contraceptionHint: 'Régler mon rappel',
  },
  identifier: {
    title: 'Numéro ou e-mail',
    message: 'Indiquez le nouveau. L’ancien n’ouvrira plus votre compte.',
    changed: 'C’est changé. Utilisez-le pour vous connecter.',
  },
  pin: {
    enabled: 'Activé',
    disabled: 'Pas encore activé',
    lockNow: 'Verrouiller maintenant',
    activeTitle: 'Votre code vous protège',
    change: 'Changer le code',
    changeHint: 'Déconnecte vos autres appareils.',
    offline:
      'Il faut du réseau pour choisir, changer ou retirer le code, car il protège aussi votre compte.',
    saved: 'Votre code secret est enregistré.',
    removed: 'Le code secret est retiré.',
    remove: {
      header: 'Retirer le code',
      message: 'Ensuite, toute personne qui a ce téléphone pourra voir vos données.',
    },
    enableBiometrics: {
      header: 'Empreinte ou visage',
      message: 'Ensuite, tout doigt ou visage connu de ce téléphone ouvrira Karité.',
    },
    biometrics: {
      title: 'Empreinte ou visage',
      warning: 'Attention : un proche enregistré sur ce téléphone pourra aussi ouvrir Karité.',
    },
    serverPin: {
      title: 'Entrez le dernier code choisi',
      message: 'Le réseau a coupé ce jour-là, mais votre compte l’a bien reçu.',
    },
  },
  switchPerson: {
    title: 'Changer de personne',
    hint: 'Pour revenir, choisissez « Espace {{number}} ».',
  },
  devices: {
    title: 'Appareils connectés',
    message: 'Ces appareils ont accès à votre compte. Déconnectez ceux qui ne sont pas à vous.',
    current: 'Ce téléphone',
    unnamed: 'Téléphone',
    signedIn: 'Connecté le {{date}}',
    lastUsed: 'Utilisé {{day}}',
    revoke: 'Déconnecter',
    confirmTitle: 'Déconnecter « {{name}} » ?',
    confirmMessage: 'Cet appareil sera déconnecté dès qu’il aura du réseau.',
    confirm: 'Oui, le déconnecter',
  },
  export: {
    action: 'Exporter mes données',
    header: 'Exporter',
    title: 'Une copie de toutes vos données',
    message: 'Un seul fichier, à envoyer où vous voulez.',
    warning:
      'Ce fichier n’a pas de code : toute personne qui le trouve peut le lire. Évitez de le garder sur un téléphone partagé.',
    facts: {
      device: {
        title: 'De ce téléphone',
        text: 'Votre profil, vos réglages et tout ce que vous avez noté.',
      },
      server: {
        title: 'De votre compte',
        text: 'Vos rendez-vous, vos messages et tout ce que garde notre serveur.',
      },
    },
    share: 'Créer et partager le fichier',
    offline: {
      message:
        'Le fichier contiendra seulement ce qui est sur ce téléphone. Pour une copie complète, recommencez avec du réseau.',
      confirm: 'Exporter cette partie',
    },
  },
  deletion: {
    header: 'Tout supprimer',
    title: 'C’est définitif',
    account: {
      action: 'Supprimer mon compte',
      message: 'Personne ne pourra retrouver vos données.',
      confirmTitle: 'Supprimer votre compte ?',
    },
    guest: {
      action: 'Effacer mes données',
      message: 'Sans compte, vos données existent seulement sur ce téléphone.',
      confirmTitle: 'Effacer vos données ?',
    },
    facts: {
      device: {
        title: 'Sur ce téléphone, tout de suite',
        text: 'Vos données, vos rappels et vos téléchargements sont effacés.',
      },
      proServerText:
        'Votre profil y est effacé. Les membres gardent vos messages et vos notes, sans votre nom.',
      bookings: {
        title: 'Vos rendez-vous',
        text: 'Ils sont annulés, et votre compte se ferme sur tous vos appareils.',
      },
      server: {
        title: 'Notre serveur, sous 30 jours',
        text: 'Tout y est effacé. Votre numéro ou votre e-mail redevient libre.',
      },
    },
    offline:
      'Vous êtes hors ligne. Vos données seront effacées ici tout de suite, et la demande partira avec le réseau.',
    exportFirst: 'Garder une copie',
    confirmMessage: 'Vous ne pourrez pas revenir en arrière.',
    confirm: 'Oui, tout supprimer',
  },
  signOut: {
    action: 'Me déconnecter',
    title: 'Vous déconnecter ?',
    message:
      'Vos données seront effacées de ce téléphone. Ce qui est sauvegardé dans votre compte y reste.',
    confirm: 'Oui, me déconnecter',
    noPin:
      'Sans code secret, toute personne qui reçoit vos SMS ou vos e-mails peut ouvrir votre compte.',
    unsynced_one: '{{count}} changement n’est pas encore sauvegardé en ligne. Il sera perdu.',
    unsynced_other:
      '{{count}} changements ne sont pas encore sauvegardés en ligne. Ils seront perdus.',
  },
};
