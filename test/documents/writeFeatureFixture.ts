/** Writes fixtures/features.doc from featureDocument.ts. Needs LibreOffice. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { convertToDoc } from './convertToDoc';
import { buildFeatureDocx } from './featureDocument';

void buildFeatureDocx()
  .then(convertToDoc)
  .then((bytes) => writeFile(path.join(__dirname, 'fixtures', 'features.doc'), bytes));
