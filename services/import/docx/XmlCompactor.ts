import { memoize } from '../memoize';
import { SYMBOL_FONT_NAMES } from '../text/convertSymbols';
import { USED_PROPERTY_NAMES } from './properties';
import { parseXml, type XmlElement } from './xml';

/** `<w:r w:rsidR="00A1"><w:rPr><w:b/></w:rPr><w:t>text</w:t></w:r>` */
const TEXT_RUN = /<w:r(?: [^<>]*)?>(<w:rPr>(?:<[^<>]*\/>)*<\/w:rPr>)?<w:t(?: [^<>]*)?>([^<]*)<\/w:t><\/w:r>/g;
/** `<w:pPr><w:jc w:val="left"/></w:pPr>` */
const PROPERTY_BLOCK = /<w:(rPr|pPr|tcPr|trPr|tblPr|tblPrEx|tblGrid)>(?:<[^<>]*>){0,200}?<\/w:\1>/g;
/** `<w:rPrChange w:author="A">` */
const TRACKED_CHANGE = /<w:\w+Change\b/;
/** `<w:proofErr w:type="spellStart"/>` */
const UNUSED_MARKER = /<w:(?:proofErr|bookmarkStart|bookmarkEnd|lsdException)[^<>]*\/>/g;
/** `<w:p w:rsidR="00A1"` */
const UNUSED_ATTRIBUTES = /(<w:[pr]) [^<>/]*(?=\/?>)/g;
/** `</run3><run3>` */
const EQUAL_RUN_BOUNDARY = /<\/(run\d*)><\1>/g;

/** `<w:sz w:val="21"/>` */
const EMPTY_ELEMENT = /<\w+:(\w+)\b[^<>]*\/>/g;
/** `<w:pPr><w:rPr><w:b/></w:rPr>`: the format of the paragraph mark, of which only the visibility is used. */
const PARAGRAPH_MARK_BLOCK = /^(<w:pPr>.*?)<w:rPr>.*<\/w:rPr>/;
/** `<w:vanish/>` */
const VISIBILITY_PROPERTY = /<w:(vanish|del|moveFrom|rStyle)\b/;
/** `<w:tabs></w:tabs>` */
const EMPTY_CONTAINER = /<w:(\w+)><\/w:\1>/g;
/** `<w:rFonts w:ascii="Wingdings"/>` */
const SYMBOL_FONT = new RegExp(`"(${SYMBOL_FONT_NAMES.join('|')})"`);

/** `run3`, `properties3`, or `run` for a run with no properties. */
const ABBREVIATED_NAME = /^(run|properties)(\d*)$/;

const NO_ATTRIBUTES = {};

function keepUsedElement(element: string, name: string): string {
  return USED_PROPERTY_NAMES.has(name) || SYMBOL_FONT.test(element) ? element : '';
}

function removeUnusedProperties(block: string): string {
  return (
    block
      .replace(PARAGRAPH_MARK_BLOCK, (markBlock, precedingXml: string) =>
        VISIBILITY_PROPERTY.test(markBlock) ? markBlock : precedingXml,
      )
      .replace(EMPTY_ELEMENT, keepUsedElement)
      // The first pass empties the block of nested containers, and the second removes the block itself.
      .replace(EMPTY_CONTAINER, keepUsedElement)
      .replace(EMPTY_CONTAINER, keepUsedElement)
  );
}

/**
 * The XML parser's time depends on the number of elements, and nine in ten of Word's are unused or repeat
 * the same few property blocks. compactXml drops the former and replaces each block with its id:
 *
 *     <w:p><properties0/><run1>Answer:</run1><run> B</run></w:p>
 *
 * expandElement restores Word's structure after parsing. This is only an optimization: markup that the
 * patterns miss passes through and gives the same paragraphs.
 */
export class XmlCompactor {
  /** The length of all compacted XML and of the property blocks that it refers to. */
  characterCount = 0;
  private readonly blocks: string[] = [];
  private readonly blockIds = new Map<string, string>([['', '']]);
  private readonly getBlockId = memoize((block: string) => this.internBlock(removeUnusedProperties(block)));
  private readonly abbreviateBlock = memoize((block: string) => {
    // A tracked change nests the former properties, so the match ends early, at the inner end tag.
    if (TRACKED_CHANGE.test(block)) return block;
    const blockId = this.getBlockId(block);
    return blockId && `<properties${blockId}/>`;
  });
  private readonly getExpander = memoize((name: string) => this.createExpander(name));

  /** xml is any fragment of a part that does not start or end inside a tag. */
  compactXml(xml: string): string {
    const compactedXml = xml
      .replace(TEXT_RUN, (_run, block: string | undefined, text: string) => {
        const name = 'run' + this.getBlockId(block ?? '');
        return `<${name}>${text}</${name}>`;
      })
      .replace(PROPERTY_BLOCK, this.abbreviateBlock)
      .replace(UNUSED_ATTRIBUTES, '$1')
      .replace(UNUSED_MARKER, '')
      .replace(EQUAL_RUN_BOUNDARY, '');
    this.characterCount += compactedXml.length;
    return compactedXml;
  }

  expandElement(element: XmlElement): XmlElement {
    return this.getExpander(element.name)(element);
  }

  private internBlock(block: string): string {
    let blockId = this.blockIds.get(block);
    if (blockId === undefined) {
      blockId = String(this.blocks.length);
      this.blocks.push(block);
      this.blockIds.set(block, blockId);
      this.characterCount += block.length;
    }
    return blockId;
  }

  private createExpander(name: string): (element: XmlElement) => XmlElement {
    const [, kind, blockId] = ABBREVIATED_NAME.exec(name) ?? [];
    const properties = blockId ? parseXml(this.blocks[Number(blockId)]) : undefined;
    if (kind === 'run') {
      return ({ text, children }) => {
        const textElement = { name: 't', attributes: NO_ATTRIBUTES, children, text };
        const runChildren = properties ? [properties, textElement] : [textElement];
        return { name: 'r', attributes: NO_ATTRIBUTES, children: runChildren, text: '' };
      };
    }
    if (properties) return () => properties;
    return ({ attributes, children, text }) => {
      // Hermes allows only shallow recursion through a built-in such as map.
      const expandedChildren: XmlElement[] = [];
      for (const child of children) expandedChildren.push(this.expandElement(child));
      return { name, attributes, children: expandedChildren, text };
    };
  }
}
