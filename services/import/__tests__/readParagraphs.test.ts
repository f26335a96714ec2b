import { buildFeatureDocx, SECTION_PREFIX } from '@/test/documents/featureDocument';
import { readDocument } from '@/test/documents/readDocument';
import { readFixture } from '@/test/documents/readFixture';

describe.each([
  ['.docx', buildFeatureDocx],
  ['.doc', () => readFixture('features.doc')],
])('readParagraphs on %s', (_extension, getBytes) => {
  const sections = {};

  beforeAll(async () => {
    let section;
    for (const paragraph of await readDocument(await getBytes())) {
      if (paragraph.text.startsWith(SECTION_PREFIX)) {
        section = sections[paragraph.text.slice(SECTION_PREFIX.length)] = [];
      } else {
        section.push(paragraph);
      }
    }
  });

  const getTexts = (sectionName) => sections[sectionName].map(({ text }) => text);
  const getCells = (sectionName) =>
    sections[sectionName].map(({ text, cell }) => [text, cell && [cell.rowIndex, cell.columnIndex]]);

  it.each([
    [
      'keeps text as typed',
      'literalText',
      ['007', '1.10', '<b> & &amp;', '“curly” ‘quotes’', '    return 1;', '汉字 Đáp án 🌱'],
    ],
    ['keeps an empty paragraph', 'emptyParagraph', ['before', '', 'after']],
    ['reads soft line breaks and tabs', 'breaks', ['one\ntwo\tthree']],
    ['shows a non-breaking hyphen and omits an optional one', 'hyphens', ['X-ray photograph']],
    ['ends a paragraph at a section break', 'sectionBreak', ['before', 'after']],
    [
      'restarts an inner list level after an outer item',
      'listLevels',
      ['1. Sky', 'A. blue', 'B. green', 'note', '2. Sea', 'A. salty'],
    ],
    [
      'numbers paragraphs through their styles',
      'listStyles',
      ['Question 7: Sun', 'plain', 'Question 8: Moon'],
    ],
    ['starts each list from its first number', 'listRestart', ['(a) oak', '(b) elm', '(a) rose']],
    [
      'writes labels in the format of their level',
      'listFormats',
      ['IV. Part', 'IV.1 Topic', '十一、 判断题', '• point'],
    ],
    ['converts superscripts and subscripts', 'scripts', ['10³ H₂O', 'x^(1/2) V_(B)']],
    ['converts symbol fonts', 'symbols', ['√×', '√×π', '√× PO']],
    ['marks an inline picture in place', 'inlinePicture', ['See [image] here']],
    ['marks a floating picture after the text', 'floatingPicture', ['1. Name the leaf. [image]']],
    ['accepts tracked insertions, deletions and moves', 'revisions', ['Answer: BCD']],
    ['joins paragraphs whose mark is deleted', 'deletedMark', ['joined lines']],
    ['omits hidden text', 'hiddenText', ['shown']],
    ['shows the result of a field without its code', 'fields', ['See page one.']],
  ])('%s', (_title, sectionName, expectedTexts) => {
    expect(getTexts(sectionName)).toEqual(expectedTexts);
  });

  it.each([
    [
      'reports each kind of emphasis, merged across runs',
      'directEmphasis',
      ['bold:bold', 'underline:ld', 'highlight:marked', 'color:red'],
    ],
    [
      'reports run and paragraph shading as highlight',
      'shading',
      ['highlight:filled', 'highlight:gray', 'highlight:whole line'],
    ],
    [
      'inherits emphasis from paragraph and character styles',
      'styleEmphasis',
      ['bold:inherited', 'color:styled'],
    ],
    ['reports no emphasis for dark text, white shading or italics', 'noEmphasis', []],
  ])('%s', (_title, sectionName, expectedRanges) => {
    const ranges = sections[sectionName].flatMap(({ text, emphasisRanges }) =>
      emphasisRanges.map(({ kind, start, end }) => `${kind}:${text.slice(start, end)}`),
    );
    expect(ranges).toEqual(expectedRanges);
  });

  it('reports the length of an automatic label with its space', () => {
    expect(sections.listStyles.map(({ labelLength }) => labelLength)).toEqual([12, 0, 12]);
  });

  it('reads a text box once, after the paragraph that anchors it', () => {
    expect(getTexts('textBox').filter(Boolean)).toEqual(['anchor text', 'inside', 'after']);
  });

  it('reads a table in row order, with its empty cells', () => {
    expect(getCells('table')).toEqual([
      ['a', [0, 0]],
      ['b', [0, 1]],
      ['c', [0, 1]],
      ['', [1, 0]],
      ['d', [1, 1]],
      ['after', null],
    ]);
  });

  it('gives positions in the innermost table', () => {
    expect(getCells('nestedTable')).toEqual([
      ['a', [0, 0]],
      ['x', [0, 0]],
      ['y', [0, 1]],
      ['z', [1, 0]],
      ['w', [1, 1]],
      ['b', [0, 1]],
    ]);
    expect(sections.nestedTable.map(({ cell }) => cell.tableIndex)).toEqual([1, 2, 2, 2, 2, 1]);
  });

  it('finds the row ends of a table with 20 columns', () => {
    expect(getCells('wideTable').slice(19, 21)).toEqual([
      ['1', [0, 19]],
      ['A', [1, 0]],
    ]);
  });
});
