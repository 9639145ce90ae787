import type { StandFilter } from '@wayside/core';
import type { AreaResults } from '../../hooks/explore/useAreaResults';
import { EMPTY_FILTER } from '../../utils/areaSearch';
import { formatNumber } from '../../utils/countText';
import type { PlaceholderProps } from '../common/Placeholder';

interface EmptyStateActions {
  onFilterChange: (filter: StandFilter) => void;
  widenArea: () => void;
  isWidening: boolean;
}

/** Says why an area shows no stands and what to do next. */
export function getEmptyState(
  { status, unknownHoursCount, refetch }: AreaResults,
  filter: StandFilter,
  { onFilterChange, widenArea, isWidening }: EmptyStateActions,
): PlaceholderProps {
  if (status === 'failed') {
    return {
      icon: 'alert-circle-outline',
      heading: 'Couldn’t load stands',
      message: 'Check your connection, or try again in a moment.',
      action: {
        label: 'Try again',
        onPress: () => {
          void refetch();
        },
      },
    };
  }
  if (unknownHoursCount > 0) {
    return {
      icon: 'clock-outline',
      heading: 'None listed as open right now',
      action: {
        label: `Show ${formatNumber(unknownHoursCount)} with unknown hours`,
        onPress: () => onFilterChange({ ...filter, hours: 'unknown' }),
      },
    };
  }
  const hasSelectedChip = filter.categories.length > 0 || filter.hours !== 'any';
  if (filter.query !== '') {
    return {
      icon: 'magnify',
      heading: `No “${filter.query}” in this area`,
      message: hasSelectedChip ? 'Turn off a filter, or look farther away.' : undefined,
      action: { label: 'Search a wider area', isBusy: isWidening, onPress: widenArea },
    };
  }
  if (hasSelectedChip) {
    return {
      icon: 'filter-outline',
      heading: 'No stands here match your filters',
      action: { label: 'Clear filters', onPress: () => onFilterChange(EMPTY_FILTER) },
    };
  }
  if (status === 'offline') {
    return {
      icon: 'cloud-off-outline',
      heading: 'No stands saved for this area',
      message: 'They will load as soon as you have signal.',
    };
  }
  return {
    icon: 'storefront-outline',
    heading: 'No stands here yet — add one.',
    message: 'Or zoom out to see a wider area.',
  };
}
