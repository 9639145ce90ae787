import type { CheckIn } from '@wayside/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useDevice';
import { summarizeCheckIns } from '../../utils/checkInText';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { ListRow } from '../common/ListRow';

export function CheckInsCard({ checkIns }: { checkIns: CheckIn[] }): ReactNode {
  const lines = summarizeCheckIns(checkIns, useNow());
  if (lines.length === 0) {
    return null;
  }
  return (
    <Card heading="Visitor check-ins" testID="check-ins-card">
      <DividedList>
        {lines.map(({ text, isOpen }) => (
          <ListRow
            key={text}
            label={text}
            icon={isOpen ? 'account-check-outline' : 'store-off-outline'}
            color={isOpen ? undefined : 'warning'}
          />
        ))}
      </DividedList>
    </Card>
  );
}
