import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { StorageFullError } from '@/domain/errors';
import { deviceCamera } from '@/infrastructure/camera/deviceCamera';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends require('react').Component {
    takePictureAsync() {
      return Promise.reject(new Error('No picture was prepared.'));
    }
    render = () => null;
  },
}));

const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');

function capturePhoto() {
  const ref = createRef();
  render(<deviceCamera.Preview ref={ref} label="Camera" isTorchOn={false} />);
  return ref.current.capturePhoto();
}

test.each([
  ['granted', { granted: true, status: 'granted', canAskAgain: true }],
  ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
  ['requestable', { granted: false, status: 'denied', canAskAgain: true }],
  ['blocked', { granted: false, status: 'denied', canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await deviceCamera.getPermission()).toBe(expectedPermission);
});

test('captures without the options that leave Android pixels unrotated', async () => {
  takePictureAsync.mockResolvedValue({ uri: 'file:///cache/Camera/1.jpg' });

  expect(await capturePhoto()).toBe('file:///cache/Camera/1.jpg');
  expect(takePictureAsync).toHaveBeenLastCalledWith({ quality: 0.9 });
});

test('reports a full disk when iOS resolves without a URI', async () => {
  takePictureAsync.mockResolvedValue({ width: 3024, height: 4032 });

  await expect(capturePhoto()).rejects.toThrow(StorageFullError);
});
