import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AreaStand } from '../../hooks/explore/useAreaResults';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CategoryTags } from '../stand/CategoryTags';
import {
  FreshnessText,
  LatestCheckInText,
  MatchedItemText,
  OpenStatusText,
  PendingTag,
  StandHeading,
} from '../stand/StandFacts';

function PendingSummary({ stand }: { stand: AreaStand }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <View style={layout.wrappingRow}>
        <PendingTag />
        <AppText variant="secondary">Only you can see it for now.</AppText>
      </View>
      <CategoryTags stand={stand} />
      <View style={styles.actions}>
        <Button
          variant="outlined"
          label="My submissions"
          onPress={() => navigation.navigate('MySubmissions')}
          style={styles.action}
        />
      </View>
    </>
  );
}

function ApprovedSummary({ stand }: { stand: AreaStand }): ReactNode {
  const navigation = useNavigation();
  const { openDirections } = useExternalLinks();
  return (
    <>
      <AppText variant="secondary">
        <OpenStatusText stand={stand} /> · <FreshnessText stand={stand} />
      </AppText>
      <MatchedItemText stand={stand} />
      <CategoryTags stand={stand} />
      <LatestCheckInText stand={stand} />
      <View style={styles.actions}>
        <Button
          variant="outlined"
          icon="directions"
          label="Directions"
          onPress={() => openDirections(stand)}
          style={styles.action}
        />
        <Button
          label="Details"
          onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
          style={styles.action}
        />
      </View>
    </>
  );
}

export function StandSummaryView({ stand }: { stand: AreaStand }): ReactNode {
  return (
    <View style={styles.summary}>
      <StandHeading stand={stand} />
      {stand.isPending ? <PendingSummary stand={stand} /> : <ApprovedSummary stand={stand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  actions: { ...layout.wrappingRow, marginTop: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
