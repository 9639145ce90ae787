import { newPhotoSchema } from '@wayside/core';
import type { RequestHandler, Router } from 'express';
import {
  getPhotoKey,
  type MediaStorage,
  PHOTO_VARIANTS,
  type PhotoVariant,
} from '../adapters/mediaStorage';
import { findStoredPhoto } from '../db/photos';
import type { Dependencies } from '../dependencies';
import { ApiError, createNotFoundError } from '../errors';
import { requireUser } from '../middleware/authentication';
import { processUploadedFile } from '../middleware/fileUpload';
import { deletePhoto } from '../services/photoDeletion';
import { uploadPhoto } from '../services/photoUpload';
import { parseIdParameter, parseInput } from './requestParsing';
import { sendCreationResult } from './responses';

function readPhotoFile(mediaStorage: MediaStorage, key: string): Promise<Buffer | null> {
  return mediaStorage.readFile(key).catch((cause: unknown) => {
    throw new ApiError('service_unavailable', 'the media storage is not readable', { cause });
  });
}

function createFileHandler(
  { database, mediaStorage }: Dependencies,
  variant: PhotoVariant,
): RequestHandler {
  return async (request, response) => {
    const photoId = parseIdParameter(request);
    const viewerId = request.session?.user.id;
    const photo = await database.readAsViewer(viewerId, (db) => findStoredPhoto(db, photoId));
    const file =
      photo && (await readPhotoFile(mediaStorage, getPhotoKey(photo.storagePath, variant)));
    if (!photo || !file) {
      throw createNotFoundError('photo', photoId);
    }
    if (photo.isPublic) {
      // A cache must revalidate on each use, so that a hidden stand's photos disappear at once.
      // Stored files never change, and Express answers a matching If-None-Match with 304.
      response.set({ 'Cache-Control': 'public, no-cache', ETag: `"${photo.storagePath}"` });
    }
    response.type('image/jpeg').send(file);
  };
}

export function registerPhotoRoutes(router: Router, dependencies: Dependencies): void {
  for (const variant of PHOTO_VARIANTS) {
    router.get(`/photos/:id/${variant}`, createFileHandler(dependencies, variant));
  }

  router.post('/photos', async (request, response) => {
    const user = requireUser(request);
    const result = await processUploadedFile(request, response, (readFile) => {
      const fields = parseInput(newPhotoSchema, request.body);
      return uploadPhoto(dependencies, { userId: user.id, fields, readFile });
    });
    sendCreationResult(response, result);
  });

  router.delete('/photos/:id', async (request, response) => {
    const user = requireUser(request);
    await deletePhoto(dependencies.database, user.id, parseIdParameter(request));
    response.status(204).end();
  });
}
