import * as fc from 'fast-check';

import { MAX_FILE_BYTES } from '@/constants/limits';
import { deleteBank, saveBank } from '@/services/library/bankCommands';
import { buildQuestion, seedBank } from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';
import { createRange } from '@/utils/createRange';

import { createTikuFileName } from '../createTikuFileName';
import { decodeTiku } from '../decodeTiku';
import { exportBank } from '../exportBank';

const characterArbitrary = fc.oneof(
  fc.constantFrom(...'"\'\\\n\r\t %_07{[题🌿'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((character) => character !== '\0'),
);
const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 30 });
const nonBlankArbitrary = textArbitrary.filter((text) => text.trim() !== '');

const choiceArbitrary = fc
  .array(nonBlankArbitrary, { minLength: 2, maxLength: 8 })
  .chain((options) =>
    fc
      .subarray(createRange(options.length), { minLength: 1 })
      .map((correct) => ({ type: correct.length > 1 ? 'multiple' : 'single', options, correct })),
  );
const trueFalseArbitrary = fc
  .nat(1)
  .map((index) => ({ type: 'truefalse', options: ['True', 'False'], correct: [index] }));
const questionArbitrary = fc
  .tuple(fc.oneof(choiceArbitrary, trueFalseArbitrary), nonBlankArbitrary, fc.option(textArbitrary))
  .map(([answerFields, stem, explanation]) => ({ ...answerFields, stem, explanation }));
const bankArbitrary = fc.record({
  name: nonBlankArbitrary.map((name) => name.trim()),
  questions: fc.array(questionArbitrary, { maxLength: 6 }),
});

let device;

beforeEach(async () => {
  device = await createFakeDevice();
});

it('returns any valid bank unchanged through import and export', async () => {
  async function importAndExport(content) {
    const bankId = await saveBank(device.context, content, 'tiku');
    await exportBank(device.context, bankId);
    const [{ text }] = device.cachedExports;
    await deleteBank(device.context, bankId);
    return decodeTiku(new TextEncoder().encode(text));
  }

  const property = fc.asyncProperty(bankArbitrary, async (bank) => {
    const receivedBank = await importAndExport(bank);
    expect(await importAndExport(receivedBank)).toEqual(bank);
  });
  await fc.assert(property, { seed: 3, numRuns: 100 });
});

it('writes exactly the documented fields', async () => {
  await exportBank(device.context, await seedBank(device.context, [buildQuestion()], 'Moons'));
  expect(JSON.parse(device.cachedExports[0].text)).toEqual({
    format: 'tiku',
    version: 1,
    bank: { name: 'Moons' },
    questions: [buildQuestion()],
  });
});

it('refuses to write a file that is too large to import', async () => {
  const bankId = await seedBank(device.context, [buildQuestion({ explanation: 'x'.repeat(MAX_FILE_BYTES) })]);
  await expect(exportBank(device.context, bankId)).rejects.toMatchObject({ code: 'tooLarge' });
});

it.each([
  ['计算机 基础', '计算机 基础.tiku'],
  ['../../databases/quizleaf', 'databases quizleaf.tiku'],
  ['Unit 1: A/B? 100%', 'Unit 1 A B 100.tiku'],
  ['...', 'Question bank.tiku'],
  ['🌿'.repeat(100), `${'🌿'.repeat(60)}.tiku`],
])('makes a safe file name from bank name %#', (bankName, expectedFileName) => {
  expect(createTikuFileName(bankName)).toBe(expectedFileName);
});
