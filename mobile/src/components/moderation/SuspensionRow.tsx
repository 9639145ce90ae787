import type { ModerationUser } from '@wayside/core';
import type { ReactNode } from 'react';
import { useViewerId } from '../../hooks/useSession';
import { buildReinstateAction, buildSuspendAction } from '../../utils/moderation/userModeration';
import { AppText } from '../common/AppText';
import { DecisionRow } from './DecisionRow';

export function SuspensionRow({ user }: { user: ModerationUser }): ReactNode {
  const isViewer = useViewerId() === user.id;
  if (isViewer) {
    return <AppText variant="metadata">This is your account, so you can’t suspend it.</AppText>;
  }
  return (
    <DecisionRow
      action={user.isSuspended ? buildReinstateAction(user) : buildSuspendAction(user)}
    />
  );
}
