import * as fc from 'fast-check';

import {
  FAT_ENTRIES_PER_SECTOR,
  FAT_ENTRY_SIZE,
  findSectorOffset,
  HEADER,
} from '@/test/documents/compoundFileOffsets';
import { buildFeatureDocx } from '@/test/documents/featureDocument';
import { readDocument } from '@/test/documents/readDocument';
import { readFixture } from '@/test/documents/readFixture';

import { ImportError } from '../importError';
import { extractQuestions } from '../questions/extractQuestions';

const PARAMETERS = { seed: 20, numRuns: 200 };

function createTruncations(bytes) {
  return fc.noBias(fc.nat(bytes.length - 1)).map((length) => bytes.subarray(0, length));
}

function createBitFlips(bytes, maxFlipCount, minOffset = 0) {
  const flip = fc.noBias(fc.tuple(fc.integer({ min: minOffset, max: bytes.length - 1 }), fc.nat(7)));
  return fc.array(flip, { minLength: 1, maxLength: maxFlipCount, size: 'max' }).map((flips) => {
    const mutatedBytes = Uint8Array.from(bytes);
    for (const [offset, bitIndex] of flips) mutatedBytes[offset] ^= 1 << bitIndex;
    return mutatedBytes;
  });
}

/** Points a FAT entry at itself or an earlier sector, which makes a cycle if both are in one chain. */
function createBackwardLinks(bytes) {
  return fc.tuple(fc.nat(FAT_ENTRIES_PER_SECTOR / 4), fc.nat(8)).map(([targetId, distance]) => {
    const mutatedBytes = Buffer.from(bytes);
    const fatOffset = findSectorOffset(bytes, HEADER.firstFatSector);
    mutatedBytes.writeInt32LE(targetId, fatOffset + (targetId + distance) * FAT_ENTRY_SIZE);
    return mutatedBytes;
  });
}

/** Asserts that each mutation raises an ImportError or gives paragraphs that pass checkParagraphs. */
function assertReadOrRefused(mutations, checkParagraphs) {
  const property = fc.asyncProperty(mutations, async (bytes) => {
    try {
      await checkParagraphs(await readDocument(bytes));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
    }
  });
  return fc.assert(property, PARAMETERS);
}

describe('a mutated .docx', () => {
  it.each([
    ['truncation', createTruncations],
    ['a flipped bit', (bytes) => createBitFlips(bytes, 1)],
    ['several flipped bits', (bytes) => createBitFlips(bytes, 8)],
    [
      'a flipped bit in the ZIP directory',
      (bytes) => createBitFlips(bytes, 1, Buffer.from(bytes).indexOf('PK\x01\x02')),
    ],
  ])('is refused or read unchanged after %s', async (_title, createMutations) => {
    const bytes = await buildFeatureDocx();
    const expectedParagraphs = await readDocument(bytes);
    await assertReadOrRefused(createMutations(bytes), (paragraphs) =>
      expect(paragraphs).toEqual(expectedParagraphs),
    );
  });
});

describe.each(['features.doc', 'answer-key.doc'])('a mutated %s', (fileName) => {
  const bytes = readFixture(fileName);

  it('is refused or read unchanged after truncation', async () => {
    const expectedParagraphs = await readDocument(bytes);
    await assertReadOrRefused(createTruncations(bytes), (paragraphs) =>
      expect(paragraphs).toEqual(expectedParagraphs),
    );
  });

  // The format has no checksum, so changed text cannot be detected.
  it.each([
    ['flipped bits', createBitFlips(bytes, 40)],
    ['a backward link in the FAT', createBackwardLinks(bytes)],
  ])('gives questions or an ImportError after %s', (_title, mutations) =>
    assertReadOrRefused(mutations, async (paragraphs) => {
      const { questions } = await extractQuestions(paragraphs, async () => {});
      expect(questions.length).toBeGreaterThan(0);
    }),
  );
});
