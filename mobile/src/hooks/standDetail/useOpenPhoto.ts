import { useNavigation, useRoute } from '@react-navigation/native';
import type { RootScreenProps } from '../../navigation/routeParams';

/**
 * Returns the function that opens a photo of Stand Detail in the viewer. It passes the route's
 * `standId`, under which the detail is cached, and which differs from the detail's id after a merge.
 */
export function useOpenPhoto(): (photoId: string) => void {
  const navigation = useNavigation();
  const { standId } = useRoute<RootScreenProps<'StandDetail'>['route']>().params;
  return (photoId) => navigation.navigate('PhotoViewer', { standId, photoId });
}
