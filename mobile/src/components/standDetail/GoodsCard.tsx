import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useDevice';
import { sortInSeasonFirst } from '../../utils/standDetail/goodsOrder';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { ListRow } from '../common/ListRow';
import { CategoryTags } from '../stand/CategoryTags';
import { GoodsItemRow } from './GoodsItemRow';

export function GoodsCard({ stand }: { stand: StandDetail }): ReactNode {
  const goods = sortInSeasonFirst(stand.goods, useNow());
  return (
    <Card heading="Goods" testID="goods-card">
      <CategoryTags stand={stand} />
      <DividedList>
        {goods.map((item) => (
          <GoodsItemRow key={item.id} item={item} />
        ))}
        {stand.otherGoods !== null && (
          <ListRow label={stand.otherGoods} description="Also listed · stock not confirmed" />
        )}
      </DividedList>
    </Card>
  );
}
