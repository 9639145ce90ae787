import type { StandStatus } from '@wayside/core';
import type { ReactNode } from 'react';
import { Tag, type TagProps } from '../common/Tag';

const STATUS_TAGS: Record<StandStatus, TagProps> = {
  approved: { label: 'Listed', icon: 'check', color: 'success' },
  pending: { label: 'Pending', icon: 'clock-outline', color: 'warning' },
  rejected: { label: 'Rejected', icon: 'close', color: 'danger' },
  hidden: { label: 'Hidden', icon: 'eye-off-outline', color: 'danger' },
  merged: { label: 'Merged', icon: 'call-merge', color: 'secondaryText' },
};

export function StandStatusTag({ status }: { status: StandStatus }): ReactNode {
  return <Tag {...STATUS_TAGS[status]} />;
}
