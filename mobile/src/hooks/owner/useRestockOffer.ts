import { isInSeason, type OwnedStand } from '@wayside/core';
import { useCallback, useState } from 'react';
import { composeRestockUpdate } from '../../utils/owner/ownerText';
import { useNow } from '../useDevice';

export interface RestockOffer {
  stand: OwnedStand;
  text: string;
  dismissOffer: () => void;
}

/** Collects restocked items into one prefilled update for each stand, offered one at a time. */
export function useRestockOffer(stands: OwnedStand[] = []): {
  offer: RestockOffer | undefined;
  addRestockedItem: (itemId: string) => void;
} {
  const now = useNow();
  const [itemIds, setItemIds] = useState<string[]>([]);
  const addRestockedItem = useCallback((id: string) => setItemIds((ids) => [...ids, id]), []);

  function removeItemsOfStand({ goods }: OwnedStand): void {
    setItemIds((ids) => ids.filter((id) => !goods.some((item) => item.id === id)));
  }

  const [offer] = stands.flatMap((stand) => {
    const names = stand.goods
      .filter((item) => itemIds.includes(item.id) && item.inStock && isInSeason(item, now))
      .map((item) => item.name);
    const dismissOffer = (): void => removeItemsOfStand(stand);
    return names.length > 0 ? { stand, text: composeRestockUpdate(names), dismissOffer } : [];
  });
  return { offer, addRestockedItem };
}
