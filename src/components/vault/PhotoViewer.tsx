import { NavigationRouteContext } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useHiddenTabBar } from '../../navigation/useHiddenTabBar';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/metrics';
import type { VaultItem } from '../../types/vault';
import { AppText } from '../common/AppText';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { ScreenFooter, ScreenFrame } from '../common/ScreenFrame';
import { PhotoActions } from './PhotoActions';
import { PhotoPager } from './PhotoPager';
import { useBackAction } from './useBackAction';
import { useDecryptedValue } from './useDecryptedValue';

interface PhotoViewerProps {
  items: VaultItem[];
  initialIndex: number;
  onClose(): void;
}

/** A dark screen over the grid. It hides the tab bar, and so takes over its bottom inset. */
function ViewerFrame({ children }: PropsWithChildren) {
  const { t } = useLocale();

  useHiddenTabBar();

  return (
    <ThemeProvider preference="dark">
      <View role="dialog" aria-label={t('vault.viewer.title')} style={StyleSheet.absoluteFill}>
        <NavigationRouteContext value={undefined}>
          <ScreenFrame>{children}</ScreenFrame>
        </NavigationRouteContext>
      </View>
    </ThemeProvider>
  );
}

function PhotoCaption({ item }: { item: VaultItem }) {
  const { t, formatBytes, formatDate } = useLocale();
  const name = useDecryptedValue(useServices().vault.loadName, item);
  const details = { date: formatDate(item.addedAt), size: formatBytes(item.sizeBytes) };
  return (
    <View accessible aria-live="polite" style={styles.fill}>
      <AppText variant="rowTitle" isCentered numberOfLines={1} ellipsizeMode="middle">
        {name.value ?? ' '}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('vault.viewer.details', details)}
      </AppText>
    </View>
  );
}

/** Each gesture has a button, for TalkBack and for one-handed use. */
export function PhotoViewer({ items, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useLocale();
  const { isLandscape } = useLayout();
  const backAction = useBackAction(onClose);
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const index = Math.min(requestedIndex, items.length - 1);
  const item = items[index];
  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);
  if (!item) return null;

  const isZoomed = zoomedId === item.id;
  const setIsZoomed = (shouldZoom: boolean) => setZoomedId(shouldZoom ? item.id : null);

  function showIndex(nextIndex: number) {
    setZoomedId(null);
    setRequestedIndex(nextIndex);
  }

  return (
    <ViewerFrame>
      <Header
        title={t('vault.viewer.position', { number: index + 1, total: items.length })}
        leadingAction={backAction}
        actions={[
          {
            icon: isZoomed ? 'zoom-out' : 'zoom-in',
            label: t(isZoomed ? 'vault.viewer.zoomOut' : 'vault.viewer.zoomIn'),
            onPress: () => setIsZoomed(!isZoomed),
          },
        ]}
      />
      <PhotoPager
        items={items}
        currentItem={item}
        index={index}
        isZoomed={isZoomed}
        onIndexChange={showIndex}
        onZoomChange={setIsZoomed}
      />
      <ScreenFooter>
        <View style={[styles.controls, isLandscape && styles.row]}>
          <View style={[styles.row, isLandscape && styles.fill]}>
            <IconButton
              icon="chevron-left"
              label={t('vault.viewer.previous')}
              isDisabled={index === 0}
              onPress={() => showIndex(index - 1)}
            />
            <PhotoCaption item={item} />
            <IconButton
              icon="chevron-right"
              label={t('vault.viewer.next')}
              isDisabled={index === items.length - 1}
              onPress={() => showIndex(index + 1)}
            />
          </View>
          <View style={isLandscape && styles.fill}>
            <PhotoActions ids={[item.id]} />
          </View>
        </View>
      </ScreenFooter>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});
