import { useNavigation } from '@react-navigation/native';
import type { StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRunSignedIn } from '../../hooks/useRunSignedIn';
import { useStandMembership } from '../../hooks/following/useStandMembership';
import { layout } from '../../styles/layout';
import { RoundAction } from './RoundAction';

export function VisitorActions({ stand }: { stand: StandSummary }): ReactNode {
  const navigation = useNavigation();
  const runSignedIn = useRunSignedIn();
  const favorite = useStandMembership('favorites', stand);
  const follow = useStandMembership('follows', stand);
  const { id, name, categories } = stand;
  return (
    <View style={layout.wrappingRow}>
      <RoundAction
        icon={favorite.isMember ? 'heart' : 'heart-outline'}
        label={favorite.isMember ? 'Saved' : 'Save'}
        isSelected={favorite.isMember}
        onPress={favorite.toggleMembership}
        testID="save-toggle"
      />
      <RoundAction
        icon={follow.isMember ? 'bell' : 'bell-outline'}
        label={follow.isMember ? 'Following' : 'Follow'}
        isSelected={follow.isMember}
        onPress={follow.toggleMembership}
        testID="follow-toggle"
      />
      <RoundAction
        icon="account-check-outline"
        label="Check in"
        onPress={() =>
          runSignedIn(() => navigation.navigate('CheckIn', { stand: { id, name, categories } }))
        }
        testID="check-in-button"
      />
      <RoundAction
        icon="camera-plus-outline"
        label="Add photo"
        onPress={() => runSignedIn(() => navigation.navigate('AddPhoto', { stand: { id, name } }))}
        testID="add-photo-button"
      />
    </View>
  );
}
