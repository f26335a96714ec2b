import type { Checkpoint } from '../checkpoint';
import type { Paragraph } from '../paragraph';
import { countRangesBefore } from './binary';
import { openWordFile, type WordFile } from './openWordFile';
import { listPropertyPages, type PropertyRun } from './propertyPages';
import { TextReader } from './TextReader';

/** Each paragraph run ends with one paragraph mark. Those of headers and notes are outside the body. */
function countBodyParagraphs({ pieces, bodyLength }: WordFile, paragraphRuns: PropertyRun[]): number {
  let paragraphCount = 0;
  for (const { start, end, streamOffset, bytesPerCharacter } of pieces) {
    const byteCount = Math.max(0, Math.min(end, bodyLength) - start) * bytesPerCharacter;
    paragraphCount +=
      countRangesBefore(paragraphRuns, streamOffset + byteCount) -
      countRangesBefore(paragraphRuns, streamOffset);
  }
  return paragraphCount;
}

/** Reads the body of a Word 97-2003 document, following Microsoft's [MS-DOC] specification. */
export async function readDoc(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
  onParagraphCount: (paragraphCount: number) => void,
): Promise<Paragraph[]> {
  const file = await openWordFile(bytes);
  const paragraphRuns: PropertyRun[] = [];
  for (const page of listPropertyPages(file, 'paragraphPages')) {
    paragraphRuns.push(...page.parseRuns());
    await checkpoint(0);
  }
  onParagraphCount(countBodyParagraphs(file, paragraphRuns));
  return new TextReader(file, paragraphRuns, checkpoint).readBody();
}
