import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the component is mounted on the focused screen. */
export function useBackButton(onPress: () => void): void {
  const navigation = useNavigation();
  const handlePress = useEffectEvent(() => {
    if (!navigation.isFocused()) {
      return false;
    }
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
