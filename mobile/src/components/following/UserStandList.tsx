import type { ReactNode } from 'react';
import { useExploreAction } from '../../hooks/useExploreAction';
import { useCollection } from '../../hooks/useViewerQuery';
import type { StandListName } from '../../offline/writes';
import type { PlaceholderProps } from '../common/Placeholder';
import { QueryList } from '../common/QueryList';
import { StandListCard } from './StandListCard';

interface UserStandListProps {
  listName: StandListName;
  emptyPlaceholder: Omit<PlaceholderProps, 'action'>;
}

export function UserStandList({ listName, emptyPlaceholder }: UserStandListProps): ReactNode {
  const query = useCollection(listName);
  const exploreAction = useExploreAction();
  return (
    <QueryList
      query={query}
      items={query.data}
      renderItem={({ item }) => <StandListCard listName={listName} stand={item} />}
      emptyPlaceholder={{ ...emptyPlaceholder, action: exploreAction }}
      testID={`${listName}-list`}
    />
  );
}
