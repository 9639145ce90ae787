import { UPLOAD_STALL_TIMEOUT_MS } from '../../src/offline/writeTransport';
import { dropConnection, withholdResponse } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { buildPhotoUpload, buildStandWrite } from '../support/queuedWrites';
import { startTestServices } from '../support/testServices';

const TEN_MINUTES_MS = 600_000;

let app;
let uploadFile;

beforeEach(async () => {
  app = await startTestServices();
  ({ uploadFile } = app.adapters.fileUploader);
});

test('starts no upload while a JSON write is waiting', async () => {
  app.api.setResponse('POST /stands', withholdResponse);

  await app.enqueueWrites(buildPhotoUpload(), buildStandWrite());

  expect(uploadFile).not.toHaveBeenCalled();
});

test('sends a JSON write while an upload is running', async () => {
  uploadFile.mockImplementation(withholdResponse);
  await app.enqueueWrites(buildPhotoUpload());

  await app.enqueueWrites(buildStandWrite());

  expect(app.api.getRequests('POST /stands')).toHaveLength(1);
});

test('sends a stand and then its photo after an offline restart', async () => {
  const standWrite = buildStandWrite();
  let uploadCountAtStand;
  app.api.setResponse('POST /stands', ({ body }) => {
    uploadCountAtStand = uploadFile.mock.calls.length;
    return body;
  });
  app.adapters.connectivity.setOnline(false);
  await app.enqueueWrites(standWrite, buildPhotoUpload(standWrite.stand));

  app = await app.restartApp();
  app.adapters.connectivity.setOnline(true);
  await advanceClock();

  expect(uploadCountAtStand).toBe(0);
  expect(uploadFile.mock.calls).toMatchObject([[{ fields: { standId: standWrite.stand.id } }]]);
});

test('deletes the file after the upload', async () => {
  const deleteFile = jest.spyOn(app.adapters.fileStorage, 'deleteFile');
  const upload = buildPhotoUpload();

  await app.enqueueWrites(upload);

  expect(deleteFile).toHaveBeenCalledWith(upload.fileName);
});

test('keeps a draft after the first attempt and 3 retries fail', async () => {
  uploadFile.mockImplementation(dropConnection);

  await app.enqueueWrites(buildPhotoUpload());
  await advanceClock(TEN_MINUTES_MS);

  expect(uploadFile).toHaveBeenCalledTimes(4);
  expect(app.getEntries()).toMatchObject([{ status: 'draft' }]);
});

describe('a draft', () => {
  beforeEach(async () => {
    await uploadFile.withImplementation(dropConnection, async () => {
      await app.enqueueWrites(buildPhotoUpload());
      await advanceClock(14_000);
    });
  });

  test('is uploaded at once when it is retried', async () => {
    await app.queueStore.getState().retryDraft(app.getEntries()[0].id);
    await advanceClock();

    expect(app.getEntries()).toEqual([]);
  });

  test('does not block a later photo', async () => {
    await app.enqueueWrites(buildPhotoUpload());

    expect(app.getEntries()).toMatchObject([{ status: 'draft' }]);
  });
});

test('uses no retry while the API is unreachable', async () => {
  uploadFile.mockImplementation(dropConnection);
  app.api.setResponse('GET /health', dropConnection);

  await app.enqueueWrites(buildPhotoUpload());
  await advanceClock(TEN_MINUTES_MS);

  expect(app.getEntries()).toMatchObject([{ status: 'waiting', failedUploadCount: 0 }]);
});

test('aborts an upload after 60 seconds without progress', async () => {
  uploadFile.mockImplementation(withholdResponse);
  await app.enqueueWrites(buildPhotoUpload());

  await advanceClock(UPLOAD_STALL_TIMEOUT_MS);

  expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
});

test('continues a slow upload that makes progress', async () => {
  uploadFile.mockImplementation(withholdResponse);
  await app.enqueueWrites(buildPhotoUpload());
  const [{ onProgress, signal }] = uploadFile.mock.calls[0];

  await advanceClock(UPLOAD_STALL_TIMEOUT_MS - 1);
  onProgress(0.5);
  await advanceClock(UPLOAD_STALL_TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});
