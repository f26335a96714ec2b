import { fireEvent, screen, within } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { Circle } from 'react-native-svg';

import { launchApp, launchEmptyApp, openTab } from '../app/appDriver';
import { buildQuestions, CORRECT_OPTION, seedBank, seedSession, WRONG_OPTION } from '../builders';
import { createFakeDevice } from '../fakeDevice';

it('shows the empty state before any practice', async () => {
  await launchEmptyApp();
  await openTab('Stats');
  expect(screen.getByText('Practise to see trends')).toBeOnTheScreen();
});

describe('with answers on the first and the last day', () => {
  let chart;

  beforeEach(async () => {
    const device = await createFakeDevice();
    const bankId = await seedBank(device.context, buildQuestions(2));
    const firstDayContext = {
      ...device.context,
      getCurrentTime: () => subDays(device.currentTime, 29).getTime(),
    };
    await seedSession(firstDayContext, bankId, [CORRECT_OPTION, WRONG_OPTION]);
    await seedSession(device.context, bankId, [WRONG_OPTION]);
    await launchApp(device);
    await openTab('Stats');
    chart = screen.getByLabelText('Accuracy chart');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  });

  it('draws no accuracy point for a day without answers', () => {
    expect(within(chart).UNSAFE_getAllByType(Circle)).toHaveLength(2);
  });

  it('shows the figures of a tapped day', () => {
    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 44 } });
    expect(screen.getByText('9 Dec · 2')).toBeOnTheScreen();
    expect(screen.getByText('9 Dec · 50%')).toBeOnTheScreen();
  });

  it('lets a screen reader step to the previous day', () => {
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(screen.getByText('6 Jan · no answers')).toBeOnTheScreen();
  });
});
