import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { listChecks } from '../../services/wifi/wifiChecks';
import type { WifiScan } from '../../types/wifi';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Sheet, SheetRows } from '../common/Sheet';
import { WifiCheckRow } from './WifiCheckRow';
import { getOutcomeBadge } from './wifiPresentation';

export function RecentNetworkRow({ scan }: { scan: WifiScan }) {
  const { t, formatDateTime, formatDateTimeInline } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const name = scan.ssid || t('wifi.unnamedNetwork');
  const badge = getOutcomeBadge(t, scan);
  return (
    <>
      <Row
        icon="wifi"
        tone={badge.tone}
        title={name}
        subtitle={formatDateTime(scan.scannedAt)}
        badge={badge}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <AppText color="textMuted">
            {t('scan.lastScan', { time: formatDateTimeInline(scan.scannedAt) })}
          </AppText>
          <SheetRows>
            {listChecks(scan).map(check => (
              <WifiCheckRow key={check.name} check={check} />
            ))}
          </SheetRows>
        </Sheet>
      )}
    </>
  );
}
