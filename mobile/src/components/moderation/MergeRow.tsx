import { useNavigation } from '@react-navigation/native';
import type { ModerationStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { buildMergeAction } from '../../utils/moderation/standModeration';
import { ConsequenceRow } from './ConsequenceRow';
import { DecisionRow } from './DecisionRow';

interface MergeRowProps {
  stand: ModerationStand;
  /** The suggested surviving stand. Unless it is approved, the moderator chooses one. */
  target?: ModerationStand | null;
}

export function MergeRow({ stand, target }: MergeRowProps): ReactNode {
  const navigation = useNavigation();
  const { id, name, lat, lng } = stand;

  if (target?.status === 'approved' && target.id !== id) {
    return <DecisionRow action={buildMergeAction(stand, target)} />;
  }
  return (
    <ConsequenceRow
      label="Merge"
      consequence="Folds this listing into another stand, which you choose next."
      variant="outlined"
      onPress={() => navigation.navigate('MergeStand', { stand: { id, name, lat, lng } })}
    />
  );
}
