import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { describePayment } from '../../utils/paymentText';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { ListRow } from '../common/ListRow';

export function BeforeYouGoCard({ stand }: { stand: StandDetail }): ReactNode {
  const { payment, selfServe, parkingNote, accessNote, address } = stand;
  return (
    <Card heading="Before you go" testID="before-you-go-card">
      <DividedList>
        <ListRow
          icon="cash"
          label={describePayment(payment) + (selfServe ? ' · Self-serve' : '')}
          description={payment.length === 0 ? 'Bring cash, just in case.' : null}
        />
        {parkingNote !== null && <ListRow icon="parking" label={parkingNote} />}
        {accessNote !== null && <ListRow icon="walk" label={accessNote} />}
        {address !== '' && <ListRow icon="map-marker-outline" label={address} />}
      </DividedList>
    </Card>
  );
}
