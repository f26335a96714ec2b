import { memoize } from '../memoize';
import { getStyleChain } from '../text/getStyleChain';
import { combineStyleFormats, type RunFormat } from '../text/runFormat';
import { type ParagraphProperties, parseParagraphProperties, parseRunFormat } from './properties';
import { findChild, findChildren, getChildValue, parseOnOff, type XmlElement } from './xml';

type StyleId = string | undefined;

export interface ParagraphFormat extends ParagraphProperties {
  styleId: StyleId;
  /** The format that the paragraph's runs inherit from its style. */
  runFormat: RunFormat;
}

export interface Styles {
  /** Applies a `w:pPr` element over the style that it names. */
  resolveParagraphFormat(paragraphProperties: XmlElement | undefined): ParagraphFormat;
  /** Applies a `w:rPr` element over the paragraph's style and the character style that it names. */
  resolveRunFormat(runProperties: XmlElement | undefined, paragraphFormat: ParagraphFormat): RunFormat;
}

interface StyleDefinition {
  baseStyleId: StyleId;
  element: XmlElement;
}

/** root is the `w:styles` element, if the document has one. */
export function parseStyles(root: XmlElement | undefined): Styles {
  const definitions = new Map<StyleId, StyleDefinition>();
  let defaultStyleId: StyleId;
  for (const element of findChildren(root, 'style')) {
    const { styleId, type, default: isDefault = 'off' } = element.attributes;
    if (styleId === undefined) continue;
    definitions.set(styleId, { baseStyleId: getChildValue(element, 'basedOn'), element });
    if (type === 'paragraph' && parseOnOff(isDefault)) defaultStyleId = styleId;
  }

  const resolveStyle = memoize((styleId: StyleId) => {
    const format: ParagraphFormat = { styleId, runFormat: {} };
    for (const { element } of getStyleChain(definitions, styleId)) {
      Object.assign(format, parseParagraphProperties(findChild(element, 'pPr')));
      Object.assign(format.runFormat, parseRunFormat(findChild(element, 'rPr')));
    }
    return format;
  });

  return {
    resolveParagraphFormat(paragraphProperties) {
      const styleFormat = resolveStyle(getChildValue(paragraphProperties, 'pStyle') ?? defaultStyleId);
      if (!paragraphProperties) return styleFormat;
      return { ...styleFormat, ...parseParagraphProperties(paragraphProperties) };
    },
    resolveRunFormat(runProperties, { runFormat }) {
      if (!runProperties) return runFormat;
      const styleId = getChildValue(runProperties, 'rStyle');
      const styleFormat = styleId
        ? combineStyleFormats(runFormat, resolveStyle(styleId).runFormat)
        : runFormat;
      return { ...styleFormat, ...parseRunFormat(runProperties) };
    },
  };
}
