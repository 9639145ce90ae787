import { Platform } from 'react-native';

/** Declares a suite only in the Jest project of `platform`. */
export function describePlatform(platform, declareTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, declareTests);
  }
}
