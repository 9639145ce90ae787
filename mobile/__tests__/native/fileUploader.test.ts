import { fileUploader } from '../../src/adapters/native/fileUploader';
import { uploadMock, UploadType } from './mocks/expoFileSystem';

jest.mock('expo-file-system', () => require('./mocks/expoFileSystem'));

function buildRequest() {
  return {
    url: 'https://api.wayside.example/photos',
    fileName: 'photo.jpg',
    fields: { caption: 'Tomatoes' },
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

function mockUpload({ progress, ...response } = {}) {
  uploadMock.mockImplementation(async ({ onProgress }) => {
    if (progress) {
      onProgress(progress);
    }
    return { status: 201, headers: {}, body: '{}', ...response };
  });
}

test('sends the stored file as a cancellable multipart request in the foreground', async () => {
  mockUpload();
  const request = buildRequest();

  await fileUploader.uploadFile(request);

  expect(uploadMock).toHaveBeenLastCalledWith(
    expect.objectContaining({
      fileUri: 'file:///documents/photo.jpg',
      url: request.url,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: request.fields,
      headers: request.headers,
      signal: request.signal,
      sessionType: 'foreground',
    }),
  );
});

test('resolves for an error status', async () => {
  mockUpload({ status: 415, body: 'unsupported' });

  const response = await fileUploader.uploadFile(buildRequest());

  expect(response).toEqual({ status: 415, retryAfter: null, bodyText: 'unsupported' });
});

test.each(['Retry-After', 'retry-after'])('reads the %s header', async (headerName) => {
  mockUpload({ status: 429, headers: { [headerName]: '30' } });

  const response = await fileUploader.uploadFile(buildRequest());

  expect(response.retryAfter).toBe('30');
});

test('reports progress as a fraction', async () => {
  mockUpload({ progress: { bytesSent: 50, totalBytes: 200 } });
  const request = buildRequest();

  await fileUploader.uploadFile(request);

  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});

test('reports no progress while the total is unknown', async () => {
  mockUpload({ progress: { bytesSent: 50, totalBytes: -1 } });
  const request = buildRequest();

  await fileUploader.uploadFile(request);

  expect(request.onProgress).not.toHaveBeenCalled();
});

test('rejects on a network failure', async () => {
  uploadMock.mockRejectedValue(new Error('Unable to upload'));

  await expect(fileUploader.uploadFile(buildRequest())).rejects.toThrow('Unable to upload');
});
