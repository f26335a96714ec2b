import { extractQuestions } from '../extractQuestions';

const EMPHASIS = /<(bold|underline|highlight|color)>(.*?)<\/\1>/s;

function createParagraph(markup, cell) {
  const emphasisRanges = [];
  let text = markup.replaceAll('⏎', '\n').replace('⇥', ' ');
  for (let match = EMPHASIS.exec(text); match; match = EMPHASIS.exec(text)) {
    emphasisRanges.push({ kind: match[1], start: match.index, end: match.index + match[2].length });
    text = text.slice(0, match.index) + match[2] + text.slice(match.index + match[0].length);
  }
  return { text, labelLength: markup.indexOf('⇥') + 1, emphasisRanges, cell };
}

/**
 * Each line of markup is a paragraph. `⏎` is a soft line break, `<bold>…</bold>` is emphasis,
 * `⇥` ends an automatic label, and `|a|b|` is a table row.
 */
export function createParagraphs(markup) {
  let tableIndex = 0;
  return markup.split('\n').flatMap((line, rowIndex) => {
    if (!line.startsWith('|')) {
      tableIndex += 1;
      return [createParagraph(line, null)];
    }
    const cells = line.slice(1, -1).split('|');
    return cells.map((text, columnIndex) => createParagraph(text, { tableIndex, rowIndex, columnIndex }));
  });
}

export function extractFromMarkup(...lines) {
  return extractQuestions(createParagraphs(lines.join('\n')), async () => {});
}

export async function extractDrafts(...lines) {
  return (await extractFromMarkup(...lines)).questions;
}

export async function extractOnlyDraft(...lines) {
  const drafts = await extractDrafts(...lines);
  expect(drafts).toHaveLength(1);
  return drafts[0];
}

/** Formats a draft's answer and reason codes: 'AC', 'False', 'B conflictingAnswers', 'missingAnswer'. */
export function formatOutcome({ type, options, correct, reviewReasons }) {
  const answer = correct
    .map((index) => (type === 'truefalse' ? options[index] : 'ABCDEFGHIJ'[index]))
    .join('');
  return [answer, ...reviewReasons.map((reason) => reason.code)].join(' ').trim();
}

export async function extractOutcomes(...lines) {
  return (await extractDrafts(...lines)).map(formatOutcome);
}
