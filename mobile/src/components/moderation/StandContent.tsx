import type { ModerationStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { CategoryTags } from '../stand/CategoryTags';
import { Quotation } from './Quotation';

/** What a stand's listing says, apart from its name and address. */
export function StandContent({ stand }: { stand: ModerationStand }): ReactNode {
  const { otherGoods, parkingNote, accessNote } = stand;
  return (
    <>
      <CategoryTags stand={{ categories: stand.categories }} />
      {otherGoods !== null && <Quotation label="Other goods" text={otherGoods} />}
      {parkingNote !== null && <Quotation label="Parking note" text={parkingNote} />}
      {accessNote !== null && <Quotation label="Access note" text={accessNote} />}
    </>
  );
}
