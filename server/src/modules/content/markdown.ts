import { marked, type Token, type Tokens } from 'marked';

import type { ContentBlock, ContentSpan } from './schemas.ts';

const EXCERPT_LENGTH = 40;

export class UnsupportedMarkdownError extends Error {
  constructor({ type, raw }: Token) {
    const excerpt = JSON.stringify(raw.trim().slice(0, EXCERPT_LENGTH));
    super(
      `unsupported Markdown (${type}) at ${excerpt}, expected paragraphs, headings, flat lists or bold text`,
    );
  }
}

function convertToSpans(tokens: Token[] = []): ContentSpan[] {
  return tokens.flatMap((token): ContentSpan[] => {
    switch (token.type) {
      // The app's body typeface has no italic, so both kinds of emphasis look the same.
      case 'strong':
      case 'em':
        return convertToSpans(token.tokens).map((span) => ({ ...span, isBold: true }));
      case 'paragraph':
      case 'text':
        return token.tokens
          ? convertToSpans(token.tokens)
          : [{ text: token.text.replace(/ *\n */g, ' ') }];
      case 'escape':
        return [{ text: token.text }];
      case 'br':
      case 'space':
        return [{ text: '\n' }];
      default:
        throw new UnsupportedMarkdownError(token);
    }
  });
}

function convertToBlocks(token: Token): ContentBlock[] {
  switch (token.type) {
    case 'space':
      return [];
    case 'heading':
      return [{ type: 'heading', spans: convertToSpans(token.tokens) }];
    case 'paragraph':
      return [{ type: 'paragraph', spans: convertToSpans(token.tokens) }];
    case 'list':
      return token.items.map((item: Tokens.ListItem, index: number) => ({
        type: 'listItem',
        ...(token.ordered && { ordinal: token.start + index }),
        spans: convertToSpans(item.tokens),
      }));
    default:
      throw new UnsupportedMarkdownError(token);
  }
}

/** Converts Markdown to the flat blocks that the app renders, so that the app needs no parser. */
export function parseMarkdown(markdown: string): ContentBlock[] {
  return marked.lexer(markdown).flatMap(convertToBlocks);
}
