import type { ContentType } from '@wayside/core';
import type { Queryable } from '../queryable';

export interface DecisionSubject {
  type: ContentType | 'claim' | 'report' | 'user';
  id: string;
}

export interface Decision {
  moderatorId: string;
  subject: DecisionSubject;
  action:
    'approve' | 'reject' | 'merge' | 'hide' | 'restore' | 'revoke_owner' | 'suspend' | 'reinstate';
  reason?: string;
  /** The target stand of a merge, or the user whose ownership is revoked. */
  relatedId?: string;
}

export async function insertDecision(db: Queryable, decision: Decision): Promise<void> {
  const { moderatorId, subject, action, reason, relatedId } = decision;
  await db.executeStatement(
    `INSERT INTO moderation_decisions
       (moderator_id, subject_type, subject_id, action, reason, related_id)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [moderatorId, subject.type, subject.id, action, reason, relatedId],
  );
}
