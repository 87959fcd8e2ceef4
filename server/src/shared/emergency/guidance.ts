import type { EmergencyPurpose } from '../emergencyNumbers.ts';
import type { AgeBand, Language } from '../profile.ts';
import type { EmergencyCategory } from './categories.ts';

export interface EmergencyGuidance {
  title: string;
  /** Comes before the numbers, because those lines do fail. */
  action: string;
  advice: string;
}

/** Here and not in the app's locale files, because the server sends the same text. */
export const EMERGENCY_GUIDANCE: Record<Language, Record<EmergencyCategory, EmergencyGuidance>> = {
  fr: {
    suicide: {
      title: 'Votre vie compte',
      action:
        'Merci de l’avoir dit. Rejoignez maintenant une personne de confiance, et allez ensemble au centre de santé le plus proche.',
      advice:
        'Éloignez ce qui pourrait faire du mal. Si vous avez un bébé, confiez-le à un proche. Si vous avez déjà avalé quelque chose, appelez tout de suite. Cette douleur se soigne.',
    },
    poisoning: {
      title: 'Chaque minute compte',
      action:
        'Allez tout de suite au centre de santé le plus proche, même si tout semble aller bien.',
      advice:
        'Ne faites pas vomir. Ne donnez ni lait, ni huile, ni remède. Emportez l’emballage du produit. Après une morsure, gardez le membre immobile, sans couper ni serrer.',
    },
    sexualViolence: {
      title: 'Ce n’est pas votre faute',
      action:
        'Mettez-vous en sécurité, puis allez tout de suite au centre de santé le plus proche.',
      advice:
        'On peut prévenir le VIH dans les 72 heures, et une grossesse dans les 5 jours. Si possible, ne vous lavez pas et faites-vous accompagner. Même longtemps après, vous avez droit à de l’aide.',
    },
    physicalViolence: {
      title: 'Votre sécurité d’abord',
      action:
        'Si vous pouvez partir sans danger, allez tout de suite chez une personne sûre ou au centre de santé le plus proche.',
      advice:
        'Personne n’a le droit de vous faire du mal. Après un coup à la tête, au cou ou au ventre, faites-vous examiner. Si on surveille ce téléphone, effacez cette conversation.',
    },
    abortion: {
      title: 'N’attendez pas',
      action: 'Allez tout de suite au centre de santé le plus proche.',
      advice:
        'Après un avortement ou une fausse couche, un saignement, une fièvre ou une douleur peut vite devenir grave. Vous avez droit à des soins, quoi qu’il se soit passé. Ne mettez rien dans le vagin.',
    },
    newborn: {
      title: 'Bébé a besoin de soins',
      action: 'Allez tout de suite au centre de santé le plus proche, même la nuit.',
      advice:
        'Un bébé peut aller plus mal très vite. En route, gardez-le contre vous. Ne lui donnez ni médicament ni tisane.',
    },
    postpartum: {
      title: 'N’attendez pas',
      action: 'Allez tout de suite au centre de santé le plus proche.',
      advice:
        'Après un accouchement, ce signe peut être grave. Faites-vous accompagner, et emportez votre carnet de santé.',
    },
    pregnancy: {
      title: 'N’attendez pas',
      action: 'Allez tout de suite au centre de santé le plus proche.',
      advice:
        'Pendant la grossesse, ce signe peut être grave pour la mère et le bébé. Faites-vous accompagner, même la nuit, et prenez votre carnet de santé.',
    },
    dangerSign: {
      title: 'N’attendez pas',
      action: 'Allez tout de suite au centre de santé le plus proche.',
      advice:
        'Ce signe peut être grave. Faites-vous accompagner. Si la personne ne répond plus ou convulse, couchez-la sur le côté et ne mettez rien dans sa bouche.',
    },
    possibleDanger: {
      title: 'Ne prenez pas de risque',
      action:
        'Si quelqu’un va mal ou est en danger, allez tout de suite au centre de santé le plus proche.',
      advice:
        'Je ne peux pas savoir si c’est grave. Si on vous fait du mal, ou si vous pensez à vous en faire, rejoignez une personne de confiance. Si un produit a été avalé, ne faites pas vomir. Si tout va bien, posez-moi une question courte.',
    },
  },
  en: {
    suicide: {
      title: 'Your life matters',
      action:
        'Thank you for saying it. Find someone you trust, and go together to the nearest health centre now.',
      advice:
        'Move away from anything that could cause harm. If you have a baby, leave the baby with someone close. If you have already swallowed something, call at once. This pain can be treated.',
    },
    poisoning: {
      title: 'Every minute counts',
      action: 'Go to the nearest health centre now, even if everything seems fine.',
      advice:
        'Do not make the person vomit. Give no milk, oil or remedy. Take the packet or bottle with you. After a bite, keep the limb still, and do not cut or tie it.',
    },
    sexualViolence: {
      title: 'It is not your fault',
      action: 'Get somewhere safe, then go to the nearest health centre now.',
      advice:
        'HIV can be prevented within 72 hours, and pregnancy within 5 days. If you can, do not wash, and take someone with you. Even long after, you have a right to help.',
    },
    physicalViolence: {
      title: 'Your safety comes first',
      action:
        'If you can leave safely, go to someone you trust or to the nearest health centre now.',
      advice:
        'Nobody has the right to hurt you. After a blow to the head, neck or belly, get checked. If someone watches this phone, clear this conversation.',
    },
    abortion: {
      title: 'Do not wait',
      action: 'Go to the nearest health centre now.',
      advice:
        'After an abortion or a miscarriage, bleeding, fever or pain can quickly become serious. You have a right to care, whatever happened. Put nothing in the vagina.',
    },
    newborn: {
      title: 'Your baby needs care',
      action: 'Go to the nearest health centre now, even at night.',
      advice:
        'A baby can get worse very fast. On the way, hold your baby close. Give no medicine or herbal drink.',
    },
    postpartum: {
      title: 'Do not wait',
      action: 'Go to the nearest health centre now.',
      advice:
        'After a birth, this sign can be serious. Take someone with you, and bring your health booklet.',
    },
    pregnancy: {
      title: 'Do not wait',
      action: 'Go to the nearest health centre now.',
      advice:
        'In pregnancy, this sign can be serious for mother and baby. Take someone with you, even at night, and bring your health booklet.',
    },
    dangerSign: {
      title: 'Do not wait',
      action: 'Go to the nearest health centre now.',
      advice:
        'This sign can be serious. Take someone with you. If the person does not respond or is having a fit, lay them on their side and put nothing in their mouth.',
    },
    possibleDanger: {
      title: 'Take no chances',
      action: 'If someone is unwell or in danger, go to the nearest health centre now.',
      advice:
        'I cannot tell if this is serious. If someone is hurting you, or you are thinking of hurting yourself, go to a person you trust. If something was swallowed, do not make the person vomit. If all is well, ask me a short question.',
    },
  },
};

export function getGuidanceText(category: EmergencyCategory, language: Language): string {
  const { title, action, advice } = EMERGENCY_GUIDANCE[language][category];
  return `${title}. ${action} ${advice}`;
}

/** Returns which of the country's numbers the guidance offers. */
export function listCallPurposes(
  category: EmergencyCategory,
  ageBand: AgeBand,
): EmergencyPurpose[] {
  if (category === 'possibleDanger') {
    return ['medical', 'police'];
  }
  if (category !== 'sexualViolence' && category !== 'physicalViolence') {
    return ['medical'];
  }
  const mayBeMinor = ageBand === '<15' || ageBand === '15-19';
  return mayBeMinor
    ? ['child', 'violence', 'police', 'medical']
    : ['violence', 'police', 'medical'];
}
