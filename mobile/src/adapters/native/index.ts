import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance, Platform } from 'react-native';
import type { Adapters } from '..';
import { AndroidTimePicker } from './AndroidTimePicker';
import { getApiBaseUrl } from './apiBaseUrl';
import { createConnectivity } from './connectivity';
import { dialogs } from './dialogs';
import { externalLinks } from './externalLinks';
import { fileStorage } from './fileStorage';
import { fileUploader } from './fileUploader';
import { imageCompressor } from './imageCompressor';
import { imagePicker } from './imagePicker';
import { IosTimePicker } from './IosTimePicker';
import { location } from './location';
import { MapMarker } from './MapMarker';
import { MapPolyline } from './MapPolyline';
import { MapView } from './MapView';
import { photoCache } from './photoCache';
import { PhotoView } from './PhotoView';
import { secureStorage } from './secureStorage';

const apiBaseUrl = getApiBaseUrl();

export const nativeAdapters: Adapters = {
  apiBaseUrl,
  createUuid: randomUUID,
  setPlatformTheme: (theme) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  MapView,
  MapMarker,
  MapPolyline,
  PhotoView,
  TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,

  connectivity: createConnectivity(apiBaseUrl),
  dialogs,
  externalLinks,
  fileStorage,
  fileUploader,
  imageCompressor,
  imagePicker,
  keyValueStorage: AsyncStorage,
  location,
  photoCache,
  secureStorage,
};
