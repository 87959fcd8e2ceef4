import { InvalidArgumentError, type Command } from 'commander';
import { asc } from 'drizzle-orm';

import type { CliContext } from '../../cli/context.ts';
import { LANGUAGES, type Language } from '../../shared/profile.ts';
import { importContent, unpublishContent } from './publish.ts';
import { readContentFiles } from './readContentFiles.ts';
import { contentItems } from './tables.ts';

function parseLanguage(value: string): Language {
  const language = LANGUAGES.find((candidate) => candidate === value.toLowerCase());
  if (!language) {
    throw new InvalidArgumentError(`Expected ${LANGUAGES.join(' or ')}.`);
  }
  return language;
}

export function registerContentCommands(
  program: Command,
  { getDatabase, clock, printLine }: CliContext,
): void {
  const content = program
    .command('content')
    .description('publish articles, audio, radio, TV and announcements');

  content
    .command('import')
    .description('import Markdown files: all of them, or none if one is invalid')
    .argument('<paths...>', 'files named <id>.<language>.md, or directories of them')
    .option('--dry-run', 'validate the files without a database')
    .action(async (paths: string[], { dryRun }: { dryRun?: boolean }) => {
      const drafts = await readContentFiles(paths, clock.now());
      if (dryRun) {
        printLine(`${drafts.length} valid`);
        return;
      }
      const { createdCount, updatedCount, unchangedCount, unpublishedCount } = await importContent(
        await getDatabase(),
        drafts,
        clock.now(),
      );
      printLine(`${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged`);
      if (unpublishedCount > 0) {
        printLine(`${unpublishedCount} of them unpublished: set "published: true" to publish`);
      }
    });

  content
    .command('unpublish')
    .description('remove items from the library and from phones')
    .argument('<ids...>', 'ids as "content list" prints them')
    .option('--language <language>', 'only this translation', parseLanguage)
    .action(async (ids: string[], { language }: { language?: Language }) => {
      const selection = { ids: ids.map((id) => id.toLowerCase()), language };
      const itemCount = await unpublishContent(await getDatabase(), selection, clock.now());
      printLine(`${itemCount} unpublished`);
    });

  content
    .command('list')
    .description('print every item, tab-separated')
    .action(async () => {
      const db = await getDatabase();
      const rows = await db
        .select()
        .from(contentItems)
        .orderBy(asc(contentItems.id), asc(contentItems.language));
      printLine(['id', 'language', 'kind', 'country', 'topic', 'state', 'title'].join('\t'));
      for (const { id, language, kind, country, topic, isPublished, title } of rows) {
        const state = isPublished ? 'published' : 'unpublished';
        printLine([id, language, kind, country, topic, state, title].join('\t'));
      }
    });
}
