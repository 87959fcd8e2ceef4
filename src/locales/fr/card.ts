export const card = {
  title: 'Ma carte',
  name: 'Carte de santé',
  signIn: 'Avec un compte, vous avez une carte à montrer au centre de santé, même sans réseau.',
  hint: 'Montrez-la au centre de santé, même sans réseau. Le QR ne contient que votre code.',
  qrCode: 'Code QR de votre carte',
  spokenCode: 'Code de la carte : {{characters}}',
  fields: {
    bloodGroup: 'Groupe sanguin',
    dueDate: 'Naissance prévue',
    lastVisitAt: 'Dernière visite',
  },
  selfReported: '{{bloodGroup}} (déclaré)',
  noBloodGroup: 'Non indiqué',
  noVisit: 'Aucune notée',
  bloodGroup: {
    add: 'Ajouter mon groupe sanguin',
    edit: 'Corriger mon groupe sanguin',
    title: 'Mon groupe sanguin',
    question: 'Le connaissez-vous ?',
    message: 'Regardez sur votre carnet de santé ou sur un résultat d’analyse.',
  },
  share: {
    inactive: {
      title: 'En consultation ?',
      message:
        'Un professionnel vérifié pourra lire votre carte avec son code, pendant {{minutes}}\u00a0min.',
      action: 'Partager ma carte',
    },
    active: {
      title: 'Carte partagée',
      message: 'Donnez votre code ou votre badge au professionnel. Il ne voit que cette carte.',
      action: 'Arrêter le partage',
    },
    remaining: 'Le partage s’arrête dans {{minutes}}\u00a0min.',
  },
  accesses: {
    title: 'Qui a lu ma carte',
    emptyTitle: 'Personne pour le moment',
    emptyMessage: 'Chaque lecture s’affichera ici.',
    deletedAccount: 'Compte supprimé',
    showMore: 'Voir les plus anciennes',
    offline: 'Cette liste se mettra à jour au retour du réseau.',
  },
  tag: {
    title: 'Mon badge NFC',
    message:
      'Gardez votre code sur un porte-clés ou un autocollant NFC. Rien d’autre n’y est écrit.',
    writtenOn: 'Votre code est sur un badge depuis le {{date}}.',
    write: 'Écrire sur un badge',
    writeAgain: 'Écrire sur un autre badge',
    unsupported: 'Ce téléphone n’a pas le NFC. Montrez le QR ou dictez votre code : cela suffit.',
  },
  openSettings: 'Ouvrir les réglages',
  scanCancelled: 'Annulé. Le badge n’a pas changé.',
  systemSheet: { prompt: 'Tenez le badge contre le haut du téléphone.' },
  scan: {
    waiting: {
      title: 'Approchez le badge',
      message: 'Tenez-le contre le dos du téléphone, sans bouger.',
    },
    written: {
      title: 'Votre badge est prêt',
      message: 'Il ne contient que votre code. Si vous le perdez, changez de code.',
    },
    disabled: {
      title: 'Le NFC est désactivé',
      message: 'Activez-le dans les réglages du téléphone, puis réessayez.',
    },
    missing: {
      title: 'Le NFC n’est pas disponible',
      message: 'Utilisez le code écrit sur la carte : cela suffit.',
    },
    timeout: {
      title: 'Aucun badge trouvé',
      message: 'Retirez la coque, puis faites glisser le badge lentement sur le dos du téléphone.',
    },
    readOnly: {
      title: 'Ce badge est verrouillé',
      message: 'On ne peut plus écrire dessus. Essayez avec un autre badge.',
    },
    unformatted: {
      title: 'Ce badge n’est pas reconnu',
      message: 'Il n’est pas formaté pour ce téléphone. Réessayez, ou prenez un autre badge.',
    },
    tooSmall: {
      title: 'Ce badge manque de place',
      message: 'Le code ne tient pas dessus. Essayez avec un autre badge.',
    },
    connectionLost: {
      title: 'Le contact a été perdu',
      message: 'Réessayez en tenant le badge immobile quelques secondes.',
    },
    outdatedCode: {
      title: 'Écrivez le badge à nouveau',
      message: 'Votre code vient de changer, et le badge a reçu l’ancien.',
    },
    noCode: {
      title: 'Pas de code sur ce badge',
      message: 'Saisissez le code affiché sur le téléphone de la personne.',
    },
  },
  replacement: {
    action: 'Changer de code',
    question: 'Changer de code ?',
    message:
      'C’est utile si vous avez perdu votre badge. Dès que ce téléphone a du réseau, l’ancien code ne marche plus et le partage s’arrête. Il faudra écrire le nouveau code sur votre badge.',
    confirm: 'Oui, changer',
    done: 'Votre carte a un nouveau code.',
  },
  codeChange: {
    title: 'Le code a changé',
    message:
      'La carte a pris le code de votre autre téléphone. {{code}} ne marche plus : s’il est sur un badge, écrivez-y le nouveau.',
  },
};
