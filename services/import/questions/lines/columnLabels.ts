import { createWordMap } from '../text/words';
import { ANSWER_LABELS, EXPLANATION_LABELS, METADATA_LABELS, STEM_COLUMN_HEADERS } from '../vocabulary';

/** The stem, the answer, and a number or an option */
const MIN_COLUMN_COUNT = 3;
const COLUMN_KINDS = createWordMap({
  metadata: METADATA_LABELS,
  explanation: EXPLANATION_LABELS,
  answer: ANSWER_LABELS,
  stem: STEM_COLUMN_HEADERS,
});
/** `B`, `Option B`, `选项B`, `B选项` */
const OPTION_HEADER = /^(?:[A-Za-z]{1,10} |[^A-Za-z]{0,4})([A-H])[^A-Za-z]{0,4}$/;

/**
 * Reads the header row of a table with one question per row: `No | Question | A | B | Answer`.
 * Returns the label to put before each column's cells, or null for any other row.
 */
export function findColumnLabels(headers: string[]): string[] | null {
  if (headers.length < MIN_COLUMN_COUNT) return null;
  const kinds = headers.map((header) => COLUMN_KINDS.get(header.toLowerCase()));
  const hasOneStem = kinds.filter((kind) => kind === 'stem').length === 1;
  if (!hasOneStem || !kinds.includes('answer')) return null;
  // `Question | Answer | Explanation` is an answer key whose first column holds the numbers.
  if (kinds[0] === 'stem' && kinds[1] === 'answer') return null;
  return headers.map((header, index) => {
    if (index === 0 || kinds[index] === 'stem') return '';
    if (kinds[index]) return `${header}: `;
    const letter = OPTION_HEADER.exec(header)?.[1];
    return letter ? `${letter}. ` : '';
  });
}
