import type { IconName } from '../common/Icon';

/** The pages that the server publishes. `path` is relative to the API's base URL. */
export const POLICY_PAGES: { label: string; path: string; icon: IconName }[] = [
  { label: 'Privacy', path: '/privacy', icon: 'shield-lock-outline' },
  { label: 'Community rules', path: '/community-rules', icon: 'account-group-outline' },
];
