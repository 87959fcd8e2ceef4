import matter from 'gray-matter';

import { FIELD_NAMES } from './frontMatter.ts';

/** YAML would read the end of `title: Episode #3` as a comment. */
const TRUNCATED_TITLE_PATTERN = /^title: +[^'"\s].* #/im;

/** The problems of one file, each as `field: description`. */
export class ContentFileError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ContentFileError(['encoding: invalid UTF-8, save the file as UTF-8']);
  }
}

function rejectJavaScript(): never {
  throw new Error('found JavaScript, expected YAML');
}

function parseMatter(text: string): matter.GrayMatterFile<string> {
  if (!matter.test(text)) {
    throw new ContentFileError(['front matter: missing, expected "---" on the first line']);
  }
  try {
    // By default gray-matter evaluates front matter that opens with `---js`.
    return matter(text, { engines: { javascript: rejectJavaScript } });
  } catch (error) {
    throw new ContentFileError([`front matter: ${error instanceof Error ? error.message : error}`]);
  }
}

/** The YAML parser returns a Date for an unquoted date, and reads 31 February as 3 March. */
function restoreDateText(field: string, date: Date, yaml: string): string {
  const dateText = date.toISOString().replace('T00:00:00.000Z', '');
  if (!yaml.includes(dateText)) {
    throw new ContentFileError([`${field}: expected an existing date as YYYY-MM-DD, with no time`]);
  }
  return dateText;
}

/** Returns the unvalidated fields under their canonical names, without empty ones, and the body. */
export function splitFrontMatter(bytes: Uint8Array): { fields: object; body: string } {
  const file = parseMatter(decodeText(bytes).replace(/\r\n?/g, '\n').normalize('NFC').trim());
  if (TRUNCATED_TITLE_PATTERN.test(file.matter)) {
    throw new ContentFileError(['title: contains "#", expected quotes around the value']);
  }
  const fields = new Map<string, unknown>();
  for (const [key, value] of Object.entries(file.data)) {
    const field = FIELD_NAMES.find((name) => name.toLowerCase() === key.toLowerCase()) ?? key;
    if (fields.has(field)) {
      throw new ContentFileError([`${field}: set more than once`]);
    }
    if (value !== null) {
      fields.set(field, value instanceof Date ? restoreDateText(field, value, file.matter) : value);
    }
  }
  return { fields: Object.fromEntries(fields), body: file.content };
}
