import type { UseQueryResult } from '@tanstack/react-query';
import { formatLocalDate, type PlanStop } from '@wayside/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { DayPlan } from '../../offline/queryKeys';
import { findPlanStops } from '../../utils/plan/planDates';
import { useCollection } from '../useViewerQuery';

interface TodayPlan {
  query: UseQueryResult<DayPlan[]>;
  /** Undefined until the plans are loaded. */
  stops: PlanStop[] | undefined;
}

/** The device's date as `YYYY-MM-DD`, which changes at local midnight. */
export function useToday(): string {
  return useStore(useServices().deviceStore, (device) => formatLocalDate(device.now));
}

export function useTodayPlan(): TodayPlan {
  const today = useToday();
  const query = useCollection('plans');
  const stops = useMemo(() => query.data && findPlanStops(query.data, today), [query.data, today]);
  return { query, stops };
}
