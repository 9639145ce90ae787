import { useNavigation } from '@react-navigation/native';
import type { ContentType, StandSummary } from '@wayside/core';
import { useRunSignedIn } from '../useRunSignedIn';

/** Returns the function that opens the Report form for the stand, or for a photo or update of it. */
export function useOpenReport({
  id,
  name,
  lat,
  lng,
}: StandSummary): (targetType: ContentType, targetId: string) => void {
  const navigation = useNavigation();
  const runSignedIn = useRunSignedIn();
  return (targetType, targetId) =>
    runSignedIn(() =>
      navigation.navigate('Report', { stand: { id, name, lat, lng }, targetType, targetId }),
    );
}
