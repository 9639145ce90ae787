import type { RouteTotals } from '../rules/route';
import type { PaymentMethod, StandSummary } from './stands';

export interface PlannedStand extends StandSummary {
  payment: PaymentMethod[];
}

export interface PlanStop {
  standId: string;
  order: number;
  visited: boolean;
  /** Null when the stand is no longer listed. */
  stand: PlannedStand | null;
}

export interface Plan {
  /** `<userId>:<date>`. */
  id: string;
  userId: string;
  date: string;
  stops: PlanStop[];
  totalMeters: number;
  totalSeconds: number;
}

/** Response of `POST /plan/route`. `standIds` omits stands that are not listed. */
export interface PlanRoute extends RouteTotals {
  standIds: string[];
}
