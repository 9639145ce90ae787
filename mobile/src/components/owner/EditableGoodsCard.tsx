import { useNavigation } from '@react-navigation/native';
import { MAX_GOODS_ITEMS, type OwnedStand } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../hooks/useDevice';
import { describeErrorCode } from '../../utils/errorText';
import { describeOwnedItem } from '../../utils/owner/ownerText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { CATEGORY_ICONS } from '../stand/categoryIcons';
import { ShowAllGoodsButton } from './ShowAllGoodsButton';

const COLLAPSED_ITEM_COUNT = 6;

/** Each item is edited and saved on its own screen, independently of the stand's form. */
export function EditableGoodsCard({ stand }: { stand: OwnedStand }): ReactNode {
  const { id: standId, goods } = stand;
  const navigation = useNavigation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card heading="Goods">
      {goods.length === 0 && (
        <AppText variant="secondary">Shoppers can search for each item that you list.</AppText>
      )}
      <DividedList>
        {(isExpanded ? goods : goods.slice(0, COLLAPSED_ITEM_COUNT)).map((item) => (
          <ListRow
            key={item.id}
            icon={CATEGORY_ICONS[item.category]}
            label={item.name}
            description={describeOwnedItem(item, now)}
            onPress={() => navigation.navigate('EditGoodsItem', { standId, itemId: item.id })}
          />
        ))}
      </DividedList>
      {goods.length > COLLAPSED_ITEM_COUNT && (
        <ShowAllGoodsButton
          itemCount={goods.length}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {goods.length < MAX_GOODS_ITEMS ? (
        <Button
          variant="outlined"
          icon="plus"
          label="Add an item"
          onPress={() => navigation.navigate('EditGoodsItem', { standId })}
        />
      ) : (
        <Notice text={describeErrorCode('too_many_goods')} />
      )}
    </Card>
  );
}
