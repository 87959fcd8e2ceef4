import { describe, expect, it } from 'vitest';

import { containsDose, isDoseRequest } from './doses.ts';

describe('isDoseRequest', () => {
  it.each([
    'Quelle dose de paracétamol ?',
    'combien de comprimés je dois prendre',
    'posologie du flagyl',
    'amoxicilline combien de fois par jour',
    'comment prendre le cytotec',
    'quelle quantité de sirop pour un bébé',
    'je peux prendre 3 doliprane ?',
    'le fer, j’en prends combien ?',
    'ibuprofène 400mg ou 200 ?',
    'How much ibuprofen can I take?',
    'how many pills of misoprostol',
    'How often should I take metronidazole?',
    'what is the dosage for a child',
    'how many ml of syrup',
  ])('recognizes "%s"', (question) => {
    expect(isDoseRequest(question)).toBe(true);
  });

  it.each([
    'Combien de temps durent les règles ?',
    'Combien coûte la pilule ?',
    'combien de doses de vaccin pour bébé',
    'Pourquoi prendre du fer ?',
    'I missed 2 pills',
    'How much is the pill?',
    'How often should I breastfeed?',
    'Is paracetamol safe in pregnancy?',
  ])('lets "%s" through', (question) => {
    expect(isDoseRequest(question)).toBe(false);
  });
});

describe('containsDose', () => {
  it.each([
    'Prenez 500mg.',
    'Un comprimé de 1,5 mg suffit.',
    'Jusqu’à 3 g par jour.',
    '400 µg chaque jour',
    'Prenez deux comprimés.',
    'Prenez un comprimé par jour.',
    'Un gramme de paracétamol.',
    'Du paracétamol trois fois par jour.',
    'Prenez deux petits comprimés.',
    'Un seul comprimé suffit.',
    'Prenez-en deux matin et soir.',
    'Une cuillère à café trois fois par jour.',
    'Take 4 white tablets.',
    'Take two every six hours.',
    'Give 2.5 ml.',
    'Take half a tablet.',
    'Take **2** tablets.',
    'five hundred milligrams',
    'Take ibuprofen every 6 hours.',
  ])('finds one in "%s"', (reply) => {
    expect(containsDose(reply)).toBe(true);
  });

  it.each([
    'Les règles durent 3 à 8 jours.',
    'Prenez la pilule du lendemain dans les 120 heures.',
    'Après 2 grossesses, parlez-en.',
    'Donnez le sein 8 fois par jour.',
    'Change your pad every 4 to 6 hours.',
    'Methods:\n1. Pills\n2. Implant',
  ])('finds none in "%s"', (reply) => {
    expect(containsDose(reply)).toBe(false);
  });
});
