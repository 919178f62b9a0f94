import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import type { IconAction } from '../../components/common/IconButton';
import { ScreenFooter, ScreenFrame } from '../../components/common/ScreenFrame';
import { StoreContent } from '../../components/common/StoreContent';
import { AddPhotosButton } from '../../components/vault/AddPhotosButton';
import { BatchProgress } from '../../components/vault/BatchProgress';
import { BatchResult } from '../../components/vault/BatchResult';
import { PhotoActions } from '../../components/vault/PhotoActions';
import { PhotoGrid, PhotoGridSkeleton } from '../../components/vault/PhotoGrid';
import { PhotoViewer } from '../../components/vault/PhotoViewer';
import { SelectionHeader } from '../../components/vault/SelectionHeader';
import { VaultOptionsSheet } from '../../components/vault/VaultOptionsSheet';
import { useVaultItems } from '../../components/vault/useVaultItems';
import { useLocale } from '../../hooks/useLocale';
import { useServiceState } from '../../hooks/useServiceState';
import { useServices } from '../../hooks/useServices';
import { ChangePasswordScreen } from './ChangePasswordScreen';

type Mode =
  | { name: 'browsing' }
  | { name: 'options' }
  | { name: 'changingPassword' }
  | { name: 'selecting'; ids: Set<string> }
  | { name: 'viewing'; initialIndex: number };

export function VaultPhotosScreen({ backAction }: { backAction: IconAction }) {
  const { t } = useLocale();
  const { vault } = useServices();
  const activity = useServiceState(vault.getActivity);
  const { itemsState, isExpanded, expandItems } = useVaultItems();
  const [mode, setMode] = useState<Mode>({ name: 'browsing' });
  const items = itemsState.data ?? [];
  const selectedIds = mode.name === 'selecting' ? mode.ids : null;
  const canAddPhotos = !selectedIds && activity.state !== 'running';
  const resetMode = () => setMode({ name: 'browsing' });
  const selectIds = (ids: Iterable<string>) => setMode({ name: 'selecting', ids: new Set(ids) });

  function toggleSelection(id: string) {
    const ids = new Set(selectedIds);
    if (!ids.delete(id)) ids.add(id);
    selectIds(ids);
  }

  function openViewer(initialIndex: number) {
    expandItems();
    setMode({ name: 'viewing', initialIndex });
  }

  if (mode.name === 'changingPassword') return <ChangePasswordScreen onClose={resetMode} />;

  return (
    <>
      <View aria-hidden={mode.name === 'viewing'} collapsable={false} style={styles.fill}>
        <ScreenFrame>
          {selectedIds ? (
            <SelectionHeader count={selectedIds.size} onSelect={selectIds} onClose={resetMode} />
          ) : (
            <Header
              title={t('vault.title')}
              leadingAction={backAction}
              actions={[
                { icon: 'lock', label: t('vault.grid.lock'), onPress: vault.lockVault },
                {
                  icon: 'more-vert',
                  label: t('vault.grid.options'),
                  onPress: () => setMode({ name: 'options' }),
                },
              ]}
            />
          )}
          <View style={styles.fill}>
            <StoreContent state={itemsState} skeleton={<PhotoGridSkeleton />}>
              {() =>
                items.length > 0 ? (
                  <PhotoGrid
                    items={items}
                    selectedIds={selectedIds}
                    isExpanded={isExpanded}
                    onScroll={expandItems}
                    onOpen={openViewer}
                    onToggle={toggleSelection}
                  />
                ) : (
                  <ScrollView contentContainerStyle={styles.emptyContent}>
                    <EmptyState
                      icon="photo-library"
                      tone="privacy"
                      title={t('vault.grid.emptyTitle')}
                      message={t('vault.grid.emptyMessage')}
                    >
                      {canAddPhotos && <AddPhotosButton />}
                    </EmptyState>
                  </ScrollView>
                )
              }
            </StoreContent>
            {canAddPhotos && items.length > 0 && <AddPhotosButton isFloating />}
          </View>
          <ScreenFooter>
            {activity.state === 'running' ? (
              <BatchProgress {...activity} />
            ) : (
              selectedIds && <PhotoActions ids={[...selectedIds]} onConfirmed={resetMode} />
            )}
          </ScreenFooter>
        </ScreenFrame>
      </View>
      {mode.name === 'viewing' && (
        <PhotoViewer items={items} initialIndex={mode.initialIndex} onClose={resetMode} />
      )}
      {mode.name === 'options' && (
        <VaultOptionsSheet
          hasPhotos={items.length > 0}
          onSelectPhotos={() => selectIds([])}
          onChangePassword={() => setMode({ name: 'changingPassword' })}
          onClose={resetMode}
        />
      )}
      {activity.state === 'finished' && <BatchResult report={activity.report} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1 },
});
