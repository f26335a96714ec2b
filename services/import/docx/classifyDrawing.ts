import type { XmlElement } from './xml';

type Drawing =
  | { kind: 'textBox'; content: XmlElement }
  /** A decoration is a horizontal rule or a form control, as in text pasted from a web page. */
  | { kind: 'decoration' | 'inlineImage' | 'floatingImage' };

/** Text boxes inside these elements are the labels of a diagram. */
const SHAPE_GROUP_NAMES = new Set(['wgp', 'wpc', 'group']);

function listShapeElements(element: XmlElement): XmlElement[] {
  return element.name === 'txbxContent'
    ? [element]
    : [element, ...element.children.flatMap(listShapeElements)];
}

function isFloating({ name, attributes }: XmlElement): boolean {
  return name === 'anchor' || /position:\s*absolute/.test(attributes.style ?? '');
}

/** drawing is a `w:drawing`, `w:pict` or `w:object` element. */
export function classifyDrawing(drawing: XmlElement): Drawing {
  const elements = listShapeElements(drawing);
  if (elements.some(({ name, attributes }) => name === 'control' || attributes.hr === 't')) {
    return { kind: 'decoration' };
  }
  const content = elements.find(({ name }) => name === 'txbxContent');
  if (content && !elements.some(({ name }) => SHAPE_GROUP_NAMES.has(name)))
    return { kind: 'textBox', content };
  return { kind: drawing.children.some(isFloating) ? 'floatingImage' : 'inlineImage' };
}
