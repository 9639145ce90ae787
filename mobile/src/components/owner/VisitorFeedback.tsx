import type { OwnedStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useDevice';
import { layout } from '../../styles/layout';
import { summarizeCheckIns } from '../../utils/checkInText';
import { formatAge } from '../../utils/timeText';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { Notice } from '../common/Notice';

/** Correction notes and recent check-ins. It renders nothing when there are none. */
export function VisitorFeedback({ stand }: { stand: OwnedStand }): ReactNode {
  const now = useNow();
  const checkInLines = summarizeCheckIns(stand.recentCheckIns, now);

  if (checkInLines.length === 0 && stand.correctionNotes.length === 0) {
    return null;
  }
  return (
    <Card heading="From visitors" style={layout.column}>
      {stand.correctionNotes.map(({ id, note, createdAt }) => (
        <Notice
          key={id}
          tone="warning"
          icon="comment-alert-outline"
          text={`Reported as incorrect ${formatAge(createdAt, now)}${note ? `: “${note}”` : '.'}`}
        />
      ))}
      {checkInLines.map(({ text, isOpen }) => (
        <IconText
          key={text}
          icon={isOpen ? 'account-check-outline' : 'account-alert-outline'}
          color={isOpen ? 'text' : 'warning'}
          text={text}
        />
      ))}
    </Card>
  );
}
