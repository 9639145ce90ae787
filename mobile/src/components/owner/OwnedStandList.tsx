import type { OwnedStand } from '@wayside/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useWaitingItemIds } from '../../hooks/owner/useWaitingItemIds';
import { CONTROL_HEIGHT, SPACING } from '../../styles/theme';
import { toggleValue } from '../../utils/toggleValue';
import { OwnedStandFooter } from './OwnedStandFooter';
import { OwnedStandHeader } from './OwnedStandHeader';
import { ShowAllGoodsButton } from './ShowAllGoodsButton';
import { StockRow } from './StockRow';

// Keeps a stand's buttons, and the next stand, within a short scroll.
const COLLAPSED_ITEM_COUNT = 12;
// A section's header and footer are cells too.
const COLLAPSED_CELL_COUNT = COLLAPSED_ITEM_COUNT + 2;

interface OwnedStandListProps {
  stands: OwnedStand[];
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  onRestock: (itemId: string) => void;
}

export function OwnedStandList({
  stands,
  emptyState,
  onRefresh,
  onRestock,
}: OwnedStandListProps): ReactNode {
  const waitingItemIds = useWaitingItemIds();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const sections = stands.map((stand) => ({
    key: stand.id,
    stand,
    data: expandedIds.includes(stand.id) ? stand.goods : stand.goods.slice(0, COLLAPSED_ITEM_COUNT),
  }));

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <OwnedStandHeader stand={section.stand} />}
      renderItem={({ item, index, section: { stand } }) => (
        <StockRow
          standId={stand.id}
          standName={stand.name}
          item={item}
          isWaiting={waitingItemIds.includes(item.id)}
          hasDivider={index > 0}
          onRestock={onRestock}
        />
      )}
      renderSectionFooter={({ section: { stand } }) => (
        <OwnedStandFooter stand={stand}>
          {stand.goods.length > COLLAPSED_ITEM_COUNT && (
            <ShowAllGoodsButton
              itemCount={stand.goods.length}
              isExpanded={expandedIds.includes(stand.id)}
              onPress={() => setExpandedIds(toggleValue(expandedIds, stand.id))}
            />
          )}
        </OwnedStandFooter>
      )}
      ListEmptyComponent={emptyState}
      refreshControl={usePullToRefresh(onRefresh)}
      initialNumToRender={COLLAPSED_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last button scroll clear of the toast.
  content: { flexGrow: 1, padding: SPACING.md, paddingBottom: CONTROL_HEIGHT },
});
