import { useMemo } from 'react';
import type { ExternalLinks } from '../adapters';
import { useAdapters } from '../context/ServicesContext';
import { useShowToast } from './useToast';

/** `ExternalLinks` whose functions show a toast instead of rejecting. */
export function useExternalLinks(): ExternalLinks {
  const { externalLinks } = useAdapters();
  const showToast = useShowToast();
  return useMemo(
    () => ({
      openUrl: (url) =>
        externalLinks.openUrl(url).catch(() => showToast({ message: `Open ${url} in a browser.` })),
      openDirections: (destination) =>
        externalLinks
          .openDirections(destination)
          .catch(() => showToast({ message: 'Install a maps app to get directions.' })),
      openAppSettings: () =>
        externalLinks
          .openAppSettings()
          .catch(() => showToast({ message: 'Open your phone’s Settings and choose Wayside.' })),
    }),
    [externalLinks, showToast],
  );
}
