import {
  buildDocxFromXml,
  buildZip,
  createDocxParts,
  createRelationshipsXml,
} from '@/test/documents/buildDocx';
import { buildFeatureDocx, FEATURE_CONTENT } from '@/test/documents/featureDocument';
import { readDocument } from '@/test/documents/readDocument';
import {
  createListItemXml,
  createParagraphXml,
  createRunXml,
  createTableXml,
} from '@/test/documents/wordXml';

import { readParagraphs } from '../../readParagraphs';

describe('package variants', () => {
  const parts = createDocxParts(FEATURE_CONTENT);
  const rewriteParts = (pattern, replacement) =>
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, xml.replace(pattern, replacement)]));

  it.each([
    [
      'strict OOXML namespaces',
      rewriteParts(
        /schemas\.openxmlformats\.org\/(wordprocessingml|officeDocument)\/2006/g,
        'purl.oclc.org/ooxml/$1',
      ),
    ],
    ['another namespace prefix, which disables compaction', rewriteParts(/\bw(?=:|="http)/g, 'ns0')],
    ['indented XML', rewriteParts(/></g, '>\r\n  <')],
    ['end tags on empty elements', rewriteParts(/<([\w:]+)([^<>]*)\/>/g, '<$1$2></$1>')],
    ['byte order marks', rewriteParts(/^/, '\ufeff')],
    [
      'no relationships',
      Object.fromEntries(Object.entries(parts).filter(([path]) => !path.endsWith('.rels'))),
    ],
    [
      'other part names',
      {
        '_rels/.rels': createRelationshipsXml({ officeDocument: '/text/Main2.xml' }),
        'text/main2.xml': parts['word/document.xml'],
        'text/_rels/main2.xml.rels': createRelationshipsXml({
          styles: '../formats.xml',
          numbering: './lists.xml',
        }),
        'formats.xml': parts['word/styles.xml'],
        'text\\lists.xml': parts['word/numbering.xml'],
      },
    ],
  ])('reads the same paragraphs with %s', async (_title, variantParts) => {
    expect(variantParts).not.toEqual(parts);
    expect(await readDocument(await buildZip(variantParts))).toEqual(
      await readDocument(await buildFeatureDocx()),
    );
  });
});

describe('content that spans batches', () => {
  const texts = Array.from({ length: 3000 }, (_, index) => `叶🌱é${index}`);

  async function readInBatches(body) {
    const fractions = new Set();
    const bytes = await buildDocxFromXml({ ...FEATURE_CONTENT, body });
    const paragraphs = await readParagraphs(bytes, async (fraction) => void fractions.add(fraction));
    expect(fractions.size).toBeGreaterThan(3);
    return paragraphs;
  }

  it('keeps the positions in one long table', async () => {
    const paragraphs = await readInBatches(
      createTableXml(texts.map((text) => [createParagraphXml(text), '<w:p/>'])),
    );
    expect(paragraphs.map(({ text, cell }) => ({ text, ...cell }))).toEqual(
      texts.flatMap((text, rowIndex) => [
        { text, tableIndex: 0, rowIndex, columnIndex: 0 },
        { text: '', tableIndex: 0, rowIndex, columnIndex: 1 },
      ]),
    );
  });

  it('keeps the format of one long run', async () => {
    const lines = texts.map((text) => `<w:t>${text}</w:t>`).join('<w:br/>');
    const paragraphs = await readInBatches(`<w:p><w:r><w:rPr><w:b/></w:rPr>${lines}</w:r></w:p>`);
    const text = texts.join('\n');
    expect(paragraphs).toMatchObject([
      { text, emphasisRanges: [{ kind: 'bold', start: 0, end: text.length }] },
    ]);
  });

  it('keeps one long paragraph whole, with one label', async () => {
    const runs = texts.map((text, index) => createRunXml(text, index % 2 ? '<w:b/>' : ''));
    const paragraphs = await readInBatches(createListItemXml(runs, 1));
    expect(paragraphs.map(({ text }) => text)).toEqual([`1. ${texts.join('')}`]);
    expect(paragraphs[0].emphasisRanges).toHaveLength(texts.length / 2);
  });
});
