import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function EditGoodsItemScreen(): ReactNode {
  return (
    <Screen title="EditGoodsItem" exit="close">
      {null}
    </Screen>
  );
}
