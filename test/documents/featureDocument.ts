/**
 * One document with a named section for each reading feature, so that the same tests run on both formats.
 * After a change, run `npx tsx test/documents/writeFeatureFixture.ts` to update fixtures/features.doc.
 */
import { buildDocxFromXml } from './buildDocx';
import {
  createFieldXml,
  createLevelXml,
  createListItemXml as item,
  createNumberingXml,
  createParagraphXml as paragraph,
  createPictureXml,
  createRunXml as run,
  createTableXml as table,
  createTextBoxXml,
  REVISION_ATTRIBUTES as REVISION,
} from './wordXml';

export const SECTION_PREFIX = '## ';

const SUPERSCRIPT = '<w:vertAlign w:val="superscript"/>';
const SUBSCRIPT = '<w:vertAlign w:val="subscript"/>';

function createStyleXml(type: string, styleId: string, content: string): string {
  return `<w:style w:type="${type}" w:styleId="${styleId}"><w:name w:val="${styleId}"/>${content}</w:style>`;
}

function createSymbolXml(fontName: string, code: string): string {
  return `<w:r><w:sym w:font="${fontName}" w:char="${code}"/></w:r>`;
}

function createShadingXml(fill: string, pattern = 'clear'): string {
  return `<w:shd w:val="${pattern}" w:color="auto" w:fill="${fill}"/>`;
}

const STYLES = [
  createStyleXml('paragraph', 'Numbered', '<w:pPr><w:numPr><w:numId w:val="2"/></w:numPr></w:pPr>'),
  createStyleXml('paragraph', 'NumberedChild', '<w:basedOn w:val="Numbered"/>'),
  createStyleXml('paragraph', 'Bold', '<w:rPr><w:b/></w:rPr>'),
  createStyleXml('paragraph', 'BoldChild', '<w:basedOn w:val="Bold"/>'),
  createStyleXml('character', 'Red', '<w:rPr><w:color w:val="C00000"/></w:rPr>'),
];

const LISTS = [
  [createLevelXml(0, 'decimal', '%1.'), createLevelXml(1, 'upperLetter', '%2.')],
  [createLevelXml(0, 'decimal', 'Question %1:', 7, '<w:pStyle w:val="Numbered"/>')],
  [createLevelXml(0, 'lowerLetter', '(%1)')],
  [createLevelXml(0, 'lowerLetter', '(%1)')],
  [createLevelXml(0, 'upperRoman', '%1.', 4), createLevelXml(1, 'decimal', '%1.%2')],
  [createLevelXml(0, 'chineseCountingThousand', '%1、', 11)],
  [createLevelXml(0, 'bullet', '\uf0b7')],
];

