import { useNavigation } from '@react-navigation/native';
import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

/** The actions that only the stand's owners or a moderator see. */
export function ManagementActions({ stand }: { stand: StandDetail }): ReactNode {
  const navigation = useNavigation();
  const isModerator = useSession(({ user }) => user?.role === 'moderator');
  const { id, name } = stand;
  return (
    <>
      {stand.isOwner && stand.status === 'approved' && (
        <ButtonRow>
          <Button
            variant="outlined"
            icon="pencil-outline"
            label="Edit stand"
            onPress={() => navigation.navigate('EditStand', { standId: id })}
          />
          <Button
            variant="outlined"
            icon="bullhorn-outline"
            label="Post update"
            onPress={() => navigation.navigate('PostUpdate', { stand: { id, name } })}
          />
        </ButtonRow>
      )}
      {isModerator && (
        <Button
          variant="outlined"
          icon="shield-check-outline"
          label="Moderate"
          onPress={() => navigation.navigate('ModerateStand', { standId: id })}
        />
      )}
    </>
  );
}
