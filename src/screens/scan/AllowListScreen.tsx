import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { showToast } from '../../components/common/Toast';
import { TargetIcon } from '../../components/threats/TargetIcon';
import { describeLocation } from '../../components/threats/threatPresentation';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { allowListStore } from '../../stores/scanStores';
import type { AllowItem } from '../../types/threats';

function AllowItemRow({ item }: { item: AllowItem }) {
  const { t } = useLocale();
  const { threats } = useServices();
  const { runAction } = useAction();

  async function unignoreItem() {
    await threats.unignoreHash(item.sha256);
    showToast(t('scan.allowList.unignored', { name: item.label }));
  }

  return (
    <Row
      leading={<TargetIcon item={item} tone="neutral" />}
      title={item.label}
      subtitle={describeLocation(item, t)}
      action={
        <Button
          label={t('scan.allowList.unignore')}
          accessibilityLabel={`${t('scan.allowList.unignore')}: ${item.label}`}
          variant="tonal"
          isCompact
          onPress={() => runAction(unignoreItem)}
        />
      }
    />
  );
}

export function AllowListScreen() {
  const { t } = useLocale();
  const allowList = useAppStore(allowListStore);

  return (
    <ListScreen
      title={t('scan.allowList.title')}
      state={allowList}
      items={allowList.data}
      getKey={item => item.id}
      renderItem={item => <AllowItemRow item={item} />}
      emptyState={
        <EmptyState
          icon="playlist-add-check"
          title={t('scan.allowList.emptyTitle')}
          message={t('scan.allowList.emptyMessage')}
        />
      }
    >
      {Boolean(allowList.data?.length) && <Notice message={t('scan.allowList.explanation')} />}
    </ListScreen>
  );
}
