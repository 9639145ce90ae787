import type { Coordinates } from '@wayside/core';
import { Linking, Platform } from 'react-native';
import type { ExternalLinks } from '../device';

function buildDirectionsUrl({ lat, lng, name }: Coordinates & { name: string }): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
  }
  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

// openURL rejects when no app handles the URL. canOpenURL would need a manifest query per scheme.
export const externalLinks: ExternalLinks = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async openDirections(destination) {
    await Linking.openURL(buildDirectionsUrl(destination));
  },
  openAppSettings: () => Linking.openSettings(),
};
