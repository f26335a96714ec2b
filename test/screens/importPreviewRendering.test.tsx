import { IconButton } from '@/components/ui/IconButton';

import { launchPreview, pressButton, typeText } from '../app/appDriver';
import { buildDocumentLines, buildQuestions } from '../builders';

// The screen's header and every card render an IconButton, so its calls reveal what has re-rendered.
jest.mock('@/components/ui/IconButton', () => ({
  IconButton: jest.fn(jest.requireActual('@/components/ui/IconButton').IconButton),
}));

it('re-renders only the edited card of 2,000 while typing', async () => {
  await launchPreview(buildDocumentLines(buildQuestions(2000)));
  await pressButton('Edit question 2');
  IconButton.mockClear();

  await typeText('Question', 'Stem 2, reworded?');

  const renderedLabels = IconButton.mock.calls.map(([{ label }]) => label);
  expect(renderedLabels.filter((label) => !label.startsWith('Remove option'))).toEqual([
    'Stop editing question 2',
    'Delete question 2',
  ]);
});
