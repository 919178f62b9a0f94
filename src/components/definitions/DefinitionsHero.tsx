import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { DefinitionsStatus } from '../../types/definitions';
import { AppText } from '../common/AppText';
import { HeroStatus } from '../common/HeroStatus';
import { Icon, type IconName } from '../common/Icon';
import { IndeterminateRing } from '../common/IndeterminateRing';
import { StatusRing, type RingTone } from '../common/StatusRing';
import { getHeadline, type Headline } from './definitionsPresentation';

const RING_SIZE = 148;

const RINGS: Record<Headline, { tone: RingTone; icon: IconName }> = {
  checking: { tone: 'progress', icon: 'sync' },
  downloading: { tone: 'progress', icon: 'download' },
  installing: { tone: 'progress', icon: 'download-done' },
  failed: { tone: 'warning', icon: 'sync-problem' },
  deferred: { tone: 'progress', icon: 'wifi' },
  outdated: { tone: 'warning', icon: 'update' },
  upToDate: { tone: 'success', icon: 'verified-user' },
  installed: { tone: 'progress', icon: 'security' },
};

function HeadlineRing({ headline }: { headline: Headline }) {
  const { icon, tone } = RINGS[headline];
  const content = <Icon name={icon} size={52} color="onHero" />;
  return headline === 'checking' || headline === 'installing' ? (
    <IndeterminateRing size={RING_SIZE}>{content}</IndeterminateRing>
  ) : (
    <StatusRing tone={tone} size={RING_SIZE}>
      {content}
    </StatusRing>
  );
}

function DownloadHero({ receivedBytes, sizeBytes }: { receivedBytes: number; sizeBytes: number }) {
  const { t, formatBytes, formatPercent } = useLocale();
  const { definitionsUpdater } = useServices();
  const fraction = receivedBytes / sizeBytes;
  return (
    <>
      <StatusRing tone="progress" fraction={fraction} size={RING_SIZE}>
        <AppText variant="headline" color="onHero" maxFontSizeMultiplier={1}>
          {formatPercent(fraction)}
        </AppText>
      </StatusRing>
      <HeroStatus
        title={t('definitions.headlines.downloading')}
        subtitle={t('definitions.progress', {
          received: formatBytes(receivedBytes),
          size: formatBytes(sizeBytes),
        })}
        action={{ label: t('common.cancel'), onPress: definitionsUpdater.cancelUpdate }}
      />
    </>
  );
}

export function DefinitionsHero({ status }: { status: DefinitionsStatus }) {
  const { t, formatBytes, formatDateTimeInline } = useLocale();
  const { definitionsUpdater } = useServices();
  const { runAction } = useAction();
  const { activity, areUpdatesEnabled, lastCheck } = status;
  if (activity.state === 'downloading') return <DownloadHero {...activity} />;

  const headline = getHeadline(status);
  const outcome = lastCheck?.outcome;
  const isDeferred = outcome?.result === 'deferred';
  const lastCheckText = lastCheck
    ? t('definitions.lastChecked', { time: formatDateTimeInline(lastCheck.checkedAt) })
    : t('definitions.neverChecked');
  const action = {
    label: isDeferred
      ? t('definitions.downloadNow', { size: formatBytes(outcome.sizeBytes) })
      : t('definitions.checkNow'),
    icon: isDeferred ? 'download' : 'refresh',
    isBusy: activity.state !== 'idle',
    onPress: () =>
      runAction(() => definitionsUpdater.checkForUpdate({ allowsMeteredDownload: isDeferred })),
  } as const;

  return (
    <>
      <HeadlineRing headline={headline} />
      <HeroStatus
        title={t(`definitions.headlines.${headline}`)}
        subtitle={areUpdatesEnabled ? lastCheckText : t('definitions.updatesOff')}
        action={areUpdatesEnabled ? action : undefined}
      />
    </>
  );
}

export function LoadingHero() {
  const { t } = useLocale();
  return (
    <>
      <HeadlineRing headline="checking" />
      <HeroStatus title={t('common.loading')} />
    </>
  );
}
