import type { ReactNode } from 'react';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { BlockedPersonCard } from '../components/report/BlockedPersonCard';
import { useCollection } from '../hooks/useViewerQuery';

export function BlockedPeopleScreen(): ReactNode {
  const query = useCollection('blocks');
  return (
    <Screen title="Blocked people">
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ item }) => <BlockedPersonCard block={item} />}
        emptyPlaceholder={{
          icon: 'account-cancel-outline',
          heading: 'You haven’t blocked anyone',
          message:
            'Choose Block author on a photo or update to stop seeing what that person posts.',
        }}
      />
    </Screen>
  );
}
