import { PLAN_RETENTION_DAYS } from '@wayside/core';
import type { ReactNode } from 'react';
import { Notice } from '../components/common/Notice';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { PastPlanCard } from '../components/plan/PastPlanCard';
import { useToday } from '../hooks/plan/useTodayPlan';
import { useCollection } from '../hooks/useViewerQuery';
import { selectPastPlans } from '../utils/plan/planDates';

const RETENTION_TEXT = `Each day’s plan moves here at midnight and is kept for ${PLAN_RETENTION_DAYS} days.`;

export function PastPlansScreen(): ReactNode {
  const today = useToday();
  const query = useCollection('plans');
  const plans = query.data && selectPastPlans(query.data, today);
  return (
    <Screen title="Past plans">
      <QueryList
        query={query}
        items={plans?.map((plan) => ({ ...plan, id: plan.date }))}
        renderItem={({ item }) => <PastPlanCard plan={item} />}
        ListHeaderComponent={plans?.length ? <Notice text={RETENTION_TEXT} /> : null}
        emptyPlaceholder={{ icon: 'history', heading: 'No past plans', message: RETENTION_TEXT }}
      />
    </Screen>
  );
}
