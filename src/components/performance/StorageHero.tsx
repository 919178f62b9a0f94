import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { getUsedBytes, isStorageLow } from '../../services/cleaner/storageLevels';
import { storageTotalsStore } from '../../stores/cleanerStores';
import { HeroStatus } from '../common/HeroStatus';
import { Icon } from '../common/Icon';
import { StatusRing } from '../common/StatusRing';
import { RingFigure } from './RingFigure';

export function StorageHero() {
  const { t, formatBytes, formatPercent } = useLocale();
  const navigation = useNavigation();
  const { data: totals, status, reloadData } = useAppStore(storageTotalsStore);
  const cleanAction = {
    label: t('performance.freeUpSpace'),
    icon: 'cleaning-services',
    onPress: () => navigation.navigate('Cleaner'),
  } as const;

  if (!totals) {
    const hasFailed = status === 'error';
    return (
      <>
        <StatusRing tone="progress" fraction={0}>
          <Icon name="storage" size={48} color="onHero" />
        </StatusRing>
        <HeroStatus
          title={t('performance.storage.title')}
          subtitle={t(hasFailed ? 'performance.storage.failed' : 'common.loading')}
          action={hasFailed ? { label: t('common.retry'), onPress: reloadData } : cleanAction}
        />
      </>
    );
  }

  const usedFraction = getUsedBytes(totals) / totals.totalBytes;
  const isLow = isStorageLow(totals);
  return (
    <>
      <StatusRing tone={isLow ? 'warning' : 'progress'} fraction={usedFraction}>
        <RingFigure value={formatPercent(usedFraction)} unit={t('performance.storage.used')} />
      </StatusRing>
      <HeroStatus
        title={t(isLow ? 'performance.storage.low' : 'performance.storage.free', {
          size: formatBytes(totals.freeBytes),
        })}
        subtitle={t('performance.storage.usedOfTotal', {
          used: formatBytes(getUsedBytes(totals)),
          total: formatBytes(totals.totalBytes),
        })}
        action={cleanAction}
      />
    </>
  );
}
