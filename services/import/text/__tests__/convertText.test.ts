import { convertScript } from '../convertScript';
import { convertSymbols } from '../convertSymbols';

it.each([
  ['superscript', '-19', '⁻¹⁹'],
  ['superscript', 'n+1', 'ⁿ⁺¹'],
  ['superscript', '0.5', '^(0.5)'],
  ['superscript', '®', '®'],
  ['superscript', ' Q\n2\t', ' ^(Q)\n²\t'],
  ['subscript', 'max', 'ₘₐₓ'],
  ['subscript', '总', '_(总)'],
  ['subscript', '  ', '  '],
])('converts the %s %j to %j', (script, text, expectedText) => {
  expect(convertScript(text, script)).toBe(expectedText);
});

it.each([
  ['Symbol', 'Dt \uf0a3 5 和', 'Δτ ≤ 5 和'],
  ['Symbol', '\uf057\uf07a\uf0ae\uf0b9\uf0de\uf0e5', 'Ωζ→≠⇒∑'],
  ['Wingdings', 'þý\uf0e0\uf028', '√×→•'],
  ['Arial', 'þý', 'þý'],
])('converts %s text %j to %j', (fontName, text, expectedText) => {
  expect(convertSymbols(text, fontName)).toBe(expectedText);
});
