import { HeroScreen } from '../../components/common/HeroScreen';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { VpnEndNotice } from '../../components/vpn/VpnEndNotice';
import { VpnFigures } from '../../components/vpn/VpnFigures';
import { VpnHero } from '../../components/vpn/VpnHero';
import { VpnHistoryRow } from '../../components/vpn/VpnHistoryRow';
import { VpnRegionRow } from '../../components/vpn/VpnRegionRow';
import { useLocale } from '../../hooks/useLocale';

export function VpnScreen() {
  const { t } = useLocale();
  return (
    <HeroScreen title={t('vpn.title')} hero={<VpnHero />}>
      <VpnEndNotice />
      <VpnFigures />
      <RowGroup>
        <VpnRegionRow />
        <VpnHistoryRow />
      </RowGroup>
      <Notice tone="neutral" message={t('vpn.disclosure')} />
    </HeroScreen>
  );
}
