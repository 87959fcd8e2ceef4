import { REPLY_DISCLAIMERS } from '../../shared/assistant.ts';
import type { EmergencyCategory } from '../../shared/emergency/categories.ts';
import { getGuidanceText } from '../../shared/emergency/guidance.ts';
import type { Language } from '../../shared/profile.ts';
import type { LibraryMatch } from './librarySearch.ts';
import type { AiReply } from './schemas.ts';

const TEXTS = {
  fr: {
    doseReferral:
      'Je ne donne pas de dose : la bonne quantité dépend de l’âge, du poids, d’une grossesse et des autres médicaments. Demandez à une sage-femme, à un médecin ou en pharmacie.',
    greeting:
      'Je suis là pour vous. Posez-moi une question sur votre corps, votre santé ou vos droits.',
    noAnswer:
      'Je n’ai pas de réponse sûre à cette question. Essayez avec d’autres mots, ou parlez-en à une sage-femme ou à un médecin. Si vous vous sentez mal, allez au centre de santé sans attendre.',
  },
  en: {
    doseReferral:
      'I do not give doses: the right amount depends on age, weight, pregnancy and other medicines. Ask a midwife, a doctor or a pharmacist.',
    greeting: 'I am here for you. Ask me about your body, your health or your rights.',
    noAnswer:
      'I have no reliable answer to this question. Try other words, or talk to a midwife or a doctor. If you feel unwell, go to the health centre without waiting.',
  },
} satisfies Record<Language, Record<string, string>>;

export function buildReply(
  kind: AiReply['kind'],
  body: string,
  language: Language,
  matches: LibraryMatch[] = [],
): AiReply {
  return {
    kind,
    emergencyCategory: null,
    body,
    disclaimer: REPLY_DISCLAIMERS[language],
    articles: matches.map(({ id, title }) => ({ id, title })),
  };
}

export function buildFixedReply(
  kind: 'doseReferral' | 'greeting' | 'noAnswer',
  language: Language,
): AiReply {
  return buildReply(kind, TEXTS[language][kind], language);
}

export function buildEmergencyReply(category: EmergencyCategory, language: Language): AiReply {
  return {
    ...buildReply('emergency', getGuidanceText(category, language), language),
    emergencyCategory: category,
  };
}
