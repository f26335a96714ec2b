import { buildDocx } from '@/test/documents/buildDocx';
import { readFixture } from '@/test/documents/readFixture';

import { parseDocument } from '../parseDocument';

function buildBankDocx(questionCount) {
  const questions = Array.from({ length: questionCount }, (_, index) => [
    `${index + 1}. Which color is a leaf?`,
    'A. Blue',
    'B. Green',
    'Answer: B',
  ]);
  return buildDocx(questions.flat());
}

function parseBytes(bytes, { onProgress = () => {}, isCancelled = () => false } = {}) {
  return parseDocument(bytes, onProgress, isCancelled);
}

describe.each([
  { extension: '.docx', getBytes: () => buildBankDocx(500), questionCount: 500, paragraphCount: 2000 },
  { extension: '.doc', getBytes: () => readFixture('answer-key.doc'), questionCount: 3, paragraphCount: 17 },
])('parseDocument on $extension', ({ getBytes, questionCount, paragraphCount }) => {
  let bytes;

  beforeAll(async () => {
    bytes = await getBytes();
  });

  it('returns every question', async () => {
    expect((await parseBytes(bytes)).questions).toHaveLength(questionCount);
  });

  it('reads bytes that are a view into a larger buffer', async () => {
    const view = Uint8Array.from([1, 2, 3, ...bytes, 4]).subarray(3, -1);
    expect(await parseBytes(view)).toEqual(await parseBytes(bytes));
  });

  it('reports ascending progress in paragraphs, up to the total', async () => {
    const reports = [];
    await parseBytes(bytes, { onProgress: (progress) => reports.push(progress) });

    const processedCounts = reports.map(({ processedCount }) => processedCount);
    expect(processedCounts).toEqual([...processedCounts].sort((first, second) => first - second));
    expect(new Set(processedCounts).size).toBeGreaterThan(2);
    expect(new Set(reports.map(({ totalCount }) => totalCount))).toEqual(new Set([0, paragraphCount]));
    expect(reports.at(-1)).toEqual({ processedCount: paragraphCount, totalCount: paragraphCount });
  });

  it.each([
    ['before reading', 0],
    ['during reading', 0.1],
    ['during extraction', 0.6],
  ])('stops when a timer cancels it %s', async (_title, cancelFraction) => {
    let hasCancelled = false;
    let lateReportCount = 0;
    const onProgress = ({ processedCount }) => {
      if (hasCancelled) lateReportCount++;
      if (processedCount >= cancelFraction * paragraphCount) setTimeout(() => (hasCancelled = true), 0);
    };

    await expect(parseBytes(bytes, { onProgress, isCancelled: () => hasCancelled })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(lateReportCount).toBe(0);
  });
});

it.each([[[]], [['A letter to a friend.']]])('reports noQuestions for the lines %j', async (lines) => {
  await expect(parseBytes(await buildDocx(lines))).rejects.toMatchObject({ code: 'noQuestions' });
});
