import { describe, expect, it } from 'vitest';

import { AUDIO_FIELDS, buildContentFile } from '../../../test/contentFactories.ts';
import { parseContentFile } from './parseContentFile.ts';

const NOW = new Date('2027-03-22T09:00:00Z');
const BODY = '## À savoir\n\n- Eau\n- Savon';
const FILE = buildContentFile({ country: 'TG' }, BODY);

function parseText(text: string, fileName = 'periods.fr.md') {
  return parseContentFile(fileName, Buffer.from(text), NOW);
}

function addYaml(yaml: string) {
  return FILE.replace('---\n', `---\n${yaml}\n`);
}

describe('a valid file', () => {
  it.each([
    ['a BOM and CRLF', `\ufeff${FILE.replaceAll('\n', '\r\n')}`],
    ['decomposed accents', FILE.normalize('NFD')],
    ['leading blank lines', `\n\n${FILE}`],
    ['trailing spaces', FILE.replaceAll('\n', '  \n')],
    ['capitalized field names', FILE.replace('kind:', 'Kind:').replace('title:', 'TITLE:')],
    ['an empty optional field', addYaml('reviewedBy:')],
    [
      'values in another case',
      buildContentFile({ kind: 'Article', language: 'FR', country: 'tg', topic: 'PERIODS' }, BODY),
    ],
  ])('gives the same item with %s', (_name, text) => {
    expect(parseText(text)).toEqual(parseText(FILE));
  });

  it('takes its id from its name, in lower case', () => {
    expect(parseText(FILE, 'First-Period.FR.MD').id).toBe('first-period');
  });

  it('has no review by default', () => {
    expect(parseText(FILE).review).toBeNull();
  });

  it('records a review with an unquoted date', () => {
    const { review } = parseText(addYaml('reviewedBy: Dr A.\nreviewedOn: 2027-03-01'));

    expect(review).toEqual({ reviewer: 'Dr A.', date: '2027-03-01' });
  });

  it('keeps the letter case of a media path', () => {
    const text = buildContentFile({ ...AUDIO_FIELDS, mediaUrl: 'HTTPS://Example.org/Ep1.mp3' });

    expect(parseText(text).mediaUrl).toBe('https://example.org/Ep1.mp3');
  });
});

describe('an invalid file', () => {
  it.each([
    [{ title: undefined }, 'title: required'],
    [{ title: 'a\u0000b' }, 'title: text contains NUL'],
    [{ country: 'Togo' }, /^country: .*"TG"/],
    [{ titel: 'x' }, /"titel"/],
    [{ language: 'en' }, 'language: "en" differs from "fr" in the file name'],
    [{ pregnancyWeeks: [20, 10] }, /^pregnancyWeeks:/],
    [{ reviewedBy: 'Dr A.' }, 'reviewedOn: required'],
    [{ reviewedOn: '2027-03-01' }, 'reviewedBy: required'],
    [{ reviewedBy: 'Dr A.', reviewedOn: '01/02/2027' }, /^reviewedOn:/],
    [{ reviewedBy: 'Dr A.', reviewedOn: '2027-04-01' }, 'reviewedOn: 2027-04-01 is in the future'],
    [{ publishOn: '2027-04-01' }, 'publishOn: not allowed when kind is "article"'],
    [{ kind: 'radio' }, 'mediaUrl: required when kind is "radio"'],
    [{ kind: 'tv', mediaUrl: 'http://example.org/a' }, 'mediaUrl: expected an https:// URL'],
    [{ ...AUDIO_FIELDS, sizeBytes: undefined }, 'sizeBytes: required'],
    [{ ...AUDIO_FIELDS, sizeBytes: '1,2 Mo' }, /^sizeBytes:/],
  ])('names the field for %j', (fields, expectedMessage) => {
    expect(() => parseText(buildContentFile(fields))).toThrow(expectedMessage);
  });

  it.each([
    ['no front matter', BODY, 'front matter: missing'],
    ['malformed YAML', addYaml('keywords: [a'), /^front matter:/],
    ['JavaScript front matter', '---js\n{ title: 1 + 1 }\n---\nx', 'found JavaScript'],
    ['a field set twice', addYaml('Title: Autre'), 'title: set more than once'],
    ['an unquoted # in a title', FILE.replace('"Les règles"', 'Épisode #3'), 'expected quotes'],
    ['31 February', addYaml('reviewedBy: A\nreviewedOn: 2027-02-31'), /^reviewedOn:/],
    ['an empty article', buildContentFile({}, ''), 'body: required'],
    ['a link', buildContentFile({}, '[ici](https://example.org)'), /^body: unsupported/],
  ])('explains %s', (_name, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });

  it('explains a name without a language', () => {
    expect(() => parseText(FILE, 'periods.md')).toThrow('expected <id>.<language>.md');
  });

  it('rejects Latin-1 instead of damaging its accents', () => {
    expect(() => parseContentFile('a.fr.md', Buffer.from(FILE, 'latin1'), NOW)).toThrow('UTF-8');
  });
});
