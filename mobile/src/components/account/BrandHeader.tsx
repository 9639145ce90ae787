import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';

// In a shorter window, the keyboard would cover the field below a stacked header.
const MIN_STACKED_WINDOW_HEIGHT = 780;

interface BrandHeaderProps {
  heading: string;
  message: string;
}

export function BrandHeader({ heading, message }: BrandHeaderProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isStacked = height / fontScale >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      <BrandMark size={isStacked ? 88 : 56} />
      <View style={[styles.text, !isStacked && layout.fill]}>
        <AppText variant="heading" role="heading" isCentered={isStacked}>
          {heading}
        </AppText>
        <AppText variant="secondary" isCentered={isStacked}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { ...layout.column, alignItems: 'center' },
  inline: layout.row,
  text: { maxWidth: '100%', gap: SPACING.xs },
});
