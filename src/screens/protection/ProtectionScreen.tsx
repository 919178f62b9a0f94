import { Columns } from '../../components/common/Columns';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { DefinitionsRow } from '../../components/definitions/DefinitionsRow';
import { RealtimeRow } from '../../components/realtime/RealtimeRow';
import {
  AllowListRow,
  FileScanRow,
  QuickScanRow,
  ScanHistoryRow,
} from '../../components/scan/ScanRows';
import { ScheduleRow } from '../../components/schedule/ScheduleRow';
import { VpnRow } from '../../components/vpn/VpnRow';
import { BlockedSitesRow } from '../../components/webShield/BlockedSitesRow';
import { LinkCheckRow } from '../../components/webShield/LinkCheckRow';
import { WebShieldRow } from '../../components/webShield/WebShieldRow';
import { WifiRow } from '../../components/wifi/WifiRow';
import { useLocale } from '../../hooks/useLocale';

export function ProtectionScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('common.tabs.Protection')} hasColumns>
      <Columns
        first={
          <>
            <RowGroup label={t('protection.shields')}>
              <RealtimeRow />
              <WebShieldRow />
            </RowGroup>
            <RowGroup label={t('protection.network')}>
              <WifiRow />
              <VpnRow />
            </RowGroup>
            <RowGroup label={t('protection.checkNow')}>
              <QuickScanRow />
              <FileScanRow />
              <LinkCheckRow />
            </RowGroup>
          </>
        }
        second={
          <>
            <RowGroup label={t('protection.scans')}>
              <ScheduleRow />
              <AllowListRow />
              <DefinitionsRow />
            </RowGroup>
            <RowGroup label={t('protection.activity')}>
              <ScanHistoryRow />
              <BlockedSitesRow />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
