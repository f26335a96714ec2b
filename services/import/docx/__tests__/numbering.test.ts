import { buildDocxFromXml } from '@/test/documents/buildDocx';
import { readDocumentTexts } from '@/test/documents/readDocument';
import {
  createInstanceXml,
  createLevelXml,
  createListItemXml as item,
  createNumberingXml,
  createParagraphXml,
  REVISION_ATTRIBUTES,
} from '@/test/documents/wordXml';

const DECIMAL_LEVEL = createLevelXml(0, 'decimal', '%1.');
const DECIMAL_LIST = createNumberingXml([[DECIMAL_LEVEL]]);

async function readListTexts(numbering, items, styles = '') {
  return readDocumentTexts(await buildDocxFromXml({ body: items.join(''), numbering, styles }));
}

it('restarts a list once at a start override', async () => {
  const override = '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride>';
  const items = [item('a', 1), item('b', 1), item('c', 2), item('d', 2)];
  expect(await readListTexts(DECIMAL_LIST + createInstanceXml(2, 1, override), items)).toEqual([
    '1. a',
    '2. b',
    '1. c',
    '2. d',
  ]);
});

it('continues the count in an instance that overrides only the format', async () => {
  const override = `<w:lvlOverride w:ilvl="0">${createLevelXml(0, 'upperLetter', '%1)')}</w:lvlOverride>`;
  const numbering = DECIMAL_LIST + createInstanceXml(2, 1, override);
  expect(await readListTexts(numbering, [item('a', 1), item('b', 2)])).toEqual(['1. a', 'B) b']);
});

it('takes the levels of a list from its list style', async () => {
  const numbering = createNumberingXml([
    ['<w:numStyleLink w:val="Quiz"/>'],
    ['<w:styleLink w:val="Quiz"/>', DECIMAL_LEVEL],
  ]);
  expect(await readListTexts(numbering, [item('a', 1)])).toEqual(['1. a']);
});

it('selects the level that names the paragraph style', async () => {
  const styleReference = '<w:pStyle w:val="Option"/>';
  const numbering = createNumberingXml([
    [DECIMAL_LEVEL, createLevelXml(1, 'upperLetter', '%2.', 1, styleReference)],
  ]);
  const styles =
    '<w:style w:styleId="Option"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>';
  expect(await readListTexts(numbering, [createParagraphXml('a', styleReference)], styles)).toEqual(['A. a']);
});

it('gives no number to a deleted item', async () => {
  const deletedItem = item([], 1, 0, `<w:rPr><w:del ${REVISION_ATTRIBUTES}/></w:rPr>`);
  expect(await readListTexts(DECIMAL_LIST, [item('a', 1), deletedItem, item('b', 1)])).toEqual([
    '1. a',
    '2. b',
  ]);
});

it('gives no label to an item of an undefined list or level', async () => {
  expect(await readListTexts(DECIMAL_LIST, [item('a', 9), item('b', 1, 5)])).toEqual(['a', 'b']);
});
