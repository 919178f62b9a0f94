import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { BlockedSite } from '../../types/webShield';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DetailList } from '../common/DetailList';
import { Notice } from '../common/Notice';
import { Sheet, SheetRows } from '../common/Sheet';
import { showToast } from '../common/Toast';
import { BlockedSiteItem } from './BlockedSiteItem';
import { formatAddress, getSiteDanger } from './sitePresentation';

export function BlockedSiteSheet({ site, onClose }: { site: BlockedSite; onClose(): void }) {
  const { t } = useLocale();
  const { blockedSites } = useServices();
  const { runAction } = useAction();
  const reason =
    site.matchedBy === 'reputation'
      ? t('webShield.blockedSites.reputationReason')
      : `${t('threats.reasons.host')} (${site.detectionName})`;

  async function removeSite() {
    await blockedSites.deleteBlockedSite(site.id);
    onClose();
    showToast(t('webShield.blockedSites.removed'), {
      label: t('common.undo'),
      onPress: () => runAction(() => blockedSites.addBlockedSite(site)),
    });
  }

  return (
    <Sheet title={site.label} isTitleHidden onClose={onClose}>
      <SheetRows>
        <BlockedSiteItem site={site} />
      </SheetRows>
      <AppText>{t(`webShield.dangers.${getSiteDanger(site)}.explanation`)}</AppText>
      {site.status === 'ignored' && (
        <Notice tone="warning" icon="key" message={t('webShield.blockedSites.openedAdvice')} />
      )}
      <DetailList
        details={[
          { label: t('webShield.blockedSites.address'), value: formatAddress(site.target) },
          { label: t('threats.details.reason'), value: reason },
        ]}
      />
      <Button
        label={t('webShield.blockedSites.remove')}
        icon="delete-outline"
        variant="tonal"
        onPress={() => runAction(removeSite)}
      />
    </Sheet>
  );
}
