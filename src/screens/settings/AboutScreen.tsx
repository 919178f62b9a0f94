import { useNavigation } from '@react-navigation/native';
import { HeroScreen } from '../../components/common/HeroScreen';
import { HeroStatus } from '../../components/common/HeroStatus';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { ShieldMark } from '../../components/common/ShieldMark';
import { StatusRing } from '../../components/common/StatusRing';
import { FeedCredits } from '../../components/definitions/FeedCredits';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

const DATA_TRANSFERS = [
  { name: 'checksums', icon: 'tag' },
  { name: 'urls', icon: 'public' },
  { name: 'vpnTraffic', icon: 'vpn-key' },
  { name: 'serviceRequests', icon: 'sync' },
] as const;

export function AboutScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { version, buildNumber } = useServices().buildInfoProvider.getBuildInfo();

  return (
    <HeroScreen
      title={t('settings.about.title')}
      hero={
        <>
          <StatusRing tone="progress" size={128}>
            <ShieldMark symbol="logo" size={52} />
          </StatusRing>
          <HeroStatus
            title="Quillon"
            subtitle={t('settings.about.version', { version, buildNumber })}
          />
        </>
      }
    >
      <RowGroup label={t('settings.about.transfersTitle')}>
        {DATA_TRANSFERS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.about.transfers.${name}.title`)}
            subtitle={t(`settings.about.transfers.${name}.detail`)}
          />
        ))}
      </RowGroup>
      <Notice tone="success" icon="smartphone" message={t('settings.about.localData')} />
      <FeedCredits />
      <RowGroup label={t('settings.about.legal')}>
        <Row
          icon="gavel"
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </HeroScreen>
  );
}
