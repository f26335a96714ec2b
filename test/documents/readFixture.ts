import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns a new copy of a file in test/documents/fixtures. LibreOffice wrote them all from invented text. */
export function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}
