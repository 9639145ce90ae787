import { useNavigation } from '@react-navigation/native';
import { calculateDistanceMeters, type Coordinates, type StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { formatDistance } from '../../utils/distanceText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { ListRow } from '../common/ListRow';
import { getStandIcon } from '../stand/categoryIcons';

const MAX_ROW_COUNT = 3;

interface NearbyStandsCardProps {
  pinCoordinates: Coordinates;
  /** Nearest first. */
  stands: StandSummary[];
}

export function NearbyStandsCard({ pinCoordinates, stands }: NearbyStandsCardProps): ReactNode {
  const navigation = useNavigation();
  const [distanceUnit] = usePreference('distanceUnit');
  return (
    <Card heading="Already listed nearby" testID="nearby-stands">
      <AppText variant="secondary">If yours is here, there’s no need to add it again.</AppText>
      <DividedList>
        {stands.slice(0, MAX_ROW_COUNT).map((stand) => {
          const meters = calculateDistanceMeters(pinCoordinates, stand);
          return (
            <ListRow
              key={stand.id}
              icon={getStandIcon(stand)}
              label={stand.name}
              description={`${formatDistance(meters, distanceUnit)} from the pin`}
              onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
            />
          );
        })}
      </DividedList>
      {stands.length > MAX_ROW_COUNT && (
        <AppText variant="metadata">{stands.length - MAX_ROW_COUNT} more on the map</AppText>
      )}
    </Card>
  );
}
