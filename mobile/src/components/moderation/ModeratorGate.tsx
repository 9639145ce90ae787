import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useDevice';
import { useIsSessionExpired, useSession } from '../../hooks/useSession';
import { Placeholder } from '../common/Placeholder';

/** Renders `children` only for a moderator who is online and signed in. */
export function ModeratorGate({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isModerator = useSession(({ user }) => user?.role === 'moderator');
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();

  if (!isModerator) {
    return (
      <Placeholder
        icon="lock-outline"
        heading="This is for moderators"
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Placeholder
        icon="cloud-off-outline"
        heading="Moderation needs a connection"
        message="This will load as soon as you have signal."
      />
    );
  }
  if (isSessionExpired) {
    return (
      <Placeholder
        icon="account-clock-outline"
        heading="Sign in again to moderate"
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  return children;
}
