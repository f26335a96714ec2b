import { assertWithinLimit } from '../contentLimits';
import { ImportError } from '../importError';
import { MAX_XML_DEPTH, parseXml, type XmlElement } from './xml';
import { XmlCompactor } from './XmlCompactor';

/** The empty element that ends every batch but the last. Its ancestors go on in the next batch. */
export const BATCH_END_ELEMENT = 'batchEnd';
/** The attribute of an element that began in an earlier batch. */
export const CONTINUED_ATTRIBUTE = 'continued';

const BATCH_LENGTH = 16 * 1024;

/** A batch ends only after one of these, so never between an element and its properties. */
const BOUNDARY_ELEMENT = /(^|:)(p|r|t|run\d*|tr|style|abstractNum|num|Relationship)$/;
/** Besides the root, only these may span batches. */
const SPLITTABLE_ELEMENT = /(^|:)(body|tbl|tr|tc|p|r|sdt|sdtContent|customXml|ins)$/;

/** A tag, with its leading slash and its name. Comments and CDATA sections match with no name. */
const TAG =
  /<(\/?)([\w:.-]+)(?=[\s/>])[^<>"]*(?:"[^<"]*"[^<>"]*)*>|<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)/g;

/** Parses one batch and returns its root element. */
export type BatchParser = () => XmlElement;

/**
 * Compacts the streamed text of an XML part and splits it into small well-formed documents, so that
 * the part is never parsed at once. It also rejects unbalanced tags, which the parser accepts.
 */
export class XmlBatcher {
  paragraphCount = 0;
  elementCount = 0;
  private batchElementCount = 0;
  private readonly batches: string[] = [];
  private readonly compactor = new XmlCompactor();
  private readonly openNames: string[] = [];
  private incompleteText = '';
  private currentBatch = '';

  appendText(text: string): void {
    // Whole paragraphs compact best. The start of any tag is also a safe boundary.
    const paragraphEndIndex = text.lastIndexOf('</w:p>');
    const boundaryIndex = paragraphEndIndex >= 0 ? paragraphEndIndex : text.lastIndexOf('<');
    if (boundaryIndex < 0) {
      this.incompleteText += text;
    } else {
      this.appendFragment(this.incompleteText + text.slice(0, boundaryIndex));
      this.incompleteText = text.slice(boundaryIndex);
    }
    assertWithinLimit('characterCount', this.compactor.characterCount + this.incompleteText.length);
    assertWithinLimit('paragraphCount', this.paragraphCount);
    assertWithinLimit('elementCount', this.batchElementCount);
  }

  finishBatches(): BatchParser[] {
    this.appendFragment(this.incompleteText);
    if (this.elementCount === 0 || this.openNames.length > 0) {
      throw new ImportError('damaged', `XML is truncated at openNames=[${this.openNames.join(', ')}]`);
    }
    return [...this.batches, this.currentBatch].map(
      (xml) => () => this.compactor.expandElement(parseXml(xml)),
    );
  }

  private appendFragment(fragment: string): void {
    const xml = this.compactor.compactXml(fragment);

    let startIndex = 0;
    TAG.lastIndex = 0;
    for (let match = TAG.exec(xml); match; match = TAG.exec(xml)) {
      const name: string | undefined = match[2];
      if (name === undefined) continue;
      const isEndTag = match[1] === '/';
      const endIndex = TAG.lastIndex;
      if (!isEndTag) this.openElement(name);
      if (!isEndTag && xml[endIndex - 2] !== '/') continue;

      this.closeElement(name);
      if (this.currentBatch.length + endIndex - startIndex >= BATCH_LENGTH && this.canSplitAfter(name)) {
        this.endBatch(xml.slice(startIndex, endIndex));
        startIndex = endIndex;
      }
    }
    this.currentBatch += xml.slice(startIndex);
  }

  private openElement(name: string): void {
    this.elementCount++;
    this.batchElementCount++;
    if (name === 'p' || name.endsWith(':p')) this.paragraphCount++;
    if (this.openNames.push(name) > MAX_XML_DEPTH) {
      throw new ImportError('damaged', `<${name}> is nested deeper than MAX_XML_DEPTH=${MAX_XML_DEPTH}`);
    }
  }

  private closeElement(name: string): void {
    const expectedName = this.openNames.pop();
    if (name !== expectedName)
      throw new ImportError('damaged', `Found </${name}>, expected </${expectedName}>`);
  }

  private canSplitAfter(name: string): boolean {
    return (
      BOUNDARY_ELEMENT.test(name) &&
      this.openNames.every((openName, depth) => depth === 0 || SPLITTABLE_ELEMENT.test(openName))
    );
  }

  private endBatch(lastXml: string): void {
    const endTags = this.openNames.map((name) => `</${name}>`).reverse();
    this.batches.push([this.currentBatch, lastXml, `<${BATCH_END_ELEMENT}/>`, ...endTags].join(''));
    this.batchElementCount = 0;
    this.currentBatch = this.openNames.map((name) => `<${name} ${CONTINUED_ATTRIBUTE}="1">`).join('');
  }
}
