import { IMAGE_PLACEHOLDER } from '@/constants/question';

import type { Paragraph } from '../paragraph';
import { buildParagraph, type ParagraphLayout } from './buildParagraph';
import { convertSymbols } from './convertSymbols';
import { evaluateField } from './evaluateField';
import { isVisible, type Run, type RunFormat } from './runFormat';

interface OpenField {
  code: string;
  /** False while the field's code is being read, true once its stored result has begun. */
  isInResult: boolean;
  firstRunIndex: number;
}

/** Receives a document's content in reading order, from either reader, and keeps what Word displays. */
export class ParagraphBuilder {
  readonly paragraphs: Paragraph[] = [];
  private runs: Run[] = [];
  private openFields: OpenField[] = [];
  private hasFloatingImage = false;

  appendText(text: string, format: RunFormat): void {
    if (this.getInnermostField()?.isInResult === false) {
      this.appendFieldCode(text);
    } else if (text !== '' && isVisible(format)) {
      this.runs.push({ text: convertSymbols(text, format.fontName), format });
    }
  }

  /** Appends text in its final form: it takes the emphasis of format, but not its font or script. */
  appendLiteral(text: string, format: RunFormat): void {
    this.appendText(text, { ...format, fontName: undefined, script: undefined });
  }

  /** The anchor of a floating picture often precedes the question number, so its placeholder goes last. */
  appendFloatingImage(format: RunFormat): void {
    this.hasFloatingImage ||= isVisible(format);
  }

  beginField(): void {
    this.openFields.push({ code: '', isInResult: false, firstRunIndex: this.runs.length });
  }

  appendFieldCode(text: string): void {
    const field = this.getInnermostField();
    if (field) field.code += text;
  }

  beginFieldResult(): void {
    const field = this.getInnermostField();
    if (field) field.isInResult = true;
  }

  endField(format: RunFormat): void {
    const field = this.openFields.pop();
    if (!field) return;
    const isInsideFieldCode = this.getInnermostField()?.isInResult === false;
    const replacementText = isInsideFieldCode ? '' : evaluateField(field.code);
    if (replacementText === null) return;
    this.runs.length = field.firstRunIndex;
    this.appendLiteral(replacementText, format);
  }

  endParagraph(layout: ParagraphLayout): void {
    // A field that is never closed must not hide the rest of the document.
    this.openFields = [];
    if (this.hasFloatingImage) {
      this.appendText(this.runs.length > 0 ? ` ${IMAGE_PLACEHOLDER}` : IMAGE_PLACEHOLDER, {});
    }
    this.paragraphs.push(buildParagraph(this.runs, layout));
    this.runs = [];
    this.hasFloatingImage = false;
  }

  /** Ends a paragraph whose mark is deleted or hidden and that has no next paragraph to join. */
  endPendingParagraph(cell: Paragraph['cell']): void {
    if (this.runs.length > 0) this.endParagraph({ label: '', isShaded: false, cell });
  }

  private getInnermostField(): OpenField | undefined {
    return this.openFields.length > 0 ? this.openFields[this.openFields.length - 1] : undefined;
  }
}
