import type { Adapters } from '../../../mobile/src/adapters';
import { MapMarker } from '../map/MapMarker';
import { MapPolyline } from '../map/MapPolyline';
import { MapView } from '../map/MapView';
import { connectivity } from './connectivity';
import { TimePicker } from './TimePicker';
import { dialogs } from './dialogs';
import { externalLinks } from './externalLinks';
import { openFileStorage } from './fileStorage';
import { createFileUploader } from './fileUploader';
import { imageCompressor } from './imageCompressor';
import { imagePicker } from './imagePicker';
import {
  createKeyValueStorage,
  KEY_VALUE_STORAGE_PREFIX,
  SECURE_STORAGE_PREFIX,
} from './keyValueStorage';
import { locationProvider } from './location';
import { photoCache } from './photoCache';
import { PhotoView } from './PhotoView';

const fileStorage = await openFileStorage();

export const previewAdapters: Adapters = {
  apiBaseUrl: `${window.location.origin}/api`,
  createUuid: () => crypto.randomUUID(),
  setPlatformTheme: (theme) => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },

  MapView,
  MapMarker,
  MapPolyline,
  PhotoView,
  TimePicker,

  connectivity,
  dialogs,
  externalLinks,
  fileStorage,
  fileUploader: createFileUploader(fileStorage),
  imageCompressor,
  imagePicker,
  keyValueStorage: createKeyValueStorage(KEY_VALUE_STORAGE_PREFIX),
  location: locationProvider,
  photoCache,
  secureStorage: createKeyValueStorage(SECURE_STORAGE_PREFIX),
};
