import * as ImagePicker from 'expo-image-picker';

import { nativeFilePicker } from './filePicker';

jest.mock('expo-image-picker');

function setCameraPermission(granted: boolean) {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: false,
    expires: 'never',
  });
}

function takePhoto() {
  return nativeFilePicker.pickPhotos({ source: 'camera', limit: 1 });
}

test('a denied camera permission is reported as denied', async () => {
  setCameraPermission(false);

  expect(await takePhoto()).toEqual({ status: 'denied' });
});

test('a permission denied while the camera launches is reported as denied', async () => {
  setCameraPermission(true);
  const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error);

  expect(await takePhoto()).toEqual({ status: 'denied' });
});

test('closing the camera is reported as cancelled', async () => {
  setCameraPermission(true);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await takePhoto()).toEqual({ status: 'cancelled' });
});
