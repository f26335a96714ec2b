import { createUniqueName, deriveBankName, validateBankName } from '../bankName';

it.each([
  ['Biology', [], 'Biology'],
  ['Biology', ['Biology'], 'Biology (2)'],
  ['Biology', ['Biology', 'Biology (2)'], 'Biology (3)'],
])('makes %s unique among %j as %s', (name, existingNames, expectedName) => {
  expect(createUniqueName(name, existingNames)).toBe(expectedName);
});

it.each(['x', '🌿'])('keeps a numbered name of %s within 100 characters', (character) => {
  const name = character.repeat(100);
  expect(createUniqueName(name, [name])).toBe(`${character.repeat(96)} (2)`);
});

it.each([
  ['Unit 1.2.DOCX', 'Unit 1.2'],
  ['题库.doc', '题库'],
  ['.docx', 'Imported bank'],
  [null, 'Imported bank'],
  [`${'x'.repeat(120)}.docx`, 'x'.repeat(100)],
])('derives a bank name from the file name %s', (fileName, expectedName) => {
  expect(deriveBankName(fileName)).toBe(expectedName);
});

it.each([
  ['  ', 'Enter a name for this bank.'],
  ['x'.repeat(101), 'Use at most 100 characters.'],
  ['🌿'.repeat(100), null],
])('validates name %#', (name, expectedMessage) => {
  expect(validateBankName(name)).toBe(expectedMessage);
});
