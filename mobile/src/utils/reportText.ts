import type { ContentReport, ReportReason } from '@wayside/core';

export const REPORT_REASON_TEXT: Record<ReportReason, { label: string; description: string }> = {
  incorrect: { label: 'Incorrect', description: 'Wrong details, or closed for good' },
  unsafe: { label: 'Unsafe', description: 'Someone could get hurt' },
  private: { label: 'Private', description: 'A home or person that isn’t public' },
  duplicate: { label: 'Duplicate', description: 'This stand is listed twice' },
  inappropriate: { label: 'Inappropriate', description: 'Offensive, spam or off topic' },
};

export function describeReportOutcome({ status }: Pick<ContentReport, 'status'>): string {
  switch (status) {
    case 'open':
      return 'A moderator will look at it.';
    case 'resolved':
      return 'It’s been dealt with. Thank you.';
    case 'dismissed':
      return 'A moderator looked at it and made no change.';
  }
}

/** Returns "Birch Hollow Farm", "Photo of Birch Hollow Farm" or "Update from Birch Hollow Farm". */
export function describeReportTarget({
  targetType,
  standName,
}: Pick<ContentReport, 'targetType' | 'standName'>): string {
  if (targetType === 'stand') {
    return standName ?? 'A stand that is no longer listed';
  }
  const prefix = targetType === 'photo' ? 'Photo of' : 'Update from';
  return `${prefix} ${standName ?? 'a stand that is no longer listed'}`;
}
