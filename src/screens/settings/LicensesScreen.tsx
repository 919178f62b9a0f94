import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';
import PACKAGE_LICENSES from './packageLicenses.json';

// Native code and fonts that are not npm packages of their own.
const NATIVE_LICENSES = {
  Hermes: 'MIT',
  'Material Icons': 'Apache-2.0',
  OkHttp: 'Apache-2.0',
  OpenSSL: 'Apache-2.0',
  'WireGuard tunnel library': 'Apache-2.0',
};

function LicenseGroup({ label, licenses }: { label: string; licenses: Record<string, string> }) {
  return (
    <RowGroup label={label}>
      {Object.entries(licenses).map(([name, license]) => (
        <Row key={name} title={name} subtitle={license} />
      ))}
    </RowGroup>
  );
}

export function LicensesScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('settings.licenses.title')}>
      <Notice icon="favorite-border" message={t('settings.licenses.thanks')} />
      <LicenseGroup label={t('settings.licenses.packages')} licenses={PACKAGE_LICENSES} />
      <LicenseGroup label={t('settings.licenses.native')} licenses={NATIVE_LICENSES} />
    </Screen>
  );
}
