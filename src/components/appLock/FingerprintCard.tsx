import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { fingerprintEnrolmentStore } from '../../stores/appLockStores';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';

/** Renders nothing on a phone with no enrolled fingerprint. */
export function FingerprintCard(props: { isOn: boolean; onChange(isOn: boolean): void }) {
  const { t } = useLocale();
  if (!useAppStore(fingerprintEnrolmentStore).data) return null;
  return (
    <Card>
      <SwitchRow
        {...props}
        icon="fingerprint"
        tone="privacy"
        title={t('appLock.fingerprint.title')}
        subtitle={t('appLock.fingerprint.hint')}
      />
    </Card>
  );
}
