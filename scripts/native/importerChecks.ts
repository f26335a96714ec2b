import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from '@/services/import/parseDocument';
import type { ParseResult } from '@/types/import';

import { PROJECT_DIRECTORY } from '../build/workletSources';
import type { Checks } from './runSuites';

const SAMPLE_NAMES = ['cell-biology.docx', 'first-aid.doc'];

type ParseBytes = (bytes: Uint8Array) => Promise<ParseResult>;

async function compareWithNode(sampleName: string, parseBytes: ParseBytes): Promise<void> {
  const bytes = new Uint8Array(readFileSync(path.join(PROJECT_DIRECTORY, 'dev/samples', sampleName)));
  const expected = await parseDocument(
    bytes,
    () => {},
    () => false,
  );
  assert.notEqual(expected.questions.length, 0);
  assert.deepEqual(await parseBytes(bytes), expected);
}

/** Checks that parseBytes agrees with the importer's source in Node, on one sample of each format. */
export function createImporterChecks(parseBytes: ParseBytes): Checks {
  return Object.fromEntries(
    SAMPLE_NAMES.map((name) => [`parses ${name} as Node does`, () => compareWithNode(name, parseBytes)]),
  );
}
