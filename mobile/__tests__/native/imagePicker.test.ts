import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { imagePicker } from '../../src/adapters/native/imagePicker';
import { describePlatform } from './platformSuites';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const CAMERA_IMAGE = { uri: 'file:///camera.jpg', width: 4000, height: 3000 };
const LIBRARY_IMAGE = { uri: 'file:///library.jpg', width: 800, height: 600 };

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [{ ...CAMERA_IMAGE, fileSize: 1234 }] });
  launchImageLibrary.mockResolvedValue({ assets: [{ ...LIBRARY_IMAGE, fileSize: 1234 }] });
});

it.each([
  ['camera', CAMERA_IMAGE],
  ['library', LIBRARY_IMAGE],
])('returns the image from the %s with its size', async (source, image) => {
  expect(await imagePicker.pickImage(source)).toEqual({ status: 'picked', image, byteCount: 1234 });
});

it('requests the original without resizing', async () => {
  await imagePicker.pickImage('library');

  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo' });
});

it('requests no permission for the library', async () => {
  await imagePicker.pickImage('library');

  expect(request).not.toHaveBeenCalled();
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
  [{ assets: [{ uri: 'file:///corrupt.jpg', width: 0, height: 0, fileSize: 9 }] }, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual({ status });
});

describePlatform('ios', () => {
  it.each([
    ['blocked', 'denied'],
    ['unavailable', 'failed'],
  ])('maps the camera permission %s to %s', async (permissionStatus, status) => {
    request.mockResolvedValue(permissionStatus);

    expect(await imagePicker.pickImage('camera')).toEqual({ status });
  });
});

describePlatform('android', () => {
  it('requests no permission for the camera', async () => {
    await imagePicker.pickImage('camera');

    expect(request).not.toHaveBeenCalled();
  });
});
