import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function FavoritesScreen(): ReactNode {
  return (
    <Screen title="Favorites" exit="back">
      {null}
    </Screen>
  );
}
