import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePicker, ImagePickResult } from '../photos';

const PICKER_DISMISSAL_MS = 600;

function parsePickerResponse(response: ImagePickerResponse): ImagePickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const { uri, width, height, fileSize } = response.assets?.[0] ?? {};
  if (!uri || !width || !height || !fileSize) {
    return { status: 'failed' };
  }
  return { status: 'picked', image: { uri, width, height }, byteCount: fileSize };
}

async function pickFromCamera(): Promise<ImagePickResult> {
  // After a denial, iOS shows a black viewfinder and reports no error. Android delegates to the
  // camera app, which needs no permission as long as the manifest does not declare CAMERA.
  if (Platform.OS === 'ios') {
    const permissionStatus = await request(PERMISSIONS.IOS.CAMERA);
    if (permissionStatus !== RESULTS.GRANTED) {
      return { status: permissionStatus === RESULTS.UNAVAILABLE ? 'failed' : 'denied' };
    }
  }
  return parsePickerResponse(
    await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  );
}

async function pickFromLibrary(): Promise<ImagePickResult> {
  const response = await launchImageLibrary({ mediaType: 'photo' });
  // On iOS the library responds while its picker is still closing, and a modal cannot open then.
  if (Platform.OS === 'ios' && response.assets) {
    await new Promise<void>((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  }
  return parsePickerResponse(response);
}

// No size or quality option is set, because the library measures fileSize after applying them.
export const imagePicker: ImagePicker = {
  pickImage: (source) => (source === 'camera' ? pickFromCamera() : pickFromLibrary()),
};
