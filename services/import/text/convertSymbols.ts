/** Each key is a character code, and its value lists the glyphs from that code upwards. */
type GlyphRanges = Record<number, string>;

const SYMBOL_FONTS: Record<string, GlyphRanges> = {
  Symbol: {
    0x20: ' !∀#∃%&∋()*+,−./0123456789:;<=>?',
    0x40: '≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_',
    0x60: '‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}~',
    0xa0: ' ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…|—↵',
    0xc0: 'ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓',
    0xe0: '◊⟨®©™∑',
    0xf1: '⟩∫',
  },
  Wingdings: {
    0x20: ' ',
    0x4a: '☺',
    0x6f: '□□□□',
    0x81: '①②③④⑤⑥⑦⑧⑨⑩',
    0x8c: '❶❷❸❹❺❻❼❽❾❿',
    0xa1: '○',
    0xa8: '□',
    0xdf: '←→↑↓',
    0xe7: '←→↑↓',
    0xef: '⇦⇨⇧⇩⇔',
    0xfb: '×√×√',
  },
  'Wingdings 2': { 0x20: ' ', 0x4f: '×√×√××××', 0x6a: '①②③④⑤⑥⑦⑧⑨⑩', 0xa3: '□', 0xcd: '×××××××' },
  Webdings: { 0x20: ' ', 0x61: '√', 0x72: '×' },
};

/** Replaces a pictogram that has no entry in SYMBOL_FONTS. */
const DEFAULT_GLYPH = '•';

/** Word stores a symbol as its code in the font, or as that code plus 0xF000. */
const SYMBOL_CHARACTER = /[\u0020-\u00ff\uf020-\uf0ff]/g;

function createGlyphTable(ranges: GlyphRanges): string[] {
  const glyphTable = new Array<string>(256).fill(DEFAULT_GLYPH);
  for (const [firstCode, glyphs] of Object.entries(ranges)) {
    glyphTable.splice(Number(firstCode), glyphs.length, ...glyphs);
  }
  return glyphTable;
}

export const SYMBOL_FONT_NAMES = Object.keys(SYMBOL_FONTS);

const GLYPH_TABLES = new Map(SYMBOL_FONT_NAMES.map((name) => [name, createGlyphTable(SYMBOL_FONTS[name])]));

/** Returns the Unicode text that fontName displays for text. Every tick is `√` and every cross is `×`. */
export function convertSymbols(text: string, fontName = ''): string {
  const glyphTable = GLYPH_TABLES.get(fontName);
  if (!glyphTable) return text;
  return text.replace(SYMBOL_CHARACTER, (character) => glyphTable[character.charCodeAt(0) & 0xff]);
}
