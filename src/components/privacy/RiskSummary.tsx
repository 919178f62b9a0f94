import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import type { RatedApp } from '../../services/privacy/createAppRiskService';
import { ratedAppsStore } from '../../stores/privacyStores';
import { FigureStrip } from '../common/FigureStrip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { StoreContent } from '../common/StoreContent';
import { RISK_LEVELS, RISK_TONES } from './privacyPresentation';

function RiskCounts({ apps }: { apps: RatedApp[] }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <FigureStrip
        isBare
        figures={RISK_LEVELS.map(risk => ({
          label: t(`privacy.permissions.risks.${risk}`),
          value: apps.filter(app => app.risk === risk).length,
          tone: RISK_TONES[risk],
        }))}
      />
      <Row
        title={t('privacy.permissions.seeAll', { count: apps.length })}
        onPress={() => navigation.navigate('AppPermissions')}
      />
    </RowGroup>
  );
}

export function RiskSummary() {
  return (
    <StoreContent state={useAppStore(ratedAppsStore)} skeleton={<Skeleton rowCount={2} />}>
      {apps => <RiskCounts apps={apps.filter(app => app.origin !== 'system')} />}
    </StoreContent>
  );
}
