import { useNavigation } from '@react-navigation/native';
import type { StandSummary } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { Card } from '../common/Card';
import { CategoryTags } from './CategoryTags';
import {
  FreshnessText,
  LatestCheckInText,
  MatchedItemText,
  OpenStatusText,
  PendingTag,
  StandHeading,
} from './StandFacts';

interface StandCardProps {
  stand: StandSummary;
  /** Marks the user's own submission, which opens My submissions instead of Stand Detail. */
  isPending?: boolean;
}

export const StandCard = memo(({ stand, isPending }: StandCardProps): ReactNode => {
  const navigation = useNavigation();

  function handlePress(): void {
    if (isPending) {
      navigation.navigate('MySubmissions');
    } else {
      navigation.navigate('StandDetail', { standId: stand.id });
    }
  }

  return (
    <Card onPress={handlePress} testID="stand-card">
      <StandHeading stand={stand} />
      <OpenStatusText stand={stand} />
      <MatchedItemText stand={stand} />
      <CategoryTags stand={stand} />
      <LatestCheckInText stand={stand} />
      {isPending ? <PendingTag /> : <FreshnessText stand={stand} variant="metadata" />}
    </Card>
  );
});
