// Approve and Reject for each kind of queue item. docs/moderation.md lists their effects.
import type { HeldItem, QueuedClaim, QueuedReport, ReportReason } from '@wayside/core';
import type { ModerationAction } from '../../lib/moderation';
import { getMemberName, PRESET_REASONS } from './moderationText';
import { describeReportTarget } from '../reportText';

interface Verdicts {
  approval: ModerationAction;
  rejection: ModerationAction;
}

const REMOVAL_REASONS: ReportReason[] = ['unsafe', 'private', 'inappropriate'];

export function buildHeldItemVerdicts({ id, itemType, stand, duplicateOf }: HeldItem): Verdicts {
  const collection = `${itemType}s` as const;
  const subject = describeReportTarget({ targetType: itemType, standName: stand.name });
  return {
    approval: {
      request: { collection, id, verb: 'approve' },
      label: 'Approve',
      consequence: duplicateOf ? 'Publishes it as a separate stand.' : `Publishes the ${itemType}.`,
      successMessage: `${subject} published`,
      tone: duplicateOf ? 'outlined' : 'primary',
      queueName: 'held',
      affectedStand: { id: stand.id },
    },
    rejection: {
      request: { collection, id, verb: 'reject' },
      label: 'Reject',
      consequence: 'Removes it for good. The author sees your reason.',
      successMessage: `${subject} rejected`,
      tone: 'danger',
      reasonPrompt: { title: `Reject ${itemType}`, subject, presets: PRESET_REASONS[itemType] },
      queueName: 'held',
    },
  };
}

export function buildClaimVerdicts({ id, stand, claimant, proofPhoto }: QueuedClaim): Verdicts {
  const name = getMemberName(claimant);
  const proofText = proofPhoto ? ' Deletes the proof photo.' : '';
  return {
    approval: {
      request: { collection: 'claims', id, verb: 'approve' },
      label: 'Approve',
      consequence: `Lets them edit the stand and post updates.${proofText}`,
      successMessage: `${name} now owns ${stand.name}`,
      tone: 'primary',
      confirmationTitle: `Make ${name} an owner of ${stand.name}?`,
      queueName: 'claims',
      affectedStand: { id: stand.id },
    },
    rejection: {
      request: { collection: 'claims', id, verb: 'reject' },
      label: 'Reject',
      consequence: `They see your reason and can claim again.${proofText}`,
      successMessage: 'Claim rejected',
      tone: 'danger',
      reasonPrompt: {
        title: 'Reject claim',
        subject: `Claim by ${name} for ${stand.name}`,
        presets: PRESET_REASONS.claim,
      },
      queueName: 'claims',
    },
  };
}

/** Closing a report without a removal can republish a target that reports hid. */
function describePossibleReturn({ targetType, stand, photo, update }: QueuedReport): string {
  const isHiddenByReports =
    targetType === 'stand' ? stand.hiddenBy === 'reports' : (photo ?? update)?.status === 'pending';
  return isHiddenByReports ? ` The ${targetType} may become public again.` : '';
}

function describeResolution({ reason, stand, note }: QueuedReport): string {
  if (reason !== 'incorrect') {
    return 'Closes the report as valid.';
  }
  if (stand.owners.length === 0) {
    return 'Closes the report. The stand has no owner to tell yet.';
  }
  return `${note ? 'Shows the note to' : 'Tells'} the owners, without the reporter’s name.`;
}

function buildReportApproval(report: QueuedReport): ModerationAction {
  const { id, reason, targetType, stand } = report;
  const approval: ModerationAction = {
    request: { collection: 'reports', id, verb: 'approve' },
    label: 'Approve',
    consequence: describeResolution(report) + describePossibleReturn(report),
    successMessage: 'Report approved',
    tone: 'primary',
    queueName: 'reports',
    affectedStand: { id: stand.id },
  };
  if (!REMOVAL_REASONS.includes(reason)) {
    return approval;
  }
  if (targetType === 'stand') {
    return {
      ...approval,
      consequence: 'Hides the stand until a moderator restores it.',
      successMessage: `${stand.name} hidden`,
      tone: 'danger',
      confirmationTitle: `Approve the report and hide ${stand.name}?`,
      affectedStand: { id: stand.id, isUnlisted: true },
    };
  }
  return {
    ...approval,
    consequence: `Removes the ${targetType} for good.`,
    successMessage: `${describeReportTarget({ targetType, standName: stand.name })} removed`,
    tone: 'danger',
    confirmationTitle: `Approve the report and remove the ${targetType}?`,
  };
}

export function buildReportVerdicts(report: QueuedReport): Verdicts {
  const { id, targetType, stand } = report;
  return {
    approval: buildReportApproval(report),
    rejection: {
      request: { collection: 'reports', id, verb: 'reject' },
      label: 'Reject',
      consequence: `Dismisses the report.${describePossibleReturn(report)}`,
      successMessage: 'Report dismissed',
      tone: 'outlined',
      reasonPrompt: {
        title: 'Reject report',
        subject: describeReportTarget({ targetType, standName: stand.name }),
        presets: PRESET_REASONS.report,
      },
      queueName: 'reports',
      affectedStand: { id: stand.id },
    },
  };
}
