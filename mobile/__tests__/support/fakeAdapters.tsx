import { randomUUID } from 'node:crypto';
import type {
  Adapters,
  HttpResponse,
  ImagePickResult,
  LocalImage,
  PositionResult,
  UploadRequest,
} from '../../src/adapters';
import { createFakeConnectivity } from './fakes/connectivity';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { FakePhotoView } from './fakes/FakePhotoView';
import { FakeMapMarker, FakeMapPolyline, FakeMapView } from './fakes/map';
import { createFakeFileStorage, createFakeKeyValueStorage } from './fakes/storage';

/** Peacham, Vermont. */
export const DEFAULT_POSITION = { lat: 44.3292, lng: -72.1701 };
export const PICKED_IMAGE = { uri: 'file:///cache/picked.jpg', width: 4000, height: 3000 };

async function requestPosition(): Promise<PositionResult> {
  return { status: 'granted', coordinates: DEFAULT_POSITION };
}

async function pickImage(): Promise<ImagePickResult> {
  return { status: 'picked', image: PICKED_IMAGE, byteCount: 3_000_000 };
}

async function compressImage({ width, height }: LocalImage, maxSidePixels: number) {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  return {
    uri: 'file:///cache/compressed.jpg',
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Responds like `POST /photos`. */
async function uploadFile({ fields, onProgress }: UploadRequest): Promise<HttpResponse> {
  onProgress(1);
  const photo = {
    id: fields.id,
    standId: fields.standId,
    caption: fields.caption ?? null,
    status: 'pending',
    heldAt: null,
    checkReason: null,
    authorName: null,
    isAuthor: true,
    width: 1600,
    height: 1200,
    url: `/photos/${fields.id}/image`,
    thumbnailUrl: `/photos/${fields.id}/thumbnail`,
    createdAt: new Date().toISOString(),
  };
  return { status: 201, retryAfter: null, bodyText: JSON.stringify(photo) };
}

/**
 * An online device that grants every permission and confirms every dialog. Rendering the app again
 * with the same adapters simulates a restart, because the storages keep their contents.
 */
export function createFakeAdapters() {
  return {
    apiBaseUrl: 'http://127.0.0.1:3000',
    createUuid: () => randomUUID(),
    setPlatformTheme: jest.fn(),

    MapView: FakeMapView,
    MapMarker: FakeMapMarker,
    MapPolyline: FakeMapPolyline,
    PhotoView: FakePhotoView,
    TimePicker: FakeTimePicker,

    connectivity: createFakeConnectivity(),
    dialogs: { requestConfirmation: jest.fn().mockResolvedValue(true) },
    externalLinks: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openDirections: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    fileStorage: createFakeFileStorage(),
    fileUploader: { uploadFile: jest.fn(uploadFile) },
    imageCompressor: { compressImage: jest.fn(compressImage) },
    imagePicker: { pickImage: jest.fn(pickImage) },
    keyValueStorage: createFakeKeyValueStorage(),
    location: { requestPosition: jest.fn(requestPosition) },
    photoCache: {
      prefetchPhotos: jest.fn().mockResolvedValue(undefined),
      evictPhotos: jest.fn().mockResolvedValue(undefined),
    },
    secureStorage: createFakeKeyValueStorage(),
  } satisfies Adapters;
}
