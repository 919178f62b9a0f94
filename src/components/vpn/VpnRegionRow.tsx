import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { vpnRegionsRefreshStore } from '../../stores/vpnStores';
import { AUTOMATIC_REGION } from '../../types/vpn';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OptionSheet } from '../common/OptionSheet';
import { Row } from '../common/Row';
import { useVpn } from './useVpn';
import { useVpnRegions } from './useVpnRegions';

export function VpnRegionRow() {
  const { t } = useLocale();
  const { vpn, vpnRegions } = useServices();
  const { runAction } = useAction();
  const { isActive } = useVpn();
  const { regions, selectedId, getRegionName } = useVpnRegions();
  const refresh = useAppStore(vpnRegionsRefreshStore);
  const [isOpen, setIsOpen] = useState(false);

  function selectRegion(regionId: string) {
    runAction(async () => {
      await vpnRegions.selectRegion(regionId);
      if (isActive) await vpn.connect(regionId);
    });
  }

  return (
    <>
      <Row
        icon="public"
        title={selectedId ? getRegionName(selectedId) : ' '}
        subtitle={t('vpn.region.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('vpn.region.title')}
          options={[
            {
              value: AUTOMATIC_REGION,
              label: t('vpn.region.automatic'),
              description: t('vpn.region.automaticHint'),
            },
            ...regions.map(({ id }) => ({ value: id, label: getRegionName(id) })),
          ]}
          selectedValue={selectedId ?? null}
          onSelect={selectRegion}
          onClose={() => setIsOpen(false)}
        >
          {isActive && <Notice message={t('vpn.region.changeHint')} />}
          {refresh.status === 'loading' && regions.length === 0 && (
            <Notice tone="neutral" icon="sync" message={t('vpn.region.loading')} />
          )}
          {refresh.status === 'error' && (
            <>
              <Notice tone="warning" icon="cloud-off" message={t('vpn.region.refreshFailed')} />
              <Button label={t('common.retry')} variant="tonal" onPress={refresh.reloadData} />
            </>
          )}
        </OptionSheet>
      )}
    </>
  );
}
