import type { StandFilter } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Chip } from '../common/Chip';
import { CategoryChips } from '../stand/CategoryChips';

export interface FilterProps {
  filter: StandFilter;
  onFilterChange: (filter: StandFilter) => void;
}

export const FilterChips = memo(({ filter, onFilterChange }: FilterProps): ReactNode => {
  const hasHoursFilter = filter.hours !== 'any';
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={filter.hours === 'unknown' ? 'Unknown hours' : 'Open now'}
        icon="clock-outline"
        isSelected={hasHoursFilter}
        onPress={() => onFilterChange({ ...filter, hours: hasHoursFilter ? 'any' : 'open_now' })}
      />
      <CategoryChips
        value={filter.categories}
        onChange={(categories) => onFilterChange({ ...filter, categories })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginTop: SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
