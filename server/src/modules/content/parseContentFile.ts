import type { z } from 'zod';

import { createTextSchema } from '../../http/schemas.ts';
import { DAY_MS } from '../../shared/time.ts';
import { frontMatterSchema, type FrontMatter } from './frontMatter.ts';
import { parseMarkdown, UnsupportedMarkdownError } from './markdown.ts';
import { ContentFileError, splitFrontMatter } from './splitFrontMatter.ts';
import type { ContentRow } from './tables.ts';

const FILE_NAME_PATTERN = /^(?<id>[a-z0-9][a-z0-9_-]{0,79})\.(?<language>[a-z]{2})\.md$/;
/** Keeps one article inside one page of `GET /content`. */
const MAX_ARTICLE_LENGTH = 15_000;
const MAX_DESCRIPTION_LENGTH = 1000;

export interface ContentDraft extends Omit<ContentRow, 'publishedAt' | 'isPublished' | 'revision'> {
  /** Undefined keeps the stored value. */
  publishedAt: Date | undefined;
  /** Undefined keeps the stored value. */
  isPublished: boolean | undefined;
}

function parseValue<T>(schema: z.ZodType<T>, value: unknown, rootName: string): T {
  const result = schema.safeParse(value, {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    throw new ContentFileError(
      result.error.issues.map((issue) => `${issue.path.join('.') || rootName}: ${issue.message}`),
    );
  }
  return result.data;
}

function parseBody(markdown: string, { kind }: FrontMatter): string {
  const maxLength = kind === 'article' ? MAX_ARTICLE_LENGTH : MAX_DESCRIPTION_LENGTH;
  const body = parseValue(createTextSchema(maxLength), markdown.replace(/[ \t]+$/gm, ''), 'body');
  if (!body && (kind === 'article' || kind === 'announcement')) {
    throw new ContentFileError([`body: required when kind is "${kind}"`]);
  }
  try {
    parseMarkdown(body);
  } catch (error) {
    throw error instanceof UnsupportedMarkdownError
      ? new ContentFileError([`body: ${error.message}`])
      : error;
  }
  return body;
}

function parseId(fileName: string, fields: FrontMatter): string {
  const { id, language } = FILE_NAME_PATTERN.exec(fileName.toLowerCase())?.groups ?? {};
  if (!id) {
    throw new ContentFileError([
      'file name: expected <id>.<language>.md, with an id of up to 80 letters a-z, digits and hyphens',
    ]);
  }
  if (language !== fields.language) {
    throw new ContentFileError([
      `language: "${fields.language}" differs from "${language}" in the file name`,
    ]);
  }
  return id;
}

export function parseContentFile(fileName: string, bytes: Uint8Array, now: Date): ContentDraft {
  const file = splitFrontMatter(bytes);
  const fields = parseValue(frontMatterSchema, file.fields, 'front matter');
  const { mediaUrl, pregnancyWeeks, reviewedBy, reviewedOn, publishOn } = fields;
  // One day of tolerance covers an operator whose time zone is ahead of UTC.
  if (reviewedOn && Date.parse(reviewedOn) > now.getTime() + DAY_MS) {
    throw new ContentFileError([`reviewedOn: ${reviewedOn} is in the future`]);
  }
  return {
    id: parseId(fileName, fields),
    language: fields.language,
    kind: fields.kind,
    country: fields.country,
    topic: fields.topic,
    title: fields.title,
    keywords: fields.keywords ?? [],
    body: parseBody(file.body, fields),
    ageBands: fields.ageBands ?? [],
    pregnancyWeeks: pregnancyWeeks ? { from: pregnancyWeeks[0], to: pregnancyWeeks[1] } : null,
    review: reviewedBy && reviewedOn ? { reviewer: reviewedBy, date: reviewedOn } : null,
    mediaUrl: mediaUrl ?? null,
    durationSec: fields.durationSec ?? null,
    sizeBytes: fields.sizeBytes ?? null,
    publishedAt: publishOn ? new Date(publishOn) : undefined,
    isPublished: fields.published,
  };
}
