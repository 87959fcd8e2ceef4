import { expect, it } from 'vitest';

import { parseMarkdown, UnsupportedMarkdownError } from './markdown.ts';

it.each([
  ['a heading', '## Titre', [{ type: 'heading', spans: [{ text: 'Titre' }] }]],
  ['a wrapped paragraph', 'Un\ndeux', [{ type: 'paragraph', spans: [{ text: 'Un deux' }] }]],
  [
    'bold text',
    'Allez **vite**',
    [{ type: 'paragraph', spans: [{ text: 'Allez ' }, { text: 'vite', isBold: true }] }],
  ],
  [
    'characters that HTML would escape',
    `L'eau & "sel" < 5`,
    [{ type: 'paragraph', spans: [{ text: `L'eau & "sel" < 5` }] }],
  ],
  [
    'a list with blank lines',
    '- Eau\n\n- Savon',
    [
      { type: 'listItem', spans: [{ text: 'Eau' }] },
      { type: 'listItem', spans: [{ text: 'Savon' }] },
    ],
  ],
  [
    'a numbered list that starts at 3',
    '3. Rincer\n4. Sécher',
    [
      { type: 'listItem', ordinal: 3, spans: [{ text: 'Rincer' }] },
      { type: 'listItem', ordinal: 4, spans: [{ text: 'Sécher' }] },
    ],
  ],
])('converts %s', (_name, markdown, expectedBlocks) => {
  expect(parseMarkdown(markdown)).toEqual(expectedBlocks);
});

it.each([
  ['a link', '[ici](https://example.org)'],
  ['an image', '![](photo.png)'],
  ['HTML', '<b>gras</b>'],
  ['a table', '| a |\n| - |\n| 1 |'],
  ['a nested list', '- Eau\n  - Propre'],
])('rejects %s instead of dropping it', (_name, markdown) => {
  expect(() => parseMarkdown(markdown)).toThrow(UnsupportedMarkdownError);
});
