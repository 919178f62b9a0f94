import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServiceState } from '../../hooks/useServiceState';
import { useServices } from '../../hooks/useServices';
import { lockableAppsStore } from '../../stores/appLockStores';
import type { SecretType } from '../../types/appLock';
import { matchesSearch } from '../../utils/text';
import { AlertCard } from '../common/AlertCard';
import { AppIcon } from '../common/AppIcon';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import { ListScreen } from '../common/ListScreen';
import { NoMatchingApps } from '../common/NoMatchingApps';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';
import { SwitchRow } from '../common/SwitchRow';
import { LockPermissionCard } from './LockPermissionCard';
import { SECRET_ICONS } from './NewSecretForm';
import { useCanEnforceLocks } from './useCanEnforceLocks';

interface LockStatusCardsProps {
  secretType: SecretType;
  hasUnlockedSystemApp: boolean;
}

function LockStatusCards({ secretType, hasUnlockedSystemApp }: LockStatusCardsProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { lockedApps, lockSecret } = useServices();
  const { runAction } = useAction();
  const canEnforceLocks = useCanEnforceLocks();
  const { relockSeconds } = useServiceState(lockSecret.getOptions);
  return (
    <>
      {!canEnforceLocks && <LockPermissionCard />}
      {canEnforceLocks && hasUnlockedSystemApp && (
        <AlertCard
          tone="warning"
          icon="admin-panel-settings"
          title={t('appLock.systemApps.title')}
          subtitle={t('appLock.systemApps.hint')}
          actionLabel={t('appLock.systemApps.action')}
          onAction={() => runAction(lockedApps.lockSystemApps)}
        />
      )}
      <RowGroup>
        <Row
          icon={SECRET_ICONS[secretType]}
          tone="privacy"
          title={t('appLock.settings.title')}
          subtitle={`${t(`appLock.${secretType}.name`)} · ${t(`appLock.relock.summary${relockSeconds}`)}`}
          onPress={() => navigation.navigate('AppLockSettings')}
        />
      </RowGroup>
    </>
  );
}

export function LockableAppList({ secretType }: { secretType: SecretType }) {
  const { t } = useLocale();
  const { lockedApps } = useServices();
  const { runAction } = useAction();
  const state = useAppStore(lockableAppsStore);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'locked'>('all');
  const allApps = state.data ?? [];
  const appsByFilter = { all: allApps, locked: allApps.filter(app => app.locked) };
  const hasUnlockedSystemApp = allApps.some(app => app.canDisableQuillon && !app.locked);

  return (
    <ListScreen
      title={t('appLock.title')}
      state={state}
      items={appsByFilter[filter].filter(app => matchesSearch(app.label, query))}
      getKey={app => app.packageName}
      renderItem={app => (
        <SwitchRow
          leading={<AppIcon packageName={app.packageName} />}
          title={app.label}
          subtitle={app.canDisableQuillon ? t('appLock.systemApps.recommended') : undefined}
          isOn={app.locked}
          onChange={locked => runAction(() => lockedApps.setAppLocked(app, locked))}
        />
      )}
      emptyState={
        filter === 'locked' && query === '' ? (
          <EmptyState
            icon="lock-open"
            tone="privacy"
            title={t('appLock.list.noLockedApps')}
            message={t('appLock.list.noLockedAppsHint')}
          />
        ) : (
          <NoMatchingApps />
        )
      }
    >
      {/* During a search the cards would push the results under the keyboard. */}
      {query === '' && (
        <LockStatusCards secretType={secretType} hasUnlockedSystemApp={hasUnlockedSystemApp} />
      )}
      <SearchField label={t('common.searchApps')} query={query} onChangeQuery={setQuery} />
      <ChipGroup<typeof filter>
        label={t('appLock.list.filter')}
        options={[
          { value: 'all', label: t('appLock.list.all', { total: appsByFilter.all.length }) },
          {
            value: 'locked',
            label: t('appLock.list.locked', { total: appsByFilter.locked.length }),
          },
        ]}
        selectedValue={filter}
        onSelect={setFilter}
      />
    </ListScreen>
  );
}
