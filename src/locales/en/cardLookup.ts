import type * as fr from '../fr/cardLookup';

export const cardLookup: typeof fr.cardLookup = {
  title: 'Read a card',
  introduction: {
    title: 'With the person’s consent',
    message: 'Ask them to open their card and tap “Share my card”.',
  },
  code: {
    label: 'Card code',
    hint: '{{length}} letters and digits, with or without spaces.',
    empty: 'Type the code written on the card.',
    invalidCharacter: 'A code never contains “{{character}}”. Check that character.',
    wrongLength: 'The code has {{expected}} characters. You typed {{actual}}.',
  },
  readTag: 'Read an NFC tag',
  submit: 'Show the card',
  result: {
    title: 'Shared health card',
    selfReported: 'The person entered these details. Check the blood group before any procedure.',
    accessRecorded: 'They can see your name and when you read their card.',
    next: 'Read another card',
  },
};

export const cardLookupErrors: typeof fr.cardLookupErrors = {
  card_not_shared:
    'No shared card has this code. On the person’s phone, check the code and that sharing is on.',
  card_code_outdated: 'Your code was changed on another phone. Try again with the new one.',
  card_code_duplicated:
    'Another account has used this code. Tap “Change my code”, then share again.',
};
