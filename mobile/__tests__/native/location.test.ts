import Geolocation from '@react-native-community/geolocation';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { location } from '../../src/adapters/native/location';
import { describePlatform } from '../support/describePlatform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const GRANTED_RESULT = { status: 'granted', coordinates: { lat: 44, lng: -72 } };

function mockPermissionResponse(status, { fineStatus = status } = {}) {
  request.mockResolvedValue(status);
  requestMultiple.mockResolvedValue({
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: status,
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
  });
}

function failNextRead(errorName) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code: ERROR_CODES[errorName], ...ERROR_CODES }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  check.mockResolvedValue('denied');
  mockPermissionResponse('granted');
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 44, longitude: -72 } }),
  );
});

test('returns the position when the user grants permission', async () => {
  expect(await location.requestPosition()).toEqual(GRANTED_RESULT);
});

test('returns denied when the user refuses permission', async () => {
  mockPermissionResponse('blocked');

  expect(await location.requestPosition()).toEqual({ status: 'denied' });
});

test('returns denied when permission is revoked during the read', async () => {
  failNextRead('PERMISSION_DENIED');

  expect(await location.requestPosition()).toEqual({ status: 'denied' });
});

test('limits the wait and the age of a cached position', async () => {
  await location.requestPosition();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({ timeout: 8_000, maximumAge: 30_000 });
});

test.each(['POSITION_UNAVAILABLE', 'TIMEOUT'])(
  'retries with low accuracy after %s',
  async (errorName) => {
    failNextRead(errorName);

    await location.requestPosition();

    const { calls } = Geolocation.getCurrentPosition.mock;
    expect(calls.map(([, , options]) => options.enableHighAccuracy)).toEqual([true, false]);
  },
);

test('returns unavailable when both reads fail', async () => {
  failNextRead('TIMEOUT');
  failNextRead('TIMEOUT');

  expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
});

describePlatform('android', () => {
  test('accepts approximate permission', async () => {
    mockPermissionResponse('granted', { fineStatus: 'denied' });
    failNextRead('POSITION_UNAVAILABLE');

    expect(await location.requestPosition()).toEqual(GRANTED_RESULT);
  });

  test('does not ask again after approximate permission was granted', async () => {
    check.mockResolvedValue('granted');

    await location.requestPosition();

    expect(requestMultiple).not.toHaveBeenCalled();
  });
});
