import { decodeUtf16, sliceView } from './binary';

const STTB_HEADER_SIZE = 4;
const FFN_NAME_OFFSET = 39;

/** Parses the SttbfFfn into the font name at each font index. */
export function parseFontNames(table: DataView): string[] {
  const fontNames: string[] = [];
  // Each FFN record follows one byte that holds its size.
  let recordOffset = STTB_HEADER_SIZE + 1;
  while (recordOffset + FFN_NAME_OFFSET < table.byteLength) {
    const recordSize = Math.min(table.getUint8(recordOffset - 1), table.byteLength - recordOffset);
    const names = sliceView(table, recordOffset + FFN_NAME_OFFSET, Math.max(0, recordSize - FFN_NAME_OFFSET));
    fontNames.push(decodeUtf16(names).split('\0')[0]);
    recordOffset += recordSize + 1;
  }
  return fontNames;
}
