import { useNavigation } from '@react-navigation/native';
import type { OwnedStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useShowToast } from '../../hooks/useToast';
import { useEnqueueWrites } from '../../hooks/useWriteQueue';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardSegment } from './CardSegment';
import { VisitorFeedback } from './VisitorFeedback';

interface OwnedStandFooterProps {
  stand: OwnedStand;
  /** Shown inside the card, after the last stock row. */
  children: ReactNode;
}

export function OwnedStandFooter({ stand, children }: OwnedStandFooterProps): ReactNode {
  const navigation = useNavigation();
  const enqueueWrites = useEnqueueWrites();
  const showToast = useShowToast();
  const standReference = { id: stand.id, name: stand.name };

  const confirmStand = useSingleFlight(async () => {
    if (await enqueueWrites({ type: 'confirm_stand', stand: standReference })) {
      showToast({ message: `${stand.name} marked up to date` });
    }
  });

  return (
    <View style={styles.footer}>
      <CardSegment position="bottom">
        {children}
        {stand.goods.length === 0 && (
          <>
            <AppText variant="secondary">
              List what you sell, and you can mark it sold out here with one tap.
            </AppText>
            <Button
              variant="outlined"
              icon="plus"
              label="Add your first item"
              onPress={() => navigation.navigate('EditGoodsItem', { standId: stand.id })}
            />
          </>
        )}
        <Button
          variant="outlined"
          icon="check"
          label="Everything is still correct"
          onPress={confirmStand}
        />
      </CardSegment>
      <Button
        icon="bullhorn-outline"
        label="Post update"
        onPress={() => navigation.navigate('PostUpdate', { stand: standReference })}
      />
      <Button
        variant="outlined"
        icon="pencil-outline"
        label="Edit stand"
        onPress={() => navigation.navigate('EditStand', { standId: stand.id })}
      />
      <VisitorFeedback stand={stand} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 12, paddingBottom: SPACING.xl } });
