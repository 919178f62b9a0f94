import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/metrics';
import type { VaultItem } from '../../types/vault';
import { Notice } from '../common/Notice';
import { NO_ZOOM, type Size, type Zoom } from './pagerGeometry';
import { useDecryptedValue } from './useDecryptedValue';
import { usePagerGestures, type PagerState } from './usePagerGestures';

interface PhotoPageProps {
  item: VaultItem;
  pageIndex: number;
  isCurrent: boolean;
  pageWidth: number;
  fractionalIndex: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  onLoad(imageSize: Size | undefined): void;
}

function PhotoPage({
  item,
  pageIndex,
  isCurrent,
  pageWidth,
  fractionalIndex,
  zoom,
  onLoad,
}: PhotoPageProps) {
  const { t } = useLocale();
  const { vault } = useServices();
  const thumbnail = useDecryptedValue(vault.loadThumbnail, item);
  const preview = useDecryptedValue(vault.loadPreview, item);
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    const pageOffset = (pageIndex - fractionalIndex.get()) * pageWidth;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, transformStyle]}>
      {/* The thumbnail stays below the preview, so that the page is never blank while it decodes. */}
      {[thumbnail.value, preview.value].map(
        (uri, layerIndex) =>
          uri !== undefined && (
            <Image
              key={layerIndex}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="none"
              fadeDuration={0}
              onLoad={({ nativeEvent }) => onLoad(nativeEvent.source)}
              style={StyleSheet.absoluteFill}
            />
          ),
      )}
      {preview.hasFailed && (
        <View style={styles.notice}>
          <Notice tone="warning" icon="broken-image" message={t('vault.viewer.damaged')} />
        </View>
      )}
    </Animated.View>
  );
}

interface PhotoPagerProps extends PagerState {
  items: VaultItem[];
  currentItem: VaultItem;
}

/** Mounts the current photo and its two neighbours, so at most three previews are in memory. */
export function PhotoPager({ items, currentItem, ...pagerState }: PhotoPagerProps) {
  const { width, height } = useLayout();
  const [viewport, setViewport] = useState<Size>({ width, height });
  // Filled from onLoad, because Image.getSize rejects a data URI on Android.
  const [aspectRatios, setAspectRatios] = useState<Record<string, number>>({});
  const { gesture, fractionalIndex, zoom } = usePagerGestures({
    ...pagerState,
    pageCount: items.length,
    viewport,
    aspectRatio: aspectRatios[currentItem.id] ?? viewport.width / viewport.height,
  });
  const firstIndex = Math.max(0, pagerState.index - 1);

  function recordAspectRatio(id: string, imageSize: Size | undefined) {
    if (imageSize)
      setAspectRatios(ratios => ({ ...ratios, [id]: imageSize.width / imageSize.height }));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.pager}
      >
        {items.slice(firstIndex, pagerState.index + 2).map((item, offset) => (
          <PhotoPage
            key={item.id}
            item={item}
            pageIndex={firstIndex + offset}
            isCurrent={item.id === currentItem.id}
            pageWidth={viewport.width + SPACING.base}
            fractionalIndex={fractionalIndex}
            zoom={zoom}
            onLoad={imageSize => recordAspectRatio(item.id, imageSize)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', justifyContent: 'flex-end' },
  notice: { margin: SPACING.base },
});
