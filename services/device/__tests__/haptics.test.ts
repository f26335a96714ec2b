import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it.each([
  ['correct', 'success'],
  ['wrong', 'error'],
])('plays effect=%s as the %s notification', (effect, expected) => {
  haptics.playEffect(effect);
  expect(notificationAsync).toHaveBeenLastCalledWith(expected);
});

it('plays effect=selection as selection feedback', () => {
  haptics.playEffect('selection');
  expect(selectionAsync).toHaveBeenCalled();
});

it('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  notificationAsync.mockReturnValueOnce(rejection);
  haptics.playEffect('wrong');
  expect(catchSpy).toHaveBeenCalled();
});
