import { useLocale } from '../../hooks/useLocale';
import { useScanLauncher } from '../../hooks/useScanLauncher';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import type { ScanRun } from '../../types/scan';
import { AppText } from '../common/AppText';
import { HeroStatus } from '../common/HeroStatus';
import { ShieldMark } from '../common/ShieldMark';
import { StatusRing } from '../common/StatusRing';
import { ScanProgressRing } from '../scan/ScanProgressRing';

const SHIELD_SIZE = 72;

interface HomeHeroProps {
  /** Null if no scan has completed, and undefined while that is not known. */
  lastScan: ScanRun | null | undefined;
  issueCount: number;
  hasDangerousIssue: boolean;
}

function getHomeStatus({ lastScan, issueCount }: HomeHeroProps) {
  if (lastScan === undefined) return 'unknown';
  if (issueCount > 0) return 'issuesFound';
  return lastScan ? 'protected' : 'notScanned';
}

function HomeRing(props: HomeHeroProps) {
  const { formatNumber } = useLocale();
  switch (getHomeStatus(props)) {
    case 'issuesFound':
      return (
        <StatusRing tone={props.hasDangerousIssue ? 'danger' : 'warning'}>
          <AppText
            variant="display"
            color="onHero"
            maxFontSizeMultiplier={1}
            style={props.issueCount < 100 && { fontSize: 56, lineHeight: 64 }}
          >
            {formatNumber(props.issueCount)}
          </AppText>
        </StatusRing>
      );
    case 'protected':
      return (
        <StatusRing tone="success">
          <ShieldMark symbol="check" size={SHIELD_SIZE} />
        </StatusRing>
      );
    default:
      return (
        <StatusRing tone="progress" fraction={0}>
          <ShieldMark symbol="logo" size={SHIELD_SIZE} />
        </StatusRing>
      );
  }
}

export function HomeHero(props: HomeHeroProps) {
  const { t, formatDateTimeInline } = useLocale();
  const { startScan } = useScanLauncher();
  const activity = useServiceState(useServices().scan.getActivity);
  const scanAction = { icon: 'radar', onPress: () => startScan('full') } as const;

  function describeLastScan() {
    const { lastScan } = props;
    if (!lastScan) return lastScan === null ? t('home.firstScanHint') : ' ';
    const time = formatDateTimeInline(lastScan.startedAt);
    return t(lastScan.appsOnly ? 'home.lastScanAppsOnly' : 'scan.lastScan', { time });
  }

  if (activity.state === 'running') {
    return (
      <>
        <ScanProgressRing progress={activity.progress} />
        <HeroStatus
          title={t('home.scanning')}
          subtitle={t(`scan.types.${activity.progress.type}`)}
          action={{ ...scanAction, label: t('home.viewProgress') }}
        />
      </>
    );
  }

  return (
    <>
      <HomeRing {...props} />
      <HeroStatus
        title={t(`home.statuses.${getHomeStatus(props)}`, { count: props.issueCount })}
        subtitle={describeLastScan()}
        action={{ ...scanAction, label: t('scan.scanNow') }}
      />
    </>
  );
}
