import { act, screen } from '@testing-library/react-native';

import {
  answerQuestions,
  launchPractice,
  launchWithBank,
  listOptionLabels,
  openBank,
  pressAndroidBack,
  pressButton,
  pressOption,
  pressOverlayButton,
  relaunchApp,
} from '../app/appDriver';
import { buildQuestions, CORRECT_OPTION, countRows, injectWriteFailure, WRONG_OPTION } from '../builders';

const LEAVE_PROMPT = 'Leave session? Progress is saved.';

/** iOS cancels the swipe of a screen with preventNativeDismiss and then sends this event. */
function swipeBack() {
  const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  return act(async () => guardedScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
}

describe('start sheet', () => {
  beforeEach(async () => {
    await launchWithBank(buildQuestions(5), [CORRECT_OPTION, WRONG_OPTION]);
    await openBank();
    await pressButton('Shuffled');
  });

  it('names the session that it replaces', () => {
    expect(screen.getByText('This replaces your Sequential session at 3/5')).toBeOnTheScreen();
  });

  it.each([
    ['All 5 questions', '1/5'],
    ['3 not tried yet', '1/3'],
  ])('starts %s', async (label, expectedPosition) => {
    await pressOverlayButton(label);
    expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
  });

  it('keeps the open session on Cancel', async () => {
    await pressOverlayButton('Cancel');
    await pressButton('Continue · Sequential 3/5');
    expect(screen.getByText('Stem 3?')).toBeOnTheScreen();
  });
});

describe('moving', () => {
  it('records nothing for a skipped question', async () => {
    const device = await launchPractice(buildQuestions(2));
    await pressButton('Next');
    expect(await countRows(device.connection, 'attempts')).toBe(0);
  });

  it('lets a skipped question be answered on Previous', async () => {
    await launchPractice(buildQuestions(2));
    await pressButton('Next');
    await pressButton('Previous');
    await pressOption(CORRECT_OPTION);
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  it('is possible on a full disk', async () => {
    const device = await launchPractice(buildQuestions(2));
    await injectWriteFailure(device.connection, 'UPDATE ON sessions');
    await pressButton('Next');
    expect(screen.getByText('Stem 2?')).toBeOnTheScreen();
  });

  it('shows each outcome in the grid', async () => {
    await launchPractice(buildQuestions(3));
    await answerQuestions([CORRECT_OPTION, WRONG_OPTION]);
    await pressButton('All questions');
    expect(screen.getAllByLabelText(/^Question \d, /).map((cell) => cell.props.accessibilityLabel)).toEqual([
      'Question 1, correct',
      'Question 2, wrong',
      'Question 3, unanswered',
    ]);
  });

  it('jumps to a question from the grid', async () => {
    await launchPractice(buildQuestions(9));
    await pressButton('All questions');
    await pressOverlayButton('Question 8, unanswered');
    expect(screen.getByText('8/9')).toBeOnTheScreen();
    expect(screen.getByText('Stem 8?')).toBeOnTheScreen();
  });

  it('offers the skipped questions at the end', async () => {
    await launchPractice(buildQuestions(2));
    await pressButton('Next');
    await pressOption(CORRECT_OPTION);
    await pressButton('Finish');
    await pressOverlayButton('Keep answering');
    expect(screen.getByText('Stem 1?')).toBeOnTheScreen();
  });
});

describe('summary after finishing early', () => {
  beforeEach(async () => {
    await launchPractice(buildQuestions(5));
    await answerQuestions([CORRECT_OPTION, WRONG_OPTION]);
    await pressButton('All questions');
    await pressOverlayButton('Finish session');
    await screen.findByText('3 questions unanswered');
    await pressOverlayButton('Finish session');
  });

  it('counts only answered questions in the accuracy', () => {
    expect(screen.getByLabelText('50% accuracy')).toBeOnTheScreen();
  });

  it('retrains the mistakes', async () => {
    await pressButton('Retrain 1 mistake');
    expect(screen.getByText('Stem 2?')).toBeOnTheScreen();
  });

  it('leads back to an updated Bank detail', async () => {
    await pressButton('Done');
    expect(screen.getByLabelText('20% mastery')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it.each([
    ['the close button', () => pressButton('Close')],
    ['Android back', pressAndroidBack],
    ['the iOS swipe', swipeBack],
  ])('asks first on %s', async (_, leaveScreen) => {
    await launchPractice(buildQuestions(2));
    await leaveScreen();
    expect(screen.getByText(LEAVE_PROMPT)).toBeOnTheScreen();
  });

  it('asks again after Stay', async () => {
    await launchPractice(buildQuestions(2));
    await pressButton('Close');
    await pressOverlayButton('Stay');
    await pressButton('Close');
    expect(screen.getByText(LEAVE_PROMPT)).toBeOnTheScreen();
  });

  it('is possible on a full disk', async () => {
    const device = await launchPractice(buildQuestions(2));
    await injectWriteFailure(device.connection, 'UPDATE ON sessions');
    await pressButton('Close');
    await pressOverlayButton('Leave');
    expect(screen.getByText('Continue · Sequential 1/2')).toBeOnTheScreen();
  });
});

describe('resuming', () => {
  it('shows the same shuffled question after the app is killed', async () => {
    const getVisibleQuestion = () => [screen.getByText(/^Stem/).props.children, ...listOptionLabels()];
    const device = await launchPractice(buildQuestions(10), 'Shuffled');
    await pressOption(CORRECT_OPTION);
    await pressButton('Next');
    const expectedQuestion = getVisibleQuestion();

    await relaunchApp(device);
    await openBank();
    await pressButton('Continue · Shuffled 2/10');
    expect(getVisibleQuestion()).toEqual(expectedQuestion);
  });

  it('opens the summary when every question is answered', async () => {
    await launchWithBank(buildQuestions(1), [CORRECT_OPTION]);
    await openBank();
    await pressButton(/^Continue/);
    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });
});
