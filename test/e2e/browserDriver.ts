import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
  return chromium.launch({ executablePath });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button in the open dialog or sheet, and waits until that overlay has gone. */
export async function pressOverlayButton(page, name) {
  const button = await page
    .locator('[aria-modal]')
    .getByRole('button', { name, exact: true })
    .elementHandle();
  await button.click();
  await button.waitForElementState('hidden');
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function findVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Rejects if text does not become visible before the timeout. */
export function assertTextVisible(page, text) {
  return findVisibleText(page, text).first().waitFor();
}

async function openPicker(page, kindLabel) {
  await pressButton(page, 'Import');
  await pressOverlayButton(page, kindLabel);
}

export async function pickSample(page, fileName) {
  await openPicker(page, 'Word document');
  await pressButton(page, fileName);
}

export async function pickFile(page, name, bytes) {
  await openPicker(page, name.endsWith('.tiku') ? '.tiku file' : 'Word document');
  await page
    .getByLabel('Your own file')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

export function findOptions(page, text = '') {
  return page.getByLabel(new RegExp(`^[A-H]\\. ${text}`)).filter({ visible: true });
}
