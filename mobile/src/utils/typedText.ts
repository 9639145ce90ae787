import type { Write } from '../offline/writes';

function getTextByLabel(write: Write): Record<string, string | null | undefined> {
  switch (write.type) {
    case 'create_stand': {
      const { name, address, otherGoods, accessNote } = write.stand;
      return { Name: name, Address: address, 'Other goods': otherGoods, Notes: accessNote };
    }
    case 'patch_stand': {
      const { address, otherGoods, parkingNote, accessNote } = write.patch;
      return {
        Address: address,
        'Other goods': otherGoods,
        Parking: parkingNote,
        Notes: accessNote,
      };
    }
    case 'create_goods_item':
      return { Name: write.item.name, Note: write.item.note };
    case 'patch_goods_item':
      return { Name: write.patch.name, Note: write.patch.note };
    case 'create_update':
      return { Update: write.update.text };
    case 'upload_photo':
      return { Caption: write.photo.caption };
    case 'create_claim':
      return { Statement: write.claim.statement };
    case 'create_report':
      return { Note: write.report.note };
    case 'patch_user':
      return { Name: write.patch.displayName };
    default:
      return {};
  }
}

/** Returns the text that the user typed for `write`, so that they can copy it after a rejection. */
export function getTypedFields(write: Write): { label: string; text: string }[] {
  return Object.entries(getTextByLabel(write)).flatMap(([label, text]) =>
    text ? [{ label, text }] : [],
  );
}
