import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/common/EmptyState';
import { ThreatListScreen } from '../../components/threats/ThreatListScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useRouteParams } from '../../navigation/useRouteParams';
import { deviceStatusStore } from '../../stores/scanStores';

export function OpenThreatsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const threatId = useRouteParams<'OpenThreats'>()?.threatId;
  const status = useAppStore(deviceStatusStore);

  return (
    <ThreatListScreen
      key={threatId}
      title={t('threats.title')}
      state={status}
      threats={status.data?.openThreats}
      initialThreatId={threatId}
      emptyState={
        <EmptyState
          icon="verified-user"
          tone="success"
          title={t('threats.empty.title')}
          message={t('threats.empty.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
