import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { BrandHeader } from './BrandHeader';

export function GuestCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <BrandHeader
        heading="Make Wayside yours"
        message="Sign in to save favorites, plan a day of stops and add the stands you find."
      />
      <Button
        label="Sign in"
        onPress={() => navigation.navigate('SignIn')}
        testID="sign-in-button"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
