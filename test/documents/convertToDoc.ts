import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

export function isLibreOfficeInstalled(): boolean {
  return spawnSync('soffice', ['--version']).status === 0;
}

/** Converts a .docx with LibreOffice. For benchmarks and for making fixtures: no test may depend on it. */
export async function convertToDoc(docxBytes: Uint8Array): Promise<Uint8Array> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'quizleaf-doc-'));
  try {
    await writeFile(path.join(directory, 'document.docx'), docxBytes);
    // A separate profile keeps a running LibreOffice from taking over the conversion.
    const profileOption = `-env:UserInstallation=${pathToFileURL(path.join(directory, 'profile'))}`;
    await promisify(execFile)(
      'soffice',
      [profileOption, '--headless', '--convert-to', 'doc', 'document.docx'],
      { cwd: directory },
    );
    return await readFile(path.join(directory, 'document.doc'));
  } finally {
    await rm(directory, { recursive: true });
  }
}
