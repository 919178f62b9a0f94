import { useLocale } from '../../hooks/useLocale';
import type { ScanRun } from '../../types/scan';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

export function ScanDetails({ scanRun }: { scanRun: ScanRun }) {
  const { t, formatNumber } = useLocale();
  const { appsChecked, itemsChecked, definitionsVersion } = scanRun;
  const filesChecked = itemsChecked - appsChecked;
  if (itemsChecked === 0) return null;

  return (
    <RowGroup label={t('common.details')}>
      {appsChecked > 0 && (
        <Row icon="apps" title={t('home.appsChecked')} value={formatNumber(appsChecked)} />
      )}
      {filesChecked > 0 && (
        <Row icon="description" title={t('home.filesChecked')} value={formatNumber(filesChecked)} />
      )}
      <Row
        icon="system-security-update"
        title={t('definitions.title')}
        subtitle={definitionsVersion}
      />
    </RowGroup>
  );
}
