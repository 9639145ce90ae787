import type { PlanStop } from '@wayside/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/countText';
import { countCashOnlyStops, getRemainingStands } from '../../utils/plan/planSchedule';
import { Notice } from '../common/Notice';

export function PlanNotice({ stops }: { stops: PlanStop[] }): ReactNode {
  const cashOnlyCount = countCashOnlyStops(stops);
  if (cashOnlyCount > 0) {
    const subject = formatCount(cashOnlyCount, 'stop doesn’t', 'stops don’t');
    return <Notice icon="cash" text={`Bring cash: ${subject} take cards.`} />;
  }
  if (getRemainingStands(stops).length === 0 && stops.some((stop) => stop.visited)) {
    return <Notice icon="flag-checkered" text="That’s every stop for today." />;
  }
  return null;
}
