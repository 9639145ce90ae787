import type { ModerationStand } from '@wayside/core';
import type { ModerationAction } from '../../lib/moderation';
import type { StandReference } from '../../offline/writes';
import { PRESET_REASONS } from './moderationText';

export function canHideStand({ status, hiddenBy }: ModerationStand): boolean {
  return status === 'approved' || hiddenBy === 'reports';
}

export function canMergeStand(stand: ModerationStand): boolean {
  return stand.status === 'pending' || canHideStand(stand);
}

export function buildHideAction({ id, name, status }: ModerationStand): ModerationAction {
  const isHidden = status === 'hidden';
  return {
    request: { collection: 'stands', id, verb: 'hide' },
    label: isHidden ? 'Keep hidden' : 'Hide',
    consequence: isHidden
      ? 'Stops it returning when its reports are closed.'
      : 'Hides the stand, from its owners too, until a moderator restores it.',
    successMessage: `${name} hidden`,
    tone: 'danger',
    reasonPrompt: { title: 'Hide stand', subject: name, presets: PRESET_REASONS.hiding },
    affectedStand: { id, isUnlisted: true },
  };
}

export function buildRestoreAction({ id, name }: StandReference): ModerationAction {
  return {
    request: { collection: 'stands', id, verb: 'restore' },
    label: 'Restore',
    consequence: 'Puts the stand back on the map and dismisses its open reports.',
    successMessage: `${name} restored`,
    tone: 'primary',
    confirmationTitle: `Restore ${name}?`,
    queueName: 'hidden',
    affectedStand: { id },
  };
}

export function buildMergeAction(
  duplicate: StandReference,
  target: StandReference,
): ModerationAction {
  const { id } = duplicate;
  return {
    request: { collection: 'stands', id, verb: 'merge', body: { targetStandId: target.id } },
    label: 'Merge',
    consequence: `Keeps only ${target.name}, with the photos and followers of both. Can’t be undone.`,
    successMessage: `Merged into ${target.name}`,
    tone: 'primary',
    confirmationTitle: `Merge ${duplicate.name} into ${target.name}?`,
    queueName: 'held',
    affectedStand: { id, isUnlisted: true },
  };
}
