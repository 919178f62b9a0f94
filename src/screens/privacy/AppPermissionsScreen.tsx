import { useState } from 'react';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ListScreen } from '../../components/common/ListScreen';
import { NoMatchingApps } from '../../components/common/NoMatchingApps';
import { Notice } from '../../components/common/Notice';
import { OptionSheet } from '../../components/common/OptionSheet';
import { SearchField } from '../../components/common/SearchField';
import { AppPermissionSheet } from '../../components/privacy/AppPermissionSheet';
import { RatedAppRow } from '../../components/privacy/RatedAppRow';
import { RISK_LEVELS } from '../../components/privacy/privacyPresentation';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import type { RatedApp } from '../../services/privacy/createAppRiskService';
import { ratedAppsStore } from '../../stores/privacyStores';
import type { Severity } from '../../types/common';
import { matchesSearch } from '../../utils/text';

const APP_SCOPES = ['installed', 'system', 'all'] as const;

type AppScope = (typeof APP_SCOPES)[number];
type RiskFilter = Severity | 'all';

function isInScope(app: RatedApp, scope: AppScope): boolean {
  return scope === 'all' || scope === (app.origin === 'system' ? 'system' : 'installed');
}

export function AppPermissionsScreen() {
  const { t } = useLocale();
  const ratedApps = useAppStore(ratedAppsStore);
  const [scope, setScope] = useState<AppScope>('installed');
  const [risk, setRisk] = useState<RiskFilter>('all');
  const [query, setQuery] = useState('');
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);
  const [selectedPackageName, setSelectedPackageName] = useState<string | null>(null);
  const apps = ratedApps.data?.filter(app => isInScope(app, scope)) ?? [];
  const selectedApp = apps.find(app => app.packageName === selectedPackageName);
  const matchesFilters = (app: RatedApp) =>
    (risk === 'all' || app.risk === risk) && matchesSearch(app.label, query);

  return (
    <>
      <ListScreen
        title={t('privacy.permissions.title')}
        actions={[
          {
            icon: 'filter-list',
            label: t('privacy.permissions.scopeTitle'),
            onPress: () => setIsScopeSheetOpen(true),
          },
        ]}
        state={ratedApps}
        items={apps.filter(matchesFilters)}
        getKey={app => app.packageName}
        renderItem={app => (
          <RatedAppRow app={app} onPress={() => setSelectedPackageName(app.packageName)} />
        )}
        emptyState={
          <NoMatchingApps
            message={t('privacy.permissions.noMatchHint')}
            action={
              scope === 'installed'
                ? {
                    label: t('privacy.permissions.includeSystem'),
                    variant: 'tonal',
                    onPress: () => setScope('all'),
                  }
                : undefined
            }
          />
        }
      >
        <SearchField label={t('common.searchApps')} query={query} onChangeQuery={setQuery} />
        <ChipGroup<RiskFilter>
          label={t('privacy.permissions.riskFilter')}
          options={[
            { value: 'all', label: t('privacy.permissions.allCount', { appCount: apps.length }) },
            ...RISK_LEVELS.map(value => ({ value, label: t(`common.levels.${value}`) })),
          ]}
          selectedValue={risk}
          isGrid
          onSelect={setRisk}
        />
        {scope !== 'installed' && <Notice message={t('privacy.permissions.systemNotice')} />}
      </ListScreen>
      {isScopeSheetOpen && (
        <OptionSheet<AppScope>
          title={t('privacy.permissions.scopeTitle')}
          options={APP_SCOPES.map(value => ({
            value,
            label: t(`privacy.permissions.scopes.${value}`),
          }))}
          selectedValue={scope}
          onSelect={setScope}
          onClose={() => setIsScopeSheetOpen(false)}
        />
      )}
      {selectedApp && (
        <AppPermissionSheet app={selectedApp} onClose={() => setSelectedPackageName(null)} />
      )}
    </>
  );
}
