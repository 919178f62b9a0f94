import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/common/Toast';
import { useAction } from './useAction';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

/** Starts a scan and shows its progress. */
export function useScanLauncher() {
  const { t } = useLocale();
  const { scan } = useServices();
  const { runAction } = useAction();
  const navigation = useNavigation();
  const isScanRunning = () => scan.getActivity().state === 'running';

  /** Shows the running scan, if there is one, and starts no second. */
  function startScan(type: 'full' | 'quick') {
    if (!isScanRunning()) runAction(() => scan.runScan(type));
    navigation.navigate('ScanProgress');
  }

  function scanDocuments(uris: string[]) {
    if (isScanRunning()) showToast(t('scan.queued'));
    runAction(() => scan.scanDocuments(uris));
    navigation.navigate('ScanProgress');
  }

  function scanPickedDocument() {
    runAction(async () => {
      const uri = await scan.pickDocument();
      if (uri !== null) scanDocuments([uri]);
    });
  }

  return { startScan, scanDocuments, scanPickedDocument };
}
