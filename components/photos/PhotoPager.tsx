import { type ReactNode, type Ref, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { Photo } from '@/services/photos/photoQueries';

import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 4;

interface PhotoPagerProps {
  ref: Ref<FlatList<Photo>>;
  photos: readonly Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/** One photo a page. Pinch to zoom is a feature of the iOS scroll view only. */
export function PhotoPager({
  ref,
  photos,
  initialIndex,
  onIndexChange,
}: PhotoPagerProps): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [initialScrollIndex] = useState(initialIndex);

  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <FlatList
          ref={ref}
          horizontal
          pagingEnabled
          data={photos}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={Math.min(initialScrollIndex, photos.length - 1)}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ length: size.width, offset: size.width * index, index })}
          onScroll={({ nativeEvent }) =>
            onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
          }
          renderItem={({ item }) => (
            <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} style={size}>
              <PhotoImage photo={item} contentFit="contain" style={size} />
            </ScrollView>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
