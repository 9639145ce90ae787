import type { OwnedStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useDevice';
import { summarizeCheckIns } from '../../utils/checkInText';
import { formatAge } from '../../utils/timeText';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { ListRow } from '../common/ListRow';

/** Correction notes and recent check-ins. It renders nothing when there are none. */
export function VisitorFeedback({ stand }: { stand: OwnedStand }): ReactNode {
  const now = useNow();
  const checkInLines = summarizeCheckIns(stand.recentCheckIns, now);

  if (checkInLines.length === 0 && stand.correctionNotes.length === 0) {
    return null;
  }
  return (
    <Card heading="From visitors">
      <DividedList>
        {stand.correctionNotes.map(({ id, note, createdAt }) => (
          <ListRow
            key={id}
            icon="comment-alert-outline"
            color="warning"
            label={note ?? 'A visitor says that something in your listing is incorrect.'}
            description={`Correction · ${formatAge(createdAt, now)}`}
          />
        ))}
        {checkInLines.map(({ text, isOpen }) => (
          <ListRow
            key={text}
            icon={isOpen ? 'account-check-outline' : 'account-alert-outline'}
            label={text}
          />
        ))}
      </DividedList>
    </Card>
  );
}
