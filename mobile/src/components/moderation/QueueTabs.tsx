import type { ModerationCounts } from '@wayside/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { QueueName } from '../../lib/moderation';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { formatNumber } from '../../utils/countText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { QUEUE_DEFINITIONS, QUEUE_NAMES } from './queueDefinitions';

interface QueueTabsProps {
  counts: ModerationCounts | undefined;
  selectedName: QueueName;
  onSelect: (name: QueueName) => void;
}

/** The tabs share the screen's width, and scroll only at large text sizes. */
export function QueueTabs({ counts, selectedName, onSelect }: QueueTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} role="tablist" style={styles.tabList}>
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.tabs}>
        {QUEUE_NAMES.map((name) => {
          const { label } = QUEUE_DEFINITIONS[name];
          const isSelected = name === selectedName;
          const color = isSelected ? 'accent' : undefined;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={counts ? `${label}, ${counts[name]}` : label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
              testID={`${name}-queue-tab`}
            >
              <AppText variant="heading" color={color}>
                {counts ? formatNumber(counts[name]) : '–'}
              </AppText>
              <AppText variant="metadata" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabList: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
