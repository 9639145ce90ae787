import type { ComponentType } from 'react';
import type { QueueItems, QueueName } from '../../lib/moderation';
import type { PlaceholderProps } from '../common/Placeholder';
import { ClaimCard } from './ClaimCard';
import { HeldItemCard } from './HeldItemCard';
import { HiddenStandCard } from './HiddenStandCard';
import { QueuedReportCard } from './QueuedReportCard';
import { SuspendedUserCard } from './SuspendedUserCard';

export interface QueueDefinition<Item> {
  label: string;
  ItemCard: ComponentType<{ item: Item }>;
  emptyPlaceholder: PlaceholderProps;
}

export const QUEUE_DEFINITIONS: { [Name in QueueName]: QueueDefinition<QueueItems[Name]> } = {
  held: {
    label: 'Held',
    ItemCard: HeldItemCard,
    emptyPlaceholder: {
      icon: 'check-all',
      heading: 'Nothing is held',
      message: 'Stands, photos and updates wait here when the automatic checks aren’t sure.',
    },
  },
  claims: {
    label: 'Claims',
    ItemCard: ClaimCard,
    emptyPlaceholder: {
      icon: 'key-outline',
      heading: 'No claims to review',
      message: 'They arrive when someone chooses “I own this stand”.',
    },
  },
  reports: {
    label: 'Reports',
    ItemCard: QueuedReportCard,
    emptyPlaceholder: {
      icon: 'flag-outline',
      heading: 'No open reports',
      message: 'You’ll get an email when something is reported as private or unsafe.',
    },
  },
  hidden: {
    label: 'Hidden',
    ItemCard: HiddenStandCard,
    emptyPlaceholder: {
      icon: 'eye-outline',
      heading: 'No hidden stands',
      message: 'A stand that was hidden by reports or by a moderator can be restored here.',
    },
  },
  suspended: {
    label: 'Suspended',
    ItemCard: SuspendedUserCard,
    emptyPlaceholder: {
      icon: 'account-check-outline',
      heading: 'No suspended accounts',
      message: 'To suspend someone, tap their name on a held item, claim or report.',
    },
  },
};

export const QUEUE_NAMES = Object.keys(QUEUE_DEFINITIONS) as QueueName[];
