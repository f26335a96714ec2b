/** Covers structures that Word writes and LibreOffice does not, so no fixture has them. */
import { applyCharacterSprms } from '../characterSprms';
import { parseParagraphProperties, resolveExternalSprms } from '../paragraphSprms';
import { parseLists } from '../parseLists';
import { parseSprms } from '../parseSprms';
import { readSegments } from '../readSegments';

/** A number stands for that many zero bytes, and a string for its hexadecimal bytes. */
function createView(...parts) {
  const hex = parts.map((part) => (typeof part === 'number' ? '00'.repeat(part) : part)).join('');
  return new DataView(Uint8Array.from(Buffer.from(hex, 'hex')).buffer);
}

it('reads 8-bit and 16-bit pieces that are stored out of order', () => {
  const file = {
    mainStream: createView(Buffer.from('叶子', 'utf16le').toString('hex'), '93e98094'),
    pieces: [
      { start: 0, end: 4, streamOffset: 4, bytesPerCharacter: 1 },
      { start: 4, end: 6, streamOffset: 0, bytesPerCharacter: 2 },
    ],
  };
  expect(readSegments(file, [], { start: 0, end: 6 })).toMatchObject([{ text: '“é€”' }]);
  expect(readSegments(file, [], { start: 4, end: 6 })).toMatchObject([{ text: '叶子' }]);
});

it.each([
  ['80', true, true],
  ['80', false, false],
  ['81', true, false],
  ['81', false, true],
])('applies the bold toggle 0x%s to a style with isBold=%s', (operand, isStyleBold, isBold) => {
  const sprms = parseSprms(createView('3508', operand));
  expect(applyCharacterSprms({ isBold: isStyleBold }, sprms, [])).toEqual({ isBold });
});

it('reads the row end from modifiers in the Data stream', () => {
  const hugePapxSprms = parseSprms(createView('4666', '04000000'));
  const dataStream = createView(4, '0300', '172401');
  expect(parseParagraphProperties(resolveExternalSprms(hugePapxSprms, () => dataStream))).toEqual({
    isRowEnd: true,
  });
});

it('reads the start override of a list instance', () => {
  const listId = '07000000';
  const simpleList = [listId, 22, '0100'];
  const upperLetterLevel = ['01000000', '03', 23, '0200', '00002e00'];
  const instanceWithOneOverride = [listId, 8, '01', 3];
  const startAtFive = [4, '05000000', '10', 3];

  const instances = parseLists(
    createView('0100', ...simpleList, ...upperLetterLevel),
    createView('01000000', ...instanceWithOneOverride, ...startAtFive),
  );

  expect(instances.get(1)).toMatchObject({
    listId: 7,
    levels: [{ start: 1, numberFormat: 'upperLetter', template: '%1.' }],
    startOverrides: [5],
  });
});
