import type { Checkpoint } from '../checkpoint';
import type { Paragraph } from '../paragraph';
import { BodyReader } from './BodyReader';
import { findDocumentParts, readPartBatches, readPartRoot } from './packageParts';
import { parseNumbering } from './parseNumbering';
import { parseStyles } from './parseStyles';
import { parseXml } from './xml';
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
  const { batches, paragraphCount } = await readPartBatches(parts.document, checkpoint);
  onParagraphCount(paragraphCount);

  const bodyReader = new BodyReader(styles, getNextLabel);
  for (const [index, batch] of batches.entries()) {
    bodyReader.readBatch(parseXml(batch));
    await checkpoint((index + 1) / batches.length);
  }
  return bodyReader.finishParagraphs();
}
