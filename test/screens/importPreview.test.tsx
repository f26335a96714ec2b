import { screen } from '@testing-library/react-native';

import { listBanks } from '@/services/storage/bankRepository';
import { listQuestions } from '@/services/storage/questionRepository';

import {
  launchPreview,
  listCheckedLabels,
  pressAndroidBack,
  pressButton,
  pressElement,
  pressOption,
  pressOverlayButton,
  typeText,
} from '../app/appDriver';
import { buildDocumentLines, buildQuestion, buildQuestions, CORRECT_OPTION, countRows } from '../builders';
import { limitDiskSpace, restoreDiskSpace } from '../memoryConnection';

const ANSWERED = buildQuestion();
const UNANSWERED = buildQuestion({ stem: 'Which planet has the Great Red Spot?', correct: [] });
const CONFLICT_LINES = [...buildDocumentLines(buildQuestions(2)), 'Answer key', '1.C 2.D'];

function launchWithQuestions(questions) {
  return launchPreview(buildDocumentLines(questions));
}

function pressChip(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

function getSaveButton() {
  return screen.getByRole('button', { name: /^Save/ });
}

async function saveAndListQuestions({ context }) {
  await pressElement(getSaveButton());
  const [bank] = await listBanks(context.database);
  return listQuestions(context.database, bank.id);
}

describe('editing', () => {
  it('saves an inline edit', async () => {
    const device = await launchWithQuestions([ANSWERED]);
    await pressButton('Edit question 1');
    await typeText('Question', 'Which planet is the heaviest?');
    expect(await saveAndListQuestions(device)).toMatchObject([{ stem: 'Which planet is the heaviest?' }]);
  });

  it('saves a change of type', async () => {
    const device = await launchWithQuestions([ANSWERED]);
    await pressButton('Edit question 1');
    await pressChip('Multiple');
    await pressElement(screen.getByLabelText('Option D is correct'));
    expect(await saveAndListQuestions(device)).toMatchObject([{ type: 'multiple', correct: [1, 3] }]);
  });

  it('restores the options of a card that was closed as True/false', async () => {
    const device = await launchWithQuestions([ANSWERED]);
    await pressButton('Edit question 1');
    await pressChip('True/false');
    await pressButton('Done');
    await pressButton('Edit question 1');
    await pressChip('Single');
    expect(await saveAndListQuestions(device)).toMatchObject([ANSWERED]);
  });

  it('blocks Save while an edit is invalid', async () => {
    await launchWithQuestions([ANSWERED]);
    await pressButton('Edit question 1');
    await typeText('Option A', '');
    expect(getSaveButton()).toBeDisabled();
  });

  it('saves under the edited bank name', async () => {
    await launchWithQuestions([ANSWERED]);
    await typeText('Bank name', 'Astronomy');
    await pressElement(getSaveButton());
    expect(screen.getByRole('heading', { name: 'Astronomy' })).toBeOnTheScreen();
  });

  it('blocks Save while the bank name is blank', async () => {
    await launchWithQuestions([ANSWERED]);
    await typeText('Bank name', ' ');
    expect(getSaveButton()).toBeDisabled();
  });

  it('blocks Save when no question remains', async () => {
    await launchWithQuestions([ANSWERED]);
    await pressButton('Delete question 1');
    await pressOverlayButton('Delete');
    expect(getSaveButton()).toBeDisabled();
  });

  it('asks before discarding the preview', async () => {
    await launchWithQuestions([ANSWERED]);
    await pressAndroidBack();
    expect(screen.getByText('Discard this import?')).toBeOnTheScreen();
  });
});

describe('review', () => {
  it('allows Save once the unanswered card is deleted', async () => {
    await launchWithQuestions([ANSWERED, UNANSWERED]);
    await pressButton('Delete question 2');
    await pressOverlayButton('Delete');
    expect(getSaveButton()).toBeEnabled();
  });

  it('shows only the flagged cards from the footer', async () => {
    await launchWithQuestions([ANSWERED, UNANSWERED]);
    await pressButton('1 needs an answer · Show it');
    expect(screen.getByText(/^Which planet/)).toHaveTextContent(UNANSWERED.stem);
  });

  it('keeps a corrected card in the filter', async () => {
    await launchWithQuestions([ANSWERED, UNANSWERED]);
    await pressChip('To review 1');
    await pressOption(CORRECT_OPTION);
    expect(screen.getByText(UNANSWERED.stem)).toBeOnTheScreen();
  });

  it('makes a flagged card multiple choice on a second tap', async () => {
    await launchWithQuestions([UNANSWERED]);
    await pressOption(CORRECT_OPTION);
    await pressOption('Saturn');
    expect(screen.getByText('Multiple choice')).toBeOnTheScreen();
  });

  it('ignores a tap on an option of an unflagged card', async () => {
    await launchWithQuestions([ANSWERED]);
    await pressOption('Saturn');
    expect(listCheckedLabels()).toEqual(['B. Jupiter']);
  });

  it('removes all unanswered cards at once', async () => {
    const device = await launchWithQuestions([UNANSWERED, ANSWERED, UNANSWERED]);
    await pressChip('To review 2');
    await pressButton('Remove all 2 without an answer');
    await pressOverlayButton('Remove');
    expect(await saveAndListQuestions(device)).toMatchObject([ANSWERED]);
  });

  it('shows both values of a conflict', async () => {
    await launchPreview(CONFLICT_LINES);
    expect(screen.getByText(/gives B on the answer line but C in the answer key/)).toBeOnTheScreen();
  });

  it('still asks for confirmation after a tap on a conflicting card', async () => {
    await launchPreview(CONFLICT_LINES);
    await pressElement(screen.getAllByLabelText('C. Venus')[0]);
    expect(screen.getByText('2 need a check · Show them')).toBeOnTheScreen();
  });

  it('confirms one conflict at a time', async () => {
    await launchPreview(CONFLICT_LINES);
    await pressElement(screen.getAllByRole('button', { name: 'Confirm' })[0]);
    expect(screen.getByText('1 needs a check · Show it')).toBeOnTheScreen();
  });

  it('confirms all conflicts at once', async () => {
    const device = await launchPreview(CONFLICT_LINES);
    await pressChip('To review 2');
    await pressButton('Confirm all 2 as shown');
    await pressOverlayButton('Confirm all');
    expect(await saveAndListQuestions(device)).toMatchObject(buildQuestions(2));
  });

  it('allows Save with a missing picture', async () => {
    await launchWithQuestions([buildQuestion({ stem: 'Name this planet: [image]' })]);
    expect(screen.getByText('Picture missing')).toBeOnTheScreen();
    expect(getSaveButton()).toBeEnabled();
  });

  it('adds a left-out item as a question', async () => {
    const essayLines = ['Essay questions', '1. Why is Mars red?', 'Answer: Its dust is rich in iron oxide.'];
    const device = await launchPreview([...buildDocumentLines([ANSWERED]), ...essayLines]);
    await pressChip('Left out 1');
    await pressButton('Add as a question');
    await typeText('Option A', 'Rust');
    await typeText('Option B', 'Heat');
    await pressElement(screen.getByLabelText('Option A is correct'));
    expect((await saveAndListQuestions(device))[1]).toMatchObject({
      stem: 'Why is Mars red?',
      options: ['Rust', 'Heat'],
      explanation: 'Its dust is rich in iron oxide.',
    });
  });
});

describe('on a full disk', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithQuestions(buildQuestions(100));
    await limitDiskSpace(device.connection);
    await pressElement(getSaveButton());
  });

  it('keeps the preview open and explains', () => {
    expect(screen.getByText('Not enough storage — free space and tap Save again')).toBeOnTheScreen();
    expect(screen.getByText('Review import')).toBeOnTheScreen();
  });

  it('saves the bank exactly once when there is space', async () => {
    await restoreDiskSpace(device.connection);
    expect(await saveAndListQuestions(device)).toHaveLength(100);
    expect(await countRows(device.connection, 'banks')).toBe(1);
  });
});
