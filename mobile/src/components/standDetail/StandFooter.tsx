import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { Button } from '../common/Button';
import { AddToPlanButton } from '../plan/AddToPlanButton';
import { ButtonRow } from '../common/ButtonRow';

export function StandFooter({ stand }: { stand: StandDetail }): ReactNode {
  const { openDirections } = useExternalLinks();
  const { name, lat, lng } = stand;
  return (
    <ButtonRow>
      <Button
        variant="outlined"
        label="Directions"
        onPress={() => openDirections({ name, lat, lng })}
      />
      <AddToPlanButton stand={stand} />
    </ButtonRow>
  );
}
