import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';
import { UserStandList } from '../components/following/UserStandList';

export function FollowedStandsScreen(): ReactNode {
  return (
    <Screen title="Followed stands">
      <UserStandList
        listName="follows"
        emptyPlaceholder={{
          icon: 'bell-outline',
          heading: 'You don’t follow any stands',
          message: 'Tap Follow on a stand to get its news.',
        }}
      />
    </Screen>
  );
}
