import { useLocale } from '../../hooks/useLocale';
import { SwitchRow } from '../common/SwitchRow';

export function FingerprintRow(props: { isOn: boolean; onChange(isOn: boolean): void }) {
  const { t } = useLocale();

  return (
    <SwitchRow
      {...props}
      icon="fingerprint"
      tone="privacy"
      title={t('appLock.fingerprint.title')}
      subtitle={t('appLock.fingerprint.hint')}
    />
  );
}
