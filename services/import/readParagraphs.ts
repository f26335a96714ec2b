import { assertFileSize } from './assertFileSize';
import type { Checkpoint } from './checkpoint';
import { detectFileFormat, type FileFormat } from './detectFileFormat';
import { readDoc } from './doc/readDoc';
import { readDocx } from './docx/readDocx';
import { ImportError, type ImportErrorCode } from './importError';
import type { Paragraph } from './paragraph';

const UNSUPPORTED_FORMAT_CODES: Record<Exclude<FileFormat, 'zip' | 'ole'>, ImportErrorCode> = {
  word2: 'word95',
  rtf: 'rtf',
  html: 'html',
  wordXml: 'wordXml',
  json: 'notWordDocument',
  unknown: 'notWordDocument',
};

/**
 * Reads the body of a .docx or .doc file, and rejects only with an ImportError.
 * onParagraphCount receives the number of stored paragraphs, which includes deleted and hidden ones.
 * Until that call, checkpoint receives 0.
 */
export async function readParagraphs(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
  onParagraphCount: (paragraphCount: number) => void = () => {},
): Promise<Paragraph[]> {
  assertFileSize(bytes.length);
  if (bytes.length === 0) throw new ImportError('damaged', 'bytes is empty');

  const format = detectFileFormat(bytes);
  if (format !== 'zip' && format !== 'ole') {
    throw new ImportError(UNSUPPORTED_FORMAT_CODES[format], `format=${format} has no reader`);
  }

  const readDocument = format === 'zip' ? readDocx : readDoc;
  try {
    return await readDocument(bytes, checkpoint, onParagraphCount);
  } catch (error) {
    // The libraries and out-of-range buffer reads report malformed input as plain errors.
    throw error instanceof ImportError ? error : new ImportError('damaged', String(error));
  }
}
