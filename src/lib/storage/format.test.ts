import { parseEntry, serializeEntry } from './format';

const MIGRATIONS = [
  (_key, value) => [...value, 'version 2'],
  (_key, value) => [...value, 'version 3'],
];

it.each([
  [0, ['version 2', 'version 3']],
  [1, ['version 3']],
  [2, []],
])(
  'applies the remaining migrations, in order, to an entry written after %i of them',
  (appliedCount, expectedValue) => {
    const text = serializeEntry({ key: 'list', value: [] }, MIGRATIONS.slice(0, appliedCount));

    expect(parseEntry(text, MIGRATIONS)).toEqual({ key: 'list', value: expectedValue });
  },
);

it('refuses an entry that a newer app wrote', () => {
  const text = serializeEntry({ key: 'list', value: [] }, MIGRATIONS);

  expect(() => parseEntry(text, [])).toThrow('formatVersion is 3, expected at most 1');
});
