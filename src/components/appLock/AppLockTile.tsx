import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { lockableAppsStore } from '../../stores/appLockStores';
import { Tile } from '../common/Tile';
import { useCanEnforceLocks } from './useCanEnforceLocks';

export function AppLockTile() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isSetUp = useServiceState(useServices().lockSecret.getState).state !== 'unset';
  const needsPermission = !useCanEnforceLocks() && isSetUp;
  const count = useAppStore(lockableAppsStore).data?.filter(app => app.locked).length;

  function getStatus() {
    if (!isSetUp) return t('appLock.notSetUp');
    if (needsPermission) return t('common.needsPermission');
    if (count === undefined) return undefined;
    return count === 0 ? t('appLock.list.noLockedApps') : t('appLock.lockedCount', { count });
  }

  return (
    <Tile
      icon="lock"
      tone="privacy"
      title={t('appLock.title')}
      status={getStatus()}
      statusTone={needsPermission ? 'warning' : undefined}
      onPress={() => navigation.navigate('AppLock')}
    />
  );
}
