export const home = {
  greeting: 'Bonjour {{name}}',
  shortcuts: {
    assistant: { title: 'Assistant', subtitle: 'Posez votre question, à toute heure.' },
    booking: { title: 'Rendez-vous', subtitle: 'Parlez à un soignant, par écrit ou en vidéo.' },
    learn: { title: 'Apprendre', subtitle: 'Des réponses simples, à lire ou à écouter.' },
  },
  me: {
    card: 'Ma carte de santé',
    cardHint: 'À montrer au centre de santé',
    pregnancy: 'Suivi de grossesse',
    baby: 'Suivi de bébé',
  },
  trackingOptOut: {
    action: 'Je n’ai rien à suivre',
    done: 'Suivi masqué. Vous le retrouverez dans « Moi ».',
  },
  trackingTitle: 'Mon suivi',
};
