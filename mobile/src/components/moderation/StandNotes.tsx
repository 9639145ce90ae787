import type { ModerationStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { Quotation } from './Quotation';

/** The free text of a stand's listing, apart from its name and address. */
export function StandNotes({ stand }: { stand: ModerationStand }): ReactNode {
  const { otherGoods, parkingNote, accessNote } = stand;
  return (
    <>
      {otherGoods !== null && <Quotation label="Other goods" text={otherGoods} />}
      {parkingNote !== null && <Quotation label="Parking note" text={parkingNote} />}
      {accessNote !== null && <Quotation label="Access note" text={accessNote} />}
    </>
  );
}
