import type { SubmissionStage } from '../../utils/account/submissionText';
import type { TagProps } from '../common/Tag';

export const STAGE_TAGS: Record<SubmissionStage, TagProps> = {
  waiting: { label: 'Waiting to send', icon: 'cloud-upload-outline', color: 'secondaryText' },
  draft: { label: 'Draft', icon: 'alert-outline', color: 'warning' },
  pending: { label: 'Pending', icon: 'clock-outline', color: 'warning' },
  held: { label: 'Pending review', icon: 'account-clock-outline', color: 'warning' },
  approved: { label: 'Approved', icon: 'check-circle-outline', color: 'success' },
  rejected: { label: 'Not accepted', icon: 'close-circle-outline', color: 'danger' },
  hidden: { label: 'No longer listed', icon: 'eye-off-outline', color: 'secondaryText' },
  merged: { label: 'Merged', icon: 'call-merge', color: 'secondaryText' },
};
