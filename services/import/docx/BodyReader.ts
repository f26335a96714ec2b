import { IMAGE_PLACEHOLDER } from '@/constants/question';

import { ImportError } from '../importError';
import type { Paragraph } from '../paragraph';
import { ParagraphBuilder } from '../text/ParagraphBuilder';
import { isVisible, type RunFormat } from '../text/runFormat';
import { TableTracker } from '../text/TableTracker';
import { convertEquation } from './convertEquation';
import type { ParagraphLabeler } from './parseNumbering';
import type { ParagraphFormat, Styles } from './parseStyles';
import { readRun, type RunOutput } from './readRun';
import { findChild, type XmlElement } from './xml';
import { BATCH_END_ELEMENT, CONTINUED_ATTRIBUTE } from './XmlBatcher';

/** Reads the batches of the main part in order. An open table, paragraph or run carries over between them. */
export class BodyReader {
  private readonly builder = new ParagraphBuilder();
  private readonly runOutput: RunOutput = { builder: this.builder, textBoxes: [] };
  private readonly tables = new TableTracker();
  private paragraphFormat: ParagraphFormat;
  private runFormat: RunFormat = {};
  private isParagraphMarkVisible = true;
  private hasBatchEnded = false;
  private hasAltChunk = false;

  constructor(
    private readonly styles: Styles,
    private readonly getNextLabel: ParagraphLabeler,
  ) {
    this.paragraphFormat = styles.resolveParagraphFormat(undefined);
  }

  readBatch(root: XmlElement): void {
    if (root.name !== 'document') {
      throw new ImportError('notWordDocument', `The main part's root is <${root.name}>, expected <document>`);
    }
    this.hasBatchEnded = false;
    this.readChildren(findChild(root, 'body'));
  }

  finishParagraphs(): Paragraph[] {
    this.builder.endPendingParagraph(null);
    const { paragraphs } = this.builder;
    if (
      this.hasAltChunk &&
      paragraphs.every(({ text }) => text === IMAGE_PLACEHOLDER || text.trim() === '')
    ) {
      throw new ImportError('altChunk', 'The body has no text outside <altChunk>');
    }
    return paragraphs;
  }

  private readChildren(parent: XmlElement | undefined): void {
    // Hermes allows only shallow recursion through a built-in such as forEach.
    for (const child of parent?.children ?? []) this.readElement(child);
  }

  private readElement(element: XmlElement): void {
    switch (element.name) {
      case 'r':
        return this.readRunElement(element);
      case 'oMath':
        return this.builder.appendLiteral(convertEquation(element), this.paragraphFormat.runFormat);
      case 'AlternateContent':
        return this.readChildren(element.children[0]);
      case 'altChunk':
        // An embedded HTML or RTF file, which Word converts when it opens the document.
        this.hasAltChunk = true;
        this.builder.appendLiteral(IMAGE_PLACEHOLDER, {});
        return this.builder.endPendingParagraph(this.tables.getCell());
      case BATCH_END_ELEMENT:
        this.hasBatchEnded = true;
        return;
      case 'pPr':
      case 'del':
      case 'moveFrom':
        return;
      case 'tr':
        if (findChild(findChild(element, 'trPr'), 'del')) return;
    }
    // Any other element may wrap content: a hyperlink, a content control, a tracked insertion.
    if (!element.attributes[CONTINUED_ATTRIBUTE]) this.beginElement(element);
    this.readChildren(element);
    if (!this.hasBatchEnded) this.endElement(element);
  }

  private readRunElement(run: XmlElement): void {
    if (!run.attributes[CONTINUED_ATTRIBUTE]) {
      this.runFormat = this.styles.resolveRunFormat(findChild(run, 'rPr'), this.paragraphFormat);
    }
    readRun(run, this.runFormat, this.runOutput);
    this.hasBatchEnded = run.children[run.children.length - 1]?.name === BATCH_END_ELEMENT;
  }

  private beginElement(element: XmlElement): void {
    switch (element.name) {
      case 'p':
        return this.beginParagraph(findChild(element, 'pPr'));
      case 'tbl':
        return this.tables.setDepth(this.tables.getDepth() + 1);
      case 'fldSimple':
        this.builder.beginField();
        this.builder.appendFieldCode(element.attributes.instr ?? '');
        return this.builder.beginFieldResult();
    }
  }

  private endElement(element: XmlElement): void {
    switch (element.name) {
      case 'p':
        return this.endParagraph();
      case 'tbl':
        return this.tables.setDepth(this.tables.getDepth() - 1);
      case 'tr':
        return this.tables.endRow();
      case 'tc':
        if (!this.isParagraphMarkVisible) {
          this.builder.endParagraph({ label: '', isShaded: false, cell: this.tables.getCell() });
        }
        return this.tables.endCell();
      case 'fldSimple':
        return this.builder.endField(this.paragraphFormat.runFormat);
    }
  }

  private beginParagraph(properties: XmlElement | undefined): void {
    this.paragraphFormat = this.styles.resolveParagraphFormat(properties);
    const markFormat = this.styles.resolveRunFormat(findChild(properties, 'rPr'), this.paragraphFormat);
    this.isParagraphMarkVisible = isVisible(markFormat);
  }

  /** A paragraph whose mark is deleted or hidden joins the next one and takes no list number. */
  private endParagraph(): void {
    if (this.isParagraphMarkVisible) {
      this.builder.endParagraph({
        label: this.getNextLabel(this.paragraphFormat),
        isShaded: this.paragraphFormat.isShaded ?? false,
        cell: this.tables.getCell(),
      });
    }
    this.runOutput.textBoxes.splice(0).forEach((textBox) => this.readChildren(textBox));
  }
}
