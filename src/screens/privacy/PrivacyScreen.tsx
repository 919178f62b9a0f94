import { AppLockTile } from '../../components/appLock/AppLockTile';
import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { TileGrid } from '../../components/common/Tile';
import { AdvisorSummary } from '../../components/privacy/AdvisorSummary';
import { RiskSummary } from '../../components/privacy/RiskSummary';
import { VaultTile } from '../../components/vault/VaultTile';
import { useLocale } from '../../hooks/useLocale';

export function PrivacyScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('common.tabs.Privacy')} hasColumns>
      <Columns
        first={
          <>
            <TileGrid>
              <AppLockTile />
              <VaultTile />
            </TileGrid>
            <SectionLabel label={t('privacy.permissions.section')} />
            <RiskSummary />
          </>
        }
        second={
          <>
            <SectionLabel label={t('privacy.advisor.title')} />
            <AdvisorSummary />
          </>
        }
      />
    </Screen>
  );
}
