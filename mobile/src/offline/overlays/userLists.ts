import type { Block, ContentReport, FeedItem, StandSummary } from '@wayside/core';
import { filterPagedItems, type PagedData } from '../pagedData';
import type { DayPlan } from '../queryKeys';
import type { QueueEntry, StandListName } from '../writes';
import { prependIfAbsent, removeById } from './collections';

export function applyWriteToStandList(
  listName: StandListName,
  stands: StandSummary[],
  { write }: QueueEntry,
): StandSummary[] {
  if (write.type !== 'set_membership' || write.listName !== listName) {
    return stands;
  }
  return write.isMember ? prependIfAbsent(stands, write.stand) : removeById(stands, write.stand.id);
}

export function applyWriteToPlans(plans: DayPlan[], { write }: QueueEntry): DayPlan[] {
  if (write.type !== 'replace_plan') {
    return plans;
  }
  const { date, stops } = write;
  const otherPlans = plans.filter((plan) => plan.date !== date);
  return [{ date, stops }, ...otherPlans].sort((a, b) => b.date.localeCompare(a.date));
}

export function applyWriteToFeed(
  feed: PagedData<FeedItem>,
  { write }: QueueEntry,
): PagedData<FeedItem> {
  switch (write.type) {
    case 'set_membership': {
      const isUnfollow = write.listName === 'follows' && !write.isMember;
      return isUnfollow ? filterPagedItems(feed, (item) => item.standId !== write.stand.id) : feed;
    }
    case 'delete_update':
      return filterPagedItems(feed, (item) => item.id !== write.updateId);
    case 'create_block':
      return filterPagedItems(feed, (item) => item.id !== write.block.targetId);
    default:
      return feed;
  }
}

export function applyWriteToReports(
  reports: ContentReport[],
  { write, queuedAt }: QueueEntry,
): ContentReport[] {
  if (write.type !== 'create_report') {
    return reports;
  }
  const { note = null, duplicateOfId = null } = write.report;
  return prependIfAbsent(reports, {
    ...write.report,
    note,
    duplicateOfId,
    standId: write.stand.id,
    standName: write.stand.name,
    status: 'open',
    createdAt: queuedAt,
  });
}

export function applyWriteToBlocks(blocks: Block[], { write, queuedAt }: QueueEntry): Block[] {
  switch (write.type) {
    case 'create_block': {
      const block = { id: write.block.id, displayName: write.displayName, createdAt: queuedAt };
      return prependIfAbsent(blocks, block);
    }
    case 'delete_block':
      return removeById(blocks, write.blockId);
    default:
      return blocks;
  }
}
