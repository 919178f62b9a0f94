import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { RatedApp } from '../../services/privacy/createAppRiskService';
import { ratedAppsStore } from '../../stores/privacyStores';
import { FigureStrip } from '../common/FigureStrip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { StoreContent } from '../common/StoreContent';
import { AppPermissionSheet } from './AppPermissionSheet';
import { RISK_LEVELS, RISK_TONES } from './privacyPresentation';
import { RatedAppRow } from './RatedAppRow';

/** A tablet also has room for the apps with the highest scores. */
function RiskCard({ apps }: { apps: RatedApp[] }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const topApps = apps.slice(0, useLayout().isWide ? 5 : 0);
  const [selectedPackageName, setSelectedPackageName] = useState<string | null>(null);
  const selectedApp = apps.find(app => app.packageName === selectedPackageName);

  return (
    <>
      <RowGroup>
        <FigureStrip
          isBare
          figures={RISK_LEVELS.map(risk => ({
            label: t(`privacy.permissions.risks.${risk}`),
            value: apps.filter(app => app.risk === risk).length,
            tone: RISK_TONES[risk],
          }))}
        />
        {topApps.map(app => (
          <RatedAppRow
            key={app.packageName}
            app={app}
            onPress={() => setSelectedPackageName(app.packageName)}
          />
        ))}
        <Row
          title={t('privacy.permissions.seeAll', { count: apps.length })}
          onPress={() => navigation.navigate('AppPermissions')}
        />
      </RowGroup>
      {selectedApp && (
        <AppPermissionSheet app={selectedApp} onClose={() => setSelectedPackageName(null)} />
      )}
    </>
  );
}

export function RiskSummary() {
  return (
    <StoreContent state={useAppStore(ratedAppsStore)} skeleton={<Skeleton rowCount={2} />}>
      {apps => <RiskCard apps={apps.filter(app => app.origin !== 'system')} />}
    </StoreContent>
  );
}
