/** Prints one JSON line for each file argument: the parseDocument result, or `{"error": code}`. */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { MAX_FILE_BYTES } from '@/constants/limits';
import { ImportError, type ImportErrorCode } from '@/services/import/importError';
import { parseDocument } from '@/services/import/parseDocument';
import type { ParseResult } from '@/types/import';

type ParseOutput = ParseResult | { error: ImportErrorCode | 'unreadableFile' };

async function parseFile(filePath: string): Promise<ParseOutput> {
  let bytes: Uint8Array;
  try {
    if ((await stat(filePath)).size > MAX_FILE_BYTES) return { error: 'fileTooLarge' };
    bytes = await readFile(filePath);
  } catch {
    return { error: 'unreadableFile' };
  }

  try {
    return await parseDocument(
      bytes,
      () => {},
      () => false,
    );
  } catch (error) {
    if (error instanceof ImportError) return { error: error.code };
    throw error;
  }
}

async function printResults(filePaths: string[]): Promise<void> {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  for (const filePath of filePaths) {
    console.log(JSON.stringify(await parseFile(path.resolve(baseDirectory, filePath))));
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent parse -- FILE...');
  process.exitCode = 2;
} else {
  void printResults(filePaths);
}
