export type FileFormat = 'zip' | 'ole' | 'word2' | 'rtf' | 'json' | 'wordXml' | 'html' | 'unknown';

const HEADER_BYTE_COUNT = 2048;

/** Each pattern is tested against the leading bytes, one character per byte. The first match wins. */
const SIGNATURES: [FileFormat, RegExp][] = [
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['ole', /^\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1/],
  ['word2', /^[\x9B\xDB]\xA5[\x21\x2D]\x00/],
  ['rtf', /^(\xEF\xBB\xBF)?\s*\{\\rtf/],
  ['json', /^(\xEF\xBB\xBF)?[ \t\r\n]*\{/],
  ['html', /^(\xEF\xBB\xBF)?\s*(<[^>]*>\s*)*<(!doctype html|html|head|body|meta|div|table|p)[\s>]/i],
  // Word's "Web Page" in UTF-16, and its "Single File Web Page".
  ['html', /^(\xFF\xFE<\x00h\x00t\x00m\x00l|MIME-Version:)/i],
  ['wordXml', /^(\xEF\xBB\xBF)?\s*(?=<)[^]*(progid="Word\.Document"|<w:wordDocument)/],
];

/** Identifies a file by its leading bytes, because its extension and MIME type are often wrong. */
export function detectFileFormat(bytes: Uint8Array): FileFormat {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? 'unknown';
}
