import type {
  HeldItem,
  HiddenStand,
  ModerationCounts,
  ModerationStand,
  Page,
  QueuedClaim,
  QueuedReport,
  SuspendedUser,
} from '@wayside/core';
import type { ApiClient } from './apiClient';

const QUEUE_PAGE_SIZE = 50;

/** The item type of each list. */
export interface QueueItems {
  held: HeldItem;
  claims: QueuedClaim;
  reports: QueuedReport;
  hidden: HiddenStand;
  suspended: SuspendedUser;
}

export type QueueName = keyof QueueItems;

export interface DecisionRequest {
  collection: 'stands' | 'photos' | 'updates' | 'claims' | 'reports' | 'users';
  id: string;
  verb:
    'approve' | 'reject' | 'merge' | 'hide' | 'restore' | 'revoke-owner' | 'suspend' | 'reinstate';
  body?: { targetStandId: string } | { userId: string };
}

/** A request with its wording and its effect on the cache. It is plain data, as route params are. */
export interface ModerationAction {
  request: DecisionRequest;
  label: string;
  consequence: string;
  successMessage: string;
  tone: 'primary' | 'outlined' | 'danger';
  /** Set when a dialog confirms the action. */
  confirmationTitle?: string;
  /** Set when the action needs a reason. The screen that asks for it is the confirmation. */
  reasonPrompt?: { title: string; subject: string; presets: string[] };
  /** The list from which the action removes the item with `request.id`. */
  queueName?: QueueName;
  /** The stand whose public page the action changes. */
  affectedStand?: { id: string; isUnlisted?: boolean };
}

/** A moderator's action that needs a reason. */
export type ReasonRequest = ModerationAction & Required<Pick<ModerationAction, 'reasonPrompt'>>;

export function fetchQueueCounts(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<ModerationCounts> {
  return apiClient.sendRequest({ path: '/moderation/counts', signal });
}

export function fetchQueuePage<Name extends QueueName>(
  apiClient: ApiClient,
  name: Name,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<QueueItems[Name]>> {
  const query = { limit: QUEUE_PAGE_SIZE, cursor };
  return apiClient.sendRequest({ path: `/moderation/${name}`, query, signal });
}

/** A merged `standId` gives the target stand. */
export function fetchModerationStand(
  apiClient: ApiClient,
  standId: string,
  signal: AbortSignal,
): Promise<ModerationStand> {
  return apiClient.sendRequest({ path: `/moderation/stands/${standId}`, signal });
}

export function sendDecision(
  apiClient: ApiClient,
  { collection, id, verb, body }: DecisionRequest,
  reason?: string,
): Promise<null> {
  const path = `/moderation/${collection}/${id}/${verb}`;
  return apiClient.sendRequest({ method: 'POST', path, body: { ...body, reason } });
}
