import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { UpdateRow } from './UpdateRow';

// The API returns at most this many, but queued updates are added to them.
const MAX_VISIBLE_UPDATES = 5;

export function UpdatesCard({ stand }: { stand: StandDetail }): ReactNode {
  const updates = stand.updates.slice(0, MAX_VISIBLE_UPDATES);
  if (updates.length === 0 && !stand.hasOwner) {
    return null;
  }
  return (
    <Card heading="Updates" testID="updates-card">
      {updates.length === 0 ? (
        <AppText color="secondaryText">No updates yet.</AppText>
      ) : (
        <DividedList>
          {updates.map((update) => (
            <UpdateRow key={update.id} stand={stand} update={update} />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
