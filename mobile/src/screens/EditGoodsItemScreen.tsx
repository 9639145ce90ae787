import type { ReactNode } from 'react';
import { GoodsItemForm } from '../components/owner/GoodsItemForm';
import { OwnerGate } from '../components/owner/OwnerGate';
import type { RootScreenProps } from '../navigation/routeParams';

export function EditGoodsItemScreen({ route }: RootScreenProps<'EditGoodsItem'>): ReactNode {
  const { standId, itemId } = route.params;
  const title = itemId === undefined ? 'New item' : 'Edit item';
  return (
    <OwnerGate
      standId={standId}
      title={title}
      renderForm={(stand) => <GoodsItemForm title={title} stand={stand} itemId={itemId} />}
    />
  );
}
