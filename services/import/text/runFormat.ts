export type Script = 'baseline' | 'superscript' | 'subscript';

/** The character formatting that affects the import. An absent property is inherited, or else off. */
export interface RunFormat {
  isBold?: boolean;
  isUnderlined?: boolean;
  isHighlighted?: boolean;
  isShaded?: boolean;
  isColored?: boolean;
  isHidden?: boolean;
  /** The text is a tracked deletion. */
  isDeleted?: boolean;
  script?: Script;
  fontName?: string;
}

export interface Run {
  text: string;
  format: RunFormat;
}

export function isVisible(format: RunFormat): boolean {
  return !format.isHidden && !format.isDeleted;
}

/** Bold and hidden are toggle properties: when both styles turn one on, Word shows it off. */
export function combineStyleFormats(paragraphStyle: RunFormat, characterStyle: RunFormat): RunFormat {
  return {
    ...paragraphStyle,
    ...characterStyle,
    isBold: Boolean(paragraphStyle.isBold) !== Boolean(characterStyle.isBold),
    isHidden: Boolean(paragraphStyle.isHidden) !== Boolean(characterStyle.isHidden),
  };
}
