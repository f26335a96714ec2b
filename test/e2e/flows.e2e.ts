import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, afterEach, before, beforeEach, it } from 'node:test';

import { buildDocumentLines, buildQuestions, CORRECT_OPTION, WRONG_OPTION } from '../builders';
import { buildDocx } from '../documents/buildDocx';
import {
  assertTextVisible,
  findOptions,
  findVisibleText,
  launchChromium,
  openTab,
  pickFile,
  pickSample,
  pressButton,
  pressOverlayButton,
} from './browserDriver';
import { startPreviewServer } from './previewServer';

const BANK_BUTTON = /^Planets, .* mastery/;

let preview;
let browser;
let page;
let foreignUrls;
let pageErrors;

before(async () => {
  preview = await startPreviewServer();
  browser = await launchChromium();
});

after(async () => {
  await browser?.close();
  preview?.stopServer();
});

beforeEach(async () => {
  foreignUrls = [];
  pageErrors = [];
  page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.context().on('request', (request) => {
    if (new URL(request.url()).origin !== preview.origin) foreignUrls.push(request.url());
  });
  await page.goto(preview.origin);
});

// Every flow also shows that nothing threw and that no request left the preview's origin.
afterEach(async () => {
  await page.close();
  assert.deepEqual({ foreignUrls, pageErrors }, { foreignUrls: [], pageErrors: [] });
});

async function importBank(questionCount) {
  await pickFile(page, 'Planets.docx', await buildDocx(buildDocumentLines(buildQuestions(questionCount))));
  await pressButton(page, /^Save/);
}

async function exportBank() {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  return readFileSync(await (await download).path());
}

async function readVisibleQuestion() {
  return [await findVisibleText(page, /^Stem/).textContent(), ...(await findOptions(page).allTextContents())];
}

it('imports, practises, retrains, exports, deletes and re-imports a bank', async () => {
  await importBank(1);
  await pressButton(page, 'Shuffled');
  await findOptions(page, WRONG_OPTION).click();
  await assertTextVisible(page, 'Added to mistakes');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Retrain 1 mistake');
  await findOptions(page, CORRECT_OPTION).click();
  await assertTextVisible(page, 'Removed from mistakes');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Done');

  const exportedBytes = await exportBank();
  await pressButton(page, 'Bank options');
  await pressOverlayButton(page, 'Delete');
  await pressOverlayButton(page, 'Delete');
  await assertTextVisible(page, 'No banks yet — import a Word document');
  await pickFile(page, 'Planets.tiku', exportedBytes);
  await assertTextVisible(page, 'Shared bank');
  await pressButton(page, 'Import');

  assert.deepEqual(await exportBank(), exportedBytes);
});

it('keeps a mistake across a reload', async () => {
  await importBank(3);
  await pressButton(page, 'Shuffled');
  await findOptions(page, WRONG_OPTION).click();
  await assertTextVisible(page, 'Wrong');
  await page.reload();
  await openTab(page, 'Mistakes');
  await assertTextVisible(page, '1 question to clear');
});

it('keeps the shuffled order of 2,000 questions across a reload', async () => {
  await importBank(2000);
  await pressButton(page, 'Shuffled');
  await pressButton(page, 'Next');
  await assertTextVisible(page, '2/2,000');
  const expectedQuestion = await readVisibleQuestion();

  await page.reload();
  await pressButton(page, BANK_BUTTON);
  await pressButton(page, /^Continue/);
  assert.deepEqual(await readVisibleQuestion(), expectedQuestion);
});

it('keeps the scroll position of the question browser after an edit', async () => {
  await importBank(60);
  await pressButton(page, 'Browse questions');
  await findVisibleText(page, 'Stem 30?').scrollIntoViewIfNeeded();
  const expectedBox = await findVisibleText(page, 'Stem 30?').boundingBox();
  await findVisibleText(page, 'Stem 30?').click();
  await page.getByLabel('Question', { exact: true }).fill('Reworded?');
  await pressButton(page, 'Save');

  const editedStem = page.getByRole('button').getByText('Reworded?');
  assert.equal((await editedStem.boundingBox()).y, expectedBox.y);
});

it('reveals Delete when a bank is swiped', async () => {
  await importBank(1);
  await pressButton(page, 'Back');
  const { x, y, width, height } = await page.getByRole('button', { name: BANK_BUTTON }).boundingBox();
  await page.mouse.move(x + width - 70, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await findVisibleText(page, 'Delete').click();
  await assertTextVisible(page, 'Delete this bank?');
});

for (const fileName of readdirSync(join(__dirname, '../../dev/samples'))) {
  it(`previews the sample ${fileName}`, async () => {
    await pickSample(page, fileName);
    await assertTextVisible(page, 'Review import');
  });
}
