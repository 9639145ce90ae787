import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Placeholder } from '../components/common/Placeholder';
import { Screen } from '../components/common/Screen';
import { FeedList } from '../components/following/FeedList';
import { useSession } from '../hooks/useSession';

export function FollowingScreen(): ReactNode {
  const navigation = useNavigation();
  const userId = useSession(({ user }) => user?.id);
  return (
    <Screen title="Following" exit="none">
      {userId === undefined ? (
        <Placeholder
          icon="bell-outline"
          heading="Follow stands to see their news."
          message="Sign in to hear what’s just been picked or baked."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      ) : (
        <FeedList key={userId} />
      )}
    </Screen>
  );
}
