import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { StandSummary } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetMembership } from '../../hooks/following/useStandMembership';
import { useShowToast } from '../../hooks/useToast';
import type { StandListName } from '../../offline/writes';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { CategoryTags } from '../stand/CategoryTags';
import {
  FreshnessText,
  LatestCheckInText,
  OpenStatusText,
  StandHeading,
} from '../stand/StandFacts';

const REMOVE_BUTTONS = {
  favorites: { icon: 'heart-off-outline', label: 'Remove', resultText: 'removed from Favorites' },
  follows: { icon: 'bell-off-outline', label: 'Unfollow', resultText: 'unfollowed' },
} as const;

interface StandListCardProps {
  listName: StandListName;
  stand: StandSummary;
}

// A query shares unchanged items by index, so adding or removing a stand copies those after it.
function arePropsEqual(previousProps: StandListCardProps, props: StandListCardProps): boolean {
  return replaceEqualDeep(previousProps, props) === previousProps;
}

export const StandListCard = memo(({ listName, stand }: StandListCardProps): ReactNode => {
  const { icon, label, resultText } = REMOVE_BUTTONS[listName];
  const navigation = useNavigation();
  const setMembership = useSetMembership(listName);
  const showToast = useShowToast();

  function restoreStand(): void {
    void setMembership(stand, true);
  }

  async function removeStand(): Promise<void> {
    if (await setMembership(stand, false)) {
      const actions = [{ label: 'Undo', onPress: restoreStand }];
      showToast({ message: `${stand.name} ${resultText}`, actions });
    }
  }

  return (
    <Card style={styles.card} testID="stand-list-card">
      <Touchable
        onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
        style={styles.facts}
      >
        <StandHeading stand={stand} />
        <OpenStatusText stand={stand} />
        <CategoryTags stand={stand} />
        <LatestCheckInText stand={stand} />
      </Touchable>
      <View style={styles.footer}>
        <FreshnessText stand={stand} variant="metadata" />
        <Button
          variant="text"
          icon={icon}
          label={label}
          aria-label={`${label} ${stand.name}`}
          onPress={removeStand}
        />
      </View>
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  facts: { gap: SPACING.xs, paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  footer: {
    ...layout.wrappingRow,
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
});
