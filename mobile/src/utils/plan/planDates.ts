import { formatLocalDate, PLAN_RETENTION_DAYS, type PlanStop } from '@wayside/core';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { DayPlan } from '../../offline/queryKeys';

/** A `date` without a plan has no stops. */
export function findPlanStops(plans: DayPlan[], date: string): PlanStop[] {
  return plans.find((plan) => plan.date === date)?.stops ?? [];
}

/** Returns the plans that have stops, from the `PLAN_RETENTION_DAYS` days before `today`. */
export function selectPastPlans(plans: DayPlan[], today: string): DayPlan[] {
  const oldestDate = formatLocalDate(subDays(parseISO(today), PLAN_RETENTION_DAYS));
  return plans.filter(({ date, stops }) => oldestDate <= date && date < today && stops.length > 0);
}
