import JSZip from 'jszip';
import { constants, deflateRawSync } from 'node:zlib';

const MEBIBYTE = 1024 * 1024;
const BLOCK_COUNT = 1024;
const DEFLATE_METHOD = 8;
const DIRECTORY_RECORD = { signature: 'PK\x01\x02', methodOffset: 10, uncompressedSizeOffset: 24 };

export const ZIP_BOMB_SIZE = BLOCK_COUNT * MEBIBYTE;

/** Builds a .docx of about 1 MB whose main part inflates to 1 GiB and claims to be declaredSize bytes. */
export async function buildZipBomb(declaredSize: number): Promise<Uint8Array> {
  // Fully flushed blocks are independent, so one compressed block can be repeated.
  const compressBlock = (text: string): Buffer =>
    deflateRawSync(text, { finishFlush: constants.Z_FULL_FLUSH });
  const compressedPart = Buffer.concat([
    compressBlock('<w:document><w:body><w:p><w:r><w:t>'),
    ...new Array<Buffer>(BLOCK_COUNT).fill(compressBlock('a'.repeat(MEBIBYTE))),
    deflateRawSync('</w:t></w:r></w:p></w:body></w:document>'),
  ]);

  // The part is stored as it is, and its directory record is then changed to say that it is compressed.
  const zip = new JSZip().file('word/document.xml', compressedPart, { createFolders: false });
  const bytes = Buffer.from(await zip.generateAsync({ type: 'uint8array', compression: 'STORE' }));
  const recordOffset = bytes.lastIndexOf(DIRECTORY_RECORD.signature);
  bytes.writeUInt16LE(DEFLATE_METHOD, recordOffset + DIRECTORY_RECORD.methodOffset);
  bytes.writeUInt32LE(declaredSize, recordOffset + DIRECTORY_RECORD.uncompressedSizeOffset);
  return bytes;
}
