import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '../components/common/Button';

/** The action of an empty state that the user fills from Explore. */
export function useExploreAction(): ButtonProps {
  const navigation = useNavigation();
  return {
    label: 'Find stands',
    onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }, { pop: true }),
  };
}
