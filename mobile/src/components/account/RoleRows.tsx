import { useNavigation } from '@react-navigation/native';
import type { User } from '@wayside/core';
import type { ReactNode } from 'react';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useCollection } from '../../hooks/useViewerQuery';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** The links for owners and moderators. It renders nothing for other users. */
export function RoleRows({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  const ownedStandsQuery = useCollection('ownedStands');
  useRefetchOnFocus(ownedStandsQuery);
  const isOwner = Boolean(ownedStandsQuery.data?.length);
  const isModerator = user.role === 'moderator';

  if (!isOwner && !isModerator) {
    return null;
  }
  return (
    <RowGroup>
      {isOwner && (
        <ListRow
          icon="storefront-outline"
          label="Owner dashboard"
          onPress={() => navigation.navigate('OwnerDashboard')}
        />
      )}
      {isModerator && (
        <ListRow
          icon="shield-check-outline"
          label="Moderator queue"
          onPress={() => navigation.navigate('ModeratorQueue')}
        />
      )}
    </RowGroup>
  );
}
