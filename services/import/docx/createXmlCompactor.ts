import { memoize } from '../memoize';
import { SYMBOL_FONT_NAMES } from '../text/convertSymbols';
import { USED_PROPERTY_NAMES } from './properties';

/** `<w:rPr><w:b/><w:sz w:val="21"/></w:rPr>` */
const PROPERTY_BLOCK = /<w:(rPr|pPr|tcPr|trPr|tblPr|tblPrEx|tblGrid)>(?:<[^>]*>)*?<\/w:\1>/g;
/** `<w:sz w:val="21"/>` */
const EMPTY_ELEMENT = /<\w+:(\w+)[^>]*\/>/g;
/** `<w:tabs></w:tabs>` */
const EMPTY_CONTAINER = /<(w:\w+)><\/\1>/g;
/** `<w:rFonts w:ascii="Wingdings"/>` */
const SYMBOL_FONT = new RegExp(`"(${SYMBOL_FONT_NAMES.join('|')})"`);
/** `<w:proofErr w:type="spellStart"/>` */
const UNUSED_MARKER = /<w:(?:proofErr|bookmarkStart|bookmarkEnd|lastRenderedPageBreak|lsdException)[^>]*\/>/g;
/** `<w:r w:rsidR="00A1">`, `<w:t xml:space="preserve">` */
const UNUSED_ATTRIBUTES = /(<w:[prt]) [^>/]*(?=\/?>)/g;
/** Two or more text runs with the same properties: `<w:r><w:t>a</w:t></w:r><w:r><w:t>b</w:t></w:r>` */
const EQUAL_RUNS =
  /<w:r>((?:<w:rPr>(?:<[^>]*\/>)*<\/w:rPr>)?)<w:t>[^<]*(?:<\/w:t><\/w:r><w:r>\1<w:t>[^<]*)+/g;

function removeUnusedProperties(block: string): string {
  return (
    block
      .replace(EMPTY_ELEMENT, (element, name: string) =>
        USED_PROPERTY_NAMES.has(name) || SYMBOL_FONT.test(element) ? element : '',
      )
      // The first pass empties the block of nested containers, and the second removes the block itself.
      .replace(EMPTY_CONTAINER, '')
      .replace(EMPTY_CONTAINER, '')
  );
}

function mergeRuns(runs: string, properties: string): string {
  return runs.split(`</w:t></w:r><w:r>${properties}<w:t>`).join('');
}

/**
 * Returns a function that removes markup that the reader ignores from any fragment of a part. That is
 * about nine tenths of what Word writes, and the XML parser's time depends on the number of elements.
 * It is only an optimization: markup that the patterns miss gives the same paragraphs.
 */
export function createXmlCompactor(): (xml: string) => string {
  const compactProperties = memoize(removeUnusedProperties);
  return (xml) =>
    xml
      .replace(PROPERTY_BLOCK, compactProperties)
      .replace(UNUSED_MARKER, '')
      .replace(UNUSED_ATTRIBUTES, '$1')
      .replace(EQUAL_RUNS, mergeRuns);
}
