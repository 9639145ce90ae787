import { mergeRequestSchema, moderationReasonSchema, ownerRevocationSchema } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requireModerator } from '../middleware/authentication';
import { decideHeldItem, hideStand, restoreStand } from '../services/moderation/contentDecisions';
import type { ModerationContext, Verdict } from '../services/moderation/decisions';
import { mergeStands } from '../services/moderation/merges';
import { decideClaim, revokeOwnership } from '../services/moderation/ownershipDecisions';
import { decideReport } from '../services/moderation/reportDecisions';
import { reinstateUser, suspendUser } from '../services/moderation/suspensions';
import { parseIdParameter, parseInput } from './requestParsing';

type Action<Input> = (context: ModerationContext, id: string, input: Input) => Promise<void>;

const VERDICT_ACTIONS_BY_COLLECTION: Record<string, Action<Verdict>> = {
  stands: (context, id, verdict) => decideHeldItem(context, { type: 'stand', id }, verdict),
  photos: (context, id, verdict) => decideHeldItem(context, { type: 'photo', id }, verdict),
  updates: (context, id, verdict) => decideHeldItem(context, { type: 'update', id }, verdict),
  claims: decideClaim,
  reports: decideReport,
};

function parseReason(body: unknown): string {
  return parseInput(moderationReasonSchema, body).reason;
}

export function registerModerationActionRoutes(router: Router, { database }: Dependencies): void {
  function registerAction(path: string, runAction: Action<unknown>): void {
    router.post(path, async (request, response) => {
      const context = { database, moderatorId: requireModerator(request).id };
      await runAction(context, parseIdParameter(request), request.body);
      response.sendStatus(204);
    });
  }

  for (const [collection, applyVerdict] of Object.entries(VERDICT_ACTIONS_BY_COLLECTION)) {
    registerAction(`/moderation/${collection}/:id/approve`, (context, id) =>
      applyVerdict(context, id, { action: 'approve' }),
    );
    registerAction(`/moderation/${collection}/:id/reject`, (context, id, body) =>
      applyVerdict(context, id, { action: 'reject', reason: parseReason(body) }),
    );
  }

  registerAction('/moderation/stands/:id/merge', (context, standId, body) =>
    mergeStands(context, standId, parseInput(mergeRequestSchema, body).targetStandId),
  );
  registerAction('/moderation/stands/:id/hide', (context, standId, body) =>
    hideStand(context, standId, parseReason(body)),
  );
  registerAction('/moderation/stands/:id/restore', restoreStand);
  registerAction('/moderation/stands/:id/revoke-owner', (context, standId, body) => {
    const { userId, reason } = parseInput(ownerRevocationSchema, body);
    return revokeOwnership(context, { standId, userId }, reason);
  });
  registerAction('/moderation/users/:id/suspend', (context, userId, body) =>
    suspendUser(context, userId, parseReason(body)),
  );
  registerAction('/moderation/users/:id/reinstate', reinstateUser);
}
