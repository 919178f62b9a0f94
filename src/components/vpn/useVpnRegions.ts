import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { findLanguage } from '../../i18n/createI18n';
import { vpnRegionsStore } from '../../stores/vpnStores';
import { AUTOMATIC_REGION } from '../../types/vpn';

/** The cached regions. `selectedId` is undefined while they load. */
export function useVpnRegions() {
  const { t, i18n } = useTranslation();
  const { regions = [], selectedId } = useAppStore(vpnRegionsStore).data ?? {};

  function getRegionName(regionId: string): string {
    if (regionId === AUTOMATIC_REGION) return t('vpn.region.automatic');
    const names = regions.find(region => region.id === regionId)?.names;
    return names?.[findLanguage(i18n.language) ?? 'en'] ?? names?.en ?? regionId;
  }

  return { regions, selectedId, getRegionName };
}
