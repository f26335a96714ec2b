import type { Script } from './runFormat';

/** converted[index] is the Unicode form of plain[index]. Signs that are already raised map to themselves. */
const SCRIPT_ALPHABETS = {
  superscript: {
    operator: '^',
    plain: '0123456789+＋-−–－=()abcdefghijklmnoprstuvwxyz ®™©°′″*',
    converted: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁺⁻⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ ®™©°′″*',
  },
  subscript: {
    operator: '_',
    plain: '0123456789+＋-−–－=()aehijklmnoprstuvx ',
    converted: '₀₁₂₃₄₅₆₇₈₉₊₊₋₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ ',
  },
};

/** The text of one line or tab column without the whitespace around it. */
const TRIMMED_SEGMENT = /\S(?:[^\n\t]*\S)?/g;

/** Writes raised or lowered text as plain text: `³`, or `^(…)` and `_(…)` where Unicode has no form. */
export function convertScript(text: string, script: Script = 'baseline'): string {
  if (script === 'baseline') return text;
  const { operator, plain, converted } = SCRIPT_ALPHABETS[script];
  return text.replace(TRIMMED_SEGMENT, (segment) => {
    const indexes = segment.split('').map((character) => plain.indexOf(character));
    return indexes.includes(-1)
      ? `${operator}(${segment})`
      : indexes.map((index) => converted[index]).join('');
  });
}
