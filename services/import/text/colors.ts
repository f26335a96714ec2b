/** 0xRRGGBB, or null for Word's automatic color. */
export type Color = number | null;

export type ShadingPattern = 'clear' | 'solid' | 'mixed';

// Text pasted from a web page is often dark gray on off-white, which marks nothing.
const MAX_NEAR_BLACK_CHANNEL = 0x5f;
const MIN_NEAR_WHITE_CHANNEL = 0xf0;

function getChannels(color: number): number[] {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

export function isEmphasisColor(textColor: Color): boolean {
  return textColor !== null && getChannels(textColor).some((channel) => channel > MAX_NEAR_BLACK_CHANNEL);
}

export function isEmphasisBackground(fillColor: Color): boolean {
  return fillColor !== null && getChannels(fillColor).some((channel) => channel < MIN_NEAR_WHITE_CHANNEL);
}

/** Shading draws pattern in patternColor, which is black when automatic, over fillColor. */
export function isEmphasisShading(pattern: ShadingPattern, patternColor: Color, fillColor: Color): boolean {
  return (
    (pattern !== 'clear' && isEmphasisBackground(patternColor ?? 0x000000)) ||
    (pattern !== 'solid' && isEmphasisBackground(fillColor))
  );
}
