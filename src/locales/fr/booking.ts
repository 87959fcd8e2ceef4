export const booking = {
  topics: {
    contraception: 'Contraception',
    sti: 'Infections (IST)',
    prenatal: 'Prénatal',
    advice: 'Conseil',
  },
  topicHints: {
    contraception: 'Choisir une méthode, ou en changer.',
    sti: 'Un doute, un symptôme, un dépistage.',
    prenatal: 'La grossesse et l’arrivée du bébé.',
    advice: 'Les règles, le corps, ou toute autre question.',
  },
  modes: { chat: 'Par\u00a0écrit', video: 'Vidéo', any: 'Les deux' },
  specialties: { midwife: 'Sage-femme', doctor: 'Médecin', counsellor: 'Écoute et conseil' },
  languages: { fr: 'Français', en: 'Anglais' },
  formerProfessional: { name: 'Ancien soignant', subject: 'Ce soignant' },
  minutes: '{{minutes}}\u00a0min',
  join: 'Rejoindre',
  book: 'Prendre rendez-vous',
  bookAgain: 'Reprendre rendez-vous',
  signInMessage:
    'Un compte permet de prendre rendez-vous. Le soignant ne voit jamais votre numéro.',
  consult: {
    title: 'Parler à un soignant',
    message: 'Par écrit ou en vidéo, en toute discrétion.',
    upcoming: 'À venir',
    past: 'Passés',
    showOlder: 'Voir les plus anciens',
    empty: {
      upcoming: {
        title: 'Aucun rendez-vous prévu',
        message: 'Vos demandes et vos rendez-vous s’afficheront ici.',
      },
      past: {
        title: 'Aucun rendez-vous passé',
        message: 'Après une consultation, vous retrouverez ici la note du soignant.',
      },
    },
  },
  filters: {
    title: 'Ma recherche',
    topic: 'De quoi voulez-vous parler ?',
    mode: 'Comment ?',
    anyModeChip: 'Mode',
    modeHint: 'L’écrit consomme très peu de données.',
    country: 'Dans quel pays ?',
    apply: 'Voir les soignants',
  },
  professionals: {
    nextSlot: 'Libre {{time}}',
    verified: 'Profil vérifié',
    privacy:
      'Le soignant voit votre surnom, votre tranche d’âge, le pays, la langue et le sujet. Jamais votre numéro ni votre adresse e-mail.',
    empty: {
      title: 'Personne n’est libre pour le moment',
      widenMode: 'Cherchez à la fois par écrit et en vidéo pour avoir plus de choix.',
      widenModeAction: 'Élargir ma recherche',
      widenOther: 'Essayez un autre sujet ou un autre pays, ou revenez plus tard.',
      widenOtherAction: 'Modifier ma recherche',
    },
  },
  slots: {
    days: 'Jour',
    chooseTime: 'Choisissez l’heure',
    showAllTimes: 'Voir toutes les heures',
    holdHint: 'L’heure choisie vous est réservée pendant 5\u00a0minutes.',
    held: 'Ce créneau vous est réservé encore {{minutes}}\u00a0min\u00a0{{seconds}}\u00a0s',
    holdExpired:
      'Ce créneau ne vous est plus réservé. Vous pouvez le demander s’il est encore libre.',
    startsSoon:
      'C’est dans moins de 2\u00a0heures : une fois la demande acceptée, vous ne pourrez plus annuler.',
    submit: 'Demander ce rendez-vous',
    empty: 'Plus aucun créneau disponible',
    emptyAction: 'Voir les autres soignants',
  },
  sent: {
    title: 'Demande envoyée',
    action: 'Voir mes rendez-vous',
  },
  states: {
    requested: 'En attente de réponse',
    confirmed: 'Confirmé',
    declined: 'Refusé',
    expired: 'Sans réponse',
    cancelled: 'Annulé',
    done: 'Terminé',
    no_show: 'Manqué',
  },
  explanations: {
    requested:
      '{{name}} a jusqu’à {{deadline}} pour répondre. Revenez dans Karité pour voir sa réponse.',
    confirmed: '{{name}} a accepté. Vous pourrez entrer 10\u00a0minutes avant l’heure.',
    declined:
      '{{name}} ne peut pas vous recevoir à cette heure. Vous pouvez choisir un autre moment.',
    expired: '{{name}} n’a pas pu répondre à temps. Vous pouvez choisir un autre moment.',
    cancelled: 'Ce rendez-vous est annulé.',
    member_cancelled: 'Vous avez annulé ce rendez-vous.',
    pro_cancelled: '{{name}} a dû annuler. Vous pouvez choisir un autre moment.',
    pro_unavailable: '{{name}} n’est plus disponible. Vous pouvez choisir un autre soignant.',
    pro_absent:
      'Vous étiez là. {{name}} n’a pas pu venir, et nous en sommes désolés. Vous pouvez reprendre rendez-vous.',
    done: 'La consultation est terminée.',
    no_show:
      'Le rendez-vous s’est fermé 15\u00a0minutes après l’heure prévue. Cela arrive : vous pouvez en prendre un autre.',
  },
  updates: {
    confirmed: 'Rendez-vous confirmé',
    declined: 'Demande non retenue',
    cancelled: 'Rendez-vous annulé',
    open: 'Voir',
  },
  detail: {
    title: 'Mon rendez-vous',
    ready: 'C’est l’heure : vous pouvez entrer.',
    outdated: 'L’heure de ce rendez-vous est passée. Il se mettra à jour au retour du réseau.',
    cancellableUntil: 'Annulation possible jusqu’à {{time}}.',
    note: 'Note du soignant',
    noNote: 'Le soignant n’a pas laissé de note.',
    transcript: 'Relire la conversation',
    notFound: 'Ce rendez-vous est introuvable',
  },
  cancellation: {
    requested: {
      action: 'Retirer ma demande',
      title: 'Retirer cette demande ?',
      confirm: 'Oui, retirer',
    },
    confirmed: {
      action: 'Annuler le rendez-vous',
      title: 'Annuler ce rendez-vous ?',
      confirm: 'Oui, annuler',
    },
    message: 'Le créneau sera proposé à quelqu’un d’autre.',
    keep: 'Non, garder',
  },
};

export const bookingErrors = {
  slot_unavailable: 'Ce créneau n’est plus disponible. Choisissez une autre heure.',
  booking_limit_reached:
    'Vous avez déjà 3 rendez-vous à venir. Annulez-en un, ou attendez qu’il soit passé.',
  booking_overlap: 'Vous avez déjà un rendez-vous à cette heure. Choisissez-en une autre.',
  service_not_offered: 'Ce soignant ne propose plus ce sujet dans ce pays. Choisissez-en un autre.',
  invalid_transition: 'Ce rendez-vous a changé entre-temps.',
  cancellation_too_late: 'On ne peut plus annuler moins de 2\u00a0heures avant le début.',
  booking_not_joinable: 'La consultation ouvre 10\u00a0minutes avant un rendez-vous confirmé.',
};
