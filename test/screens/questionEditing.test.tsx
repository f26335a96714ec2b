import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { QUESTION_PAGE_SIZE } from '@/constants/limits';

import {
  flushUpdates,
  launchWithBank,
  listOptionLabels,
  openBank,
  pressAndroidBack,
  pressButton,
  pressElement,
  pressOverlayButton,
  typeText,
} from '../app/appDriver';
import { buildQuestion, buildQuestions, WRONG_OPTION } from '../builders';

async function openBrowser(questions, optionTexts) {
  await launchWithBank(questions, optionTexts);
  await openBank();
  await pressButton('Browse questions');
}

async function openEditor(questions = buildQuestions(2), optionTexts) {
  await openBrowser(questions, optionTexts);
  await pressElement(screen.getByText(questions[0].stem));
}

describe('browser', () => {
  it('filters by stem', async () => {
    await openBrowser(buildQuestions(3));
    await typeText('Search questions', 'STEM 2');
    expect(screen.getByText(/^Stem/)).toHaveTextContent('Stem 2?');
  });

  it('says when nothing matches', async () => {
    await openBrowser(buildQuestions(1));
    await typeText('Search questions', 'comet');
    expect(await screen.findByText('No matching questions')).toBeOnTheScreen();
  });

  it('loads more rows at the end of the list', async () => {
    const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    await openBrowser(buildQuestions(QUESTION_PAGE_SIZE + 1));
    fireEvent(getList(), 'endReached');
    await flushUpdates();
    expect(getList().props.data).toHaveLength(QUESTION_PAGE_SIZE + 1);
  });

  it('shows a saved edit', async () => {
    await openEditor();
    await typeText('Question', 'Reworded?');
    await pressButton('Save');
    expect(screen.getByText('Reworded?')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('blocks Save and explains an invalid field', async () => {
    await openEditor();
    await typeText('Question', '');
    expect(screen.getByText('Enter the question.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('offers no ninth option', async () => {
    await openEditor([buildQuestion({ options: [...'tuvwxyz'] })]);
    await pressButton('Add option');
    expect(screen.queryByText('Add option')).not.toBeOnTheScreen();
  });

  it('keeps at least two options', async () => {
    await openEditor([buildQuestion({ options: [...'xyz'] })]);
    await pressButton('Remove option C');
    expect(screen.queryByLabelText(/^Remove option/)).not.toBeOnTheScreen();
  });

  it('restores the options after True/false is chosen by accident', async () => {
    await openEditor();
    await pressElement(screen.getByRole('radio', { name: 'True/false' }));
    await pressElement(screen.getByRole('radio', { name: 'Single' }));
    expect(screen.getByLabelText('Option D')).toHaveDisplayValue('Saturn');
  });

  it('asks before discarding changes', async () => {
    await openEditor();
    await typeText('Explanation', 'Unsaved');
    await pressAndroidBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves at once without changes', async () => {
    await openEditor();
    await pressButton('Back');
    expect(screen.getByLabelText('Search questions')).toBeOnTheScreen();
  });

  it('leaves an empty state after the last question is deleted', async () => {
    await openEditor(buildQuestions(1));
    await pressButton('Delete question');
    await pressOverlayButton('Delete');
    await pressButton('Back');
    expect(screen.getByText('This bank has no questions left')).toBeOnTheScreen();
  });
});

describe('an answered question whose answer is edited', () => {
  beforeEach(async () => {
    await openEditor(buildQuestions(2), [WRONG_OPTION]);
    await pressElement(screen.getByLabelText('Option A is correct'));
    await pressButton('Save');
    await pressButton('Back');
    await pressButton(/^Continue/);
    await pressButton('Previous');
  });

  it('keeps its recorded result, with a note', () => {
    expect(screen.getByText('Wrong')).toBeOnTheScreen();
    expect(screen.getByText('Edited since you answered')).toBeOnTheScreen();
  });

  it('shows the current answer without the old selection', () => {
    expect(listOptionLabels()).toEqual(['A. Mars, correct', 'B. Jupiter', 'C. Venus', 'D. Saturn']);
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });
});
