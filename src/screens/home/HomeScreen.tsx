import { CleanerTile } from '../../components/cleaner/CleanerTile';
import { useJunkIssue } from '../../components/cleaner/useJunkIssue';
import { AlertCard } from '../../components/common/AlertCard';
import { ErrorState } from '../../components/common/ErrorState';
import { FigureStrip } from '../../components/common/FigureStrip';
import { HeroScreen } from '../../components/common/HeroScreen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { TileGrid } from '../../components/common/Tile';
import { HomeHero } from '../../components/home/HomeHero';
import { StorageNotice } from '../../components/home/StorageNotice';
import { ThreatIssueCard } from '../../components/home/ThreatIssueCard';
import { RealtimeNotice } from '../../components/realtime/RealtimeNotice';
import { VaultTile } from '../../components/vault/VaultTile';
import { VpnTile } from '../../components/vpn/VpnTile';
import { useBlockedSiteCount } from '../../components/webShield/useBlockedSiteCount';
import { useWifiIssue } from '../../components/wifi/useWifiIssue';
import { WifiTile } from '../../components/wifi/WifiTile';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { deviceStatusStore } from '../../stores/scanStores';

export function HomeScreen() {
  const { t } = useLocale();
  const status = useAppStore(deviceStatusStore);
  const { lastScan, openThreats = [] } = status.data ?? {};
  const otherIssues = [useWifiIssue(), useJunkIssue()].filter(issue => issue !== null);
  const blockedSiteCount = useBlockedSiteCount();
  const issueCount = openThreats.length + otherIssues.length;
  const hasDangerousIssue =
    openThreats.length > 0 || otherIssues.some(({ tone }) => tone === 'danger');
  // One card stands for all threats, so the label explains a count that the cards do not show.
  const issuesLabel =
    openThreats.length > 1 && otherIssues.length > 0
      ? t('home.issueBreakdown', { threatCount: openThreats.length, count: otherIssues.length })
      : t('common.needsAttention');

  return (
    <HeroScreen
      title="Quillon"
      hero={
        <HomeHero
          lastScan={lastScan}
          issueCount={issueCount}
          hasDangerousIssue={hasDangerousIssue}
        />
      }
    >
      {status.status === 'error' && <ErrorState onRetry={status.reloadData} />}
      {issueCount > 0 && <SectionLabel label={issuesLabel} />}
      <ThreatIssueCard threats={openThreats} />
      {otherIssues.map(issue => (
        <AlertCard key={issue.icon} {...issue} />
      ))}
      <StorageNotice />
      <RealtimeNotice />
      <FigureStrip
        figures={[
          { label: t('home.appsChecked'), value: lastScan?.appsChecked ?? '–' },
          {
            label: t('home.filesChecked'),
            value: lastScan ? lastScan.itemsChecked - lastScan.appsChecked : '–',
          },
          { label: t('home.sitesBlocked'), value: blockedSiteCount ?? '–' },
        ]}
      />
      <TileGrid>
        <WifiTile />
        <VpnTile />
        <CleanerTile />
        <VaultTile />
      </TileGrid>
    </HeroScreen>
  );
}
