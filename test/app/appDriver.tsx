import { act, configure, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { QuizleafApp } from '@/app/QuizleafApp';

import { BANK_NAME, buildDocumentLines, buildTikuText, seedBank, seedSession } from '../builders';
import { buildDocx } from '../documents/buildDocx';
import { createFakeDevice, createFakeFile } from '../fakeDevice';

configure({ asyncUtilTimeout: 20_000 });

const backListeners = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Lets pending database work and the renders that follow it complete. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** The tab view updates its own state on a 32 ms timer after it mounts and after each tab change. */
function flushTabTransition() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 60)));
}

export async function launchApp(device) {
  await renderAsync(<QuizleafApp services={device.services} />);
  await flushUpdates();
  await flushTabTransition();
  return device;
}

export async function launchEmptyApp() {
  return launchApp(await createFakeDevice());
}

/** Launches with one bank. With optionTexts, the bank has an open Sequential session with those answers. */
export async function launchWithBank(questions, optionTexts) {
  const device = await createFakeDevice();
  const bankId = await seedBank(device.context, questions);
  if (optionTexts) await seedSession(device.context, bankId, optionTexts);
  return launchApp(device);
}

/** Kills the app without any clean-up and starts it again on the same database. */
export async function relaunchApp(device) {
  await screen.unmountAsync();
  return launchApp(device);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}

/** Presses a button in the open dialog or sheet, and waits until that overlay has gone. */
export async function pressOverlayButton(name) {
  const modal = await screen.findByTestId('modal');
  await pressButton(name);
  await waitFor(() => expect(screen.queryByTestId('modal') === modal).toBe(false), { interval: 10 });
  await flushUpdates();
}

export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

export async function openTab(name) {
  await pressButton(new RegExp(`^${name}, tab`));
  await flushTabTransition();
}

export function openBank(name = BANK_NAME) {
  return pressButton(new RegExp(`^${name}, .* mastery`));
}

export async function pickFile(device, file, kindLabel = 'Word document') {
  device.pickedFile = file;
  await pressButton('Import');
  await pressOverlayButton(kindLabel);
}

export async function createDocxFile(questions) {
  return createFakeFile(`${BANK_NAME}.docx`, await buildDocx(buildDocumentLines(questions)));
}

export function createTikuFile(overrides) {
  return createFakeFile('shared.tiku', buildTikuText(overrides));
}

export async function openPreview(device, file) {
  await pickFile(device, file);
  await screen.findByText('Review import');
}

/** Launches an empty app and imports a .docx with these paragraphs as far as the preview. */
export async function launchPreview(lines) {
  const file = createFakeFile(`${BANK_NAME}.docx`, await buildDocx(lines));
  const device = await launchEmptyApp();
  await openPreview(device, file);
  return device;
}

export async function launchPractice(questions, modeLabel = 'Sequential') {
  const device = await launchWithBank(questions);
  await openBank();
  await pressButton(modeLabel);
  return device;
}

export async function sendIncomingFile(device, file) {
  await act(async () => device.incomingListener(file));
  await flushUpdates();
}

/** Presses the option with this text, whichever letter it has. */
export function pressOption(text) {
  return pressElement(screen.getByLabelText(new RegExp(`^[A-H]\\. ${text}`)));
}

/** Answers one question per entry of optionTexts, pressing Next between them. */
export async function answerQuestions(optionTexts) {
  for (const [index, optionText] of optionTexts.entries()) {
    if (index > 0) await pressButton('Next');
    await pressOption(optionText);
  }
}

function getLabel(element) {
  return element.props.accessibilityLabel;
}

/** Returns labels such as 'B. Jupiter, correct', in display order. */
export function listOptionLabels() {
  return screen.getAllByLabelText(/^[A-H]\. /).map(getLabel);
}

export function listCheckedLabels() {
  return screen.queryAllByRole('checkbox', { checked: true }).map(getLabel);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
