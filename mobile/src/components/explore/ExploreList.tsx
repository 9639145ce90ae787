import type { Bounds } from '@wayside/core';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';
import type { AreaResults, AreaStand } from '../../hooks/explore/useAreaResults';
import { useBackButton } from '../../hooks/useBackButton';
import { CONTROL_HEIGHT, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import type { PlaceholderProps } from '../common/Placeholder';
import { QueryList } from '../common/QueryList';
import { StandCard } from '../stand/StandCard';
import { AddStandButton } from './AddStandButton';
import { CountLine } from './CountLine';
import type { FilterProps } from './FilterChips';
import { RefreshFailureCard } from './StatusCard';

// Each filter change mounts new rows, and FlatList's defaults would mount about 50 of them.
const VISIBLE_ROW_COUNT = 6;
const MOUNTED_SCREEN_COUNT = 7;

interface ExploreListProps extends FilterProps {
  results: AreaResults;
  emptyState: PlaceholderProps;
  bounds: Bounds;
  onShowMap: () => void;
}

function renderStand({ item }: ListRenderItemInfo<AreaStand>): ReactElement {
  return <StandCard stand={item} isPending={item.isPending} />;
}

export function ExploreList({
  results,
  emptyState,
  bounds,
  onShowMap,
  ...filterProps
}: ExploreListProps): ReactNode {
  const styles = useStyles();
  useBackButton(onShowMap);
  const hasStands = results.stands.length > 0;
  const header = (
    <>
      {results.status === 'failed' && (
        <View style={styles.failure}>
          <RefreshFailureCard onRetry={results.refetch} />
        </View>
      )}
      <CountLine results={results} {...filterProps} />
    </>
  );
  return (
    <View style={styles.list}>
      <QueryList
        // A new filter starts at the top of the list.
        key={JSON.stringify(filterProps.filter)}
        query={{ ...results.listQuery, refetch: results.refetch }}
        items={hasStands || results.status !== 'loading' ? results.stands : undefined}
        renderItem={renderStand}
        initialNumToRender={VISIBLE_ROW_COUNT}
        maxToRenderPerBatch={VISIBLE_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        emptyPlaceholder={emptyState}
        ListHeaderComponent={hasStands ? header : null}
        ListHeaderComponentStyle={null}
        contentContainerStyle={styles.content}
        testID="stand-list"
      />
      <AddStandButton bounds={bounds} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1, backgroundColor: colors.background },
  content: { paddingTop: 0, paddingBottom: CONTROL_HEIGHT + 2 * SPACING.md },
  failure: { marginTop: SPACING.xs },
}));
