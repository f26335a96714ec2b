import type { Paragraph } from '@/services/import/paragraph';
import { readParagraphs } from '@/services/import/readParagraphs';

export function readDocument(bytes: Uint8Array): Promise<Paragraph[]> {
  return readParagraphs(bytes, async () => {});
}

export async function readDocumentTexts(bytes: Uint8Array): Promise<string[]> {
  return (await readDocument(bytes)).map(({ text }) => text);
}
