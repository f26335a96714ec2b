import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { flushUpdates, launchPractice, listOptionLabels, pressButton, pressOption } from '../app/appDriver';
import { buildQuestion, CORRECT_OPTION, countRows, injectWriteFailure, WRONG_OPTION } from '../builders';

const MULTIPLE_QUESTION = buildQuestion({ type: 'multiple', correct: [1, 3] });

it('says that a wrong answer was added to the mistakes', async () => {
  await launchPractice([buildQuestion()]);
  await pressOption(WRONG_OPTION);
  expect(screen.getByText('Added to mistakes')).toBeOnTheScreen();
});

it.each([
  [CORRECT_OPTION, 'correct'],
  [WRONG_OPTION, 'wrong'],
])('plays a haptic effect after answering %s', async (optionText, expectedEffect) => {
  const device = await launchPractice([buildQuestion()]);
  await pressOption(optionText);
  expect(device.hapticEffects).toEqual([expectedEffect]);
});

it('announces the result to screen readers', async () => {
  await launchPractice([buildQuestion()]);
  await pressOption(WRONG_OPTION);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Wrong. Correct answer: B');
});

it('keeps the first answer of a double tap', async () => {
  await launchPractice([buildQuestion()]);
  fireEvent.press(screen.getByLabelText('A. Mars'));
  fireEvent.press(screen.getByLabelText('C. Venus'));
  await flushUpdates();
  expect(listOptionLabels()).toEqual(['A. Mars, wrong', 'B. Jupiter, correct', 'C. Venus', 'D. Saturn']);
});

describe('after a failed write', () => {
  let removeFailure;

  beforeEach(async () => {
    const device = await launchPractice([buildQuestion()]);
    removeFailure = await injectWriteFailure(device.connection, 'INSERT ON attempts');
    await pressOption(WRONG_OPTION);
  });

  it('tells the user why', () => {
    expect(screen.getByText('Not enough storage — free space and try again')).toBeOnTheScreen();
  });

  it('lets the user answer again', async () => {
    await removeFailure();
    await pressOption(CORRECT_OPTION);
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

describe('multiple choice', () => {
  it('disables Submit until an option is chosen', async () => {
    await launchPractice([MULTIPLE_QUESTION]);
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('records nothing before Submit', async () => {
    const device = await launchPractice([MULTIPLE_QUESTION]);
    await pressOption(CORRECT_OPTION);
    expect(await countRows(device.connection, 'attempts')).toBe(0);
  });

  it('tells missed options from wrongly chosen ones', async () => {
    await launchPractice([MULTIPLE_QUESTION]);
    await pressOption(WRONG_OPTION);
    await pressOption(CORRECT_OPTION);
    await pressButton('Submit');
    expect(listOptionLabels()).toEqual([
      'A. Mars, wrong',
      'B. Jupiter, correct',
      'C. Venus',
      'D. Saturn, missed',
    ]);
  });

  it('does not carry a selection to the next question', async () => {
    await launchPractice([MULTIPLE_QUESTION, MULTIPLE_QUESTION]);
    await pressOption(CORRECT_OPTION);
    await pressButton('Next');
    expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
  });
});

describe('Shuffled mode', () => {
  it('cites the displayed letter in the answer and in the explanation', async () => {
    const options = ['Mars', 'Jupiter', 'Venus', 'Saturn', 'Earth', 'Uranus', 'Neptune', 'Mercury'];
    await launchPractice([buildQuestion({ options, explanation: 'The answer is B.' })], 'Shuffled');
    const [letter] = listOptionLabels().find((label) => label.endsWith(CORRECT_OPTION));
    expect(letter).not.toBe('B');
    await pressOption(CORRECT_OPTION);
    expect(screen.getByText(`Correct answer: ${letter}`)).toBeOnTheScreen();
    expect(screen.getByText(`The answer is ${letter}.`)).toBeOnTheScreen();
  });

  it('says when the option order is locked', async () => {
    await launchPractice([buildQuestion({ options: ['Mars', 'Venus', 'Both A and B'] })], 'Shuffled');
    expect(screen.getByText('Original order kept')).toBeOnTheScreen();
  });

  it('shows no lock on a true/false question', async () => {
    await launchPractice([buildQuestion({ type: 'truefalse', options: ['True', 'False'] })], 'Shuffled');
    expect(screen.queryByText('Original order kept')).not.toBeOnTheScreen();
  });
});
