import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { getOutcome, listChecks } from '../../services/wifi/wifiChecks';
import type { WifiScan } from '../../types/wifi';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Sheet, SheetRows } from '../common/Sheet';
import { OutcomeBadge } from './OutcomeBadge';
import { WifiCheckRow } from './WifiCheckRow';
import { STATUS_TONES } from './wifiPresentation';

export function RecentNetworkRow({ scan }: { scan: WifiScan }) {
  const { t, formatDateTime, formatDateTimeInline } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const name = scan.ssid || t('wifi.unnamedNetwork');
  return (
    <>
      <Row
        icon="wifi"
        tone={STATUS_TONES[getOutcome(scan)]}
        title={name}
        subtitle={formatDateTime(scan.scannedAt)}
        trailing={<OutcomeBadge scan={scan} />}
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
