export const onboarding = {
  step: 'Étape {{stepNumber}} sur {{stepCount}}',
  welcome: {
    title: 'Votre santé, en toute discrétion',
    message: 'Suivez votre cycle ou votre grossesse et parlez à une sage-femme.',
    country: 'Où vivez-vous ?',
    countryRequired: 'Choisissez votre pays pour continuer.',
  },
  age: {
    header: 'Votre âge',
    title: 'Des conseils faits pour vous',
    message: 'Nous ne demandons ni votre nom, ni votre date de naissance.',
    question: 'Quel âge avez-vous ?',
    required: 'Choisissez votre âge pour continuer.',
    under15: 'Bienvenue ! Si vous le pouvez, parlez aussi à un adulte de confiance.',
  },
  consent: {
    header: 'Votre accord',
    accept: 'J’ai compris et j’accepte',
    readNotice: 'Tout savoir sur mes données',
    protected: {
      title: 'Vos données sont protégées',
      text: 'Vos données de santé sont chiffrées sur ce téléphone. Avec un compte, notre serveur en garde une copie.',
    },
    discreet: {
      title: 'Des rappels discrets',
      text: 'Ils disent seulement « Vous avez un rappel ».',
    },
    yours: {
      title: 'C’est vous qui décidez',
      text: 'Rien n’est vendu. Vous pouvez tout effacer quand vous voulez.',
    },
  },
  notice: {
    title: 'Vos données',
    phone: {
      title: 'Sur ce téléphone',
      text: 'Votre suivi et vos messages sont chiffrés. Sans compte, votre suivi ne quitte pas ce téléphone. Si d’autres personnes l’utilisent, ajoutez un code secret.',
    },
    server: {
      title: 'Avec un compte',
      text: 'Notre serveur garde votre numéro ou votre e-mail, votre pays, votre langue, votre tranche d’âge, votre suivi, vos rendez-vous et vos messages. Cela sert à les retrouver sur un autre téléphone. L’équipe technique qui gère le serveur peut y avoir accès. Il n’y a ni publicité, ni vente de données.',
    },
    professionals: {
      title: 'Ce que voient les soignants',
      text: 'Pour un rendez-vous : votre surnom, votre tranche d’âge, votre pays, votre langue, le sujet et ce que vous leur dites. Jamais votre numéro ni votre e-mail. Ils voient le résumé de votre carte seulement si vous le partagez.',
    },
    assistant: {
      title: 'L’assistant',
      text: 'Il reçoit vos questions, votre pays, votre langue et votre tranche d’âge. Votre surnom, les numéros de téléphone et les e-mails sont d’abord retirés.',
    },
    notifications: {
      title: 'Rappels et SMS',
      text: 'Ils ne parlent jamais de votre santé. Le détail se lit seulement dans l’application.',
    },
    rights: {
      title: 'Vos droits',
      text: 'Dans « Moi », vous pouvez corriger votre profil, recevoir une copie de vos données ou tout supprimer, ce qui retire votre accord. Vos données sont alors effacées du téléphone tout de suite, et du serveur sous 30 jours.',
    },
    authority:
      'Dans votre pays, la loi {{law}} protège vos données. Vous pouvez vous plaindre auprès de l’autorité de contrôle ({{authority}}).',
  },
  signIn: {
    header: 'Connexion',
    action: 'Me connecter',
    required: 'Il vous faut un compte',
    message:
      'Avec un compte, vous consultez un soignant et retrouvez votre suivi sur un autre téléphone.',
    expired:
      'Votre session est terminée. Reconnectez-vous : vos données sont toujours sur ce téléphone.',
    phone: {
      tab: 'Téléphone',
      label: 'Numéro de téléphone',
      hint: 'Exemple : {{examplePhoneNumber}}, avec ou sans {{callingCode}}',
    },
    email: { tab: 'E-mail', label: 'Adresse e-mail', hint: 'Le message ne parle pas de santé.' },
    requestCode: 'Recevoir mon code',
    guest: 'Continuer sans compte',
    guestHint: 'Votre suivi reste sur ce téléphone.',
    guestExists:
      'Ce téléphone a déjà un espace sans compte. Pour en ajouter un autre, il faut un numéro ou un e-mail.',
  },
  code: {
    header: 'Votre code',
    title: 'Regardez vos messages',
    message: 'Un code est en route vers {{identifier}}. Il est valable 10 minutes.',
    label: 'Code à 6 chiffres',
    submit: 'Valider',
    resend: 'Renvoyer le code',
    resendIn: 'Nouveau code possible dans {{seconds}} s',
    resent: 'Un nouveau code est en route.',
  },
  existingAccount: {
    title: 'Ce compte date du {{date}}',
    text: 'S’il est à un proche, cette personne verra ce que vous notez. Revenez alors en arrière pour changer de numéro ou d’e-mail.',
  },
  accountPin: {
    message: 'Ce compte est protégé par un code à 4 chiffres. Ce n’est pas celui du message.',
    unknown: 'Je n’ai pas ce code',
  },
  reset: {
    header: 'Recommencer',
    title: 'Sans le code, ce compte reste fermé',
    message: 'Code oublié ? Ce numéro était à quelqu’un d’autre ? Vous pouvez repartir de zéro.',
    facts: {
      loss: {
        title: 'Tout sera perdu dans 30 jours',
        text: 'Le compte et son contenu seront supprimés. Vous pourrez alors en créer un nouveau.',
      },
      cancellation: {
        title: 'Le bon code annule la demande',
        text: 'Un téléphone encore connecté à ce compte l’annule aussi.',
      },
      meanwhile: {
        title: 'En attendant',
        text: 'Continuez sans compte, ou avec un autre numéro ou un e-mail.',
      },
    },
    confirm: 'Supprimer dans 30 jours',
    scheduled: {
      title: 'Revenez après le {{date}}',
      message: 'Ce jour-là, l’ancien compte sera supprimé et vous pourrez créer le vôtre.',
    },
  },
  accounts: {
    title: 'Qui utilise Karité ?',
    message: 'Sur ce téléphone, chaque personne a son espace à part.',
    name: 'Espace {{number}}',
    add: 'Ajouter mon espace',
    open: 'Retrouver mon espace',
    openHint: 'S’il est déjà sur ce téléphone.',
  },
  guestRecords: {
    title: 'Cet espace est-il le vôtre ?',
    message:
      'Ce téléphone a déjà un espace sans compte. S’il est à vous, ajoutez-le à votre compte. Sinon, il reste ici, à part.',
    pinMessage: 'Celui que vous avez choisi quand vous n’aviez pas de compte.',
    adopt: 'Oui, l’ajouter à mon compte',
    decline: 'Non, le laisser à part',
  },
};

export const onboardingErrors = {
  email_invalid: 'Vérifiez l’adresse. Elle doit ressembler à nom@exemple.com.',
  phone_invalid: 'Vérifiez le numéro : il faut tous les chiffres de votre portable.',
  phone_needs_ten_digits:
    'Les numéros ivoiriens ont maintenant 10 chiffres. Ajoutez 01, 05 ou 07 au début.',
  phone_country_unsupported:
    'Les SMS partent seulement au Bénin, au Burkina Faso, en Côte d’Ivoire et au Togo. Utilisez un e-mail.',
  code_incorrect: 'Ce n’est pas le bon code. Regardez le dernier message reçu.',
  code_expired: 'Ce code ne marche plus. Demandez-en un nouveau.',
  sms_unavailable: 'L’envoi par SMS n’est pas disponible. Utilisez une adresse e-mail.',
  account_not_found: 'Aucun compte trouvé. Répondez à ces questions pour créer le vôtre.',
  delivery_failed: 'Le code n’a pas pu partir. Réessayez dans un instant.',
};
