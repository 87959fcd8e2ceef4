import { createI18n } from '@/lib/i18n';

import { describeEmergencyNumbers, joinSentences } from './spokenText';

const { t } = createI18n('en');

describe('joinSentences', () => {
  it('adds a period only to a text without final punctuation', () => {
    expect(joinSentences(['Title', 'A question?', 'A sentence.'])).toBe(
      'Title. A question? A sentence.',
    );
  });
});

describe('describeEmergencyNumbers', () => {
  it('reads the note after its number', () => {
    expect(describeEmergencyNumbers(t, 'TG', ['violence', 'child'])).toBe(
      'Violence helpline, 1014. The police answer this number. Child protection, 1011.',
    );
  });

  it('asks for the country when it is null', () => {
    expect(describeEmergencyNumbers(t, null, ['medical'])).toBe('To call, choose your country');
  });
});
