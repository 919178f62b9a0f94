import { useLocale } from '../../hooks/useLocale';
import { filterByCategory } from '../../services/cleaner/selection';
import { CLEAN_CATEGORIES, type CleanerActivity } from '../../types/cleaner';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { FigureStrip } from '../common/FigureStrip';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { AutoCleanRow } from './AutoCleanRow';
import { CategoryRow } from './CategoryRow';
import { CleanHistoryRow } from './CleanHistoryRow';
import { CleanResultDetails } from './CleanResultDetails';
import { OtherAppCachesRow } from './OtherAppCachesRow';

interface CleanerContentProps {
  activity: CleanerActivity;
  onAnalyze(): void;
}

export function CleanerContent({ activity, onAnalyze }: CleanerContentProps) {
  const { t, formatBytes, formatNumber } = useLocale();
  const safetyNotice = <Notice tone="success" icon="verified-user" message={t('cleaner.safety')} />;

  switch (activity.state) {
    case 'idle':
    case 'analyzing':
      return <Skeleton rowCount={CLEAN_CATEGORIES.length} />;
    case 'analysisCancelled':
      return (
        <EmptyState
          icon="search-off"
          tone="neutral"
          title={t('cleaner.analysisCancelled.title')}
          message={t('cleaner.analysisCancelled.message')}
          action={{ label: t('cleaner.analyzeAgain'), icon: 'refresh', onPress: onAnalyze }}
        />
      );
    case 'failed':
      return <ErrorState message={t('cleaner.failed')} onRetry={onAnalyze} />;
    case 'ready':
      return (
        <>
          <RowGroup>
            {CLEAN_CATEGORIES.map(category => (
              <CategoryRow
                key={category}
                category={category}
                items={filterByCategory(activity.items, category)}
              />
            ))}
          </RowGroup>
          <RowGroup>
            <AutoCleanRow />
            <OtherAppCachesRow />
            <CleanHistoryRow />
          </RowGroup>
          {safetyNotice}
        </>
      );
    case 'cleaning': {
      const { bytesFreed, itemCount, processedCount } = activity.progress;
      const figures = [
        { label: t('cleaner.progress.freed'), value: formatBytes(bytesFreed) },
        { label: t('cleaner.progress.remaining'), value: formatNumber(itemCount - processedCount) },
      ];
      return (
        <>
          <FigureStrip figures={figures} />
          {safetyNotice}
        </>
      );
    }
    case 'cleaned':
      return <CleanResultDetails result={activity.result} />;
  }
}
