import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '@/lib/sync/recordTypes';

interface PhotoPagerProps {
  photos: readonly Photo[];
  initialIndex?: number;
  onChangeIndex(index: number): void;
  /** The result fills its page. */
  renderPage(photo: Photo, index: number): ReactElement;
}

/** Fills a parent that is as wide as the window, one photo to a page. */
export function PhotoPager({
  photos,
  initialIndex = 0,
  onChangeIndex,
  renderPage,
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  const [initialScrollIndex] = useState(initialIndex);
  return (
    <FlatList
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      style={StyleSheet.absoluteFill}
      data={photos}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, index) => ({
        index,
        length: width,
        offset: width * index,
      })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        onChangeIndex(
          Math.max(0, Math.round(nativeEvent.contentOffset.x / width))
        )
      }
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPage(item, index)}</View>
      )}
    />
  );
}
