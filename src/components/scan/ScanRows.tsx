import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useScanLauncher } from '../../hooks/useScanLauncher';
import { allowListStore, deviceStatusStore } from '../../stores/scanStores';
import { Row } from '../common/Row';
import { SCAN_TYPE_ICONS } from './ScanRunRow';

export function QuickScanRow() {
  const { t } = useLocale();
  const { startScan } = useScanLauncher();
  return (
    <Row
      icon={SCAN_TYPE_ICONS.quick}
      title={t('scan.types.quick')}
      subtitle={t('scan.quickScanHint')}
      onPress={() => startScan('quick')}
    />
  );
}

export function FileScanRow() {
  const { t } = useLocale();
  const { scanPickedDocument } = useScanLauncher();
  return (
    <Row
      icon={SCAN_TYPE_ICONS.file}
      title={t('scan.scanFile')}
      subtitle={t('scan.scanFileHint')}
      onPress={scanPickedDocument}
    />
  );
}

export function ScanHistoryRow() {
  const { t, formatDateTimeInline } = useLocale();
  const navigation = useNavigation();
  const lastScan = useAppStore(deviceStatusStore).data?.lastScan;
  const subtitle = lastScan
    ? t('scan.lastScan', { time: formatDateTimeInline(lastScan.startedAt) })
    : t('scan.history.hint');
  return (
    <Row
      icon="history"
      title={t('scan.history.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('ScanHistory')}
    />
  );
}

export function AllowListRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const itemCount = useAppStore(allowListStore).data?.length;
  const subtitle = itemCount
    ? t('scan.allowList.count', { count: itemCount })
    : t('scan.allowList.hint');
  return (
    <Row
      icon="playlist-add-check"
      title={t('scan.allowList.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('AllowList')}
    />
  );
}
