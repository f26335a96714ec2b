import { type Color, isEmphasisColor, isEmphasisShading } from '../text/colors';
import type { RunFormat } from '../text/runFormat';
import { findChild, getChildInteger, parseOnOff, type XmlElement } from './xml';

/** An absent property is inherited from the paragraph's style. */
export interface ParagraphProperties {
  /** 0 turns off the numbering of the style. */
  listInstanceId?: number;
  listLevelIndex?: number;
  isShaded?: boolean;
}

type Attributes = XmlElement['attributes'];

function parseColor(value = 'auto'): Color {
  return /^#?[\da-f]{6}$/i.test(value) ? parseInt(value.slice(-6), 16) : null;
}

function hasShading({ val = 'clear', color, fill }: Attributes): boolean {
  const pattern = val === 'clear' || val === 'solid' ? val : 'mixed';
  return val !== 'nil' && isEmphasisShading(pattern, parseColor(color), parseColor(fill));
}

const RUN_PROPERTY_PARSERS = new Map<string, (attributes: Attributes) => RunFormat>([
  ['b', ({ val }) => ({ isBold: parseOnOff(val) })],
  // An underline that has a color and no type draws nothing.
  ['u', ({ val, color }) => (!val && color ? {} : { isUnderlined: val !== 'none' })],
  ['highlight', ({ val }) => ({ isHighlighted: val !== 'none' && val !== 'white' })],
  ['shd', (attributes) => ({ isShaded: hasShading(attributes) })],
  ['color', ({ val }) => ({ isColored: isEmphasisColor(parseColor(val)) })],
  ['vanish', ({ val }) => ({ isHidden: parseOnOff(val) })],
  ['del', () => ({ isDeleted: true })],
  ['moveFrom', () => ({ isDeleted: true })],
  ['vertAlign', ({ val }) => ({ script: val === 'superscript' || val === 'subscript' ? val : 'baseline' })],
]);

/** The property elements that the reader uses, besides symbol fonts. All others are removed before parsing. */
export const USED_PROPERTY_NAMES = new Set([
  ...RUN_PROPERTY_PARSERS.keys(),
  'rStyle',
  'pStyle',
  'numId',
  'ilvl',
]);

/** Parses the direct formatting in a `w:rPr` element. */
export function parseRunFormat(runProperties: XmlElement | undefined): RunFormat {
  const format: RunFormat = {};
  for (const { name, attributes } of runProperties?.children ?? []) {
    Object.assign(format, RUN_PROPERTY_PARSERS.get(name)?.(attributes));
  }
  const fonts = findChild(runProperties, 'rFonts')?.attributes;
  const fontName = fonts?.ascii ?? fonts?.hAnsi;
  if (fontName) format.fontName = fontName;
  return format;
}

/** Parses the direct formatting in a `w:pPr` element. */
export function parseParagraphProperties(paragraphProperties: XmlElement | undefined): ParagraphProperties {
  const numbering = findChild(paragraphProperties, 'numPr');
  const listInstanceId = getChildInteger(numbering, 'numId');
  const listLevelIndex = getChildInteger(numbering, 'ilvl');
  const shading = findChild(paragraphProperties, 'shd');

  const properties: ParagraphProperties = {};
  if (listInstanceId !== undefined) properties.listInstanceId = listInstanceId;
  if (listLevelIndex !== undefined) properties.listLevelIndex = listLevelIndex;
  if (shading) properties.isShaded = hasShading(shading.attributes);
  return properties;
}
