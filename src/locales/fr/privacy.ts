export const privacy = {
  pin: {
    header: 'Code secret',
    enter: 'Entrez votre code secret',
    reason: 'Pour vérifier que c’est bien vous.',
    choose: {
      title: 'Choisissez 4 chiffres',
      message: 'Évitez votre année de naissance et le code du téléphone.',
    },
    repeat: { title: 'Encore une fois', message: 'Tapez le même code pour confirmer.' },
    guessable: 'Ce code est trop facile à deviner. Prenez d’autres chiffres.',
    mismatch: 'Les deux codes sont différents. Recommencez.',
    progress_one: '{{count}} chiffre sur {{total}}',
    progress_other: '{{count}} chiffres sur {{total}}',
    deleteDigit: 'Effacer le dernier chiffre',
    waitSeconds: 'Trop d’essais. Réessayez dans {{seconds}} s.',
    waitMinutes: 'Trop d’essais. Réessayez dans {{minutes}} min.',
    waitHours: 'Trop d’essais. Réessayez dans {{hours}} h.',
  },
  offer: {
    title: 'Ce téléphone est partagé ?',
    message: 'Un code à 4 chiffres garde vos données rien que pour vous.',
    facts: {
      lock: {
        title: 'Karité se verrouille',
        text: 'Le code est demandé à l’ouverture, et après 5 minutes hors de l’application.',
      },
      sim: {
        title: 'La carte SIM ne suffit plus',
        text: 'Il faut aussi le code pour ouvrir votre compte ailleurs.',
      },
      memory: {
        title: 'Retenez-le bien',
        text: 'Personne ne peut le retrouver. Sans lui, vos données restent fermées.',
      },
    },
    accept: 'Choisir mon code',
    decline: 'Plus tard',
  },
  lock: {
    otherPerson: 'Autre personne',
    biometricKey: 'Ouvrir avec l’empreinte ou le visage',
    biometricPrompt: 'Ouvrir Karité',
    biometricFailure: 'Cela n’a pas marché. Utilisez votre code.',
  },
  forgotten: {
    action: 'Code oublié ?',
    header: 'Code oublié',
    title: 'Personne ne peut le retrouver',
    lossTitle: 'Ce que vous perdez',
    retry: 'Essayer encore',
    confirm: 'Oui, continuer',
    guest: {
      message:
        'C’est ce qui protège cet espace. Sans le code, on peut seulement l’effacer et repartir de zéro.',
      loss: 'Tout ce qui a été noté dans cet espace. Il n’en existe aucune copie.',
      action: 'Tout effacer et recommencer',
      warning:
        'Tout cet espace sera perdu pour de bon. S’il n’est pas à vous, choisissez plutôt « Autre personne ».',
    },
    member: {
      message: 'Pour repartir de zéro, reconnectez-vous, puis choisissez « Je n’ai pas ce code ».',
      loss: 'Le compte et tout son contenu seront supprimés 30 jours plus tard. D’ici là, le bon code permet de tout retrouver.',
      action: 'Fermer la session',
      warning:
        'Rien n’est encore effacé. Pour revenir, il faudra du réseau, un code par SMS ou e-mail, et le code secret.',
    },
    pro: {
      message: 'Demandez à l’équipe Karité de retirer votre code, puis reconnectez-vous.',
      loss: 'Seulement l’accès, le temps que l’équipe vous réponde. Vos données sont gardées.',
      action: 'Fermer la session',
      warning: 'Vous pourrez vous reconnecter quand l’équipe aura retiré votre code.',
    },
  },
  deletion: {
    pending: {
      title: 'Demande pas encore envoyée',
      text: 'Vos données sont effacées ici. Pour supprimer aussi le compte, gardez l’application et ouvrez-la quand vous avez du réseau.',
    },
    sent: {
      title: 'Le compte est supprimé',
      text: 'Vos données sont effacées ici. Notre serveur efface le reste sous 30 jours.',
    },
    refused: {
      title: 'Le compte n’est pas supprimé',
      text: 'La session était terminée quand la demande est partie. Reconnectez-vous, puis demandez à nouveau.',
    },
  },
};

export const privacyErrors = {
  account_deleted: 'Ce compte a été supprimé.',
  identifier_taken: 'Un autre compte utilise déjà ce numéro ou cet e-mail.',
  pin_incorrect: 'Ce n’est pas le bon code secret.',
  pin_required: 'Votre compte a un code secret. Confirmez-le dans « Moi », puis « Code secret ».',
  pin_reset_needs_operator:
    'Ce compte ne peut pas être recommencé. Demandez à l’équipe Karité de retirer le code.',
  pin_throttled: 'Trop d’essais de code secret. Réessayez dans {{minutes}} min.',
};
