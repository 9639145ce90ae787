import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';
import { UserStandList } from '../components/following/UserStandList';

export function FavoritesScreen(): ReactNode {
  return (
    <Screen title="Favorites">
      <UserStandList
        listName="favorites"
        emptyPlaceholder={{
          icon: 'heart-outline',
          heading: 'No favorites yet',
          message: 'Tap Save on a stand to keep it here. Favorites open even without signal.',
        }}
      />
    </Screen>
  );
}
