import { createUtf8Decoder } from '../createUtf8Decoder';

it('decodes text that is split at any byte', () => {
  const text = 'a%20é叶🌱';
  const bytes = Buffer.from(text);
  for (let offset = 0; offset <= bytes.length; offset++) {
    const decodeChunk = createUtf8Decoder();
    expect(decodeChunk(bytes.subarray(0, offset)) + decodeChunk(bytes.subarray(offset))).toBe(text);
  }
});
