import type { StandDetail } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { layout } from '../../styles/layout';
import { CAROUSEL_HEIGHT, PhotoCarousel } from './PhotoCarousel';
import { StandTopBar, TOP_BAR_HEIGHT } from './StandTopBar';

interface StandScrollViewProps {
  stand: StandDetail;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** Scrolls the photos and `children` under a top bar that turns opaque past the photos. */
export function StandScrollView({ stand, onRefresh, children }: StandScrollViewProps): ReactNode {
  const [isPastPhotos, setIsPastPhotos] = useState(false);
  return (
    <>
      <ScrollView
        refreshControl={usePullToRefresh(onRefresh)}
        onScroll={({ nativeEvent }) =>
          setIsPastPhotos(nativeEvent.contentOffset.y >= CAROUSEL_HEIGHT - TOP_BAR_HEIGHT)
        }
        scrollEventThrottle={16}
        testID="stand-detail"
      >
        <PhotoCarousel stand={stand} />
        <View style={layout.screenContent}>{children}</View>
      </ScrollView>
      <StandTopBar stand={stand} isOpaque={isPastPhotos} />
    </>
  );
}
