import { selectionAsync } from 'expo-haptics';

import { deviceHaptics } from '@/infrastructure/device/deviceHaptics';

jest.mock('expo-haptics');

test('handles the rejection of a device without a vibrator', () => {
  const result = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(result, 'catch');
  jest.mocked(selectionAsync).mockReturnValue(result);

  deviceHaptics.play('pick');

  expect(catchSpy).toHaveBeenCalledTimes(1);
});
