import type { ReactNode } from 'react';
import { OwnerGate } from '../components/owner/OwnerGate';
import { StandForm } from '../components/owner/StandForm';
import type { RootScreenProps } from '../navigation/routeParams';

const TITLE = 'Edit stand';

export function EditStandScreen({ route }: RootScreenProps<'EditStand'>): ReactNode {
  return (
    <OwnerGate
      standId={route.params.standId}
      title={TITLE}
      renderForm={(stand) => <StandForm title={TITLE} stand={stand} />}
    />
  );
}
