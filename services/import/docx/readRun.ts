import { IMAGE_PLACEHOLDER } from '@/constants/question';

import type { ParagraphBuilder } from '../text/ParagraphBuilder';
import { isVisible, type RunFormat } from '../text/runFormat';
import { classifyDrawing } from './classifyDrawing';
import { findChild, findChildren, type XmlElement } from './xml';

export interface RunOutput {
  builder: ParagraphBuilder;
  /** Receives the content of each text box, to be read after the paragraph that anchors it. */
  textBoxes: XmlElement[];
}

function readDrawing(element: XmlElement, format: RunFormat, { builder, textBoxes }: RunOutput): void {
  const drawing = classifyDrawing(element);
  if (drawing.kind === 'inlineImage') builder.appendLiteral(IMAGE_PLACEHOLDER, format);
  if (drawing.kind === 'floatingImage') builder.appendFloatingImage(format);
  if (drawing.kind === 'textBox' && isVisible(format)) textBoxes.push(drawing.content);
}

function readRunChild(element: XmlElement, format: RunFormat, output: RunOutput): void {
  const { builder } = output;
  const { attributes } = element;
  switch (element.name) {
    case 't':
      return builder.appendText(element.text, format);
    case 'tab':
    case 'ptab':
      return builder.appendText('\t', format);
    case 'br':
    case 'cr':
      return builder.appendText('\n', format);
    case 'noBreakHyphen':
      return builder.appendText('-', format);
    case 'sym':
    case 'symEx': {
      const character = String.fromCodePoint(parseInt(attributes.char ?? '20', 16));
      return builder.appendText(character, { ...format, fontName: attributes.font });
    }
    case 'fldChar':
      if (attributes.fldCharType === 'begin') return builder.beginField();
      return attributes.fldCharType === 'separate' ? builder.beginFieldResult() : builder.endField(format);
    case 'instrText':
      return builder.appendFieldCode(element.text);
    case 'drawing':
    case 'pict':
    case 'object':
      return readDrawing(element, format, output);
    case 'ruby':
      return findChildren(findChild(element, 'rubyBase'), 'r').forEach((run) => readRun(run, format, output));
    case 'AlternateContent':
      return readRun(element.children[0], format, output);
  }
}

/** Appends the content of a `w:r` element to output. */
export function readRun(run: XmlElement | undefined, format: RunFormat, output: RunOutput): void {
  run?.children.forEach((child) => readRunChild(child, format, output));
}
