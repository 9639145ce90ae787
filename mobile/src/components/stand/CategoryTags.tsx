import { CATEGORY_LABELS, type StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { Tag } from '../common/Tag';
import { CATEGORY_ICONS } from './categoryIcons';

interface CategoryTagsProps {
  stand: Pick<StandSummary, 'categories' | 'soldOutCategories'>;
}

export function CategoryTags({ stand }: CategoryTagsProps): ReactNode {
  return (
    <View style={styles.tags}>
      {stand.categories.map((category) => {
        const isSoldOut = stand.soldOutCategories?.includes(category);
        const label = CATEGORY_LABELS[category];
        return (
          <Tag
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={isSoldOut ? `${label} · sold out` : label}
            color={isSoldOut ? 'secondaryText' : 'accent'}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { ...layout.wrappingRow, gap: 6, marginVertical: 2 } });
