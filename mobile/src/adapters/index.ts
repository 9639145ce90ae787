import type { ComponentType } from 'react';
import type { ColorScheme } from '../styles/theme';
import type {
  Connectivity,
  TimePickerProps,
  Dialogs,
  ExternalLinks,
  KeyValueStorage,
  LocationProvider,
} from './device';
import type { MapMarkerProps, MapPolylineProps, MapViewProps } from './map';
import type {
  FileStorage,
  FileUploader,
  ImageCompressor,
  ImagePicker,
  PhotoCache,
  PhotoViewProps,
} from './photos';

export type * from './device';
export type * from './map';
export type * from './photos';

/** Everything that the app needs from its platform. The entry point passes it to `App`. */
export interface Adapters {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  createUuid: () => string;
  /** Sets the theme of what the platform draws, such as alerts and pickers. */
  setPlatformTheme: (theme: ColorScheme | 'system') => void;

  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
  PhotoView: ComponentType<PhotoViewProps>;
  TimePicker: ComponentType<TimePickerProps>;

  connectivity: Connectivity;
  dialogs: Dialogs;
  externalLinks: ExternalLinks;
  fileStorage: FileStorage;
  fileUploader: FileUploader;
  imageCompressor: ImageCompressor;
  imagePicker: ImagePicker;
  keyValueStorage: KeyValueStorage;
  location: LocationProvider;
  photoCache: PhotoCache;
  secureStorage: KeyValueStorage;
}
