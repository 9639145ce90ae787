import { useNavigation } from '@react-navigation/native';
import type { OwnedStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import { useCollection } from '../../hooks/useViewerQuery';
import { Placeholder } from '../common/Placeholder';
import { QueryFallback } from '../common/QueryFallback';
import { Screen } from '../common/Screen';

interface OwnerGateProps {
  standId: string;
  /** The screen's title while there is no form. */
  title: string;
  renderForm: (stand: OwnedStand) => ReactNode;
}

/** Renders the form only when the user owns the stand. */
export function OwnerGate({ standId, title, renderForm }: OwnerGateProps): ReactNode {
  const navigation = useNavigation();
  const isGuest = useSession(({ user }) => user === null);
  const query = useCollection('ownedStands');
  const stand = query.data?.find(({ id }) => id === standId);

  if (stand) {
    return renderForm(stand);
  }
  // A cached list can predate the claim's approval, so only a completed fetch denies access.
  const isDenied = isGuest || (query.isSuccess && query.fetchStatus === 'idle');
  return (
    <Screen title={title} exit="close">
      {isDenied ? (
        <Placeholder
          icon="lock-outline"
          heading="Only its owner can edit this stand"
          message="If it’s yours, choose “I own this stand” on its page."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
