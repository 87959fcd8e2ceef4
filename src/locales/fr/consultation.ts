export const consultation = {
  title: 'Consultation',
  anonymousMember: 'La personne',
  until: 'Jusqu’à {{time}}',
  typing: '{{name}} écrit',
  showEarlier: 'Voir les messages précédents',
  presence: {
    online: 'En ligne',
    typing: 'Écrit…',
    away: 'Hors ligne',
    awaited: 'Pas encore là',
    connecting: 'Connexion…',
    ended: 'Conversation fermée',
  },
  connection: {
    offline: 'Vous êtes hors ligne. Vos messages partiront au retour du réseau.',
    lost: 'La connexion est coupée. Vos messages partiront à son retour.',
    outdated: 'Vous êtes hors ligne. Il peut manquer des messages.',
  },
  welcome: {
    member: {
      waiting: {
        title: 'Vous êtes au bon endroit',
        message: '{{name}} n’est pas encore là. Vous pouvez déjà lui écrire.',
      },
      started: { title: 'Prenez votre temps', message: 'Vous pouvez poser toutes vos questions.' },
    },
    pro: {
      waiting: {
        title: 'En attente de la personne',
        message: 'Si elle n’est pas là à {{time}}, le rendez-vous sera noté comme manqué.',
      },
      started: { title: 'La personne est arrivée', message: 'Cet échange reste entre vous deux.' },
    },
    slot: 'De {{start}} à {{end}}',
  },
  unavailable: {
    upcoming: { title: 'C’est un peu tôt', message: 'Vous pourrez entrer {{time}}.' },
    requested: {
      title: 'Rendez-vous pas encore confirmé',
      message: 'La conversation s’ouvre 10 minutes avant un rendez-vous confirmé.',
    },
    unknown: {
      title: 'Consultation introuvable',
      message: 'Elle n’existe plus, ou elle appartient à un autre compte.',
    },
  },
  ended: {
    title: 'Consultation terminée',
    message: 'Vous pouvez relire cet échange à tout moment.',
    missedTitle: 'La consultation n’a pas eu lieu',
    interruptedTitle: 'La consultation a été interrompue',
    rebook: 'Reprendre rendez-vous',
  },
  end: {
    action: 'Terminer',
    title: 'Terminer la consultation ?',
    message:
      'La conversation se ferme pour vous deux. Vous aurez 24 heures pour partager votre note.',
    confirm: 'Oui, terminer',
  },
  note: {
    open: 'Note',
    title: 'Note de visite',
    none: 'Aucune note partagée.',
    label: 'Vos conseils',
    placeholder: 'Ce qu’il faut retenir, quoi faire, quand revenir…',
    privateHint: 'Ce brouillon est privé. Vous le partagerez après la consultation.',
    shareHint:
      'La personne verra cette note dès que vous la partagez. Modifiable jusqu’à {{time}}.',
    saved: 'Brouillon enregistré',
    share: 'Partager la note',
    backToChat: 'Revenir à la conversation',
    write: 'Écrire la note',
    edit: 'Modifier la note',
    shared: 'Partagée',
    pending: 'En attente du réseau',
    unshared: 'Brouillon non partagé',
    awaited: 'Si {{name}} vous laisse une note, elle s’affichera ici.',
  },
  outboxFull: 'Trop de messages attendent le réseau. Celui-ci reste dans votre brouillon.',
  refused: {
    message: 'Un de vos messages n’a pas été remis : la conversation était fermée.',
    note: 'Une note n’a pas été partagée : le délai était passé.',
  },
  call: {
    open: 'Appel vidéo ou audio',
    available: 'Parler de vive voix',
    invitation: '{{name}} vous appelle',
    start: 'Appeler',
    answer: 'Répondre',
    choice: {
      title: 'Comment voulez-vous parler ?',
      speaker: {
        title: 'Haut-parleur',
        enabled: 'On peut entendre l’appel autour de vous.',
        disabled: 'Coupé : vous écoutez à l’oreille ou avec des écouteurs.',
      },
      video: { title: 'Avec la vidéo', cost: 'Environ 5 Mo par minute' },
      audio: { title: 'Voix seulement', cost: 'Environ 1 Mo par minute' },
    },
    status: {
      waiting: 'En attente d’une réponse…',
      connecting: 'Connexion de l’appel…',
      connected: 'Appel audio en cours',
      peerAudioOnly: 'La vidéo démarre si {{name}} l’active aussi',
      peerCameraOff: '{{name}} a coupé sa caméra',
      peerMuted: 'Son micro est coupé',
      peerOffersVideo: '{{name}} propose la vidéo',
    },
    controls: {
      mute: 'Couper le micro',
      unmute: 'Remettre le micro',
      disableCamera: 'Couper la caméra',
      enableCamera: 'Remettre la caméra',
      startVideo: 'Passer en vidéo',
      flipCamera: 'Changer de caméra',
      enableSpeaker: 'Mettre le haut-parleur',
      disableSpeaker: 'Couper le haut-parleur',
      hangUp: 'Raccrocher',
    },
    notice: {
      outcomes: {
        audio: '{{cause}} : on continue sans vidéo',
        chat: '{{cause}} : on continue par écrit',
      },
      local: {
        hang_up: 'Appel terminé',
        weak_network: 'Réseau faible',
        permission_denied: 'Micro ou caméra non autorisé',
        device_unavailable: 'Micro ou caméra indisponible',
        background: 'Vous avez quitté l’application',
      },
      peer: {
        hang_up: 'Appel terminé',
        weak_network: 'Réseau faible',
        permission_denied: '{{name}} n’a pas autorisé son micro ou sa caméra',
        device_unavailable: '{{name}} ne peut pas utiliser son micro ou sa caméra',
        background: '{{name}} a quitté l’application',
      },
      retry: { audio: 'Réessayer la vidéo', chat: 'Réessayer l’appel' },
      openSettings: 'Ouvrir les réglages',
    },
  },
};

export const consultationErrors = {};
