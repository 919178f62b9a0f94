import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { cleanHistoryStore } from '../../stores/cleanerStores';
import { Row } from '../common/Row';

/** Returns undefined while the history loads. */
export function useLastCleanText(): string | undefined {
  const { t, formatBytes, formatDateTimeInline } = useLocale();
  const cleanRuns = useAppStore(cleanHistoryStore).data;
  if (cleanRuns === undefined) return undefined;
  const [lastRun] = cleanRuns;
  if (!lastRun) return t('cleaner.history.emptyTitle');
  return t('cleaner.history.lastClean', {
    size: formatBytes(lastRun.bytesFreed),
    time: formatDateTimeInline(lastRun.ranAt),
  });
}

export function CleanHistoryRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const lastCleanText = useLastCleanText();
  return (
    <Row
      icon="history"
      title={t('cleaner.history.title')}
      subtitle={lastCleanText ?? ' '}
      onPress={() => navigation.navigate('CleanHistory')}
    />
  );
}
