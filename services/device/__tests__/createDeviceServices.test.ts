import { createDeviceServices } from '../createDeviceServices';

jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (values) => {
    new Uint8Array(values.buffer).fill(0xff);
    return values;
  },
}));

it('creates an unsigned 32-bit seed from random bytes', () => {
  expect(createDeviceServices().createSeed()).toBe(2 ** 32 - 1);
});

it('reads the system clock', () => {
  const services = createDeviceServices();
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_800_000_000_000);
  expect(services.getCurrentTime()).toBe(1_800_000_000_000);
});
