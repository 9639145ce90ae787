import { MAX_QUEUE_DELAY_SECONDS, QUEUE_DELAY_HEADER } from '@wayside/core';
import type { Adapters } from '../adapters';
import { createAuthorizationHeader, sendApiRequest } from '../lib/apiClient';
import { parseApiResponse } from '../lib/apiResponse';
import { getErrorCode, RequestError } from '../lib/requestError';
import { startTimeout } from '../lib/timeout';
import { buildUploadFields, buildWriteRequest } from './writeRequests';
import type { JsonWrite, PhotoUpload, QueueEntry } from './writes';

export const UPLOAD_STALL_TIMEOUT_MS = 60_000;

type TransportAdapters = Pick<Adapters, 'apiBaseUrl' | 'fileUploader'>;
type RequestHeaders = Record<string, string>;
type ProgressListener = (fraction: number) => void;

function assertResourceBody(body: object | null): void {
  if (body === null || !('id' in body)) {
    throw new RequestError('the 2xx response has no id, so it is not the API’s');
  }
}

async function sendJsonWrite(
  { apiBaseUrl }: TransportAdapters,
  write: JsonWrite,
  headers: RequestHeaders,
): Promise<void> {
  const request = buildWriteRequest(write);
  const body = await sendApiRequest(apiBaseUrl, { ...request, headers }).catch((error: unknown) => {
    // Content that the user deleted while it was queued usually never reached the server.
    const isContentDeletion = write.type === 'delete_photo' || write.type === 'delete_update';
    if (isContentDeletion && getErrorCode(error) === 'not_found') {
      return null;
    }
    throw error;
  });
  // A write with a body is answered with its resource, and one without a body with 204.
  if (request.body) {
    assertResourceBody(body);
  } else if (body !== null) {
    throw new RequestError(`expected 204 from ${request.path}; received a body`);
  }
}

async function uploadPhoto(
  { apiBaseUrl, fileUploader }: TransportAdapters,
  upload: PhotoUpload,
  headers: RequestHeaders,
  onProgress: ProgressListener,
): Promise<void> {
  const timeout = startTimeout(UPLOAD_STALL_TIMEOUT_MS);
  try {
    const response = await fileUploader.uploadFile({
      url: `${apiBaseUrl}/photos`,
      fileName: upload.fileName,
      fields: buildUploadFields(upload),
      headers,
      signal: timeout.signal,
      onProgress(fraction) {
        timeout.restartTimer();
        onProgress(fraction);
      },
    });
    assertResourceBody(parseApiResponse(response));
  } finally {
    timeout.clearTimer();
  }
}

// The result is clamped because the device's clock can change while an entry waits.
function calculateDelaySeconds({ queuedAt }: QueueEntry): number {
  const delaySeconds = (Date.now() - Date.parse(queuedAt)) / 1000;
  return Math.min(Math.max(delaySeconds, 0), MAX_QUEUE_DELAY_SECONDS);
}

/** Makes one attempt. Resolves only when the API has acknowledged the write. */
export function transmitEntry(
  adapters: TransportAdapters,
  entry: QueueEntry,
  token: string,
  onProgress: ProgressListener,
): Promise<void> {
  const headers = {
    ...createAuthorizationHeader(token),
    [QUEUE_DELAY_HEADER]: String(calculateDelaySeconds(entry)),
  };
  return entry.write.type === 'upload_photo'
    ? uploadPhoto(adapters, entry.write, headers, onProgress)
    : sendJsonWrite(adapters, entry.write, headers);
}

export function isApiReachable({ apiBaseUrl }: TransportAdapters): Promise<boolean> {
  return sendApiRequest(apiBaseUrl, { path: '/health' }).then(
    () => true,
    () => false,
  );
}
