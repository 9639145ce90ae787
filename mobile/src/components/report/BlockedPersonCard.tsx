import type { Block } from '@wayside/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useDevice';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useShowToast } from '../../hooks/useToast';
import { useEnqueueWrites } from '../../hooks/useWriteQueue';
import { formatAge } from '../../utils/timeText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { ListRow } from '../common/ListRow';

export function BlockedPersonCard({ block }: { block: Block }): ReactNode {
  const { id, displayName, createdAt } = block;
  const enqueueWrites = useEnqueueWrites();
  const showToast = useShowToast();
  const age = formatAge(createdAt, useNow());
  const name = displayName ?? 'A member';

  const unblockPerson = useSingleFlight(async () => {
    if (await enqueueWrites({ type: 'delete_block', blockId: id, displayName })) {
      showToast({ message: `${name} is unblocked` });
    }
  });

  return (
    <RowGroup>
      <ListRow
        icon="account-cancel-outline"
        label={name}
        description={`Blocked ${age}`}
        accessory={
          <Button
            variant="outlined"
            label="Unblock"
            aria-label={`Unblock ${name}`}
            onPress={unblockPerson}
          />
        }
      />
    </RowGroup>
  );
}
