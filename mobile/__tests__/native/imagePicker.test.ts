import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { imagePicker } from '../../src/adapters/native/imagePicker';
import { describePlatform } from '../support/describePlatform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const CAMERA_IMAGE = { uri: 'file:///camera.jpg', width: 4000, height: 3000 };
const LIBRARY_IMAGE = { uri: 'file:///library.jpg', width: 800, height: 600 };

/** Also runs the timer with which the adapter waits for the iOS picker to close. */
async function pickImage(source) {
  const resultPromise = imagePicker.pickImage(source);
  await jest.runAllTimersAsync();
  return resultPromise;
}

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [{ ...CAMERA_IMAGE, fileSize: 1234 }] });
  launchImageLibrary.mockResolvedValue({ assets: [{ ...LIBRARY_IMAGE, fileSize: 1234 }] });
});

test.each([
  ['camera', CAMERA_IMAGE],
  ['library', LIBRARY_IMAGE],
])('returns the image from the %s with its size', async (source, image) => {
  expect(await pickImage(source)).toEqual({ status: 'picked', image, byteCount: 1234 });
});

test('requests the original without resizing', async () => {
  await pickImage('library');

  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo' });
});

test('requests no permission for the library', async () => {
  await pickImage('library');

  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
  [{ assets: [{ uri: 'file:///corrupt.jpg', width: 0, height: 0, fileSize: 9 }] }, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await pickImage('camera')).toEqual({ status });
});

describePlatform('ios', () => {
  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'failed'],
  ])('maps the camera permission %s to %s', async (permissionStatus, status) => {
    request.mockResolvedValue(permissionStatus);

    expect(await pickImage('camera')).toEqual({ status });
  });
});

describePlatform('android', () => {
  test('requests no permission for the camera', async () => {
    await pickImage('camera');

    expect(request).not.toHaveBeenCalled();
  });
});
