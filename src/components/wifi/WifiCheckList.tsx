import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { listChecks, type WifiCheck } from '../../services/wifi/wifiChecks';
import type { WifiScan } from '../../types/wifi';
import { RowGroup } from '../common/RowGroup';
import { WifiCheckRow } from './WifiCheckRow';
import { WifiCheckSheet } from './WifiCheckSheet';

/** The four checks of the current network. Each opens its explanation. */
export function WifiCheckList({ scan }: { scan: WifiScan }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [openCheckName, setOpenCheckName] = useState<WifiCheck['name'] | null>(null);
  const checks = listChecks(scan);
  const openCheck = checks.find(check => check.name === openCheckName);

  function openPasswordCheck() {
    navigation.navigate('WifiPassword', { connectionKey: scan.connectionKey, ssid: scan.ssid });
  }

  return (
    <>
      <RowGroup>
        {checks.map(check =>
          check.findingId === 'password.unknown' ? (
            <WifiCheckRow
              key={check.name}
              check={check}
              subtitle={t('wifi.password.check')}
              subtitleTone="info"
              onPress={openPasswordCheck}
            />
          ) : (
            <WifiCheckRow
              key={check.name}
              check={check}
              onPress={() => setOpenCheckName(check.name)}
            />
          ),
        )}
      </RowGroup>
      {openCheck && (
        <WifiCheckSheet
          scan={scan}
          check={openCheck}
          onCheckPassword={openPasswordCheck}
          onClose={() => setOpenCheckName(null)}
        />
      )}
    </>
  );
}
