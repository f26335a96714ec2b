import { ImportError } from './importError';

const MEBI = 1024 * 1024;

/** Bounds on the readers' time and memory. They leave room for MAX_QUESTION_COUNT ordinary questions. */
export const CONTENT_LIMITS = {
  /** Inflated size of one XML part. Word writes up to 8 kB of XML for each question. */
  partByteCount: 384 * MEBI,
  /** Inflated bytes per compressed byte. Real documents stay under 50, and DEFLATE reaches 1,032. */
  compressionRatio: 300,
  /** Characters held in memory: the text of a .doc, or an XML part without its unused markup. */
  characterCount: 64 * MEBI,
  /** XML elements held in memory: one batch of the body, or a whole styles or numbering part. */
  elementCount: 500_000,
  paragraphCount: 1_000_000,
};

export function assertWithinLimit(name: keyof typeof CONTENT_LIMITS, value: number): void {
  if (value > CONTENT_LIMITS[name]) {
    throw new ImportError('contentTooLarge', `${name}=${value} exceeds the limit of ${CONTENT_LIMITS[name]}`);
  }
}
