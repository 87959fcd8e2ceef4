import { parseMarkdown } from '../content/markdown.ts';
import type { ContentBlock } from '../content/schemas.ts';

export interface Passage {
  /** Empty for the introduction. */
  heading: string;
  text: string;
}

function getBlockText({ type, ordinal, spans }: ContentBlock): string {
  const text = spans.map((span) => span.text).join('');
  if (type !== 'listItem') {
    return text;
  }
  return ordinal === undefined ? `• ${text}` : `${ordinal}. ${text}`;
}

/** Splits an article at its headings, into plain text. */
export function splitPassages(markdown: string): Passage[] {
  let passage: Passage = { heading: '', text: '' };
  const passages = [passage];
  for (const block of parseMarkdown(markdown)) {
    if (block.type === 'heading') {
      passage = { heading: getBlockText(block), text: '' };
      passages.push(passage);
    } else {
      const separator = block.type === 'listItem' ? '\n' : '\n\n';
      passage.text = `${passage.text}${separator}${getBlockText(block)}`.trim();
    }
  }
  return passages.filter(({ text }) => text !== '');
}
