import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { listChecks } from '../../services/wifi/wifiChecks';
import type { WifiScan } from '../../types/wifi';
import { Divider } from '../common/Divider';
import { Row, type RowProps } from '../common/Row';
import { Sheet, SheetRows } from '../common/Sheet';
import { WifiCheckRow } from './WifiCheckRow';
import { getOutcomeBadge } from './wifiPresentation';

export function RecentNetworkRow({ scan }: { scan: WifiScan }) {
  const { t, formatDateTime } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const name = scan.ssid || t('wifi.unnamedNetwork');
  const badge = getOutcomeBadge(t, scan);
  const rowProps: RowProps = {
    icon: 'wifi',
    tone: badge.tone,
    title: name,
    subtitle: formatDateTime(scan.scannedAt),
    badge,
  };
  return (
    <>
      <Row {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} isTitleHidden onClose={() => setIsOpen(false)}>
          <SheetRows>
            <Row {...rowProps} />
            <Divider />
            {listChecks(scan).map(check => (
              <WifiCheckRow key={check.name} check={check} />
            ))}
          </SheetRows>
        </Sheet>
      )}
    </>
  );
}
