import type { ParseDocument } from '@/types/import';

import { createProgressTracker } from './createProgressTracker';
import { extractQuestions } from './questions/extractQuestions';
import { readParagraphs } from './readParagraphs';

/** Both stages visit every paragraph, so each accounts for half of the progress. */
const READING_FRACTION = 0.5;

export const parseDocument: ParseDocument = async (bytes, onProgress, isCancelled) => {
  const { createCheckpoint, setTotalCount } = createProgressTracker(onProgress, isCancelled);
  const readingCheckpoint = createCheckpoint(0, READING_FRACTION);
  const extractionCheckpoint = createCheckpoint(READING_FRACTION, 1);

  await readingCheckpoint(0);
  const paragraphs = await readParagraphs(bytes, readingCheckpoint, setTotalCount);
  const result = await extractQuestions(paragraphs, extractionCheckpoint);
  await extractionCheckpoint(1);
  return result;
};
