import { deviceRandomSource } from '@/infrastructure/device/deviceRandomSource';

jest.mock('expo-crypto', () => ({ getRandomBytes: () => Uint8Array.of(0xff, 0xff, 0xff, 0xfe) }));

test('reads four random bytes as an unsigned seed', () => {
  expect(deviceRandomSource.createSeed()).toBe(4294967294);
});
