import type { Checkpoint } from '../checkpoint';
import { assertWithinLimit } from '../contentLimits';
import { createListLabeler, type ListLabeler } from '../lists/createListLabeler';
import type { Paragraph } from '../paragraph';
import { ParagraphBuilder } from '../text/ParagraphBuilder';
import { isVisible } from '../text/runFormat';
import { TableTracker } from '../text/TableTracker';
import { appendSegment } from './appendSegment';
import { findRange, type Range } from './binary';
import { createFormatResolver, type ParagraphFormat } from './createFormatResolver';
import { findTextBoxes } from './findTextBoxes';
import type { WordFile } from './openWordFile';
import { parseLists } from './parseLists';
import { listPropertyPages, NO_PROPERTIES, type PropertyPage, type PropertyRun } from './propertyPages';
import { readSegments, type Segment } from './readSegments';
import { SPECIAL_CHARACTER } from './specialCharacters';

/** Assembles the characters of the body and its text boxes into paragraphs. */
export class TextReader {
  private readonly builder = new ParagraphBuilder();
  private readonly tables = new TableTracker();
  private readonly characterPages: PropertyPage[];
  private readonly resolveParagraphFormat: (propertiesOffset: number) => ParagraphFormat;
  private readonly getNextLabel: ListLabeler;
  private readonly textBoxesByAnchor: Map<number, Range>;
  private readonly totalLength: number;
  private processedLength = 0;

  constructor(
    private readonly file: WordFile,
    private readonly paragraphRuns: PropertyRun[],
    private readonly checkpoint: Checkpoint,
  ) {
    this.characterPages = listPropertyPages(file, 'characterPages');
    this.resolveParagraphFormat = createFormatResolver(file);
    this.getNextLabel = createListLabeler(parseLists(file.getTable('lists'), file.getTable('listInstances')));
    this.textBoxesByAnchor = findTextBoxes(file);
    const textBoxes = [...this.textBoxesByAnchor.values()];
    this.totalLength = textBoxes.reduce((sum, { start, end }) => sum + end - start, file.bodyLength);
  }

  async readBody(): Promise<Paragraph[]> {
    assertWithinLimit('characterCount', this.totalLength);
    await this.readRange({ start: 0, end: this.file.bodyLength });
    this.builder.endPendingParagraph(null);
    return this.builder.paragraphs;
  }

  private async readRange({ start, end }: Range): Promise<void> {
    // A text box counts its table depths from 0, even when it is anchored in a cell.
    const outerTableDepth = this.tables.getDepth();
    // A paragraph's style is stored with its last character, so its content waits for that mark.
    let content: Segment[] = [];
    for (let position = start; position < end;) {
      for (const segment of readSegments(this.file, this.characterPages, { start: position, end })) {
        position += segment.text.length;
        this.processedLength += segment.text.length;
        if (!this.isParagraphMark(segment)) {
          content.push(segment);
          if (position < end) continue;
        }
        const format = this.resolveParagraphFormat(
          this.findParagraphRun(segment)?.propertiesOffset ?? NO_PROPERTIES,
        );
        const textBoxes = this.appendContent(content, format);
        this.tables.setDepth(outerTableDepth + (format.tableDepth ?? (format.isInTable ? 1 : 0)));
        this.endParagraph(segment, format);
        content = [];
        for (const textBox of textBoxes) await this.readRange(textBox);
      }
      assertWithinLimit('paragraphCount', this.builder.paragraphs.length);
      await this.checkpoint(this.processedLength / this.totalLength);
    }
  }

  private findParagraphRun({ endOffset }: Segment): PropertyRun | undefined {
    return findRange(this.paragraphRuns, endOffset - 1);
  }

  private isParagraphMark(segment: Segment): boolean {
    const { text, endOffset } = segment;
    if (text === SPECIAL_CHARACTER.pageBreak) return this.findParagraphRun(segment)?.end === endOffset;
    return text === SPECIAL_CHARACTER.paragraphEnd || text === SPECIAL_CHARACTER.cellEnd;
  }

  /** Returns the ranges of the text boxes that content anchors. */
  private appendContent(content: Segment[], paragraphFormat: ParagraphFormat): Range[] {
    const textBoxes: Range[] = [];
    for (const segment of content) {
      const format = paragraphFormat.resolveCharacterFormat(segment.propertiesOffset);
      const textBox = segment.isControl ? this.textBoxesByAnchor.get(segment.position) : undefined;
      if (!textBox) appendSegment(this.builder, segment, format);
      else if (isVisible(format)) textBoxes.push(textBox);
    }
    return textBoxes;
  }

  /** A paragraph whose mark is deleted or hidden joins the next one in its cell and takes no list number. */
  private endParagraph(mark: Segment, format: ParagraphFormat): void {
    if (format.isRowEnd) return this.tables.endRow();

    const { listInstanceId = 0, listLevelIndex = 0, isShaded = false } = format;
    const isMarkVisible = isVisible(format.resolveCharacterFormat(mark.propertiesOffset));
    const isCellEnd = mark.text === SPECIAL_CHARACTER.cellEnd || format.isNestedCellEnd;
    if (isMarkVisible || isCellEnd) {
      const label = isMarkVisible ? this.getNextLabel(listInstanceId, listLevelIndex) : '';
      this.builder.endParagraph({ label, isShaded, cell: this.tables.getCell() });
    }
    if (isCellEnd) this.tables.endCell();
  }
}
