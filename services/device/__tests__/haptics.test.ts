import { impactAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it.each([
  ['correct', 'light'],
  ['wrong', 'medium'],
])('plays effect=%s as one %s impact', (effect, expected) => {
  haptics.playEffect(effect);
  expect(impactAsync).toHaveBeenLastCalledWith(expected);
});

it('plays effect=selection as selection feedback', () => {
  haptics.playEffect('selection');
  expect(selectionAsync).toHaveBeenCalled();
});

it('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  impactAsync.mockReturnValueOnce(rejection);
  haptics.playEffect('wrong');
  expect(catchSpy).toHaveBeenCalled();
});
