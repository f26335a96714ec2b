/** The control characters that give structure to the text of a .doc file. */
export const SPECIAL_CHARACTER = {
  inlineImage: '\x01',
  cellEnd: '\x07',
  shapeAnchor: '\x08',
  lineBreak: '\x0b',
  /** A section break when it ends its paragraph. */
  pageBreak: '\x0c',
  paragraphEnd: '\r',
  columnBreak: '\x0e',
  fieldBegin: '\x13',
  fieldSeparator: '\x14',
  fieldEnd: '\x15',
  nonBreakingHyphen: '\x1e',
};

/** Any control character but a tab or a line feed, including optional hyphens and note references. */
export const CONTROL_CHARACTER = /([\x00-\x08\x0b-\x1f])/;
