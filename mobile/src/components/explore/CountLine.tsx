import type { StandFilter } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AreaResults } from '../../hooks/explore/useAreaResults';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { formatCount, formatNumber } from '../../utils/countText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import type { FilterProps } from './FilterChips';

const LINK_PADDING = 12;

function describeCount({ status, standCount }: AreaResults, hours: StandFilter['hours']): string {
  if (status === 'loading') {
    return 'Looking for stands…';
  }
  switch (hours) {
    case 'open_now':
      return `${formatNumber(standCount)} open now`;
    case 'unknown':
      return `${formatNumber(standCount)} with unknown hours`;
    case 'any':
      return `${formatCount(standCount, 'stand')} ${status === 'ready' ? 'in this area' : 'saved on this phone'}`;
  }
}

function HoursLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <>
      <AppText variant="secondary" aria-hidden>
        ·
      </AppText>
      <Touchable onPress={onPress} style={styles.text}>
        <AppText variant="secondary" color="accent" style={styles.linkLabel}>
          {label}
        </AppText>
      </Touchable>
    </>
  );
}

export function CountLine({
  results,
  filter,
  onFilterChange,
}: FilterProps & { results: AreaResults }): ReactNode {
  return (
    <View style={styles.line}>
      <AppText variant="secondary" aria-live="polite" style={styles.text} testID="stand-count">
        {describeCount(results, filter.hours)}
      </AppText>
      {results.unknownHoursCount > 0 && (
        <HoursLink
          label={`${formatNumber(results.unknownHoursCount)} more with unknown hours`}
          onPress={() => onFilterChange({ ...filter, hours: 'unknown' })}
        />
      )}
      {filter.hours === 'unknown' && (
        <HoursLink
          label="Show open stands"
          onPress={() => onFilterChange({ ...filter, hours: 'open_now' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.wrappingRow, gap: SPACING.xs },
  text: { flexShrink: 1, paddingVertical: LINK_PADDING },
  linkLabel: { fontWeight: '600' },
});
