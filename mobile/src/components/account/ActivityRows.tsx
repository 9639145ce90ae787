import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWriteQueue } from '../../hooks/useWriteQueue';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function ActivityRows(): ReactNode {
  const navigation = useNavigation();
  const entryCount = useWriteQueue((queue) => queue.entries.length);
  return (
    <RowGroup>
      <ListRow
        icon="heart-outline"
        label="Favorites"
        onPress={() => navigation.navigate('Favorites')}
      />
      <ListRow
        icon="map-marker-plus-outline"
        label="My submissions"
        onPress={() => navigation.navigate('MySubmissions')}
      />
      <ListRow
        icon="flag-outline"
        label="My reports"
        onPress={() => navigation.navigate('MyReports')}
      />
      <ListRow
        icon="cloud-upload-outline"
        label="Unsent changes"
        description={entryCount > 0 ? `${entryCount} on this phone` : null}
        onPress={() => navigation.navigate('UnsentChanges')}
      />
      <ListRow
        icon="account-cancel-outline"
        label="Blocked people"
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </RowGroup>
  );
}
