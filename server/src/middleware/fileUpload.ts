import { buffer as readBuffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@wayside/core';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../errors';
import { unlinkedFileStorage } from './unlinkedFileStorage';

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 4096;

const parseMultipartBody = promisify(
  multer({
    storage: unlinkedFileStorage,
    limits: {
      files: 1,
      fileSize: MAX_PHOTO_BYTES,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

function throwUploadError(error: NodeJS.ErrnoException): never {
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('payload_too_large', `file must be at most ${MAX_PHOTO_BYTES} bytes`);
  }
  if (error instanceof MulterError) {
    throw new ApiError(
      'validation_failed',
      `${error.field ?? 'body'} is invalid (${error.message})`,
    );
  }
  if (error.syscall) {
    throw new ApiError('service_unavailable', 'the temporary directory is not writable', {
      cause: error,
    });
  }
  throw new ApiError('malformed_request', `multipart body is malformed: ${error.message}`);
}

/**
 * Reads a multipart request: its text fields into `request.body`, and its `file` part into a
 * temporary file that exists only until `processFile` settles.
 */
export async function processUploadedFile<Result>(
  request: Request,
  response: Response,
  processFile: (readFile: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  await parseMultipartBody(request, response).catch(throwUploadError);
  if (!request.file) {
    throw new ApiError(
      'validation_failed',
      'file is required, as a multipart/form-data part with a filename',
    );
  }
  const { handle } = request.file;
  try {
    return await processFile(() => readBuffer(handle.createReadStream({ start: 0 })));
  } finally {
    await handle.close();
  }
}
