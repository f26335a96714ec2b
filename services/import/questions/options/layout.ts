/** Where an option begins in the body of an item. Its label occupies [start, end) of the line. */
export interface OptionStart {
  optionIndex: number;
  lineIndex: number;
  start: number;
  end: number;
  hasAsterisk: boolean;
}

export interface OptionLayout {
  labelKind: 'letter' | 'digit' | 'none';
  /** In print order. */
  starts: OptionStart[];
  /** True when labels are missing, repeated or ambiguous. */
  isIrregular: boolean;
}

/** Returns the start of an option that begins a line and has no label. */
export function createLineStart(optionIndex: number, lineIndex: number, bulletLength = 0): OptionStart {
  return { optionIndex, lineIndex, start: 0, end: bulletLength, hasAsterisk: false };
}
