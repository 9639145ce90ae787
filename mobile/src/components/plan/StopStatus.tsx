import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useDevice';
import { usePreference } from '../../hooks/usePreference';
import type { ScheduledStop } from '../../utils/plan/planSchedule';
import { describeArrival, describeClosure } from '../../utils/plan/planText';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';

export function StopStatus({ stop: { stand, arrival } }: { stop: ScheduledStop }): ReactNode {
  const now = useNow();
  const [distanceUnit] = usePreference('distanceUnit');
  if (stand === null) {
    return <AppText variant="metadata">Left out of the drive</AppText>;
  }
  if (arrival === null) {
    return <AppText variant="metadata">Visited</AppText>;
  }
  const closureText = describeClosure(stand, arrival.arrivesAt, now);
  return (
    <>
      <AppText variant="metadata">{describeArrival(arrival, now, distanceUnit)}</AppText>
      {closureText !== null && (
        <IconText icon="alert-outline" text={closureText} color="warning" variant="metadata" />
      )}
    </>
  );
}
