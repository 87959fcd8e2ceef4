import type { ContentBlock, ContentItem } from './library';

/** The pace of the read-aloud voice, and of a careful reader. */
const WORDS_PER_MINUTE = 130;

export function getBlockText(block: ContentBlock): string {
  return block.spans.map((span) => span.text).join('');
}

export function getBodyText(item: ContentItem): string {
  return item.body.map(getBlockText).join('\n');
}

/** Ends each line with punctuation, so that the voice pauses after a title or a list item. */
export function getSpokenText(item: ContentItem): string {
  return [item.title, ...item.body.map(getBlockText)]
    .map((line) => (/[.!?:;,…»”]$/.test(line) ? line : `${line}.`))
    .join('\n');
}

export function getReadingMinutes(item: ContentItem): number {
  return Math.max(1, Math.round(getBodyText(item).split(/\s+/).length / WORDS_PER_MINUTE));
}

/** Each heading starts a section. */
export function splitIntoSections(blocks: ContentBlock[]): ContentBlock[][] {
  const sections: ContentBlock[][] = [];
  for (const block of blocks) {
    const section = sections.at(-1);
    if (section && block.type !== 'heading') {
      section.push(block);
    } else {
      sections.push([block]);
    }
  }
  return sections;
}
