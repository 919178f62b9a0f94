import { useLocale } from '../../hooks/useLocale';
import type { BlockedSite } from '../../types/webShield';
import { Row } from '../common/Row';
import { getSiteDanger } from './sitePresentation';

export function BlockedSiteItem({ site, onPress }: { site: BlockedSite; onPress?(): void }) {
  const { t, formatDateTime } = useLocale();
  const wasOpened = site.status === 'ignored';
  const tone = wasOpened ? 'warning' : 'danger';
  const dangerName = t(`webShield.dangers.${getSiteDanger(site)}.name`);
  return (
    <Row
      icon={wasOpened ? 'warning-amber' : 'block'}
      tone={tone}
      title={site.label}
      subtitle={wasOpened ? `${dangerName} · ${t('webShield.blockedSites.opened')}` : dangerName}
      subtitleTone={tone}
      detail={formatDateTime(site.detectedAt)}
      onPress={onPress}
    />
  );
}