const SECTIONS = {
  literalText: ['007', '1.10', '<b> & &amp;', '“curly” ‘quotes’', '    return 1;', '汉字 Đáp án 🌱'].map(
    (text) => paragraph(text),
  ),
  emptyParagraph: [paragraph('before'), '<w:p/>', paragraph('after')],
  breaks: [paragraph(['<w:r><w:t>one</w:t><w:br/><w:t>two</w:t><w:tab/><w:t>three</w:t></w:r>'])],
  hyphens: [
    paragraph([
      '<w:r><w:t>X</w:t><w:noBreakHyphen/><w:t>ray photo</w:t><w:softHyphen/><w:t>graph</w:t></w:r>',
    ]),
  ],
  sectionBreak: [
    paragraph('before', '<w:sectPr><w:pgSz w:w="16838" w:h="11906" w:orient="landscape"/></w:sectPr>'),
    paragraph('after'),
  ],
  listLevels: [
    item('Sky', 1),
    item('blue', 1, 1),
    item('green', 1, 1),
    paragraph('note'),
    item('Sea', 1),
    item('salty', 1, 1),
  ],
  listStyles: [
    paragraph('Sun', '<w:pStyle w:val="Numbered"/>'),
    paragraph('plain', '<w:pStyle w:val="Numbered"/><w:numPr><w:numId w:val="0"/></w:numPr>'),
    paragraph('Moon', '<w:pStyle w:val="NumberedChild"/>'),
  ],
  listRestart: [item('oak', 3), item('elm', 3), item('rose', 4)],
  listFormats: [item('Part', 5), item('Topic', 5, 1), item('判断题', 6), item('point', 7)],
  scripts: [
    paragraph([run('10'), run('3', SUPERSCRIPT), run(' H'), run('2', SUBSCRIPT), run('O')]),
    paragraph([
      run('x'),
      run('1', SUPERSCRIPT),
      run('/2 ', `<w:i/><w:b/>${SUPERSCRIPT}`),
      run('V'),
      run('B', SUBSCRIPT),
    ]),
  ],
  symbols: [
    paragraph([createSymbolXml('Wingdings', 'F0FC'), createSymbolXml('Wingdings', 'F0FB')]),
    paragraph([
      createSymbolXml('Symbol', 'F0D6'),
      createSymbolXml('Symbol', 'F0B4'),
      createSymbolXml('Symbol', 'F070'),
    ]),
    paragraph([run('PO', '<w:rFonts w:ascii="Wingdings 2" w:hAnsi="Wingdings 2"/>'), run(' PO')]),
  ],
  inlinePicture: [paragraph([run('See '), createPictureXml('inline'), run(' here')])],
  floatingPicture: [paragraph([createPictureXml('anchor'), run('1. Name the leaf.')])],
  textBox: [
    paragraph([run('anchor '), createTextBoxXml(paragraph('inside')), run('text')]),
    paragraph('after'),
  ],
  table: [
    table([
      [paragraph('a'), paragraph('b') + paragraph('c')],
      ['<w:p/>', paragraph('d')],
    ]),
    paragraph('after'),
  ],
  nestedTable: [
    table([
      [
        paragraph('a'),
        table([
          [paragraph('x'), paragraph('y')],
          [paragraph('z'), paragraph('w')],
        ]) + paragraph('b'),
      ],
    ]),
  ],
  wideTable: [table(['1', 'A'].map((text) => new Array(20).fill(paragraph(text))))],
  revisions: [
    paragraph([
      run('Answer: '),
      `<w:del ${REVISION}><w:r><w:delText>A</w:delText></w:r></w:del>`,
      `<w:ins ${REVISION}>${run('B')}</w:ins>`,
      `<w:moveFrom ${REVISION}>${run('D')}</w:moveFrom>`,
      run('C'),
      `<w:moveTo ${REVISION}>${run('D')}</w:moveTo>`,
    ]),
  ],
  deletedMark: [paragraph('joined ', `<w:rPr><w:del ${REVISION}/></w:rPr>`), paragraph('lines')],
  hiddenText: [paragraph([run('shown'), run(' hidden', '<w:vanish/>')])],
  fields: [paragraph([run('See '), createFieldXml('HYPERLINK \\l "top"', run('page one')), run('.')])],
  directEmphasis: [
    paragraph([
      run('bo', '<w:b/>'),
      run('ld', '<w:b/><w:u w:val="single"/>'),
      run(' plain '),
      run('marked', '<w:highlight w:val="yellow"/>'),
      run('red', '<w:color w:val="FF0000"/>'),
    ]),
  ],
  shading: [
    paragraph([
      run('filled', createShadingXml('FFE699')),
      run(' plain '),
      run('gray', createShadingXml('FFFFFF', 'pct15')),
    ]),
    paragraph('whole line', createShadingXml('C6EFCE')),
  ],
  styleEmphasis: [
    paragraph([run('inherited'), run(' off', '<w:b w:val="0"/>')], '<w:pStyle w:val="BoldChild"/>'),
    paragraph([run('plain '), run('styled', '<w:rStyle w:val="Red"/>')]),
  ],
  noEmphasis: [
    paragraph([
      ...['000000', 'auto', '333333'].map((color) => run('dark ', `<w:color w:val="${color}"/>`)),
      run('white ', createShadingXml('FFFFFF')),
      run('off', '<w:b w:val="false"/><w:i/><w:highlight w:val="none"/><w:u w:val="none"/>'),
    ]),
  ],
};

export const FEATURE_CONTENT = {
  body: Object.entries(SECTIONS)
    .map(([name, blocks]) => paragraph(SECTION_PREFIX + name) + blocks.join(''))
    .join(''),
  styles: STYLES.join(''),
  numbering: createNumberingXml(LISTS),
};

export function buildFeatureDocx(): Promise<Uint8Array> {
  return buildDocxFromXml(FEATURE_CONTENT);
}
