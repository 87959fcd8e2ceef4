import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { CliError } from '../../cli/context.ts';
import { parseContentFile, type ContentDraft } from './parseContentFile.ts';
import { ContentFileError } from './splitFrontMatter.ts';

/** Hidden entries include `.git` and the `._name.md` files that macOS adds to archives. */
function isVisibleMarkdownFile(relativePath: string): boolean {
  const isHidden = relativePath.split(path.sep).some((segment) => segment.startsWith('.'));
  return !isHidden && relativePath.toLowerCase().endsWith('.md');
}

async function listFiles(inputPath: string): Promise<string[]> {
  if (!(await stat(inputPath)).isDirectory()) {
    return [path.normalize(inputPath)];
  }
  const names = (await readdir(inputPath, { recursive: true })).filter(isVisibleMarkdownFile);
  if (names.length === 0) {
    throw new ContentFileError(['directory contains no .md file']);
  }
  return names.sort().map((name) => path.join(inputPath, name));
}

function describeProblems(filePath: string, error: unknown): string[] {
  if (error instanceof ContentFileError) {
    return error.problems.map((problem) => `${filePath}: ${problem}`);
  }
  if (error instanceof Error && 'syscall' in error) {
    return [`${filePath}: ${error.message}`];
  }
  throw error;
}

/** Parses files and directories, and throws one CliError that lists every invalid file. */
export async function readContentFiles(inputPaths: string[], now: Date): Promise<ContentDraft[]> {
  const problems: string[] = [];
  const filePaths: string[] = [];
  for (const inputPath of inputPaths) {
    try {
      filePaths.push(...(await listFiles(inputPath)));
    } catch (error) {
      problems.push(...describeProblems(inputPath, error));
    }
  }

  const drafts: ContentDraft[] = [];
  const pathsByName = new Map<string, string>();
  for (const filePath of new Set(filePaths)) {
    const fileName = path.basename(filePath).toLowerCase();
    const duplicatePath = pathsByName.get(fileName);
    if (duplicatePath) {
      problems.push(`${filePath}: file name: same id and language as ${duplicatePath}`);
    }
    pathsByName.set(fileName, filePath);
    try {
      drafts.push(parseContentFile(fileName, await readFile(filePath), now));
    } catch (error) {
      problems.push(...describeProblems(filePath, error));
    }
  }

  if (problems.length > 0) {
    throw new CliError(['nothing was imported', ...problems].join('\n  '));
  }
  return drafts;
}
