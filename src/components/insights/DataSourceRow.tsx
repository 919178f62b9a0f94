import type { TFunction } from 'i18next';
import { useLocale } from '../../hooks/useLocale';
import { listSourcePackageNames } from '../../services/insights/attributeTraffic';
import { NON_APP_SOURCES, type DataSourceUsage } from '../../types/insights';
import { UsageRow } from './UsageRow';

const NON_APP_ROWS = [
  { name: 'system', icon: 'android' },
  { name: 'tethering', icon: 'wifi-tethering' },
  { name: 'removedApps', icon: 'delete-outline' },
] as const;

function findNonAppRow({ sourceId }: DataSourceUsage) {
  return NON_APP_ROWS.find(({ name }) => NON_APP_SOURCES[name] === sourceId);
}

export function getSourceLabel(source: DataSourceUsage, t: TFunction): string {
  const nonAppRow = findNonAppRow(source);
  return nonAppRow ? t(`insights.data.sources.${nonAppRow.name}`) : source.label;
}

interface DataSourceRowProps {
  source: DataSourceUsage;
  /** Its total fills the bar. */
  largestSource: DataSourceUsage | undefined;
}

export function DataSourceRow({ source, largestSource = source }: DataSourceRowProps) {
  const { t, formatBytes } = useLocale();
  const { mobileBytes, wifiBytes } = source;
  const maxBytes = largestSource.mobileBytes + largestSource.wifiBytes;
  return (
    <UsageRow
      packageName={listSourcePackageNames(source.sourceId)[0]}
      icon={findNonAppRow(source)?.icon}
      title={getSourceLabel(source, t)}
      subtitle={t('insights.data.split', {
        mobile: formatBytes(mobileBytes),
        wifi: formatBytes(wifiBytes),
      })}
      value={formatBytes(mobileBytes + wifiBytes)}
      segments={[
        { fraction: mobileBytes / maxBytes, tone: 'privacy' },
        { fraction: wifiBytes / maxBytes, tone: 'info' },
      ]}
    />
  );
}
