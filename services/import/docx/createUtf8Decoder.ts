const MAX_INCOMPLETE_BYTE_COUNT = 3;
/** A lead byte at the end of a chunk, with fewer continuation bytes than it announces. */
const INCOMPLETE_SEQUENCE = /([\xc0-\xdf]|[\xe0-\xef][\x80-\xbf]?|[\xf0-\xf7][\x80-\xbf]{0,2})$/;

/**
 * Returns a function that decodes consecutive chunks of up to 64 kB, and throws on invalid UTF-8.
 * The worker has no TextDecoder. These built-ins decode natively, which on Hermes is three times as fast
 * as jszip's decoder and ten times as fast as Buffer's.
 */
export function createUtf8Decoder(): (chunk: Uint8Array) => string {
  let incompleteBytes = '';
  return (chunk) => {
    const bytes: string = incompleteBytes + Reflect.apply(String.fromCharCode, null, chunk);
    incompleteBytes = INCOMPLETE_SEQUENCE.exec(bytes.slice(-MAX_INCOMPLETE_BYTE_COUNT))?.[0] ?? '';
    return decodeURIComponent(escape(bytes.slice(0, bytes.length - incompleteBytes.length)));
  };
}
