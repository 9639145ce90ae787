import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface PhotoPagerProps {
  index: number;
  photoCount: number;
  onChange: (index: number) => void;
}

/** The current photo's position, with buttons for people who cannot swipe. */
export function PhotoPager({ index, photoCount, onChange }: PhotoPagerProps): ReactNode {
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label="Previous photo"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText aria-live="polite">{`${index + 1} of ${photoCount}`}</AppText>
      <IconButton
        icon="chevron-right"
        label="Next photo"
        disabled={index === photoCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}
