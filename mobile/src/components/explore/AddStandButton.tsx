import { useNavigation } from '@react-navigation/native';
import type { Bounds } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRunSignedIn } from '../../hooks/useRunSignedIn';
import { FLOATING_SHADOW, SPACING } from '../../styles/theme';
import { Button } from '../common/Button';

/** Floats in the bottom right corner of its parent. */
export function AddStandButton({ bounds }: { bounds: Bounds }): ReactNode {
  const navigation = useNavigation();
  const runSignedIn = useRunSignedIn();

  function openForm(): void {
    navigation.navigate('AddStand', { mapBounds: bounds });
  }

  return (
    <Button
      label="Add stand"
      icon="plus"
      onPress={() => runSignedIn(openForm)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    paddingRight: 20,
    boxShadow: FLOATING_SHADOW,
  },
});
