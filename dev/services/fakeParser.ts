import { ImportError } from '@/services/import/importError';
import type { Paragraph } from '@/services/import/paragraph';
import { extractQuestions } from '@/services/import/questions/extractQuestions';
import type { ParseDocument } from '@/types/import';

const PARAGRAPH_DELAY_MS = 2000;

const FIXED_PARAGRAPHS: Paragraph[] = [
  '1. Which planet is the largest?',
  'A. Mars   B. Jupiter   C. Venus',
  'Answer: B',
  '2. Which planets have rings?',
  'A. Saturn   B. Mercury   C. Uranus',
  'Answer: AC',
  '3. The Sun is a star.',
  'Answer: True',
].map((text) => ({ text, labelLength: 0, emphasisRanges: [], cell: null }));

/** Ignores the file and reads FIXED_PARAGRAPHS slowly, so that the progress screen can be inspected. */
export const parseFixedParagraphs: ParseDocument = async (_bytes, onProgress, isCancelled) => {
  const totalCount = FIXED_PARAGRAPHS.length;
  for (let processedCount = 1; processedCount <= totalCount; processedCount += 1) {
    onProgress({ processedCount, totalCount });
    await new Promise((resolve) => setTimeout(resolve, PARAGRAPH_DELAY_MS));
    if (isCancelled()) throw new ImportError('cancelled', `Cancelled at processedCount=${processedCount}`);
  }
  return extractQuestions(FIXED_PARAGRAPHS, async () => undefined);
};
