import type { GoodsItem } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { describeSeasonReturn, describeStockAge } from '../../utils/goodsText';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';

function StockFlag({ inStock }: { inStock: boolean }): ReactNode {
  return inStock ? (
    <IconText icon="check-circle" text="In stock" color="success" />
  ) : (
    <IconText icon="close-circle-outline" text="Out of stock" color="danger" />
  );
}

export function GoodsItemRow({ item }: { item: GoodsItem }): ReactNode {
  const now = useNow();
  const seasonReturn = describeSeasonReturn(item, now);
  return (
    <View accessible style={styles.row} testID="goods-item">
      <View style={layout.fill}>
        <AppText>{item.name}</AppText>
        {item.note !== null && (
          <AppText variant="secondary" color="text">
            {item.note}
          </AppText>
        )}
        {seasonReturn === null && (
          <AppText variant="metadata">{describeStockAge(item, now)}</AppText>
        )}
      </View>
      <View style={styles.availability}>
        {seasonReturn === null ? (
          <StockFlag inStock={item.inStock} />
        ) : (
          <IconText icon="calendar-clock-outline" text={seasonReturn} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: SPACING.sm },
  availability: { maxWidth: '50%' },
});
