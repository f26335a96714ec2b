import type { Checkpoint } from '../checkpoint';
import type { Paragraph } from '../paragraph';
import { BodyReader } from './BodyReader';
import { findDocumentParts, readPartBatches, readPartRoot } from './packageParts';
import { parseNumbering } from './parseNumbering';
import { parseStyles } from './parseStyles';
import { openZipArchive } from './zipArchive';

/** Reads the body of an Office Open XML document (ECMA-376). */
export async function readDocx(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
  onParagraphCount: (paragraphCount: number) => void,
): Promise<Paragraph[]> {
  const parts = await findDocumentParts(await openZipArchive(bytes), checkpoint);
  const styles = parseStyles(await readPartRoot(parts.styles, checkpoint));
  const getNextLabel = parseNumbering(await readPartRoot(parts.numbering, checkpoint));
  const { batchParsers, paragraphCount } = await readPartBatches(parts.document, checkpoint);
  onParagraphCount(paragraphCount);

  const bodyReader = new BodyReader(styles, getNextLabel);
  for (const [index, parseBatch] of batchParsers.entries()) {
    bodyReader.readBatch(parseBatch());
    await checkpoint((index + 1) / batchParsers.length);
  }
  return bodyReader.finishParagraphs();
}
