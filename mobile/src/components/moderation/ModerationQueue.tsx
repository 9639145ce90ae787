import { type ReactNode, useState } from 'react';
import {
  useModerationCounts,
  useModerationQueue,
} from '../../hooks/moderation/useModerationQueries';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { QueueItems, QueueName } from '../../lib/moderation';
import { getPagedItems } from '../../offline/pagedData';
import { QueryList } from '../common/QueryList';
import { QUEUE_DEFINITIONS, type QueueDefinition } from './queueDefinitions';
import { QueueTabs } from './QueueTabs';

// A card is about half a screen high, and its photo is downloaded again each time that it mounts.
const INITIAL_CARD_COUNT = 4;
const WINDOW_SCREEN_COUNT = 7;

interface QueueListProps<Name extends QueueName> {
  name: Name;
  onRefresh: () => Promise<unknown>;
}

function QueueList<Name extends QueueName>({ name, onRefresh }: QueueListProps<Name>): ReactNode {
  const query = useModerationQueue(name);
  const { ItemCard, emptyPlaceholder }: QueueDefinition<QueueItems[Name]> = QUEUE_DEFINITIONS[name];
  return (
    <QueryList
      query={query}
      items={query.data && getPagedItems(query.data)}
      renderItem={({ item }) => <ItemCard item={item} />}
      emptyPlaceholder={emptyPlaceholder}
      refreshControl={usePullToRefresh(() => Promise.all([query.refetch(), onRefresh()]))}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      testID="queue-list"
    />
  );
}

export function ModerationQueue(): ReactNode {
  const [queueName, setQueueName] = useState<QueueName>('held');
  const { data: counts, refetch: refetchCounts } = useModerationCounts();

  function selectQueue(name: QueueName): void {
    setQueueName(name);
    void refetchCounts();
  }

  return (
    <>
      <QueueTabs counts={counts} selectedName={queueName} onSelect={selectQueue} />
      <QueueList key={queueName} name={queueName} onRefresh={refetchCounts} />
    </>
  );
}
