import { buildDocxFromXml } from '@/test/documents/buildDocx';
import { readDocument, readDocumentTexts } from '@/test/documents/readDocument';
import {
  createFieldMarkXml,
  createFieldXml,
  createParagraphXml as paragraph,
  createRunXml as run,
  createTableXml,
  REVISION_ATTRIBUTES,
} from '@/test/documents/wordXml';

async function readBodyTexts(body) {
  return readDocumentTexts(await buildDocxFromXml({ body }));
}

function createMathXml(name, content) {
  return `<m:${name}>${content.startsWith('<') ? content : `<m:r><m:t>${content}</m:t></m:r>`}</m:${name}>`;
}

function createConstructXml(name, operands) {
  return createMathXml(
    name,
    Object.entries(operands)
      .map((operand) => createMathXml(...operand))
      .join(''),
  );
}

describe('paragraph content', () => {
  it.each([
    ['a hyperlink', `<w:hyperlink r:id="link">${run('text')}</w:hyperlink>`, 'text'],
    ['a smart tag', `<w:smartTag w:element="date">${run('text')}</w:smartTag>`, 'text'],
    ['a simple field', `<w:fldSimple w:instr="SEQ item">${run('4')}</w:fldSimple>`, '4'],
    ['character references', '<w:r><w:t>&#x221A;&#215;&quot;&amp;#65;</w:t></w:r>', '√×"&#65;'],
    ['a CDATA section', '<w:r><w:t><![CDATA[<ul> & <li>]]></w:t></w:r>', '<ul> & <li>'],
    ['an XML comment', `<!-- <w:r> -->${run('text')}`, 'text'],
    [
      'a phonetic guide',
      `<w:r><w:ruby><w:rt>${run('yè')}</w:rt><w:rubyBase>${run('叶')}</w:rubyBase></w:ruby></w:r>`,
      '叶',
    ],
    ['an embedded equation object', '<w:r><w:object><v:shape/><o:OLEObject/></w:object></w:r>', '[image]'],
    [
      'a diagram with labels',
      `<w:r><w:pict><v:group><w:txbxContent>${paragraph('A')}</w:txbxContent></v:group></w:pict></w:r>`,
      '[image]',
    ],
    ['a radio button', '<w:r><w:object><v:shape/><w:control r:id="option"/></w:object></w:r>', ''],
    ['a horizontal rule', '<w:r><w:pict><v:rect o:hr="t"/></w:pict></w:r>', ''],
    [
      'an emoji with a fallback',
      '<w:r><mc:AlternateContent><mc:Choice><w16se:symEx w16se:char="1F331"/></mc:Choice><mc:Fallback><w:t>🌱</w:t></mc:Fallback></mc:AlternateContent></w:r>',
      '🌱',
    ],
    ['a SYMBOL field', createFieldXml('SYMBOL 252 \\f "Wingdings" \\s 12'), '√'],
    ['an EQ field', createFieldXml('eq \\f(1,2)'), '[image]'],
    ['a phonetic guide field', createFieldXml('EQ \\* jc2 \\o\\ad(\\s\\up 9(yè),叶)'), '叶'],
    ['a form control field', createFieldXml('HTMLCONTROL Forms.HTML:Option.1', run('button')), ''],
    [
      'a field inside a field code',
      createFieldMarkXml('begin') +
        createFieldXml('PAGE', run('1')) +
        createFieldMarkXml('separate') +
        run('odd') +
        createFieldMarkXml('end'),
      'odd',
    ],
  ])('reads %s', async (_title, xml, expectedText) => {
    expect(await readBodyTexts(paragraph([xml]))).toEqual([expectedText]);
  });

  it.each([
    ['(a+b)/2', createConstructXml('f', { num: 'a+b', den: '2' })],
    ['3(1/2)', `<m:r><m:t>3</m:t></m:r>${createConstructXml('f', { num: '1', den: '2' })}`],
    ['x₁²', createConstructXml('sSubSup', { e: 'x', sub: '1', sup: '2' })],
    ['³√(x+1)', createConstructXml('rad', { deg: '3', e: 'x+1' })],
    ['(a-b)²', createConstructXml('sSup', { e: createConstructXml('d', { e: 'a-b' }), sup: '2' })],
    ['sin x', createConstructXml('func', { fName: 'sin', e: 'x' })],
    ['[image]', createConstructXml('f', { num: createConstructXml('nary', { sub: 'i', e: 'x' }), den: 'n' })],
  ])('writes an equation as %s', async (expectedText, xml) => {
    expect(await readBodyTexts(paragraph([createMathXml('oMath', xml)]))).toEqual([expectedText]);
  });

  it('ignores the former format in a tracked format change', async () => {
    const properties = `<w:u w:val="single"/><w:rPrChange ${REVISION_ATTRIBUTES}><w:rPr><w:b/></w:rPr></w:rPrChange>`;
    const [{ emphasisRanges }] = await readDocument(
      await buildDocxFromXml({ body: paragraph([run('text', properties)]) }),
    );
    expect(emphasisRanges).toEqual([{ kind: 'underline', start: 0, end: 4 }]);
  });
});

describe('body content', () => {
  it('reads paragraphs inside a content control', async () => {
    const body = `<w:sdt><w:sdtPr><w:alias w:val="Title"/></w:sdtPr><w:sdtContent>${paragraph('text')}</w:sdtContent></w:sdt>`;
    expect(await readBodyTexts(body)).toEqual(['text']);
  });

  it('omits a deleted table row', async () => {
    const table = createTableXml([[paragraph('deleted')], [paragraph('kept')]]);
    const body = table.replace('<w:tr>', `<w:tr><w:trPr><w:del ${REVISION_ATTRIBUTES}/></w:trPr>`);
    expect(await readBodyTexts(body)).toEqual(['kept']);
  });

  it('keeps the paragraphs after a field that is never closed', async () => {
    expect(await readBodyTexts(paragraph([createFieldMarkXml('begin')]) + paragraph('next'))).toEqual([
      '',
      'next',
    ]);
  });

  it('marks an altChunk among other text as missing content', async () => {
    expect(await readBodyTexts(`${paragraph('text')}<w:altChunk r:id="page"/>`)).toEqual(['text', '[image]']);
  });
});
