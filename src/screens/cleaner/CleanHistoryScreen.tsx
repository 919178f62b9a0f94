import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/common/EmptyState';
import { FigureStrip } from '../../components/common/FigureStrip';
import { ListScreen } from '../../components/common/ListScreen';
import { Row } from '../../components/common/Row';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { cleanHistoryStore } from '../../stores/cleanerStores';
import type { CleanRun } from '../../types/cleaner';
import { sumBy } from '../../utils/collections';

function CleanRunRow({
  cleanRun: { auto, bytesFreed, categories, ranAt },
}: {
  cleanRun: CleanRun;
}) {
  const { t, formatBytes, formatDateTime } = useLocale();
  return (
    <Row
      icon={auto ? 'auto-mode' : 'cleaning-services'}
      tone="success"
      title={t('cleaner.freed', { size: formatBytes(bytesFreed) })}
      subtitle={categories.map(category => t(`cleaner.categories.${category}.title`)).join(' · ')}
      detail={formatDateTime(ranAt)}
      badge={auto ? { label: t('cleaner.history.automatic'), tone: 'info' } : null}
    />
  );
}

export function CleanHistoryScreen() {
  const { t, formatBytes } = useLocale();
  const navigation = useNavigation();
  const history = useAppStore(cleanHistoryStore);
  const cleanRuns = history.data ?? [];
  const totalBytes = sumBy(cleanRuns, cleanRun => cleanRun.bytesFreed);

  return (
    <ListScreen
      title={t('cleaner.history.title')}
      state={history}
      items={cleanRuns}
      getKey={cleanRun => cleanRun.id}
      renderItem={cleanRun => <CleanRunRow cleanRun={cleanRun} />}
      emptyState={
        <EmptyState
          icon="history"
          title={t('cleaner.history.emptyTitle')}
          message={t('cleaner.history.emptyMessage')}
          action={{ label: t('cleaner.history.backToCleaner'), onPress: navigation.goBack }}
        />
      }
    >
      {cleanRuns.length > 0 && (
        <FigureStrip
          figures={[
            { label: t('cleaner.history.totalFreed'), value: formatBytes(totalBytes) },
            { label: t('cleaner.history.runCount'), value: cleanRuns.length },
          ]}
        />
      )}
    </ListScreen>
  );
}
