import type { GoodsItem } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { useShowToast } from '../../hooks/useToast';
import { useEnqueueWrites } from '../../hooks/useWriteQueue';
import { createStylesHook } from '../../styles/themedStyles';
import { describeOwnedItem } from '../../utils/owner/ownerText';
import { SwitchRow } from '../common/SwitchRow';
import { CardSegment } from './CardSegment';

interface StockRowProps {
  // Not the stand itself, which changes with each of its items and would re-render every row.
  standId: string;
  standName: string;
  item: GoodsItem;
  isWaiting: boolean;
  hasDivider: boolean;
  /** Not called for Undo. */
  onRestock: (itemId: string) => void;
}

export const StockRow = memo(
  ({ standId, standName, item, isWaiting, hasDivider, onRestock }: StockRowProps): ReactNode => {
    const styles = useStyles();
    const now = useNow();
    const enqueueWrites = useEnqueueWrites();
    const showToast = useShowToast();

    function enqueueStockFlag(inStock: boolean): Promise<boolean> {
      return enqueueWrites({
        type: 'patch_goods_item',
        stand: { id: standId, name: standName },
        item: { id: item.id, name: item.name },
        patch: { inStock },
      });
    }

    async function changeStock(inStock: boolean): Promise<void> {
      if (!(await enqueueStockFlag(inStock))) {
        return;
      }
      function undoChange(): void {
        void enqueueStockFlag(!inStock);
      }
      showToast({
        message: `${item.name} marked ${inStock ? 'in' : 'out of'} stock`,
        actions: [{ label: 'Undo', onPress: undoChange }],
      });
      if (inStock) {
        onRestock(item.id);
      }
    }

    return (
      <CardSegment position="middle">
        <View style={hasDivider && styles.divider}>
          <SwitchRow
            label={item.name}
            description={describeOwnedItem(item, now, isWaiting)}
            value={item.inStock}
            onChange={changeStock}
            testID="stock-switch"
          />
        </View>
      </CardSegment>
    );
  },
);

const useStyles = createStylesHook((colors) => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
