import { useNavigation } from '@react-navigation/native';
import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { useClaimStatus } from '../../hooks/standDetail/useClaimStatus';
import { useOpenReport } from '../../hooks/standDetail/useOpenReport';
import { useRunSignedIn } from '../../hooks/useRunSignedIn';
import { RowGroup } from '../common/RowGroup';
import { ListRow } from '../common/ListRow';

function ClaimRow({ stand: { id, name } }: { stand: StandDetail }): ReactNode {
  const navigation = useNavigation();
  const runSignedIn = useRunSignedIn();
  switch (useClaimStatus(id)) {
    case 'queued':
      return (
        <ListRow
          icon="cloud-upload-outline"
          label="Your claim is queued"
          description="It will be sent when you have signal."
        />
      );
    case 'pending':
      return (
        <ListRow
          icon="clock-outline"
          label="Your claim is pending"
          description="A moderator will review it."
          onPress={() => navigation.navigate('MySubmissions')}
        />
      );
    case 'none':
      return (
        <ListRow
          icon="storefront-outline"
          label="I own this stand"
          description="Keep its goods and hours current."
          onPress={() => runSignedIn(() => navigation.navigate('Claim', { stand: { id, name } }))}
          testID="claim-stand-button"
        />
      );
  }
}

export function ListingActionsCard({ stand }: { stand: StandDetail }): ReactNode {
  const openReport = useOpenReport(stand);
  return (
    <RowGroup>
      {!stand.isOwner && <ClaimRow stand={stand} />}
      <ListRow
        icon="flag-outline"
        label="Report a problem"
        description="Tell a moderator what’s wrong."
        onPress={() => openReport('stand', stand.id)}
      />
    </RowGroup>
  );
}
