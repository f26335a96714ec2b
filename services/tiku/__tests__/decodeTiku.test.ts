import { MAX_QUESTION_COUNT } from '@/constants/limits';
import { BANK_NAME, buildQuestion, buildQuestions, buildTikuText } from '@/test/builders';

import { decodeTiku } from '../decodeTiku';

function decodeText(text, encoding = 'utf8') {
  return decodeTiku(new Uint8Array(Buffer.from(text, encoding)));
}

function decodeQuestion(overrides) {
  return decodeText(buildTikuText({ questions: [buildQuestion(), buildQuestion(overrides)] })).questions[1];
}

it.each([
  ['a byte-order mark', `\uFEFF${buildTikuText()}`],
  ['CRLF line endings', buildTikuText().replaceAll('\n', '\r\n')],
  ['unknown fields', buildTikuText({ author: 'Ada' })],
])('reads a file with %s', (_, text) => {
  expect(decodeText(text)).toEqual({ name: BANK_NAME, questions: buildQuestions(2) });
});

it('sorts the correct indexes', () => {
  expect(decodeQuestion({ type: 'multiple', correct: [3, 0] }).correct).toEqual([0, 3]);
});

it('reads an omitted explanation as null', () => {
  expect(decodeQuestion({ explanation: undefined }).explanation).toBeNull();
});

it.each([
  ['a newer version with another schema', '{"format":"tiku","version":2,"decks":[]}', 'newerVersion'],
  ['another format with a high version', '{"format":"other","version":99}', 'invalidContent'],
  ['a version that is not a positive integer', buildTikuText({ version: '1' }), 'invalidContent'],
  ['an empty file', '', 'malformed'],
  ['truncated JSON', buildTikuText().slice(0, -20), 'malformed'],
  ['a blank bank name', buildTikuText({ bank: { name: ' ' } }), 'invalidContent'],
  ['a bank name that is too long', buildTikuText({ bank: { name: 'x'.repeat(101) } }), 'invalidContent'],
  ['too many questions', buildTikuText({ questions: Array(MAX_QUESTION_COUNT + 1).fill(0) }), 'tooLarge'],
])('rejects %s', (_, text, code) => {
  expect(() => decodeText(text)).toThrow(expect.objectContaining({ code }));
});

it.each(['latin1', 'utf16le'])('rejects %s text instead of misreading it', (encoding) => {
  const text = buildTikuText({ bank: { name: 'Café' } });
  expect(() => decodeText(text, encoding)).toThrow(expect.objectContaining({ code: 'notUtf8' }));
});

it.each([
  ['an answer outside the options', { correct: [9] }],
  ['an unknown type', { type: 'essay' }],
  ['options that are not a list', { options: 'Mars' }],
  ['a NUL character', { stem: 'a\0b' }],
  ['an unpaired surrogate', { stem: 'a\uD83C' }],
])('names the question that has %s', (_, overrides) => {
  expect(() => decodeQuestion(overrides)).toThrow(
    expect.objectContaining({ path: expect.arrayContaining(['questions', 1]) }),
  );
});
