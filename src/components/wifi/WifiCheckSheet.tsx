import { useLocale } from '../../hooks/useLocale';
import { SECURITY_PROFILES, type WifiCheck } from '../../services/wifi/wifiChecks';
import type { WifiScan } from '../../types/wifi';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet, SheetRows } from '../common/Sheet';
import { WifiCheckRow } from './WifiCheckRow';

const ADVICE_NAMES = {
  'encryption.open': 'useVpn',
  'encryption.enhancedOpen': 'useVpn',
  'encryption.wep': 'replaceWep',
  'encryption.wpa': 'upgradeRouter',
  'encryption.wpaEnterprise': 'askAdministrator',
  'encryption.wpaOrWpa2': 'allowLocation',
  'encryption.unknown': 'allowLocation',
  'password.none': 'useVpn',
  'password.wepKey': 'replaceWep',
  'password.weak': 'changePassword',
  'password.ok': 'lengthenPassword',
  'password.unchecked': 'allowLocation',
  'portal.present': 'signInCarefully',
  'portal.unchecked': 'scanLater',
  'gateway.present': 'leaveNetwork',
  'gateway.unchecked': 'scanLater',
} as const satisfies Partial<Record<WifiCheck['findingId'], string>>;

function hasAdvice(findingId: string): findingId is keyof typeof ADVICE_NAMES {
  return findingId in ADVICE_NAMES;
}

interface WifiCheckSheetProps {
  scan: WifiScan;
  check: WifiCheck;
  onCheckPassword(): void;
  onClose(): void;
}

export function WifiCheckSheet({ scan, check, onCheckPassword, onClose }: WifiCheckSheetProps) {
  const { t } = useLocale();
  const { name, findingId } = check;
  const adviceName = hasAdvice(findingId) ? ADVICE_NAMES[findingId] : 'none';
  return (
    <Sheet title={t(`wifi.checks.${name}`)} isTitleHidden onClose={onClose}>
      <SheetRows>
        <WifiCheckRow check={check} />
      </SheetRows>
      <AppText>{t(`wifi.findings.${findingId}.reason`, { host: scan.flaggedHost })}</AppText>
      <Notice icon="lightbulb-outline" message={t(`wifi.advice.${adviceName}`)} />
      {name === 'password' && SECURITY_PROFILES[scan.security].password === 'shared' && (
        <Button label={t('wifi.password.check')} onPress={onCheckPassword} />
      )}
      <Button label={t('common.done')} variant="text" onPress={onClose} />
    </Sheet>
  );
}
