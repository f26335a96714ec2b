import { ImportError } from './importError';

const MEBI = 1024 * 1024;

/** Bounds on the readers' time and memory. A bank of MAX_QUESTION_COUNT questions fits in each. */
export const CONTENT_LIMITS = {
  /** Inflated size of one XML part. Word writes about 6.5 kB of XML for each question. */
  partByteCount: 384 * MEBI,
  /** Inflated bytes per compressed byte. Real documents stay under 50, and DEFLATE reaches 1,032. */
  compressionRatio: 300,
  /** Characters held in memory: the text of a .doc, or an XML part without its unused markup. */
  characterCount: 64 * MEBI,
  paragraphCount: 1_000_000,
};

export function assertWithinLimit(name: keyof typeof CONTENT_LIMITS, value: number): void {
  if (value > CONTENT_LIMITS[name]) {
    throw new ImportError('contentTooLarge', `${name}=${value} exceeds the limit of ${CONTENT_LIMITS[name]}`);
  }
}
