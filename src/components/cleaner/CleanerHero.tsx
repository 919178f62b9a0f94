import { View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { isJunk, isSelected, sumItemBytes } from '../../services/cleaner/selection';
import type { CleanerActivity, CleanerItem, CleanProgress, CleanResult } from '../../types/cleaner';
import { AppText } from '../common/AppText';
import { HeroStatus } from '../common/HeroStatus';
import { Icon } from '../common/Icon';
import { IndeterminateRing } from '../common/IndeterminateRing';
import { StatusRing } from '../common/StatusRing';
import { StorageBar } from './StorageBar';

const SMALL_RING_SIZE = 132;

function CheckRing() {
  return (
    <StatusRing tone="success" size={SMALL_RING_SIZE}>
      <Icon name="check" size={48} color="onHero" />
    </StatusRing>
  );
}

function AnalysisHero({ fileCount }: { fileCount: number }) {
  const { t } = useLocale();
  return (
    <>
      <IndeterminateRing size={SMALL_RING_SIZE}>
        <Icon name="cleaning-services" size={44} color="onHero" />
      </IndeterminateRing>
      <HeroStatus
        title={t('cleaner.analyzing')}
        subtitle={t('cleaner.filesChecked', { count: fileCount })}
      />
    </>
  );
}

function SelectionHero({ items }: { items: CleanerItem[] }) {
  const { t, formatBytes } = useLocale();
  const { isWide, isShort } = useLayout();
  const selectedItems = items.filter(isSelected);
  const selectedBytes = useAnimatedNumber(sumItemBytes(selectedItems));

  if (selectedItems.length === 0 && !items.some(isJunk)) {
    return (
      <>
        <CheckRing />
        <HeroStatus title={t('cleaner.status.noJunk')} />
        <StorageBar />
      </>
    );
  }
  return (
    <>
      {isWide && !isShort && (
        <StatusRing
          tone="warning"
          fraction={selectedBytes / Math.max(sumItemBytes(items), 1)}
          size={SMALL_RING_SIZE}
        >
          <Icon name="cleaning-services" size={44} color="onHero" />
        </StatusRing>
      )}
      <View accessible>
        <AppText variant="display" color="onHero" isCentered maxFontSizeMultiplier={1.4}>
          {formatBytes(selectedBytes)}
        </AppText>
        <AppText color="onHeroMuted" isCentered>
          {t(selectedItems.length > 0 ? 'cleaner.readyToClean' : 'cleaner.nothingSelected')}
        </AppText>
      </View>
      <StorageBar selectedBytes={selectedBytes} />
    </>
  );
}

function CleaningHero({ progress }: { progress: CleanProgress }) {
  const { t, formatPercent } = useLocale();
  const fraction = progress.processedCount / Math.max(progress.itemCount, 1);
  return (
    <>
      <StatusRing tone="progress" fraction={fraction} size={212}>
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1}>
          {formatPercent(fraction)}
        </AppText>
      </StatusRing>
      <HeroStatus title={t('cleaner.cleaning')} subtitle={t('cleaner.progress.hint')} />
    </>
  );
}

function ResultHero({ result }: { result: CleanResult }) {
  const { t, formatBytes } = useLocale();
  const removedCount = result.removedItems.length;
  const title =
    removedCount > 0
      ? t('cleaner.freed', { size: formatBytes(result.bytesFreed) })
      : t('cleaner.result.nothingRemoved');
  useAnnouncement(title);
  return (
    <>
      {removedCount > 0 && <CheckRing />}
      <HeroStatus title={title} />
      <StorageBar />
    </>
  );
}

export function CleanerHero({ activity }: { activity: CleanerActivity }) {
  switch (activity.state) {
    case 'idle':
      return <AnalysisHero fileCount={0} />;
    case 'analyzing':
      return <AnalysisHero fileCount={activity.fileCount} />;
    case 'ready':
      return <SelectionHero items={activity.items} />;
    case 'cleaning':
      return <CleaningHero progress={activity.progress} />;
    case 'cleaned':
      return <ResultHero result={activity.result} />;
    case 'analysisCancelled':
    case 'failed':
      return null;
  }
}
